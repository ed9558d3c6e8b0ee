import type { Terms } from '../../exact';
import { inRange, type Range } from '../../range';
import { addEffort, NO_EFFORT, type Effort } from './effort';
import { leapsWithin } from './leaps';
import type { Leap, Reach } from './reach';
import { forEachSliced, type Sliced } from './sliced';

/**
 * A tempo as a multiple of the start. Six moves keep the terms exact, and `tempo` is one division
 * of them, so equal tempos are equal doubles by whichever path they were reached.
 */
export interface RelativeTempo extends Terms {
  tempo: number;
}

/**
 * An exact tempo to be at after an exact number of steps. With the stops before it, it outlines a
 * path: the start, a stop for each intermediate tempo, the end. The steps between two are a leg.
 */
export interface Stop extends RelativeTempo {
  step: number;
  /** How it is reached. Null at the start. */
  leg: { from: Stop; leap: Leap } | null;
  /** No path through these stops takes less. */
  leastEffort: Effort;
}

export const START: Stop = {
  numerator: 1,
  denominator: 1,
  tempo: 1,
  step: 0,
  leg: null,
  leastEffort: NO_EFFORT,
};

function stopsAt(stop: Stop, tempo: number): boolean {
  return stop.tempo === tempo || (stop.leg !== null && stopsAt(stop.leg.from, tempo));
}

/** The stops in a window of relative tempos that could follow `from` at a later step. */
export function* nextStops(reach: Reach, from: Stop, step: number, window: Range): Sliced<Stop[]> {
  const leaps = yield* leapsWithin(reach, step - from.step, {
    min: window.min / from.tempo,
    max: window.max / from.tempo,
  });

  const stops: Stop[] = [];
  yield* forEachSliced(leaps, (leap) => {
    const numerator = from.numerator * leap.numerator;
    const denominator = from.denominator * leap.denominator;
    const tempo = numerator / denominator;
    if (!inRange(tempo, window) || stopsAt(from, tempo)) return;

    const change = Math.abs(Math.log(tempo / from.tempo));
    const leastEffort = addEffort(from.leastEffort, { change, cost: leap.cost });
    stops.push({ numerator, denominator, tempo, step, leg: { from, leap }, leastEffort });
  });
  return stops;
}
