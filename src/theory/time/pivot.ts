import type { Fraction } from 'fraction.js';
import { exactFraction } from '../exact';
import { formatDecimal } from '../format';
import { integersFrom } from '../range';
import { noteBeats, noteTerms, noteText, type NoteValue } from './noteValue';
import { formatExactBpm } from './tempo';

/**
 * A metric modulation, named as in the matrix. The beat moves from the row's value to the column's,
 * so the row's value in the new tempo lasts as long as the column's did in the old one.
 * A score prints the old tempo's value first: `column = row`.
 */
export interface Pivot {
  row: NoteValue;
  column: NoteValue;
}

function length(note: NoteValue): number {
  const { numerator, denominator } = noteTerms(note);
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
  return notes.sort((a, b) => length(b) - length(a));
}

/** What the pivot multiplies the tempo by. */
export function pivotRatio({ row, column }: Pivot): Fraction {
  return noteBeats(row).div(noteBeats(column));
}

export function modulate(bpm: number, pivot: Pivot): number {
  return exactFraction(bpm).mul(pivotRatio(pivot)).valueOf();
}

/** @example '♩ becomes two triplet ♪ (×1.5)' */
export function describePivot(pivot: Pivot): string {
  const ratio = formatDecimal(pivotRatio(pivot).valueOf(), 3);
  return `${noteText(pivot.row)} becomes ${countedInEighths(pivot.column)} (×${ratio})`;
}

/** Players count a long tuplet value by its eighths. */
function countedInEighths(note: NoteValue): string {
  if (!note.tuplet || note.division === 8) return noteText(note);
  return `${note.division === 4 ? 'two' : 'four'} ${noteText({ ...note, division: 8 })}`;
}

/** The score's marking in words. It has no full stop, which would read as a dot on the note. */
export function describeMarking({ row, column }: Pivot): string {
  return `Old ${noteText(column)} = new ${noteText(row)}`;
}

/** @example '90 × 3/2' */
export function pivotWorking(bpm: number, pivot: Pivot): string {
  return `${formatExactBpm(bpm)} × ${pivotRatio(pivot).toFraction()}`;
}
