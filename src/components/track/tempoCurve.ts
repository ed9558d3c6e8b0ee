import type { Range } from '@/src/theory/range';
import { inQuarters } from '@/src/theory/time/noteValue';
import { endSecondsOf, type TimedBar } from '@/src/theory/time/track/timing';

export interface CurvePoint {
  seconds: number;
  quarterBpm: number;
}

/** The quarter's slowest and fastest tempo. */
export function quarterBpmRange(bars: TimedBar[]): Range {
  const opening = bars.map(({ bpm, unit }) => inQuarters(bpm, unit));
  const closing = bars.map(({ endBpm, unit }) => inQuarters(endBpm, unit));
  return { min: Math.min(...opening, ...closing), max: Math.max(...opening, ...closing) };
}

/** A long track has many bars to each point of the graph. Only those that reach the next are drawn. */
export function barsToDraw(bars: TimedBar[], pointsPerSecond: number): TimedBar[] {
  const pointAt = (seconds: number): number => Math.floor(seconds * pointsPerSecond);
  return bars.filter(
    (bar) => pointAt(endSecondsOf(bar)) > pointAt(bar.startSeconds - bar.holdSeconds),
  );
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

  for (const { holdSeconds, startSeconds, lengthSeconds, unit, bpm, endBpm } of bars) {
    if (curves.length === 0 || holdSeconds > 0) {
      curve = [];
      curves.push(curve);
    }
    reach(startSeconds, inQuarters(bpm, unit));
    reach(startSeconds + lengthSeconds, inQuarters(endBpm, unit));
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
