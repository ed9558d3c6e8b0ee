import {
  isBeat,
  REINFORCING_CENTS,
  type CombinationKind,
  type CombinationTone,
  type SpectrumPitch,
} from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import type { ImpliedFundamental } from '@/src/theory/pitch/impliedFundamental';
import { describeFrequency, type PitchReference } from '@/src/theory/pitch/names';

export const KIND_TITLES: Record<CombinationKind, string> = {
  difference: 'Difference (Tartini)',
  sum: 'Sum',
  secondOrder: 'Second order',
};

const FUNDAMENTAL_WORDS = { highest: 'the fundamental', lower: 'a lower fundamental' };

export const TABLE_FOOTNOTE = `Reinforced: another tone lies within ${REINFORCING_CENTS} cents.\nTap a row to open it in another module.`;

/** @example '2b−c, a' */
export function sourcesOf({ tones, inputLetters }: SpectrumPitch): string {
  return [...tones.map(({ source }) => source), ...inputLetters].join(', ');
}

/** @example 'b−a = 110 Hz, A2 0.0¢, reinforced' */
export function describeTone(
  { source, hz, reinforced }: Omit<CombinationTone, 'kind'>,
  reference: PitchReference,
): string {
  const heard = isBeat(hz) ? `${formatHz(hz)} Hz, a beat` : describeFrequency(hz, reference);
  return `${source} = ${heard}${reinforced ? ', reinforced' : ''}`;
}

export function describePitch(pitch: SpectrumPitch, reference: PitchReference): string {
  const source = sourcesOf(pitch);
  const description = source
    ? describeTone({ ...pitch, source }, reference)
    : describeFrequency(pitch.hz, reference);
  return pitch.fundamental
    ? `${description}, ${FUNDAMENTAL_WORDS[pitch.fundamental]}`
    : description;
}

/** @example '110 Hz, A2 0.0¢, partials 4:5:6' */
export function describeFundamental(
  { hz, harmonics }: ImpliedFundamental,
  reference: PitchReference,
): string {
  return `${describeFrequency(hz, reference)}, partials ${harmonics.join(':')}`;
}
