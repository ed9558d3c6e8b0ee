import { integersFrom } from '../range';
import { readFrequency, type Pitch } from './frequency';

export type SeriesMode = 'harmonic' | 'subharmonic';

export interface SeriesPartial extends Pitch {
  /** 1 is the fundamental. */
  number: number;
  hz: number;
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

/** @example partialHz(110, 'subharmonic', 2) // 55 */
export function partialHz(fundamentalHz: number, mode: SeriesMode, number: number): number {
  return mode === 'harmonic' ? fundamentalHz * number : fundamentalHz / number;
}

export function harmonicSeries(
  fundamentalHz: number,
  mode: SeriesMode,
  count: number,
  a4Hz: number,
): SeriesPartial[] {
  return integersFrom(1, count).map((number) => ({
    number,
    ...readFrequency(partialHz(fundamentalHz, mode, number), a4Hz),
  }));
}

/** @example oddPart(12) // 3 */
export function oddPart(number: number): number {
  return number % 2 === 0 ? oddPart(number / 2) : number;
}

export function isInFamily(number: number, family: Family): boolean {
  return FAMILY_ODD_PARTS[family].some((odd) => odd === oddPart(number));
}
