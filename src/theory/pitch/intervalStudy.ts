import type { Fraction } from 'fraction.js';
import { formatSigned } from '../format';
import { transpositionOf, type Interval } from '../parse/interval';
import { primePowersOf } from './factors';
import type { Frequency } from './frequency';
import { closestRatios, simplestRatios, type Candidate } from './justRatios';
import { centsOf } from './ratio';
import { formatRatio } from './ratioText';
import { noteFrom, type Notation, type SpelledNote } from './spelledNote';
import { spellFrequency, type SpelledPitch } from './spelledPitch';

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

/** Where the interval and the selected ratio lead from a root. */
export interface IntervalNotes {
  root: SpelledPitch;
  typed: SpelledNote;
  selected: SpelledNote;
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

export function intervalNotes(
  { interval, selected }: IntervalStudy,
  root: Frequency,
  notation: Notation,
): IntervalNotes {
  const just = { cents: centsOf(selected), factors: primePowersOf(selected) };
  return {
    root: spellFrequency(root, notation),
    typed: noteFrom(root, transpositionOf(interval), notation),
    selected: noteFrom(root, just, notation),
  };
}

/** A tiny error gets more decimals, so that only an exact ratio reads 0.00. */
export function formatError(errorCents: number): string {
  const isTiny = Math.abs(errorCents) > 1e-9 && Math.abs(errorCents) < 0.05;
  return formatSigned(errorCents, isTiny ? 4 : 2);
}
