import { BPM_RANGE } from '@/src/theory/range';

/** Three quarters of a turn, open at the bottom. */
export const SWEEP_DEGREES = 270;
/** Between the ring and the edge of the dial's square, for the knob. */
export const RING_INSET = 22;

const SWEEP_RADIANS = (SWEEP_DEGREES * Math.PI) / 180;
const { min: MIN_BPM, max: MAX_BPM } = BPM_RANGE;

/** From the dial's center, with y downward. */
export interface Offset {
  x: number;
  y: number;
}

/** How far around the ring a tempo lies, from 0 to 1. */
export function dialFraction(bpm: number): number {
  'worklet';
  return (bpm - MIN_BPM) / (MAX_BPM - MIN_BPM);
}

export function dialOffset(bpm: number, radius: number): Offset {
  'worklet';
  const fromTop = (dialFraction(bpm) - 0.5) * SWEEP_RADIANS;
  return { x: radius * Math.sin(fromTop), y: -radius * Math.cos(fromTop) };
}

/** The whole tempo under a finger. One that crosses the gap or the center does not fling the knob. */
export function draggedBpm({ x, y }: Offset, previousBpm: number): number {
  'worklet';
  const fraction = Math.min(1, Math.max(0, Math.atan2(x, -y) / SWEEP_RADIANS + 0.5));
  if (Math.abs(fraction - dialFraction(previousBpm)) > 0.5) return previousBpm;
  return Math.round(MIN_BPM + fraction * (MAX_BPM - MIN_BPM));
}
