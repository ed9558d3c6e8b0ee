import type { Range } from '../../range';
import { addEffort, compareEffort } from './effort';
import { bestLegRoute, type Leg, type Route } from './leg';
import type { Reach } from './reach';
import type { Sliced } from './sliced';
import { START, type Stop } from './stops';

/** What it takes to fill in the steps between stops. */
export interface Router {
  reach: Reach;
  /** 20 to 400 BPM, relative to the start. */
  allowed: Range;
  /** Many outlines share a leg, and it is searched only once. */
  legRoutes: Map<string, Route | null>;
}

/** The route of least effort along any of the outlines that end in these stops. */
export function* bestRoute(router: Router, ends: Stop[]): Sliced<Route | null> {
  let best: Route | null = null;
  for (const end of ends) {
    if (best && compareEffort(end.leastEffort, best.effort) >= 0) continue;
    best = yield* improveOn(best, router, legsTo(end, router.allowed));
  }
  return best;
}

function legsTo(stop: Stop, allowed: Range): Leg[] {
  if (!stop.leg) return [];
  const { from, leap } = stop.leg;
  const stepCount = stop.step - from.step;
  return [
    ...legsTo(from, allowed),
    { from, toTempo: stop.tempo, ratio: leap, stepCount, allowed, avoided: [START.tempo] },
  ];
}

/**
 * The best route along the legs if it beats the rival, or else the rival. Each leg is searched
 * alone. When two then share a tempo, one of them has to give it up, so both ways are tried.
 */
function* improveOn(rival: Route | null, router: Router, legs: Leg[]): Sliced<Route | null> {
  yield;
  const parts: Route[] = [];
  for (const leg of legs) {
    const part = yield* legRoute(router, leg);
    if (!part) return rival;
    parts.push(part);
  }
  const route = parts.reduce(joinRoutes);
  if (rival && compareEffort(route.effort, rival.effort) >= 0) return rival;

  const shared = route.tempos.find((tempo, index) => route.tempos.indexOf(tempo) < index);
  if (shared === undefined) return route;

  let best = rival;
  for (const sharer of legs.filter((_, index) => parts[index].tempos.includes(shared))) {
    const rerouted = { ...sharer, avoided: [...sharer.avoided, shared] };
    const otherLegs = legs.map((leg) => (leg === sharer ? rerouted : leg));
    best = yield* improveOn(best, router, otherLegs);
  }
  return best;
}

function* legRoute({ reach, legRoutes }: Router, leg: Leg): Sliced<Route | null> {
  const key = [leg.from.tempo, leg.toTempo, leg.stepCount, ...leg.avoided].join();
  const known = legRoutes.get(key);
  if (known !== undefined) return known;

  const route = yield* bestLegRoute(reach, leg);
  legRoutes.set(key, route);
  return route;
}

function joinRoutes(first: Route, second: Route): Route {
  return {
    moves: [...first.moves, ...second.moves],
    tempos: [...first.tempos, ...second.tempos],
    effort: addEffort(first.effort, second.effort),
  };
}
