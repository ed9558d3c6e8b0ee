import { BPM_RANGE, inRange } from '../../range';
import { heightsNear } from './rise';
import { bestRoute, type Route } from './route';
import type { Search } from './search';
import type { Sliced } from './sliced';
import { nextStops, type Stop } from './stops';

interface Goal {
  /** The stops to go on from. */
  origins: Stop[];
  bpm: number;
  stepCount: number;
  /** How many different final tempos are wanted. */
  count: number;
}

/** In BPM. Six steps have hundreds of endings within the second, and one step may have none. */
const RADII = [0.01, 0.1, 1, 10, BPM_RANGE.max];
/** Distances that differ by less may be equal, so both are kept for exact fractions to rank. */
const TIE_BPM = 1e-9;

/** The best route to each of the final tempos nearest the goal, looking farther until it has enough. */
export function* nearestRoutes(search: Search, goal: Goal): Sliced<Route[]> {
  const { startBpm, tolerance } = search.query;
  const onGoal = heightsNear(startBpm, goal.bpm, tolerance);
  const distance = ({ height }: Stop): number => Math.abs(startBpm * 2 ** height - goal.bpm);
  const routes = new Map<number, Route>();
  let farthest = Infinity;

  for (const radius of RADII) {
    const window = heightsNear(startBpm, goal.bpm, radius);
    const ends = (yield* nextStops(search, goal.origins, goal.stepCount, window))
      .filter((end) => !routes.has(end.height) && (inRange(end.height, onGoal) || !isReturn(end)))
      .sort((a, b) => distance(a) - distance(b));

    for (const end of ends) {
      if (distance(end) > farthest) break;
      const route = yield* bestRoute(search, end, routes.get(end.height));
      if (route) routes.set(end.height, route);
      if (routes.size >= goal.count) farthest = Math.min(farthest, distance(end) + TIE_BPM);
    }
    if (routes.size >= goal.count) break;
  }
  return [...routes.values()];
}

/** It leaves a stop only to come back to it. */
function isReturn({ height, step, previous }: Stop): boolean {
  return height === previous?.height && step > previous.step;
}
