import type { Fraction } from 'fraction.js';
import { centsToRatio } from './frequency';
import { temperedInterval } from './namedIntervals';
import { centsOf } from './ratio';

export interface Neighbor {
  name: string;
  cents: number;
  /** Positive when the interval is higher than this neighbor. */
  deviationCents: number;
}

/** The two partials that meet in a just interval, and part when it is tempered. */
export interface Beats {
  beatHz: number;
  root: { partial: number; hz: number };
  tempered: { partial: number; hz: number };
}

export const HIGHEST_BEATING_PARTIAL = 8;

/** The 12-TET interval at or below this one, and the next above. */
export function temperedNeighbors(cents: number): Neighbor[] {
  const below = Math.floor(cents / 100);
  return [below, below + 1].map((semitones) => ({
    name: temperedInterval(semitones).name,
    cents: semitones * 100,
    deviationCents: cents - semitones * 100,
  }));
}

function nearestSemitones(ratio: Fraction): number {
  return Math.round(centsOf(ratio) / 100);
}

/** The note that 12-TET puts in place of this ratio from the root. */
export function temperedHz(rootHz: number, ratio: Fraction): number {
  return rootHz * centsToRatio(100 * nearestSemitones(ratio));
}

/** In p/q, partial p of the root meets partial q of the other note. Null if that one is too high. */
export function beatsAgainstTempered(rootHz: number, ratio: Fraction): Beats | null {
  if (ratio.d > BigInt(HIGHEST_BEATING_PARTIAL)) return null;
  const [p, q] = [Number(ratio.n), Number(ratio.d)];
  const root = { partial: p, hz: p * rootHz };
  const tempered = { partial: q, hz: q * temperedHz(rootHz, ratio) };
  return { beatHz: Math.abs(root.hz - tempered.hz), root, tempered };
}
