// Tables of what a few steps can do to any tempo. Two things keep them small:
//
// - A rise is folded: it drops its whole doublings, as a pitch class drops octaves. So × 3/4, × 3/2
//   and × 3 share one entry. A table may then allow a rise that is too steep, but it misses none.
// - They stop at half of a path's steps. A longer rise is a head from one table plus a tail from
//   another.
import { firstIndexWhere } from '../../bisect';
import { integersFrom, type Range } from '../../range';
import { forEachSliced, type Sliced } from '../../sliced';
import type { Move } from './moves';

/** Each folded rise that a number of steps can make, and the least difficulty of making it. */
type Table = Map<number, number>;

export interface Reach {
  /** The rises in a range that so many steps can make. */
  risesIn(stepCount: number, range: Range): Sliced<number[]>;
  /** No such steps make the rise with less. Infinity if they can't make it at all. */
  leastDifficulty(stepCount: number, rise: number): number;
}

function fold(rise: number): number {
  return rise - Math.floor(rise);
}

function enter(table: Table, rise: number, difficulty: number): void {
  const folded = fold(rise);
  if (difficulty < (table.get(folded) ?? Infinity)) table.set(folded, difficulty);
}

/** The tables for no steps, one step, and so on. Each is the one before it plus any one step. */
function* tablesUpTo(stepCount: number, moves: Move[]): Sliced<Table[]> {
  const oneStep: Table = new Map();
  moves.forEach(({ rise, difficulty }) => enter(oneStep, rise, difficulty));
  const tables = [new Map([[0, 0]]), oneStep];

  while (tables.length <= stepCount) {
    const longer: Table = new Map();
    yield* forEachSliced(tables[tables.length - 1], ([head, headDifficulty]) =>
      oneStep.forEach((difficulty, rise) =>
        enter(longer, head + rise, headDifficulty + difficulty),
      ),
    );
    tables.push(longer);
  }
  return tables;
}

export function* createReach(moves: Move[], maxSteps: number): Sliced<Reach> {
  const halfSteps = Math.ceil(maxSteps / 2);
  const tables = yield* tablesUpTo(halfSteps, moves);
  // A typed array sorts faster, but Hermes can't make one from an iterator.
  const sortedRises = tables.map((table) => [...new Float64Array([...table.keys()]).sort()]);
  /** For more steps than the tables go to. They hold only what has been asked for. */
  const partialTables = integersFrom(0, maxSteps).map((): Table => new Map());

  function* risesIn(stepCount: number, { min, max }: Range): Sliced<number[]> {
    const tailSteps = Math.min(stepCount, halfSteps);
    const tails = sortedRises[tailSteps];
    const found = new Set<number>();

    yield* forEachSliced(tables[stepCount - tailSteps].keys(), (foldedHead) => {
      // The head gets its doublings back, in every way that lets a tail end in the range.
      for (let head = foldedHead + Math.floor(min - foldedHead); head <= max; head += 1) {
        const first = firstIndexWhere(tails, (tail) => head + tail >= min);
        for (let at = first; at < tails.length && head + tails[at] <= max; at += 1) {
          found.add(head + tails[at]);
        }
      }
    });
    return [...found];
  }

  function leastDifficulty(stepCount: number, rise: number): number {
    if (stepCount <= halfSteps) return tables[stepCount].get(fold(rise)) ?? Infinity;
    const known = partialTables[stepCount].get(fold(rise));
    if (known !== undefined) return known;

    const tails = tables[halfSteps];
    let least = Infinity;
    tables[stepCount - halfSteps].forEach((headDifficulty, head) => {
      least = Math.min(least, headDifficulty + (tails.get(fold(rise - head)) ?? Infinity));
    });
    partialTables[stepCount].set(fold(rise), least);
    return least;
  }

  return { risesIn, leastDifficulty };
}
