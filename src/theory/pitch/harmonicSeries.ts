import { integersFrom } from '../range';
import { factorize, primePowers } from './factors';
import { frequencyToHz, ratioToCents, type Frequency } from './frequency';
import { noteFrom, type Notation, type SpelledNote } from './spelledNote';
import type { Transposition } from './transpose';

export type SeriesMode = 'harmonic' | 'subharmonic';

export interface SeriesPartial extends SpelledNote {
  /** 1 is the fundamental. */
  number: number;
}

/** Doubling a partial's number only changes its octave, so a family is a set of odd numbers. */
const FAMILY_ODD_PARTS = {
  none: [],
  octaves: [1],
  fifths: [3],
  triad: [1, 3, 5],
  seventh: [1, 3, 5, 7],
};

export type Family = keyof typeof FAMILY_ODD_PARTS;

/** From the fundamental to that partial. */
export function partialInterval(mode: SeriesMode, number: number): Transposition {
  const direction = mode === 'harmonic' ? 1 : -1;
  const factors = primePowers(factorize(BigInt(number)))?.map(({ prime, power }) => ({
    prime,
    power: direction * power,
  }));
  return { cents: direction * ratioToCents(number), factors };
}

export function seriesPartial(
  fundamental: Frequency,
  mode: SeriesMode,
  number: number,
  notation: Notation,
): SeriesPartial {
  const interval = partialInterval(mode, number);
  const { nearest, unrounded, written } = noteFrom(fundamental, interval, notation);
  const fundamentalHz = frequencyToHz(fundamental, notation.a4Hz);
  const hz = mode === 'harmonic' ? fundamentalHz * number : fundamentalHz / number;
  return { number, hz, nearest, unrounded, written };
}

export function harmonicSeries(
  fundamental: Frequency,
  mode: SeriesMode,
  count: number,
  notation: Notation,
): SeriesPartial[] {
  return integersFrom(1, count).map((number) => seriesPartial(fundamental, mode, number, notation));
}

/** @example oddPart(12) // 3 */
export function oddPart(number: number): number {
  return number % 2 === 0 ? oddPart(number / 2) : number;
}

export function isInFamily(number: number, family: Family): boolean {
  return FAMILY_ODD_PARTS[family].some((odd) => odd === oddPart(number));
}
