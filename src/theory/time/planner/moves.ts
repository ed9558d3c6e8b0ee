import { smallNoteBeats, type NoteValue } from '../noteValue';
import { pivotNotes, type Pivot } from '../pivot';
import { riseOf } from './rise';

/** A ratio that one step can multiply the tempo by, spelled with its simplest pivot. */
export interface Move {
  rise: number;
  pivot: Pivot;
  /** How hard the pivot is to read. */
  cost: number;
}

/** More than a whole path's distances from the quarter note, so that those only break ties. */
const KIND_WEIGHT = 100;

function noteCost({ division, dotted, tuplet }: NoteValue): number {
  const kindCost = tuplet ?? (dotted ? 2 : 1);
  const distanceFromQuarter = Math.abs(Math.round(Math.log2(division / 4)));
  return kindCost * KIND_WEIGHT + distanceFromQuarter;
}

/** Every move, by its rise. Of two equally simple pivots, the one in shorter values spells it. */
export function movesByRise(maxTuplet: number): Map<number, Move> {
  const shortestFirst = pivotNotes(maxTuplet)
    .reverse()
    .map((note) => ({ note, cost: noteCost(note), logLength: riseOf(smallNoteBeats(note)) }));
  const moves = new Map<number, Move>();

  for (const row of shortestFirst) {
    for (const column of shortestFirst) {
      const rise = row.logLength - column.logLength;
      const cost = row.cost + column.cost;
      if (rise !== 0 && cost < (moves.get(rise)?.cost ?? Infinity)) {
        moves.set(rise, { rise, pivot: { row: row.note, column: column.note }, cost });
      }
    }
  }
  return moves;
}
