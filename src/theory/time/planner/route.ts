import { inRange, type Range } from '../../range';
import type { Sliced } from '../../sliced';
import type { Route } from './plan';
import { firstMoves, type Reach } from './reach';

/** An exact tempo to be on after an exact number of steps: the start, a via or the end. */
export interface Stop {
  height: number;
  step: number;
  /** The stops that can come just before it. */
  origins: Stop[];
  via?: { index: number; heights: Range };
  /** What `bestRoute` has answered. */
  best?: Route | null;
}

/** The route of least effort to a stop. It goes on from the best route to one of its origins. */
export function* bestRoute(reach: Reach, allowed: Range, stop: Stop): Sliced<Route | null> {
  if (stop.best !== undefined) return stop.best;
  const arrival = stop.via?.heights ?? { min: stop.height, max: stop.height };
  const beatsBest = (effort: number): boolean => !stop.best || effort < stop.best.effort;

  function* walk(route: Route, height: number, passed: number[]): Sliced<void> {
    const stepsLeft = stop.step - route.steps.length;
    if (stepsLeft === 0) {
      if (height === stop.height && beatsBest(route.effort)) stop.best = route;
      return;
    }
    const arrivedEarly = passed.length > 0 && inRange(height, arrival);
    if (arrivedEarly || passed.includes(height) || !inRange(height, allowed)) return;

    yield;
    for (const { move, leastEffort } of yield* firstMoves(reach, stepsLeft, stop.height - height)) {
      if (!beatsBest(route.effort + leastEffort)) break;
      const viaIndex = stepsLeft === 1 && stop.via ? stop.via.index : null;
      const steps = [...route.steps, { pivot: move.pivot, viaIndex }];
      const effort = route.effort + Math.abs(move.rise) + move.cost;
      yield* walk({ steps, effort }, height + move.rise, [...passed, height]);
    }
  }

  stop.best = null;
  for (const origin of stop.origins) {
    const leastEffort = Math.abs(origin.height) + Math.abs(stop.height - origin.height);
    const route = beatsBest(leastEffort) ? yield* bestRoute(reach, allowed, origin) : null;
    if (route) yield* walk(route, origin.height, []);
  }
  return stop.best;
}
