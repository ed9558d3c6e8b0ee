import type { PrimePower } from './factors';
import { ratioToCents } from './frequency';
import type { Spelling } from './names';
import {
  MAX_ALTERATION,
  midiOf,
  nearestSpelling,
  spellOnStep,
  stepOf,
  STEPS_PER_OCTAVE,
  type SpelledPitch,
} from './spelledPitch';

/** An interval as it is written. A major third is 2 steps and 4 semitones. */
export interface Span {
  steps: number;
  semitones: number;
}

/** A size, and whatever is known of how to write it: a ratio's factors, or a name's span. */
export interface Transposition {
  cents: number;
  factors?: PrimePower[] | null;
  span?: Span;
}

/** By semitones: each is minor, major or perfect, but for the augmented fourth. */
const USUAL_STEPS = [0, 1, 1, 2, 2, 3, 3, 4, 5, 5, 6, 6];
/** Any further from its key, and a spelling misleads more than it explains. */
export const FURTHEST_CENTS = 70;

/** The nearest tempered interval. */
function spanOfCents(cents: number): Span {
  const semitones = Math.round(Math.abs(cents) / 100);
  const steps = Math.floor(semitones / 12) * STEPS_PER_OCTAVE + USUAL_STEPS[semitones % 12];
  return cents < 0 ? { steps: -steps, semitones: -semitones } : { steps, semitones };
}

/** Stacks the interval of each prime's partial: 15 is a twelfth and a seventeenth. */
export function spanOfFactors(
  factors: PrimePower[],
  spanOfPrime = (prime: number): Span => spanOfCents(ratioToCents(prime)),
): Span {
  const span = { steps: 0, semitones: 0 };
  for (const { prime, power } of factors) {
    const { steps, semitones } = spanOfPrime(prime);
    span.steps += power * steps;
    span.semitones += power * semitones;
  }
  return span;
}

/** The pitch that sounds `cents` from the root, written `span` from it. */
export function transpose(root: SpelledPitch, span: Span, cents: number): SpelledPitch {
  return spellOnStep(stepOf(root) + span.steps, {
    midi: midiOf(root) + span.semitones,
    cents: root.cents + cents - 100 * span.semitones,
  });
}

/** The note that an interval leads to, in semitones: 6/5 over C is E♭, and never D♯. */
export function spellInterval(
  root: SpelledPitch,
  { cents, factors, span }: Transposition,
  spelling: Spelling,
): SpelledPitch {
  const written = span ?? (factors ? spanOfFactors(factors) : spanOfCents(cents));
  const pitch = transpose(root, written, cents);
  const isReadable =
    Math.abs(pitch.alteration) <= MAX_ALTERATION && Math.abs(pitch.cents) <= FURTHEST_CENTS;
  return isReadable ? pitch : nearestSpelling(pitch, spelling);
}
