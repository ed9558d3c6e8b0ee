import { capitalize } from '../format';
import type { SeriesMode, SeriesPartial } from '../pitch/harmonicSeries';
import { nameAndCents } from '../pitch/names';
import type { Notation } from '../pitch/spelledNote';
import { pitchScore, type LabeledNote } from './pitchScore';
import type { Score } from './score';

/** The selection as a chord, and then the whole series. */
export function seriesScore(
  series: SeriesPartial[],
  selection: SeriesPartial[],
  mode: SeriesMode,
  notation: Notation,
): Score {
  function labelOf(number: number): string {
    if (mode === 'subharmonic') return `1/${number}`;
    return notation.accidentals === 'just' ? `${number}/1` : String(number);
  }
  function labeled(partial: SeriesPartial): LabeledNote {
    return { ...partial, labels: [labelOf(partial.number)] };
  }

  const title = `${capitalize(mode)} series of ${nameAndCents(series[0].written)}`;
  return pitchScore(title, { chord: selection.map(labeled), row: series.map(labeled) }, notation);
}
