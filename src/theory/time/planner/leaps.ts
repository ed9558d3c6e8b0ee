import type { Terms } from '../../exact';
import type { Range } from '../../range';
import { foldRatio, membersWithin, type Leap, type Reach } from './reach';
import type { Sliced } from './sliced';

/** Keeps a candidate that rounding alone would lose. An exact test always follows. */
export const ROUNDING_MARGIN = 1e-12;

function joinLeaps(first: Leap, second: Leap): Leap {
  return {
    numerator: first.numerator * second.numerator,
    denominator: first.denominator * second.denominator,
    cost: first.cost + second.cost,
  };
}

/**
 * Every ratio in a range that `stepCount` steps can make, and any within rounding of its ends.
 * Classes forget how many doublings the steps can supply, so from two steps up the list can also
 * hold a few very wide leaps that no path makes.
 */
export function* leapsWithin(reach: Reach, stepCount: number, range: Range): Sliced<Leap[]> {
  const { moves, tables } = reach;
  const tailSteps = Math.min(stepCount, tables.length - 1);
  const leaps = new Map<number, Leap>();

  for (const [headRatio, head] of tables[stepCount - tailSteps].byRatio) {
    const tails = membersWithin(tables[tailSteps], {
      min: range.min / headRatio - ROUNDING_MARGIN,
      max: range.max / headRatio + ROUNDING_MARGIN,
    });
    for (const tail of tails) {
      const leap = joinLeaps(head, tail);
      const ratio = leap.numerator / leap.denominator;
      if (stepCount === 1 && !moves.has(ratio)) continue;
      if (leap.cost < (leaps.get(ratio)?.cost ?? Infinity)) leaps.set(ratio, leap);
    }
    yield;
  }
  return [...leaps.values()];
}

/** A leap of `stepCount` steps in the class of `whole` ÷ `part`, if there is one. */
export function remainingLeap(
  reach: Reach,
  stepCount: number,
  whole: Terms,
  part: Terms,
): Leap | undefined {
  const numerator = whole.numerator * part.denominator;
  const denominator = whole.denominator * part.numerator;
  if (stepCount < reach.tables.length) {
    return reach.tables[stepCount].byRatio.get(foldRatio(numerator / denominator));
  }

  let cheapest: Leap | undefined;
  for (const head of reach.families) {
    const tail = remainingLeap(reach, stepCount - 1, { numerator, denominator }, head);
    if (tail && head.cost + tail.cost < (cheapest?.cost ?? Infinity)) {
      cheapest = joinLeaps(head, tail);
    }
  }
  return cheapest;
}
