import type { Range } from '../../range';
import type { Sliced } from '../../sliced';
import type { Effort } from './effort';
import { risesWithin } from './reach';
import type { Search } from './search';

/**
 * An exact tempo to be at after an exact number of steps: the start, a via or the end. Its effort
 * is the least that any route through it and the stops before it could take.
 */
export interface Stop extends Effort {
  height: number;
  step: number;
  previous: Stop | null;
}

const START: Stop = { height: 0, step: 0, previous: null, change: 0, cost: 0 };

/**
 * Every way to go on from one of `origins` and be within `window` after `step` steps in all.
 * An origin that has taken them all stays where it is: a path may end on its last via.
 */
export function* nextStops(
  { moves, reach }: Search,
  origins: Stop[],
  step: number,
  window: Range,
): Sliced<Stop[]> {
  const stops: Stop[] = [];
  for (const previous of origins) {
    const stepCount = step - previous.step;
    const range = { min: window.min - previous.height, max: window.max - previous.height };
    for (const [rise, cost] of yield* risesWithin(reach, stepCount, range)) {
      // The tables leave out doublings, which so few steps have no room for.
      if ((stepCount === 0 && rise !== 0) || (stepCount === 1 && !moves.has(rise))) continue;
      stops.push({
        height: previous.height + rise,
        step,
        previous,
        change: previous.change + Math.abs(rise),
        cost: previous.cost + cost,
      });
    }
    yield;
  }
  return stops;
}

/** Every way to have visited the first `viaCount` intermediate tempos by `lastStep`. */
export function* viaStops(search: Search, viaCount: number, lastStep: number): Sliced<Stop[]> {
  if (viaCount === 0) return [START];
  const origins = yield* viaStops(search, viaCount - 1, lastStep - 1);
  let stops: Stop[] = [];
  for (let step = 1; step <= lastStep; step += 1) {
    const earlier = origins.filter((origin) => origin.step < step);
    stops = stops.concat(yield* nextStops(search, earlier, step, search.viaWindows[viaCount - 1]));
  }
  return stops;
}
