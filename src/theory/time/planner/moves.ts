import { smallNoteBeats, type NoteValue } from '../noteValue';
import { pivotNotes, type Pivot } from '../pivot';

/** A ratio that one step can multiply the tempo by, spelled with its simplest pivot. */
export interface Move {
  pivot: Pivot;
  /** The ratio in doublings: 1 for × 2, 0.585 for × 3/2, and −1 for × 1/2. */
  rise: number;
  /** How hard the pivot is to read, in whole points. */
  difficulty: number;
  effort: number;
}

/**
 * Every rise is a multiple of this, and such numbers add up with no rounding. So × 3/2 and then
 * × 4/3 rise by exactly 1, and two paths to one tempo can be matched with `===`.
 */
export const RISE_PRECISION = 2 ** -46;
const PRIMES = [2, 3, 5, 7, 11, 13];

/**
 * What the search keeps low: how far the tempo moves, up or down. Difficulty adds so little that
 * it only breaks ties.
 */
export function effortOf(rise: number, difficulty: number): number {
  return Math.abs(rise) + difficulty * RISE_PRECISION;
}

/** The base-2 logarithm. It is rounded prime by prime, so that 15's is exactly 3's plus 5's. */
function doublingsIn(integer: number): number {
  const prime = PRIMES.find((each) => integer % each === 0);
  if (!prime) return 0;
  const ofPrime = Math.round(Math.log2(prime) / RISE_PRECISION) * RISE_PRECISION;
  return ofPrime + doublingsIn(integer / prime);
}

/**
 * 100 points for a plain value, 200 for a dotted one, 300 for a triplet, 500 for a quintuplet and
 * so on. Each halving or doubling of the quarter adds one more.
 */
function difficultyOf({ division, dotted, tuplet }: NoteValue): number {
  return 100 * (tuplet ?? (dotted ? 2 : 1)) + Math.abs(doublingsIn(division) - doublingsIn(4));
}

/** If two pivots are equally simple, the one in shorter values spells the move. */
export function allMoves(maxTuplet: number): Move[] {
  const shortestFirst = pivotNotes(maxTuplet).reverse();
  const notes = shortestFirst.map((note) => {
    const { numerator, denominator } = smallNoteBeats(note);
    const doublings = doublingsIn(numerator) - doublingsIn(denominator);
    return { note, doublings, difficulty: difficultyOf(note) };
  });
  const byRise = new Map<number, Move>();

  for (const row of notes) {
    for (const column of notes) {
      const rise = row.doublings - column.doublings;
      const difficulty = row.difficulty + column.difficulty;
      if (rise === 0 || difficulty >= (byRise.get(rise)?.difficulty ?? Infinity)) continue;
      const pivot = { row: row.note, column: column.note };
      byRise.set(rise, { pivot, rise, difficulty, effort: effortOf(rise, difficulty) });
    }
  }
  return [...byRise.values()];
}
