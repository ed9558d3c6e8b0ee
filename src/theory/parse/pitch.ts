import type { Pitch } from '../pitch/frequency';
import { pitchName } from '../pitch/names';
import { inRange, MIDI_RANGE } from '../range';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './tidy';

const LETTER_SEMITONES: Record<string, number> = { c: 0, d: 2, e: 4, f: 5, g: 7, a: 9, b: 11 };

const ACCIDENTAL_SEMITONES = new Map([
  ...['', '♮'].map((sign) => [sign, 0] as const),
  ...['#', '♯', 'sharp'].map((sign) => [sign, 1] as const),
  ...['b', '♭', 'flat'].map((sign) => [sign, -1] as const),
  ...['x', '##', '♯♯', '𝄪'].map((sign) => [sign, 2] as const),
  ...['bb', '♭♭', '𝄫'].map((sign) => [sign, -2] as const),
]);

const PITCH = /^([a-g])(?: |-(?=sharp|flat))?([^\d -]{0,5}) ?(-?\d{1,2})$/;

/**
 * Reads a pitch name. The octave belongs to the letter, so Cb4 is below middle C.
 *
 * @example parsePitch('bb3') // { midi: 58, cents: 0, alteration: -1 }
 */
export function parsePitch(text: string, highestMidi = MIDI_RANGE.max): Parsed<Pitch> {
  const match = PITCH.exec(tidy(text).toLowerCase());
  const alteration = match ? ACCIDENTAL_SEMITONES.get(match[2]) : undefined;
  if (!match || alteration === undefined) {
    return refuse('Type a pitch and its octave, such as F#4, from C-1 to G9.');
  }
  const [, letter, , octave] = match;
  const midi = (Number(octave) + 1) * 12 + LETTER_SEMITONES[letter] + alteration;
  return checkPitchRange({ midi, cents: 0, alteration }, highestMidi);
}

export function checkPitchRange(pitch: Pitch, highestMidi: number): Parsed<Pitch> {
  return inRange(pitch.midi, { ...MIDI_RANGE, max: highestMidi })
    ? accept(pitch)
    : refuse(`Out of range. Use C-1 to ${pitchName(highestMidi, 'sharps')}.`);
}
