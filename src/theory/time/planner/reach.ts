import type { Terms } from '../../exact';
import type { Range } from '../../range';
import { movesByRatio, type Move } from './moves';
import { forEachSliced, type Sliced } from './sliced';

/** The overall ratio of some steps, and the least that their pivots could cost. */
export interface Leap extends Terms {
  cost: number;
}

/**
 * Ratios that differ only by doublings, as a pitch class is pitches that differ only by octaves.
 * Its terms are those of the member from 1 up to 2. At tuplet 13 the 282 moves make 51 classes.
 */
interface RatioClass extends Leap {
  /** The highest index among the families that make it for its cost. */
  lastFamily: number;
}

/** The moves of one class. */
interface Family extends Leap {
  moves: Move[];
}

/** The classes that some number of steps can multiply a tempo by. */
interface ClassTable {
  byRatio: Map<number, RatioClass>;
  /** In equal divisions of 1 to 2, to look up a range without a sort, which could not pause. */
  buckets: (RatioClass[] | undefined)[];
}

/** What steps can do at one tuplet complexity, whatever the tempo. */
export interface Reach {
  moves: Map<number, Move>;
  families: Family[];
  /** Indexed by number of steps. */
  tables: ClassTable[];
}

/** At tuplet 13, four steps make 10,251 classes. Five and six would add 94,094, nearly all unused. */
const MAX_TABLE_STEPS = 4;
const CLASSES_PER_BUCKET = 2;

/** The member of a ratio's class from 1 up to 2. Doubling and halving never round. */
export function foldRatio(ratio: number): number {
  let folded = ratio;
  while (folded >= 2) folded /= 2;
  while (folded < 1) folded *= 2;
  return folded;
}

function bucketIndex(folded: number, bucketCount: number): number {
  return Math.floor((folded - 1) * bucketCount);
}

function groupIntoFamilies(moves: Map<number, Move>): Family[] {
  const families = new Map<number, Family>();
  moves.forEach((move, ratio) => {
    const folded = foldRatio(ratio);
    const family = families.get(folded) ?? {
      numerator: move.numerator * (folded / ratio),
      denominator: move.denominator,
      cost: move.cost,
      moves: [],
    };
    family.moves.push(move);
    family.cost = Math.min(family.cost, move.cost);
    families.set(folded, family);
  });
  return [...families.values()].sort((a, b) => a.cost - b.cost);
}

/** The reach of no steps. */
export function createReach(maxTuplet: number): Reach {
  const moves = movesByRatio(maxTuplet);
  const unison: RatioClass = { numerator: 1, denominator: 1, cost: 0, lastFamily: 0 };
  return {
    moves,
    families: groupIntoFamilies(moves),
    tables: [{ byRatio: new Map([[1, unison]]), buckets: [[unison]] }],
  };
}

/** Adds the table for one more step, unless there are enough to split any leap in two. */
export function* extendReach({ families, tables }: Reach): Sliced<void> {
  if (tables.length > MAX_TABLE_STEPS) return;

  const byRatio = new Map<number, RatioClass>();
  yield* forEachSliced(tables[tables.length - 1].byRatio.values(), (shorter) =>
    addProducts(shorter, families, byRatio),
  );

  const buckets: ClassTable['buckets'] = new Array(Math.ceil(byRatio.size / CLASSES_PER_BUCKET));
  yield* forEachSliced(byRatio.values(), (ratioClass) => {
    const index = bucketIndex(ratioClass.numerator / ratioClass.denominator, buckets.length);
    (buckets[index] ??= []).push(ratioClass);
  });
  tables.push({ byRatio, buckets });
}

/** A product is the same in any order, so families are only ever taken in rising order. */
function addProducts(shorter: RatioClass, families: Family[], into: Map<number, RatioClass>): void {
  for (let index = shorter.lastFamily; index < families.length; index += 1) {
    const family = families[index];
    const numerator = shorter.numerator * family.numerator;
    let denominator = shorter.denominator * family.denominator;
    if (numerator >= 2 * denominator) denominator *= 2;

    const cost = shorter.cost + family.cost;
    const known = into.get(numerator / denominator);
    if (!known || cost < known.cost || (cost === known.cost && index < known.lastFamily)) {
      into.set(numerator / denominator, { numerator, denominator, cost, lastFamily: index });
    }
  }
}

/** Every ratio in a range whose class is in the table. */
export function membersWithin({ buckets }: ClassTable, { min, max }: Range): Leap[] {
  const members: Leap[] = [];
  for (let octave = min / foldRatio(min); octave <= max; octave *= 2) {
    const first = Math.max(bucketIndex(min / octave, buckets.length), 0);
    const last = Math.min(bucketIndex(max / octave, buckets.length), buckets.length - 1);
    for (let index = first; index <= last; index += 1) {
      for (const { numerator, denominator, cost } of buckets[index] ?? []) {
        const ratio = (numerator * octave) / denominator;
        if (ratio >= min && ratio <= max) {
          members.push({ numerator: numerator * octave, denominator, cost });
        }
      }
    }
  }
  return members;
}
