import { inRange } from '../../range';
import { forEachSliced, type Sliced } from '../../sliced';
import { compareEffort, type Effort } from './effort';
import type { Move } from './moves';
import { fold, leastCost } from './reach';
import type { Search } from './search';
import type { Stop } from './stops';

/** Moves from the start. Its effort is the least that it could take once finished. */
export interface Route extends Effort {
  moves: Move[];
  /** The start's, then the height after each move. */
  heights: number[];
}

function stopsUpTo(stop: Stop): Stop[] {
  return stop.previous ? [...stopsUpTo(stop.previous), stop] : [stop];
}

/** The route of least effort through `end` and the stops before it, unless `rival` is as good. */
export function* bestRoute(search: Search, end: Stop, rival?: Route): Sliced<Route | undefined> {
  const stops = stopsUpTo(end);
  let best = rival;

  function* finish(route: Route): Sliced<void> {
    if (best && compareEffort(route, best) >= 0) return;
    if (route.moves.length === end.step) {
      best = route;
      return;
    }
    yield;
    for (const longer of yield* oneStepLonger(search, stops, route, best)) yield* finish(longer);
  }

  yield* finish({ moves: [], heights: [0], change: end.change, cost: end.cost });
  return best;
}

/** The moves after which the other steps can still make up `rise`. Many routes ask the same. */
function* firstMoves(search: Search, stepCount: number, rise: number): Sliced<Move[]> {
  const known = search.firstMoves[stepCount].get(fold(rise));
  if (known) return known;

  const found: Move[] = [];
  yield* forEachSliced(search.moves.values(), (move) => {
    if (leastCost(search.reach, stepCount - 1, rise - move.rise) < Infinity) found.push(move);
  });
  search.firstMoves[stepCount].set(fold(rise), found);
  return found;
}

/** Each way on that can still reach the next stop in time and beat `best`, most promising first. */
function* oneStepLonger(
  search: Search,
  stops: Stop[],
  route: Route,
  best?: Route,
): Sliced<Route[]> {
  const { reach, allowed, viaWindows } = search;
  const stepsTaken = route.moves.length;
  const stopIndex = stops.findIndex(({ step }) => step > stepsTaken);
  const stop = stops[stopIndex];
  const stepsLeft = stop.step - stepsTaken;
  const height = route.heights[stepsTaken];
  const gap = stop.height - height;
  const otherChange = route.change - Math.abs(gap);
  const otherCost = route.cost - leastCost(reach, stepsLeft, gap);

  // A step into the via's window would be its visit, which belongs to the stop.
  const stopWindow = viaWindows[stopIndex - 1] ?? { min: stop.height, max: stop.height };
  const sinceLastStop = route.heights.slice(stops[stopIndex - 1].step);
  const mayPass = (next: number): boolean =>
    inRange(next, allowed) && !inRange(next, stopWindow) && !sinceLastStop.includes(next);

  const routes: Route[] = [];
  for (const move of yield* firstMoves(search, stepsLeft, gap)) {
    const { rise } = move;
    const change = otherChange + Math.abs(rise) + Math.abs(gap - rise);
    if (best && change > best.change) continue;
    const cost = otherCost + move.cost + leastCost(reach, stepsLeft - 1, gap - rise);
    if (best && compareEffort({ change, cost }, best) >= 0) continue;
    if (stepsLeft === 1 ? rise === gap : mayPass(height + rise)) {
      const heights = [...route.heights, height + rise];
      routes.push({ moves: [...route.moves, move], heights, change, cost });
    }
  }
  return routes.sort(
    (a, b) => compareEffort(a, b) || a.moves[stepsTaken].rise - b.moves[stepsTaken].rise,
  );
}
