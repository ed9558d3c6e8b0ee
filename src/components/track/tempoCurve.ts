import { inQuarters, type TimedBar } from '@/src/theory/time/track/timing';

export interface CurvePoint {
  seconds: number;
  quarterBpm: number;
}

/** The quarter's tempo through a track: one line for each stretch between holds. */
export function tempoCurves(bars: TimedBar[]): CurvePoint[][] {
  const curves: CurvePoint[][] = [];
  let curve: CurvePoint[] = [];

  /** A level stretch needs only its two ends. */
  function reach(seconds: number, quarterBpm: number): void {
    const { length } = curve;
    const isLevel =
      length > 1 &&
      curve[length - 1].quarterBpm === quarterBpm &&
      curve[length - 2].quarterBpm === quarterBpm;
    if (isLevel) curve[length - 1].seconds = seconds;
    else curve.push({ seconds, quarterBpm });
  }

  for (const { number, holdSeconds, startSeconds, lengthSeconds, unit, bpm, endBpm } of bars) {
    if (number === 1 || holdSeconds > 0) {
      curve = [];
      curves.push(curve);
    }
    const quarters = inQuarters(1, unit);
    reach(startSeconds, bpm * quarters);
    reach(startSeconds + lengthSeconds, endBpm * quarters);
  }
  return curves;
}

interface Label {
  left: number;
  width: number;
}

/** Leaves out each label that would touch one earlier in the list, or reach past `width`. */
export function withoutCollisions<L extends Label>(labels: L[], width: number): L[] {
  const kept: L[] = [];
  for (const label of labels) {
    const right = label.left + label.width;
    const isClear =
      right <= width &&
      kept.every((other) => right <= other.left || label.left >= other.left + other.width);
    if (isClear) kept.push(label);
  }
  return kept;
}
