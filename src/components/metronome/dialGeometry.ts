import { BPM_RANGE } from '@/src/theory/range';
import { ORIGIN, pointOnCircle, type Point } from '../drawing/circle';

/** Three quarters of a turn, open at the bottom. */
export const SWEEP_DEGREES = 270;
/** Between the ring and the edge of the dial's square, for the knob. */
export const RING_INSET = 22;

const SWEEP_TURNS = SWEEP_DEGREES / 360;
const { min: MIN_BPM, max: MAX_BPM } = BPM_RANGE;

/** How far around the ring a tempo lies, from 0 to 1. */
export function dialFraction(bpm: number): number {
  'worklet';
  return (bpm - MIN_BPM) / (MAX_BPM - MIN_BPM);
}

/** From the dial's center. */
export function dialOffset(bpm: number, radius: number): Point {
  'worklet';
  return pointOnCircle(ORIGIN, radius, (dialFraction(bpm) - 0.5) * SWEEP_TURNS);
}

/** The whole tempo under a finger. One that crosses the gap or the center does not fling the knob. */
export function draggedBpm({ x, y }: Point, previousBpm: number): number {
  'worklet';
  const turns = Math.atan2(x, -y) / (2 * Math.PI);
  const fraction = Math.min(1, Math.max(0, turns / SWEEP_TURNS + 0.5));
  if (Math.abs(fraction - dialFraction(previousBpm)) > 0.5) return previousBpm;
  return Math.round(MIN_BPM + fraction * (MAX_BPM - MIN_BPM));
}
