import type { Fraction } from 'fraction.js';
import { exactFraction } from '../exact';
import { formatDecimal } from '../format';
import { integersFrom } from '../range';
import { noteBeats, smallNoteBeats, noteText, type NoteValue } from './noteValue';
import { formatBpm, formatFineBpm, tempoEquation } from './tempo';

/**
 * A metric modulation, named as in the matrix. The beat moves from the row's value to the column's,
 * so the row's value in the new tempo lasts as long as the column's did in the old one.
 * A score prints the old tempo's value first: `column = row`.
 */
export interface Pivot {
  row: NoteValue;
  column: NoteValue;
}

const COUNT_WORDS: Record<number, string> = { 1: '', 2: 'two ', 4: 'four ' };

function lengthInBeats(note: NoteValue): number {
  const { numerator, denominator } = smallNoteBeats(note);
  return numerator / denominator;
}

/** The values that a pivot can use, longest first. An even tuplet only repeats one of these. */
export function pivotNotes(maxTuplet: number): NoteValue[] {
  const oddTuplets = integersFrom(3, maxTuplet).filter((tuplet) => tuplet % 2 === 1);
  const notes: NoteValue[] = [
    ...[1, 2, 4, 8, 16].map((division) => ({ division })),
    ...[2, 4, 8].map((division) => ({ division, dotted: true })),
    ...oddTuplets.flatMap((tuplet) => [2, 4, 8].map((division) => ({ division, tuplet }))),
  ];
  return notes.sort((a, b) => lengthInBeats(b) - lengthInBeats(a));
}

/** What the pivot multiplies the tempo by. */
export function pivotRatio({ row, column }: Pivot): Fraction {
  return noteBeats(row).div(noteBeats(column));
}

/** @example '♩ becomes two triplet ♪ (×1.5)' */
export function describePivot(pivot: Pivot): string {
  const ratio = formatDecimal(pivotRatio(pivot).valueOf(), 3);
  const { count, note } = countedAs(pivot.column);
  return `${noteText(pivot.row)} becomes ${COUNT_WORDS[count]}${noteText(note)} (×${ratio})`;
}

/** Players count a long tuplet value by its eighths, and any other value as itself. */
export function countedAs(note: NoteValue): { count: number; note: NoteValue } {
  return note.tuplet
    ? { count: 8 / note.division, note: { ...note, division: 8 } }
    : { count: 1, note };
}

/** The score's marking in words. It has no full stop, which would read as a dot on the note. */
export function describeMarking({ row, column }: Pivot, nameOf = noteText): string {
  return `Old ${nameOf(column)} = new ${nameOf(row)}`;
}

/** @example '90 × 3/2' */
export function pivotWorking(bpm: number, pivot: Pivot): string {
  return `${formatFineBpm(bpm)} × ${pivotRatio(pivot).toFraction()}`;
}

/** @example '100 × 4/3 = 133 1/3' */
export function pivotEquation(bpm: number, pivot: Pivot): string {
  return tempoEquation(exactFraction(bpm), pivotRatio(pivot));
}

/** @example '♩ = 90 becomes ♩ = 135' */
export function describeTempoChange(fromBpm: number, toBpm: number): string {
  return `♩ = ${formatBpm(fromBpm)} becomes ♩ = ${formatBpm(toBpm)}`;
}
