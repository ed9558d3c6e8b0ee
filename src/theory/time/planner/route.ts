import { inRange, type Range } from '../../range';
import { forEachSliced, type Sliced } from '../../sliced';
import { effortOf, type Move } from './moves';
import type { Route } from './plan';
import type { Reach } from './reach';
import { START, type Stop } from './stops';

/** Gives the route of least effort to a stop, or null if there is none. */
export type RouteFinder = (stop: Stop) => Sliced<Route | null>;

interface FirstMove {
  move: Move;
  /** The whole rise takes at least this much, if it starts with that move. */
  leastEffort: number;
}

/** Its routes stay within the `allowed` heights. */
export function createRouteFinder(moves: Move[], reach: Reach, allowed: Range): RouteFinder {
  const knownRoutes = new Map<Stop, Route | null>([[START, { steps: [], effort: 0 }]]);
  /** By the number of steps, and then by the rise. */
  const knownFirstMoves: Map<number, FirstMove[]>[] = [];

  /** The moves after which the other steps can still make up the rise, most promising first. */
  function* firstMoves(stepCount: number, rise: number): Sliced<FirstMove[]> {
    knownFirstMoves[stepCount] ??= new Map();
    const known = knownFirstMoves[stepCount].get(rise);
    if (known) return known;

    const found: FirstMove[] = [];
    yield* forEachSliced(moves, (move) => {
      const rest = rise - move.rise;
      const restDifficulty = reach.leastDifficulty(stepCount - 1, rest);
      if (restDifficulty === Infinity) return;
      found.push({ move, leastEffort: move.effort + effortOf(rest, restDifficulty) });
    });
    found.sort((a, b) => a.leastEffort - b.leastEffort || a.move.rise - b.move.rise);
    knownFirstMoves[stepCount].set(rise, found);
    return found;
  }

  /** It goes on from the best route to one of the stop's origins. */
  function* bestRoute(stop: Stop): Sliced<Route | null> {
    const known = knownRoutes.get(stop);
    if (known !== undefined) return known;

    const arrival = stop.via?.heights ?? { min: stop.height, max: stop.height };
    let best: Route | null = null;
    const beatsBest = (effort: number): boolean => !best || effort < best.effort;

    /** Tries every way on from `route`, which has `passed` other heights since its last stop. */
    function* walk(route: Route, height: number, passed: number[]): Sliced<void> {
      const stepsLeft = stop.stepCount - route.steps.length;
      if (stepsLeft === 0) {
        if (height === stop.height && beatsBest(route.effort)) best = route;
        return;
      }
      const arrivedEarly = passed.length > 0 && inRange(height, arrival);
      if (arrivedEarly || passed.includes(height) || !inRange(height, allowed)) return;

      yield;
      const viaIndex = stepsLeft === 1 && stop.via ? stop.via.index : null;
      const choices = yield* firstMoves(stepsLeft, stop.height - height);
      for (const { move, leastEffort } of choices) {
        if (!beatsBest(route.effort + leastEffort)) break;
        const steps = [...route.steps, { pivot: move.pivot, viaIndex }];
        const longer = { steps, effort: route.effort + move.effort };
        yield* walk(longer, height + move.rise, [...passed, height]);
      }
    }

    for (const origin of stop.origins) {
      const effortWithNoDetour = Math.abs(origin.height) + Math.abs(stop.height - origin.height);
      if (!beatsBest(effortWithNoDetour)) continue;
      const toOrigin = yield* bestRoute(origin);
      if (toOrigin) yield* walk(toOrigin, origin.height, []);
    }
    knownRoutes.set(stop, best);
    return best;
  }

  return bestRoute;
}
