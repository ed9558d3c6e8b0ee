import { exactFraction } from '../../exact';
import { inRange } from '../../range';
import { pivotRatio } from '../pivot';
import { BPM_DECIMALS } from '../tempo';
import type { Path, Step } from './plan';
import type { Route } from './route';
import type { Search } from './search';

/** Works a route out in exact fractions, rounding each figure once. */
export function pathOf({ query, viaWindows }: Search, { moves, heights }: Route): Path {
  const start = exactFraction(query.startBpm);
  const steps: Step[] = [];
  let bpm = start;
  let nextVia = 0;

  for (const [index, { pivot }] of moves.entries()) {
    const ratio = pivotRatio(pivot);
    const fromBpm = bpm.valueOf();
    bpm = bpm.mul(ratio);
    const visits = nextVia < viaWindows.length && inRange(heights[index + 1], viaWindows[nextVia]);
    const viaIndex = visits ? nextVia : null;
    steps.push({ pivot, ratio, fromBpm, toBpm: bpm.valueOf(), exactToBpm: bpm, viaIndex });
    if (visits) nextVia += 1;
  }

  const errorBpm = bpm.sub(exactFraction(query.targetBpm)).valueOf();
  const deviation = Math.abs(errorBpm);
  const matches = deviation <= query.tolerance;
  return {
    id: steps.map(({ ratio }) => ratio.toFraction()).join(),
    steps,
    ratio: bpm.div(start),
    finalBpm: bpm.valueOf(),
    errorBpm,
    deviation,
    decimals: decimalsToShow(matches ? deviation : deviation - query.tolerance),
    matches,
  };
}

function decimalsToShow(difference: number): number {
  return difference === 0
    ? BPM_DECIMALS
    : Math.max(BPM_DECIMALS, Math.ceil(-Math.log10(difference)));
}
