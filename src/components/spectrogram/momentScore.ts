import type { Analysis } from '@/src/data/analyses';
import type { Moment, PartialPeak } from '@/src/dsp/spectrum/moment';
import { pitchScore, type LabeledNote } from '@/src/theory/musicxml/pitchScore';
import type { Score } from '@/src/theory/musicxml/score';
import type { Notation } from '@/src/theory/pitch/spelledNote';
import { formatTime } from '@/src/theory/time/clock';

function labeled(partial: PartialPeak): LabeledNote {
  return { ...partial, labels: partial.harmonic === null ? [] : [String(partial.harmonic)] };
}

/** The selection as a chord, and then every partial, with its harmonic number if it has one. */
export function momentScore(
  { name }: Analysis,
  { timeMs, partials }: Moment,
  selection: PartialPeak[],
  notation: Notation,
): Score {
  const pitches = { chord: selection.map(labeled), row: partials.map(labeled) };
  return pitchScore(`Partials of ${name} at ${formatTime(timeMs)}`, pitches, notation);
}
