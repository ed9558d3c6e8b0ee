import { colors } from '@/src/theme';
import type { SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { describeNote } from '@/src/theory/pitch/names';

/** From here on a partial is nearer to a quarter tone than to its written note. */
const FAR_CENTS = 25;

export function centsColor(cents: number): string {
  return Math.abs(cents) >= FAR_CENTS ? colors.warning : colors.textSecondary;
}

/** For VoiceOver. @example 'partial 7, 288.42 Hz, D4 −31.2¢, highlighted' */
export function describePartial(partial: SeriesPartial, highlighted: boolean): string {
  return `partial ${partial.number}, ${describeNote(partial)}${highlighted ? ', highlighted' : ''}`;
}
