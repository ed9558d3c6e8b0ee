import { colors } from '@/src/theme';
import type { SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { describeFrequency, type PitchReference } from '@/src/theory/pitch/names';

/** From here on a partial is nearer to a quarter tone than to its written note. */
const FAR_CENTS = 25;

export function centsColor(cents: number): string {
  return Math.abs(cents) >= FAR_CENTS ? colors.warning : colors.textSecondary;
}

/** For VoiceOver. @example 'partial 7, 288.42 Hz, D4 −31.2¢, highlighted' */
export function describePartial(
  { number, hz }: SeriesPartial,
  highlighted: boolean,
  reference: PitchReference,
): string {
  return `partial ${number}, ${describeFrequency(hz, reference)}${highlighted ? ', highlighted' : ''}`;
}
