import { parseDetunedPitch } from '@/src/theory/parse/frequency';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import { frequencyToHz } from '@/src/theory/pitch/frequency';
import type { PitchReference } from '@/src/theory/pitch/names';
import { spellPitch } from '@/src/theory/pitch/spelledPitch';
import type { Field } from './fields/field';
import { a4Field, pitchLink } from './fields/pitchFields';
import type { Inputs, Values } from './inputs';
import { keepSpelling } from './keepSpelling';

function takesPitchNames(field: Field<unknown> | undefined): boolean {
  if (field?.kind === 'list') return takesPitchNames(field.item);
  return field?.kind === 'typed' && field.takesPitchNames === true;
}

/** Whether a module names pitches from the A4 of Settings, which two people may not share. */
export function usesDefaultA4({ fields }: Inputs): boolean {
  return !('a4Hz' in fields) && Object.values(fields).some(takesPitchNames);
}

function retune(tone: string, senderA4Hz: number, receiver: PitchReference): string {
  const pitch = parseDetunedPitch(tone);
  if (!pitch.ok || senderA4Hz === receiver.a4Hz) return tone;
  const name = pitchLink(spellPitch({ ...pitch.value, cents: 0 }, receiver.spelling));
  return keepSpelling(String(frequencyToHz(pitch.value, senderA4Hz)), name, receiver);
}

/**
 * A link to such a module may give the sender's `a4Hz`. This takes it out of the parameters, and
 * rewrites their pitch names to sound at the same Hz for the receiver.
 */
export function atReceiverA4(
  inputs: Inputs,
  params: Values,
  receiver: PitchReference,
): Parsed<Values> {
  const { a4Hz, ...rest } = params;
  if (typeof a4Hz !== 'string' || !usesDefaultA4(inputs)) return accept(params);
  const senderA4 = a4Field.parse(a4Hz, receiver);
  if (!senderA4.ok) return refuse(`${a4Field.label}: ${senderA4.message}`);

  for (const [name, text] of Object.entries(rest)) {
    if (typeof text !== 'string' || !takesPitchNames(inputs.fields[name])) continue;
    const tones = text.split(',').map((tone) => retune(tone, senderA4.value, receiver));
    rest[name] = tones.join(',');
  }
  return accept(rest);
}
