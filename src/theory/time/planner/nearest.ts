import { BPM_RANGE, inRange } from '../../range';
import { forEachSliced, type Sliced } from '../../sliced';
import { heightsNear } from './rise';
import { bestRoute, type Route } from './route';
import type { Search } from './search';
import { nextStops, type Stop } from './stops';

interface Goal {
  /** The stops to go on from. */
  origins: Stop[];
  bpm: number;
  stepCount: number;
  /** How many different final tempos are wanted. */
  count: number;
}

/** How far from the goal to look, in BPM. Many steps end very near it, and one step may not. */
const RADII = [0.01, 0.1, 1, 10, BPM_RANGE.max];
/** Distances that differ by less may be equal, so both are kept for exact fractions to rank. */
const TIE_BPM = 1e-9;

/** The best route to each of the final tempos nearest the goal, looking farther until it has enough. */
export function* nearestRoutes(search: Search, goal: Goal): Sliced<Route[]> {
  const { startBpm } = search.query;
  const distance = (height: number): number => Math.abs(startBpm * 2 ** height - goal.bpm);
  const routes = new Map<number, Route>();
  let farthest = Infinity;

  for (const radius of RADII) {
    const ends = yield* endsByHeight(search, goal, radius);
    const heights = [...ends.keys()].filter((height) => !routes.has(height));

    for (const height of heights.sort((a, b) => distance(a) - distance(b))) {
      if (distance(height) > farthest) break;
      for (const end of ends.get(height) ?? []) {
        const route = yield* bestRoute(search, end, routes.get(height));
        if (route) routes.set(height, route);
        yield;
      }
      if (routes.size === goal.count) farthest = distance(height) + TIE_BPM;
    }
    if (routes.size >= goal.count) break;
  }
  return [...routes.values()];
}

/** A path may leave its last stop only to come back to it, but not if that misses the goal. */
function* endsByHeight(search: Search, goal: Goal, radius: number): Sliced<Map<number, Stop[]>> {
  const { startBpm, tolerance } = search.query;
  const onGoal = heightsNear(startBpm, goal.bpm, tolerance);
  const window = heightsNear(startBpm, goal.bpm, radius);
  const ends = new Map<number, Stop[]>();

  yield* forEachSliced(yield* nextStops(search, goal.origins, goal.stepCount, window), (end) => {
    const comesBack = end.height === end.previous?.height && end.step > end.previous.step;
    if (comesBack && !inRange(end.height, onGoal)) return;
    const sameHeight = ends.get(end.height) ?? [];
    sameHeight.push(end);
    ends.set(end.height, sameHeight);
  });
  return ends;
}
