import type { Fraction } from 'fraction.js';
import { offsetMs } from '@/src/data/fields/timecodeFields';
import { NOTES_BY_ID, rateOf, type DurationValues } from '@/src/data/modules/duration';
import { columnsText } from '@/src/theory/columns';
import { capitalize, formatDecimal, formatSigned } from '@/src/theory/format';
import { byCloseness, solveTempo, type NoteLength } from '@/src/theory/time/duration';
import { noteBeats, noteName } from '@/src/theory/time/noteValue';
import { formatBpm, formatFineBpm } from '@/src/theory/time/tempo';
import { formatMoment, msToFrames, rateName, type RateId } from '@/src/theory/time/timecode';

/** @example '60000 × 3/2 ÷ 900 = 100' */
export function solverWorking(durationMs: number, beats: Fraction): string {
  const bpm = formatBpm(solveTempo(durationMs, beats));
  return `60000 × ${beats.toFraction()} ÷ ${formatDecimal(durationMs, 3)} = ${bpm}`;
}

/** Beats are decimals, as a spreadsheet takes 1/3 for a date. */
export function durationTableText(table: NoteLength[], rateId?: RateId): string {
  const rows = table.map(({ note, ms, timecode }) => [
    capitalize(noteName(note)),
    formatDecimal(noteBeats(note).valueOf(), 6),
    formatDecimal(ms, 3),
    timecode,
    ...(rateId ? [formatDecimal(msToFrames(ms, rateId), 3)] : []),
  ]);
  const titles = ['Note value', 'Beats', 'ms', 'Timecode', ...(rateId ? ['Frames'] : [])];
  return columnsText([titles, ...rows]);
}

export function durationText(inputs: DurationValues, table: NoteLength[]): string {
  const { bpm, offset, duration, count } = inputs;
  const rateId = rateOf(inputs);
  const from = formatMoment(offsetMs(offset, rateId), rateId);
  const solved = NOTES_BY_ID[inputs.note];
  const length = `${formatDecimal(duration, 3)} ms`;
  const [closest] = byCloseness(table, duration);
  return [
    'Duration',
    `♩ = ${formatFineBpm(bpm)}, from ${from}${rateId ? ` at ${rateName(rateId)} fps` : ''}`,
    ...table.map(
      ({ note, ms, timecode }) =>
        `${capitalize(noteName(note))}: ${formatDecimal(ms, 2)} ms, ends at ${timecode}`,
    ),
    '',
    `The tempo for ${count} × ${noteName(solved)} in ${length}: ${solverWorking(duration, noteBeats(solved).mul(count))}`,
    `Closest to ${length}: ${noteName(closest.note)} (difference ${formatSigned(duration - closest.ms, 1)} ms)`,
  ].join('\n');
}
