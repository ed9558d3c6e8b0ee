import type { Fraction } from 'fraction.js';
import type { ValuesOf } from '@/src/data/inputs';
import { NOTES_BY_ID, type durationInputs } from '@/src/data/modules/duration';
import { columnsText } from '@/src/theory/columns';
import { capitalize, formatDecimal, formatSigned } from '@/src/theory/format';
import { byCloseness, solveTempo, type TimedNote } from '@/src/theory/time/duration';
import { noteBeats, noteName } from '@/src/theory/time/noteValue';
import { formatBpm, formatFineBpm } from '@/src/theory/time/tempo';
import { formatTime } from '@/src/theory/time/clock';

/** @example '60000 × 3/2 ÷ 900 = 100' */
export function solverWorking(durationMs: number, beats: Fraction): string {
  return `60000 × ${beats.toFraction()} ÷ ${durationMs} = ${formatBpm(solveTempo(durationMs, beats))}`;
}

/** Beats are decimals, as a spreadsheet takes 1/3 for a date. */
export function durationTableText(table: TimedNote[]): string {
  const rows = table.map(({ note, ms, timecode }) => [
    capitalize(noteName(note)),
    formatDecimal(noteBeats(note).valueOf(), 6),
    formatDecimal(ms, 3),
    timecode,
  ]);
  return columnsText([['Note value', 'Beats', 'ms', 'Timecode'], ...rows]);
}

export function durationText(inputs: ValuesOf<typeof durationInputs>, table: TimedNote[]): string {
  const { bpm, offset, duration, count } = inputs;
  const solved = NOTES_BY_ID[inputs.note];
  const [closest] = byCloseness(table, duration);
  return [
    'Duration',
    `♩ = ${formatFineBpm(bpm)}, from ${formatTime(offset)}`,
    ...table.map(
      ({ note, ms, timecode }) =>
        `${capitalize(noteName(note))}: ${formatDecimal(ms, 2)} ms, ends at ${timecode}`,
    ),
    '',
    `The tempo for ${count} × ${noteName(solved)} in ${duration} ms: ${solverWorking(duration, noteBeats(solved).mul(count))}`,
    `Closest to ${duration} ms: ${noteName(closest.note)} (difference ${formatSigned(duration - closest.ms, 1)} ms)`,
  ].join('\n');
}
