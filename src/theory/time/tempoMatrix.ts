import { exactSmallFraction, type SmallFraction } from '../exact';
import { BPM_RANGE, inRange } from '../range';
import { BEAT_UNITS, smallNoteBeats, sameNote, type NoteValue } from './noteValue';
import { pivotNotes, type Pivot } from './pivot';
import { toleranceRange } from './tempo';

export interface MatrixQuery {
  bpm: number;
  tolerance: number;
  maxTuplet: number;
  targetBpm: number | null;
}

export interface MatrixCell extends Pivot {
  bpm: number;
  nearInteger: boolean;
  onTarget: boolean;
  outOfRange: boolean;
}

/**
 * Every pivot from one tempo, by row and then column: new = old × row ÷ column.
 *
 * Each number that is compared is one division of exact integers. Equal fractions then give equal
 * doubles, so a cell on the very edge of the tolerance is judged as exact fractions would judge it.
 */
export function tempoMatrix({ bpm, tolerance, maxTuplet, targetBpm }: MatrixQuery): MatrixCell[][] {
  const start = exactSmallFraction(bpm);
  const target = targetBpm === null ? null : toleranceRange(targetBpm, tolerance);
  const notes = pivotNotes(maxTuplet).map((note) => ({ note, ...smallNoteBeats(note) }));

  return notes.map((row) =>
    notes.map((column) => {
      const numerator = start.numerator * row.numerator * column.denominator;
      const denominator = start.denominator * row.denominator * column.numerator;
      const cellBpm = numerator / denominator;
      return {
        row: row.note,
        column: column.note,
        bpm: cellBpm,
        nearInteger: distanceToInteger({ numerator, denominator }) <= tolerance,
        onTarget: target !== null && inRange(cellBpm, target),
        outOfRange: !inRange(cellBpm, BPM_RANGE),
      };
    }),
  );
}

function distanceToInteger({ numerator, denominator }: SmallFraction): number {
  const remainder = numerator % denominator;
  return Math.min(remainder, denominator - remainder) / denominator;
}

/** Where a pivot lies in the matrix. The quarter stands in for a value that the matrix lacks. */
export function locatePivot(
  pivot: Pivot,
  maxTuplet: number,
): { rowIndex: number; columnIndex: number } {
  const notes = pivotNotes(maxTuplet);

  function indexOf(wanted: NoteValue): number {
    const index = notes.findIndex((note) => sameNote(note, wanted));
    return index >= 0 ? index : indexOf(BEAT_UNITS.quarter);
  }

  return { rowIndex: indexOf(pivot.row), columnIndex: indexOf(pivot.column) };
}
