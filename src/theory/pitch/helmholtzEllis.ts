import { sum } from '../sum';
import type { PrimePower } from './factors';
import { MAX_ALTERATION, type Comma, type SpelledPitch } from './spelledPitch';
import { spanOfFactors, transpose, type Span } from './transpose';

/** The Pythagorean interval that a prime's partial is written on, and the comma that corrects it. */
interface PrimeSign extends Span {
  direction: 1 | 0 | -1;
  name: string;
}

/** The 2020 revision, by Marc Sabat and Thomas Nicholson. */
const PRIMES: Record<number, PrimeSign> = {
  2: { steps: 7, semitones: 12, direction: 0, name: '' },
  3: { steps: 11, semitones: 19, direction: 0, name: '' },
  5: { steps: 16, semitones: 28, direction: -1, name: 'syntonic comma' },
  7: { steps: 20, semitones: 34, direction: -1, name: 'septimal comma' },
  11: { steps: 24, semitones: 41, direction: 1, name: 'undecimal quarter tone' },
  13: { steps: 26, semitones: 45, direction: -1, name: 'tridecimal third tone' },
  17: { steps: 28, semitones: 49, direction: -1, name: '17-limit schisma' },
  19: { steps: 30, semitones: 51, direction: 1, name: '19-limit schisma' },
  23: { steps: 31, semitones: 54, direction: 1, name: '23-limit comma' },
  29: { steps: 34, semitones: 58, direction: 1, name: '29-limit sixth tone' },
  31: { steps: 35, semitones: 60, direction: -1, name: '31-limit quarter tone' },
};

/** An accidental has room for three syntonic arrows. */
const MOST_OF_A_PRIME = 3;
const MOST_COMMAS = 6;

export function commaName(prime: number): string {
  return PRIMES[prime].name;
}

/** The highest prime first, as the signs stand from left to right. */
function commasOf(factors: PrimePower[]): Comma[] {
  return factors
    .map(({ prime, power }) => ({ prime, count: power * PRIMES[prime].direction }))
    .filter(({ count }) => count !== 0)
    .reverse();
}

/** The note that a just ratio leads to, written exactly. Null where the signs run out. */
export function spellJustInterval(
  root: SpelledPitch,
  factors: PrimePower[],
  cents: number,
): SpelledPitch | null {
  if (!factors.every(({ prime }) => prime in PRIMES)) return null;
  const pitch = transpose(
    root,
    spanOfFactors(factors, (prime) => PRIMES[prime]),
    cents,
  );
  const commas = commasOf(factors);
  const counts = commas.map(({ count }) => Math.abs(count));
  const hasSigns =
    Math.abs(pitch.alteration) <= MAX_ALTERATION &&
    Math.max(...counts) <= MOST_OF_A_PRIME &&
    sum(counts) <= MOST_COMMAS;
  return hasSigns ? { ...pitch, microtone: { kind: 'just', commas } } : null;
}
