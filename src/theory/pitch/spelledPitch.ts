import { sum } from '../sum';
import { nearestKey, nearestPitch, type Frequency, type Pitch } from './frequency';
import { NATURALS } from './namedIntervals';
import type { PitchReference, Spelling } from './names';

const LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'] as const;
export const STEPS_PER_OCTAVE = LETTERS.length;
/** A double sharp or a double flat. */
export const MAX_ALTERATION = 2;

/** A Helmholtz–Ellis sign. It lowers the note if its count is negative. */
export interface Comma {
  prime: number;
  count: number;
}

/** What a sign adds to the alteration: a fraction of a tone, or the commas of a just ratio. */
export type Microtone =
  { kind: 'quarter' | 'sixth' | 'eighth'; direction: 1 | -1 } | { kind: 'just'; commas: Comma[] };

/** A pitch as a score has it. Every staff, name and export is made from this. */
export interface SpelledPitch {
  letter: (typeof LETTERS)[number];
  /** In whole semitones: −1 is a flat. */
  alteration: number;
  /** It goes with the letter, so C♭4 lies below middle C. */
  octave: number;
  microtone: Microtone | null;
  /**
   * What the signs leave over. Just signs leave nothing, so by custom their cents count from the
   * tempered letter and alteration.
   */
  cents: number;
}

/** 0 for C up to 11 for B, for negative numbers too. */
export function pitchClass(midi: number): number {
  return ((midi % 12) + 12) % 12;
}

export function isBlackKey(midi: number): boolean {
  return !NATURALS.includes(pitchClass(midi));
}

/** A step is one line or space of a staff: middle C is 0, and the D above it is 1. */
export function stepOf({ letter, octave }: SpelledPitch): number {
  return (octave - 4) * STEPS_PER_OCTAVE + LETTERS.indexOf(letter);
}

/** The key that the letter and alteration name. */
export function midiOf({ letter, alteration, octave }: SpelledPitch): number {
  return (octave + 1) * 12 + NATURALS[LETTERS.indexOf(letter)] + alteration;
}

/** With whatever alteration it takes to reach the key from that step. */
export function spellOnStep(step: number, { midi, cents }: Pitch): SpelledPitch {
  const octaves = Math.floor(step / STEPS_PER_OCTAVE);
  const degree = step - octaves * STEPS_PER_OCTAVE;
  const alteration = midi - (60 + 12 * octaves + NATURALS[degree]);
  return { letter: LETTERS[degree], alteration, octave: 4 + octaves, microtone: null, cents };
}

/** What arises from notes with flats is named with flats, and likewise with sharps. */
export function spellingAmong(alterations: number[], usual: Spelling): Spelling {
  const sharps = sum(alterations);
  if (sharps === 0) return usual;
  return sharps > 0 ? 'sharps' : 'flats';
}

/** As it was typed, or else with the usual sharp or flat. */
export function spellPitch(pitch: Pitch, spelling: Spelling): SpelledPitch {
  const usual = spelling === 'sharps' ? 1 : -1;
  const whiteKey = pitch.midi - (pitch.alteration ?? (isBlackKey(pitch.midi) ? usual : 0));
  const octaves = Math.floor((whiteKey - 60) / 12);
  return spellOnStep(octaves * STEPS_PER_OCTAVE + NATURALS.indexOf(pitchClass(whiteKey)), pitch);
}

/** The pitch as it was typed, or else the nearest. */
export function spellFrequency(
  frequency: Frequency,
  { a4Hz, spelling }: PitchReference,
): SpelledPitch {
  if (typeof frequency === 'number') return spellPitch(nearestPitch(frequency, a4Hz), spelling);
  return spellPitch(
    frequency.alteration === undefined ? nearestKey(frequency) : frequency,
    spelling,
  );
}

/** A pitch with no microtone keeps its spelling, unless another key is nearer or no sign can write it. */
export function nearestSpelling(pitch: SpelledPitch, spelling: Spelling): SpelledPitch {
  const midi = midiOf(pitch);
  const nearest = nearestKey({ midi, cents: pitch.cents });
  const stays = nearest.midi === midi && Math.abs(pitch.alteration) <= MAX_ALTERATION;
  return stays ? pitch : spellPitch(nearest, spelling);
}
