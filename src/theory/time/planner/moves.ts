import { lowestTerms, type Terms } from '../../exact';
import { noteTerms, type NoteValue } from '../noteValue';
import { pivotNotes, type Pivot } from '../pivot';

/** A ratio that one step can multiply the tempo by, spelled with its simplest pivot. */
export interface Move extends Terms {
  logRatio: number;
  pivot: Pivot;
  cost: number;
}

/** More than a whole path's distances from the quarter note, so that those only break ties. */
const KIND_WEIGHT = 100;

function noteCost({ division, dotted, tuplet }: NoteValue): number {
  const kindCost = tuplet ?? (dotted ? 2 : 1);
  const distanceFromQuarter = Math.abs(Math.round(Math.log2(division / 4)));
  return kindCost * KIND_WEIGHT + distanceFromQuarter;
}

/** Every move, by its ratio. Of two equally simple pivots, the one in shorter values spells it. */
export function movesByRatio(maxTuplet: number): Map<number, Move> {
  const shortestFirst = pivotNotes(maxTuplet)
    .reverse()
    .map((note) => ({ note, cost: noteCost(note), ...noteTerms(note) }));
  const moves = new Map<number, Move>();

  for (const row of shortestFirst) {
    for (const column of shortestFirst) {
      const numerator = row.numerator * column.denominator;
      const denominator = row.denominator * column.numerator;
      const ratio = numerator / denominator;
      const cost = row.cost + column.cost;
      if (ratio === 1 || cost >= (moves.get(ratio)?.cost ?? Infinity)) continue;

      const reduced = lowestTerms(numerator, denominator);
      moves.set(ratio, {
        numerator: reduced.numerator,
        denominator: reduced.denominator,
        logRatio: Math.log(ratio),
        pivot: { row: row.note, column: column.note },
        cost,
      });
    }
  }
  return moves;
}
