import { parsePitch } from '@/src/theory/parse/pitch';
import { nearestPitch } from '@/src/theory/pitch/frequency';
import type { PitchReference } from '@/src/theory/pitch/names';
import { spellPitch } from '@/src/theory/pitch/spelledPitch';
import { pitchLink } from './fields/pitchFields';

/**
 * Frequencies are handed over in Hz. Where the receiver would spell one otherwise, they go by name
 * instead, with the cents that make the same Hz at its A4.
 *
 * @example keepSpelling('58.27', 'Bb1', { a4Hz: 440, spelling: 'sharps' }) // 'Bb1-0.0139…'
 */
export function keepSpelling(value: string, names: string, receiver: PitchReference): string {
  const tones = value.split(',').map((hz, index) => {
    const named = parsePitch(names.split(',')[index] ?? '');
    const nearest = nearestPitch(Number(hz), receiver.a4Hz);
    if (!named.ok || named.value.midi !== nearest.midi) return { text: hz, isRespelled: false };
    const pitch = spellPitch({ ...named.value, cents: nearest.cents }, receiver.spelling);
    const usual = spellPitch(nearest, receiver.spelling);
    return { text: pitchLink(pitch), isRespelled: pitch.letter !== usual.letter };
  });
  return tones.some(({ isRespelled }) => isRespelled)
    ? tones.map(({ text }) => text).join(',')
    : value;
}
