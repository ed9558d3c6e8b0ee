import {
  isBeat,
  REINFORCING_CENTS,
  sourcesOf,
  type CombinationKind,
  type CombinationTone,
  type SpectrumPitch,
} from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import type { ImpliedFundamental } from '@/src/theory/pitch/impliedFundamental';
import { describeNote } from '@/src/theory/pitch/names';
import type { Spelled } from '@/src/theory/pitch/spelledNote';

export const KIND_TITLES: Record<CombinationKind, string> = {
  difference: 'Difference (Tartini)',
  sum: 'Sum',
  secondOrder: 'Second order',
};

const FUNDAMENTAL_WORDS = { highest: 'the fundamental', lower: 'a lower fundamental' };

export const TABLE_FOOTNOTE = `Reinforced: another tone lies within ${REINFORCING_CENTS} cents.\nTap a row to open it in another module.`;

/** @example '2b−c, a' */
export function describeSources(pitch: SpectrumPitch): string {
  return sourcesOf(pitch).join(', ');
}

/** @example 'b−a = 110 Hz, A2 0.0¢, reinforced' */
export function describeTone(tone: Spelled<Omit<CombinationTone, 'kind'>>): string {
  const heard = isBeat(tone.hz) ? `${formatHz(tone.hz)} Hz, a beat` : describeNote(tone);
  return `${tone.source} = ${heard}${tone.reinforced ? ', reinforced' : ''}`;
}

export function describePitch(pitch: Spelled<SpectrumPitch>): string {
  const source = describeSources(pitch);
  const description = source ? describeTone({ ...pitch, source }) : describeNote(pitch);
  return pitch.fundamental
    ? `${description}, ${FUNDAMENTAL_WORDS[pitch.fundamental]}`
    : description;
}

/** @example '110 Hz, A2 0.0¢, partials 4:5:6' */
export function describeFundamental(fundamental: Spelled<ImpliedFundamental>): string {
  return `${describeNote(fundamental)}, partials ${fundamental.harmonics.join(':')}`;
}
