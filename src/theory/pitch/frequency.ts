import { formatDecimal } from '../format';
import { HZ_RANGE, inRange } from '../range';

/** An equal-tempered note, and how far from it. */
export interface Pitch {
  midi: number;
  cents: number;
  /** The sharps or flats that it was typed with: −1 for B♭. */
  alteration?: number;
}

/** As the user gave it: in Hz, which stay put, or as a pitch, which moves with A4. */
export type Frequency = number | Pitch;

export const A4_MIDI = 69;

/** @example hzToMidi(450, 440) // 69.389… */
export function hzToMidi(hz: number, a4Hz: number): number {
  return A4_MIDI + 12 * Math.log2(hz / a4Hz);
}

/** @example midiToHz(60, 440) // 261.625… */
export function midiToHz(midi: number, a4Hz: number, cents = 0): number {
  return a4Hz * centsToRatio((midi - A4_MIDI) * 100 + cents);
}

export function frequencyToHz(frequency: Frequency, a4Hz: number): number {
  return typeof frequency === 'number'
    ? frequency
    : midiToHz(frequency.midi, a4Hz, frequency.cents);
}

export function ratioToCents(ratio: number): number {
  return 1200 * Math.log2(ratio);
}

export function centsToRatio(cents: number): number {
  return 2 ** (cents / 1200);
}

/** Positive when `toHz` is the higher. */
export function centsBetween(fromHz: number, toHz: number): number {
  return ratioToCents(toHz / fromHz);
}

/** Rounded to the tenth that is shown, cents run from −50 up to, but not including, +50. */
export function nearestKey({ midi, cents }: Pitch): Pitch {
  const semitones = Math.round(Math.round(cents * 10) / 1000);
  return { midi: midi + semitones, cents: cents - semitones * 100 };
}

export function nearestPitch(hz: number, a4Hz: number): Pitch {
  // Dropping the logarithm's last digits leaves a tempered note with no cents at all.
  return nearestKey({ midi: 0, cents: Math.round(hzToMidi(hz, a4Hz) * 100 * 1e8) / 1e8 });
}

/** A frequency's Hz, its nearest note and its cents. */
export function readFrequency(frequency: Frequency, a4Hz: number): Pitch & { hz: number } {
  const hz = frequencyToHz(frequency, a4Hz);
  return { hz, ...nearestPitch(hz, a4Hz) };
}

export function isAudible(hz: number): boolean {
  return inRange(hz, HZ_RANGE);
}

/** @example formatHz(261.6256) // '261.63' */
export function formatHz(hz: number): string {
  return formatDecimal(hz, 2);
}
