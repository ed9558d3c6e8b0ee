import { formatSigned } from '../format';
import { formatHz, isAudible, nearestPitch } from './frequency';

export type Spelling = 'sharps' | 'flats';

/** What it takes to name a frequency. */
export interface PitchReference {
  a4Hz: number;
  spelling: Spelling;
}

const PITCH_CLASS_NAMES: Record<Spelling, string[]> = {
  sharps: ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'],
  flats: ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'G♭', 'G', 'A♭', 'A', 'B♭', 'B'],
};

/** 0 for C up to 11 for B, for negative numbers too. */
export function pitchClass(midi: number): number {
  return ((midi % 12) + 12) % 12;
}

/** Middle C, MIDI 60, is in octave 4. */
export function octaveOf(midi: number): number {
  return Math.floor(midi / 12) - 1;
}

/** @example pitchClassName(70, 'flats') // 'B♭' */
export function pitchClassName(midi: number, spelling: Spelling): string {
  return PITCH_CLASS_NAMES[spelling][pitchClass(midi)];
}

/** @example pitchName(70, 'sharps') // 'A♯4' */
export function pitchName(midi: number, spelling: Spelling): string {
  return pitchClassName(midi, spelling) + octaveOf(midi);
}

export function isBlackKey(midi: number): boolean {
  return pitchClassName(midi, 'sharps').endsWith('♯');
}

/** The nearest pitch, and its cents unless they round to zero. @example 'C♯5 −14' */
export function detunedName(hz: number, reference: PitchReference, decimals = 0): string {
  const { midi, cents } = nearestPitch(hz, reference.a4Hz);
  const name = pitchName(midi, reference.spelling);
  const offset = formatSigned(cents, decimals);
  return offset.startsWith('0') ? name : `${name} ${offset}`;
}

/** For a message or for VoiceOver. @example '550 Hz, C♯5 −13.7¢' */
export function describeFrequency(hz: number, { a4Hz, spelling }: PitchReference): string {
  const { midi, cents } = nearestPitch(hz, a4Hz);
  const description = `${formatHz(hz)} Hz, ${pitchName(midi, spelling)} ${formatSigned(cents, 1)}¢`;
  return isAudible(hz) ? description : `${description}, inaudible`;
}
