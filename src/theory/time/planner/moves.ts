import { smallNoteBeats, type NoteValue } from '../noteValue';
import { pivotNotes, type Pivot } from '../pivot';

/** A ratio that one step can multiply the tempo by, spelled with its simplest pivot. */
export interface Move {
  rise: number;
  pivot: Pivot;
  /** How hard the pivot is to read. It is so small that, added to a rise, it only breaks ties. */
  cost: number;
}

/** Multiples of this add up without rounding, so equal products have exactly equal rises. */
export const GRAIN = 2 ** -46;
const PRIMES = [2, 3, 5, 7, 11, 13];
/** More than a whole path's distances from the quarter note, so that the kind of value comes first. */
const KIND_WEIGHT = 100;

function log2(integer: number): number {
  const prime = PRIMES.find((each) => integer % each === 0);
  return prime ? Math.round(Math.log2(prime) / GRAIN) * GRAIN + log2(integer / prime) : 0;
}

function noteCost({ division, dotted, tuplet }: NoteValue): number {
  const distanceFromQuarter = Math.abs(log2(division) - log2(4));
  return ((tuplet ?? (dotted ? 2 : 1)) * KIND_WEIGHT + distanceFromQuarter) * GRAIN;
}

/** Of two equally simple pivots, the one in shorter values spells the move. */
export function allMoves(maxTuplet: number): Move[] {
  const shortestFirst = pivotNotes(maxTuplet).reverse();
  const notes = shortestFirst.map((note) => {
    const { numerator, denominator } = smallNoteBeats(note);
    return { note, cost: noteCost(note), logLength: log2(numerator) - log2(denominator) };
  });
  const moves = new Map<number, Move>();

  for (const row of notes) {
    for (const column of notes) {
      const rise = row.logLength - column.logLength;
      const cost = row.cost + column.cost;
      if (rise === 0 || cost >= (moves.get(rise)?.cost ?? Infinity)) continue;
      moves.set(rise, { rise, pivot: { row: row.note, column: column.note }, cost });
    }
  }
  return [...moves.values()];
}
