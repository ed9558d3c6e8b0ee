import { BPM_RANGE, integersFrom, type Range } from '../../range';
import { forEachSliced, type Sliced } from '../../sliced';
import { RISE_PRECISION } from './moves';
import type { PlanQuery } from './plan';
import type { Reach } from './reach';

/** An exact tempo to be on after an exact number of steps: the start, a via or the end. */
export interface Stop {
  /** Its rise from the start. */
  height: number;
  stepCount: number;
  /** The stops that can come just before it. */
  origins: Stop[];
  /** Which via it visits, and all the heights that would count as a visit. */
  via?: { index: number; heights: Range };
}

export const START: Stop = { height: 0, stepCount: 0, origins: [] };
/** More than the rounding in six rises, and less than a billionth of a BPM. */
const MARGIN = 32 * RISE_PRECISION;

/** The heights of the tempos within `radius` of `bpm`, as far as they lie in 20 to 400. */
export function heightsNear({ startBpm }: PlanQuery, bpm: number, radius: number): Range {
  return {
    min: Math.log2(Math.max(bpm - radius, BPM_RANGE.min) / startBpm) - MARGIN,
    max: Math.log2(Math.min(bpm + radius, BPM_RANGE.max) / startBpm) + MARGIN,
  };
}

/**
 * The stops within `heights` that a path can be on after `stepCount` steps in all, coming from one
 * of `origins`. An origin with no step left stays where it is, so a path can end on its last via.
 */
export function* nextStops(
  reach: Reach,
  origins: Stop[],
  stepCount: number,
  heights: Range,
): Sliced<Stop[]> {
  const byHeight = new Map<number, Stop>();
  for (const origin of origins) {
    const wanted = { min: heights.min - origin.height, max: heights.max - origin.height };
    const rises = yield* reach.risesIn(stepCount - origin.stepCount, wanted);
    yield* forEachSliced(rises, (rise) => {
      const height = origin.height + rise;
      const stop = byHeight.get(height) ?? { height, stepCount, origins: [] };
      stop.origins.push(origin);
      byHeight.set(height, stop);
    });
    yield;
  }
  return [...byHeight.values()];
}

/** Where a path can be once it has visited every via, by `lastStep` at the latest. */
export function* stopsAfterVias(reach: Reach, query: PlanQuery, lastStep: number): Sliced<Stop[]> {
  const { viaBpms, tolerance } = query;
  let stops = [START];

  for (const [index, bpm] of viaBpms.entries()) {
    const via = { index, heights: heightsNear(query, bpm, tolerance) };
    const viasLeft = viaBpms.length - 1 - index;
    const visits: Stop[] = [];
    for (const stepCount of integersFrom(1, lastStep - viasLeft)) {
      const origins = stops.filter((stop) => stop.stepCount < stepCount);
      const found = yield* nextStops(reach, origins, stepCount, via.heights);
      yield* forEachSliced(found, (stop) => visits.push({ ...stop, via }));
    }
    stops = visits;
  }
  return stops;
}
