import { hasMicrotonalSign } from './accidental';
import { centsToRatio, frequencyToHz, type Frequency } from './frequency';
import { spellJustInterval } from './helmholtzEllis';
import { roundFreely, roundPitch, type ToneFraction } from './microtones';
import type { PitchReference } from './names';
import { nearestSpelling, spellFrequency, spellingAmong, type SpelledPitch } from './spelledPitch';
import { spellInterval, type Transposition } from './transpose';

/** 'just' is Helmholtz–Ellis. */
export type Accidentals = 'semitone' | ToneFraction | 'just';

/** What it takes to write a frequency on a staff. */
export interface Notation extends PitchReference {
  accidentals: Accidentals;
}

export interface SpelledNote {
  hz: number;
  /** The nearest semitone, whatever the accidentals. */
  nearest: SpelledPitch;
  /** As it was typed, or spelled from a typed root, with any microtone left in the cents. */
  unrounded: SpelledPitch;
  written: SpelledPitch;
}

export type Spelled<T> = T & SpelledNote;

export type Playback = 'exact' | 'written';

/** For a line of plain text, which has no room for a microtone in words. */
export function inSemitones({ a4Hz, spelling }: PitchReference): Notation {
  return { a4Hz, spelling, accidentals: 'semitone' };
}

function isFraction(accidentals: Accidentals): accidentals is ToneFraction {
  return accidentals !== 'semitone' && accidentals !== 'just';
}

/** A frequency that was typed or measured. */
export function noteAt(frequency: Frequency, notation: Notation): SpelledNote {
  const { a4Hz, spelling, accidentals } = notation;
  const pitch = spellFrequency(frequency, notation);
  const round = typeof frequency === 'number' ? roundFreely : roundPitch;
  return {
    hz: frequencyToHz(frequency, a4Hz),
    nearest: nearestSpelling(pitch, spelling),
    unrounded: pitch,
    written: isFraction(accidentals) ? round(pitch, accidentals, spelling) : pitch,
  };
}

/** The note that an interval leads to from a root. */
export function noteFrom(
  root: Frequency,
  interval: Transposition,
  notation: Notation,
): SpelledNote {
  const { a4Hz, accidentals } = notation;
  const { cents, factors } = interval;
  const rootPitch = spellFrequency(root, notation);
  const spelling = spellingAmong([rootPitch.alteration], notation.spelling);
  const pitch = spellInterval(rootPitch, interval, spelling);
  const just =
    accidentals === 'just' && factors ? spellJustInterval(rootPitch, factors, cents) : null;
  const nearest = nearestSpelling(pitch, spelling);
  return {
    hz: frequencyToHz(root, a4Hz) * centsToRatio(cents),
    nearest,
    // A root in Hz has no spelling to keep.
    unrounded: typeof root === 'number' ? nearest : pitch,
    written: isFraction(accidentals) ? roundPitch(pitch, accidentals, spelling) : (just ?? pitch),
  };
}

export function isWrittenAsNearest({ nearest, written }: SpelledNote): boolean {
  const isSameKey = written.letter === nearest.letter && written.alteration === nearest.alteration;
  return isSameKey && !hasMicrotonalSign(written);
}

/** As written, a note loses the cents that its signs leave over. */
export function playedHz({ hz, written }: SpelledNote, playback: Playback): number {
  const isExact = playback === 'exact' || written.microtone?.kind === 'just';
  return isExact ? hz : hz / centsToRatio(written.cents);
}
