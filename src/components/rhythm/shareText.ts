import { columnsText } from '@/src/theory/columns';
import { formatDecimal, formatFixed } from '@/src/theory/format';
import { BEAT_UNITS } from '@/src/theory/time/noteValue';
import { equivalentGroupings } from '@/src/theory/time/rhythm/groupings';
import type { TimedRhythm } from '@/src/theory/time/rhythm/timing';
import {
  describeGrouping,
  describeNesting,
  describeNote,
  describeTotal,
  describeTuplet,
  describeValue,
} from '@/src/theory/time/rhythm/words';
import { tempoText } from '@/src/theory/time/tempo';
import { MINUTE_MS } from '@/src/theory/time/units';

export function rhythmText(timed: TimedRhythm): string {
  const { bpm, beatUnit } = timed;
  return [
    'Rhythm & Subdivision',
    `${tempoText(BEAT_UNITS[beatUnit], bpm)}, so a beat lasts ${formatFixed(MINUTE_MS / bpm, 1)} ms`,
    ...timed.tuplets.map((tuplet) => '  '.repeat(tuplet.inside.length) + describeTuplet(tuplet)),
    describeTotal(timed),
    '',
    ...timed.notes.map(describeNote),
    '',
    'Equivalent groupings:',
    ...equivalentGroupings(timed.notes).map(describeGrouping),
  ].join('\n');
}

/** Beats are decimals and a nesting is words, or a spreadsheet would see dates and times. */
export function noteTableText({ notes }: TimedRhythm): string {
  const rows = notes.map((note) => [
    note.number,
    `${describeValue(note.item)} of ${describeNesting(note.inside)}`,
    formatFixed(note.beats.valueOf(), 6),
    formatDecimal(note.startMs, 3),
    formatDecimal(note.durationMs, 3),
  ]);
  const titles = ['#', 'Note', 'Beats', 'Starts ms', 'Lasts ms'];
  return columnsText([titles, ...rows]);
}
