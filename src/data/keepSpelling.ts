import { parsePitch } from '@/src/theory/parse/pitch';
import { nearestPitch } from '@/src/theory/pitch/frequency';
import type { PitchReference } from '@/src/theory/pitch/names';
import { spellPitch } from '@/src/theory/pitch/spelledPitch';
import { FURTHEST_CENTS } from '@/src/theory/pitch/transpose';
import { pitchLink } from './fields/pitchFields';

interface SentTone {
  text: string;
  /** From its Hz alone, the receiver would spell it otherwise. */
  needsName: boolean;
}

function sendByName(hz: string, name: string, { a4Hz, spelling }: PitchReference): SentTone {
  const unnamed = { text: hz, needsName: false };
  const named = parsePitch(name);
  if (!named.ok) return unnamed;
  const nearest = nearestPitch(Number(hz), a4Hz);
  const cents = nearest.cents + 100 * (nearest.midi - named.value.midi);
  if (Math.abs(cents) > FURTHEST_CENTS) return unnamed;

  const text = pitchLink(spellPitch({ ...named.value, cents }, spelling));
  return { text, needsName: text !== pitchLink(spellPitch(nearest, spelling)) };
}

/**
 * Frequencies are handed over in Hz. Where the receiver would spell one otherwise, they go by name
 * instead, with the cents that make the same Hz at its A4.
 *
 * @example keepSpelling('58.27', 'Bb1', { a4Hz: 440, spelling: 'sharps' }) // 'Bb1-0.0139…'
 */
export function keepSpelling(value: string, names: string, receiver: PitchReference): string {
  const tones = value
    .split(',')
    .map((hz, index) => sendByName(hz, names.split(',')[index] ?? '', receiver));
  return tones.some(({ needsName }) => needsName) ? tones.map(({ text }) => text).join(',') : value;
}
