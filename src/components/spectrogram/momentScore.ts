import type { Analysis } from '@/src/data/analyses';
import type { Moment } from '@/src/dsp/spectrum/moment';
import { pitchScore } from '@/src/theory/musicxml/pitchScore';
import type { Score } from '@/src/theory/musicxml/score';
import type { Notation } from '@/src/theory/pitch/spelledNote';
import { formatTime } from '@/src/theory/time/clock';

/** The selection as a chord, and then every partial, with its harmonic number if it has one. */
export function momentScore(
  { name }: Analysis,
  { timeMs, partials }: Moment,
  selectedHz: number[],
  notation: Notation,
): Score {
  const row = partials.map((partial) => ({
    ...partial,
    labels: partial.harmonic === null ? [] : [String(partial.harmonic)],
  }));
  const chord = row.filter(({ hz }) => selectedHz.includes(hz));
  return pitchScore(`Partials of ${name} at ${formatTime(timeMs)}`, { chord, row }, notation);
}
