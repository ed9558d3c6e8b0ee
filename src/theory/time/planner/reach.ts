import { firstIndexWhere } from '../../bisect';
import type { Range } from '../../range';
import { forEachSliced, type Sliced } from '../../sliced';
import type { Move } from './moves';
import type { PlanQuery } from './plan';

/** Every folded rise that some number of steps can make. */
interface Table {
  ascending: number[];
  /** The least that the pivots of each can cost. */
  costs: Map<number, number>;
}

/** What steps can do, whatever the tempo. Both lists go by number of steps. */
export interface Reach {
  tables: Table[];
  /** What `leastCost` has worked out for more steps than have a table. */
  longerCosts: Map<number, number>[];
}

/** Leaves out the doublings, as a pitch class leaves out octaves. 282 moves fold into 51. */
export function fold(rise: number): number {
  return rise - Math.floor(rise);
}

function keepCheapest(costs: Map<number, number>, rise: number, cost: number): void {
  const folded = fold(rise);
  if (cost < (costs.get(folded) ?? Infinity)) costs.set(folded, cost);
}

function tableOf(costs: Map<number, number>): Table {
  return { ascending: [...costs.keys()].sort((a, b) => a - b), costs };
}

/** They hold for any tempo, so each is made once. */
const tablesByTuplet = new Map<number, Table[]>();

/** Tables for half the steps are enough, since a longer run of steps is two halves. */
export function* createReach(
  moves: Map<number, Move>,
  { maxSteps, maxTuplet }: PlanQuery,
): Sliced<Reach> {
  const oneStep = new Map<number, number>();
  moves.forEach(({ rise, cost }) => keepCheapest(oneStep, rise, cost));
  const made = tablesByTuplet.get(maxTuplet) ?? [tableOf(new Map([[0, 0]]))];
  tablesByTuplet.set(maxTuplet, made);

  const halfSteps = Math.ceil(maxSteps / 2);
  for (let stepCount = made.length; stepCount <= halfSteps; stepCount += 1) {
    const costs = new Map<number, number>();
    yield* forEachSliced(made[stepCount - 1].costs, ([rise, cost]) =>
      oneStep.forEach((stepCost, stepRise) =>
        keepCheapest(costs, rise + stepRise, cost + stepCost),
      ),
    );
    made[stepCount] = tableOf(costs);
  }
  const tables = made.slice(0, halfSteps + 1);
  return { tables, longerCosts: Array.from({ length: maxSteps + 1 }, () => new Map()) };
}

function halves(tables: Table[], stepCount: number): { heads: Table; tails: Table } {
  const tailSteps = Math.min(stepCount, tables.length - 1);
  return { heads: tables[stepCount - tailSteps], tails: tables[tailSteps] };
}

/**
 * The rises in a range that `stepCount` steps can make, each with its least cost. Folding forgets
 * how many doublings the steps can supply, so a few very steep ones turn out to have no route.
 */
export function* risesWithin(
  { tables }: Reach,
  stepCount: number,
  { min, max }: Range,
): Sliced<Map<number, number>> {
  const { heads, tails } = halves(tables, stepCount);
  const rises = new Map<number, number>();

  yield* forEachSliced(heads.costs, ([head, headCost]) => {
    for (let base = head + Math.floor(min - head); base <= max; base += 1) {
      let index = firstIndexWhere(tails.ascending, (tail) => base + tail >= min);
      for (; index < tails.ascending.length && base + tails.ascending[index] <= max; index += 1) {
        const tail = tails.ascending[index];
        const cost = headCost + (tails.costs.get(tail) ?? Infinity);
        if (cost < (rises.get(base + tail) ?? Infinity)) rises.set(base + tail, cost);
      }
    }
  });
  return rises;
}

/** No `stepCount` steps make the rise for less. Infinity if none make it at all. */
export function leastCost({ tables, longerCosts }: Reach, stepCount: number, rise: number): number {
  const folded = fold(rise);
  if (stepCount < tables.length) return tables[stepCount].costs.get(folded) ?? Infinity;

  const known = longerCosts[stepCount].get(folded);
  if (known !== undefined) return known;

  const { heads, tails } = halves(tables, stepCount);
  let least = Infinity;
  heads.costs.forEach((headCost, head) => {
    least = Math.min(least, headCost + (tails.costs.get(fold(rise - head)) ?? Infinity));
  });
  longerCosts[stepCount].set(folded, least);
  return least;
}
