import { gcd, lowestTerms } from '../exact';
import { oddPart, type SeriesMode } from './harmonicSeries';
import { justIntervalName } from './namedIntervals';

/** By the odd parts of the partial numbers, in lowest terms, so any voicing finds its name. */
const CHORD_NAMES: Record<string, Record<SeriesMode, string> | undefined> = {
  '1': { harmonic: 'octaves', subharmonic: 'octaves' },
  '1,3': { harmonic: 'open fifth', subharmonic: 'open fifth' },
  '1,3,9': { harmonic: 'stacked fifths', subharmonic: 'stacked fifths' },
  '1,3,5': { harmonic: 'just major triad', subharmonic: 'just minor triad' },
  '3,5,15': { harmonic: 'just minor triad', subharmonic: 'just major triad' },
  '3,7,9': { harmonic: 'septimal minor triad', subharmonic: 'septimal major triad' },
  '7,9,21': { harmonic: 'septimal major triad', subharmonic: 'septimal minor triad' },
  '3,5,7': { harmonic: 'harmonic diminished triad', subharmonic: 'subharmonic diminished triad' },
  '1,5,25': { harmonic: 'just augmented triad', subharmonic: 'just augmented triad' },
  '1,3,5,7': { harmonic: 'harmonic seventh chord', subharmonic: 'half-diminished seventh chord' },
  '1,3,5,15': { harmonic: 'just major seventh chord', subharmonic: 'just major seventh chord' },
  '3,5,9,15': { harmonic: 'just minor seventh chord', subharmonic: 'just minor seventh chord' },
  '1,3,5,7,9': { harmonic: 'harmonic ninth chord', subharmonic: 'subharmonic ninth chord' },
};

interface SeriesChord {
  proportion: string;
  name: string | null;
  /** From each partial to the next: upward in a harmonic series, downward in a subharmonic one. */
  steps: string[];
}

function stepBetween(lower: number, higher: number): string {
  const { numerator, denominator } = lowestTerms(higher, lower);
  return `${numerator}/${denominator}`;
}

function chordName(numbers: number[], mode: SeriesMode): string | null {
  if (numbers.length < 2) return null;
  if (numbers.length === 2) return justIntervalName(stepBetween(numbers[0], numbers[1]));
  const divisor = numbers.reduce((a, b) => gcd(a, b));
  const oddParts = new Set(numbers.map((number) => oddPart(number / divisor)));
  return CHORD_NAMES[[...oddParts].sort((a, b) => a - b).join(',')]?.[mode] ?? null;
}

function proportionOf(numbers: number[], mode: SeriesMode): string {
  const terms = numbers.join(':');
  if (mode === 'harmonic') return terms;
  return numbers.length === 1 ? `1/${terms}` : `1/(${terms})`;
}

/**
 * What some partials make together. Their numbers must be distinct and ascending.
 *
 * @example seriesChord([4, 5, 6], 'harmonic')
 * // { proportion: '4:5:6', name: 'just major triad', steps: ['5/4', '6/5'] }
 */
export function seriesChord(numbers: number[], mode: SeriesMode): SeriesChord {
  return {
    proportion: proportionOf(numbers, mode),
    name: chordName(numbers, mode),
    steps: numbers.slice(1).map((number, index) => stepBetween(numbers[index], number)),
  };
}
