import { Fraction } from 'fraction.js';
import { exactFraction } from '../../exact';
import { inRange } from '../../range';
import type { Route } from './leg';
import type { Path, Step } from './plan';
import type { Search } from './search';

/** Works a route out in exact fractions, rounding each figure once. */
export function pathOf({ query, viaWindows }: Search, { moves, tempos }: Route): Path {
  const start = exactFraction(query.startBpm);
  const steps: Step[] = [];
  let bpm = start;
  let nextVia = 0;

  for (const [index, { numerator, denominator, pivot }] of moves.entries()) {
    const ratio = new Fraction(numerator, denominator);
    const fromBpm = bpm.valueOf();
    bpm = bpm.mul(ratio);
    const visits = nextVia < viaWindows.length && inRange(tempos[index], viaWindows[nextVia]);
    const viaIndex = visits ? nextVia : null;
    steps.push({ pivot, ratio, fromBpm, toBpm: bpm.valueOf(), exactToBpm: bpm, viaIndex });
    if (visits) nextVia += 1;
  }

  const errorBpm = bpm.sub(exactFraction(query.targetBpm)).valueOf();
  return {
    id: moves.map(({ numerator, denominator }) => `${numerator}/${denominator}`).join(' '),
    steps,
    ratio: bpm.div(start),
    finalBpm: bpm.valueOf(),
    errorBpm,
    deviation: Math.abs(errorBpm),
    matches: Math.abs(errorBpm) <= query.tolerance,
  };
}
