import type { Fraction } from 'fraction.js';
import { formatSigned } from '../format';
import type { Interval } from '../parse/interval';
import { closestRatios, simplestRatios, type Candidate } from './justRatios';
import { formatRatio } from './ratioText';

/** An interval and the just ratios around it. */
export interface IntervalStudy {
  interval: Interval;
  primeLimit: number;
  closest: Candidate[];
  simplest: Candidate[];
  /** A typed ratio that is in neither list. */
  unlisted: Candidate[];
  /** What the headline, the beats and playback follow. */
  selected: Fraction;
}

/** `chosen` is a listed ratio, such as '5/4'. Any other text chooses nothing. */
export function studyInterval(
  interval: Interval,
  primeLimit: number,
  chosen: string | null,
): IntervalStudy {
  const closest = closestRatios(interval.cents, primeLimit);
  const simplest = simplestRatios(interval.cents, primeLimit);
  const listed = [...simplest, ...closest].map(({ ratio }) => ratio);
  const typed = interval.ratio;
  const isUnlisted = typed !== null && !listed.some((ratio) => ratio.equals(typed));
  return {
    interval,
    primeLimit,
    closest,
    simplest,
    unlisted: isUnlisted ? [{ ratio: typed, errorCents: 0 }] : [],
    selected: listed.find((ratio) => formatRatio(ratio) === chosen) ?? typed ?? listed[0],
  };
}

/** A tiny error gets more decimals, so that only an exact ratio reads 0.00. */
export function formatError(errorCents: number): string {
  const isTiny = Math.abs(errorCents) > 1e-9 && Math.abs(errorCents) < 0.05;
  return formatSigned(errorCents, isTiny ? 4 : 2);
}
