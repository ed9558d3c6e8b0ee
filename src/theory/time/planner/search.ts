import type { Fraction } from 'fraction.js';
import { exactFraction } from '../../exact';
import { BPM_RANGE, type Range } from '../../range';
import { ROUNDING_MARGIN } from './leaps';
import type { Route } from './leg';
import type { PlanQuery } from './plan';
import { createReach, extendReach } from './reach';
import { bestRoute, type Router } from './router';
import type { Sliced } from './sliced';
import { nextStops, START, type Stop } from './stops';

/** One query's working state. Its tempos are relative to the start. */
export interface Search extends Router {
  query: PlanQuery;
  viaWindows: Range[];
  /** The start, then the stops at each intermediate tempo. Each list is in order of step. */
  stops: Stop[][];
}

/** Where a path's last leg may begin, and where it may end. */
interface Approach {
  origins: Stop[];
  window: Range;
}

interface Goal {
  bpm: number;
  stepCount: number;
  approaches: Approach[];
  /** How many different final tempos are wanted. */
  count: number;
}

/** About the gap between neighboring final tempos where they lie thickest, as a share of tempo. */
const FIRST_RADIUS = 1e-4;
const RADIUS_GROWTH = 3;

export function createSearch(query: PlanQuery): Search {
  const start = exactFraction(query.startBpm);
  const tolerance = exactFraction(query.tolerance);
  // Each end is rounded once, so a tempo exactly on it is the same double.
  const relativeRange = (min: Fraction, max: Fraction): Range => ({
    min: min.div(start).valueOf(),
    max: max.div(start).valueOf(),
  });
  const allowed = relativeRange(exactFraction(BPM_RANGE.min), exactFraction(BPM_RANGE.max));
  const viaWindows = query.viaBpms
    .map(exactFraction)
    .map((via) => overlap(allowed, relativeRange(via.sub(tolerance), via.add(tolerance))));

  return {
    query,
    reach: createReach(query.maxTuplet),
    allowed,
    legRoutes: new Map(),
    viaWindows,
    stops: [[START], ...viaWindows.map(() => [])],
  };
}

function overlap(a: Range, b: Range): Range {
  return { min: Math.max(a.min, b.min), max: Math.min(a.max, b.max) };
}

/** The last step that can visit an intermediate tempo and leave one for each after it. */
export function lastStepFor({ maxSteps, viaBpms }: PlanQuery, viaIndex: number): number {
  return maxSteps - (viaBpms.length - 1 - viaIndex);
}

/** Readies the search for paths of `stepCount` steps. Call it with 1, then 2, and so on. */
export function* deepen(search: Search, stepCount: number): Sliced<void> {
  const { query, reach, stops, viaWindows } = search;
  yield* extendReach(reach);

  const step = stepCount - 1;
  for (const [viaIndex, window] of viaWindows.entries()) {
    if (step > lastStepFor(query, viaIndex)) continue;
    for (const origin of stops[viaIndex]) {
      if (origin.step >= step) break;
      stops[viaIndex + 1].push(...(yield* nextStops(reach, origin, step, window)));
    }
  }
}

/** A path ends either after its last intermediate tempo or on it. */
export function approachesToTarget({ allowed, stops, viaWindows }: Search): Approach[] {
  const viaCount = viaWindows.length;
  const afterLastVia = { origins: stops[viaCount], window: allowed };
  if (viaCount === 0) return [afterLastVia];
  return [afterLastVia, { origins: stops[viaCount - 1], window: viaWindows[viaCount - 1] }];
}

/**
 * The best route to each of the final tempos nearest the goal, looked for in widening rings.
 * A tempo that may tie with the last one wanted comes too, for exact fractions to decide.
 */
export function* nearestRoutes(search: Search, goal: Goal): Sliced<Route[]> {
  const center = goal.bpm / search.query.startBpm;
  const distance = (tempo: number): number => Math.abs(tempo - center);
  const routes: Route[] = [];
  const tried = new Set<number>();
  let maxDistance = search.allowed.max;
  let radius = 0;

  while (radius < maxDistance) {
    radius = radius === 0 ? center * FIRST_RADIUS : radius * RADIUS_GROWTH;
    const ends = yield* endsByTempo(search, goal, { min: center - radius, max: center + radius });
    const nearestFirst = [...ends.keys()].sort((a, b) => distance(a) - distance(b));

    for (const tempo of nearestFirst) {
      if (tried.has(tempo) || distance(tempo) > maxDistance) continue;
      tried.add(tempo);
      const route = yield* bestRoute(search, ends.get(tempo) ?? []);
      if (!route) continue;
      routes.push(route);
      if (routes.length === goal.count) maxDistance = distance(tempo) + ROUNDING_MARGIN;
    }
  }
  return routes;
}

function* endsByTempo({ reach }: Search, goal: Goal, near: Range): Sliced<Map<number, Stop[]>> {
  const ends = new Map<number, Stop[]>();
  for (const approach of goal.approaches) {
    const window = overlap(approach.window, near);
    if (window.min > window.max) continue;
    for (const origin of approach.origins) {
      if (origin.step >= goal.stepCount) break;
      for (const end of yield* nextStops(reach, origin, goal.stepCount, window)) {
        const sameTempo = ends.get(end.tempo) ?? [];
        sameTempo.push(end);
        ends.set(end.tempo, sameTempo);
      }
    }
  }
  return ends;
}
