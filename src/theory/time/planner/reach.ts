import { firstIndexWhere } from '../../bisect';
import { integersFrom, type Range } from '../../range';
import { forEachSliced, type Sliced } from '../../sliced';
import { allMoves, type Move } from './moves';

type FirstMove = { move: Move; leastEffort: number };

/** What steps can do from any tempo. Each list but `moves` goes by the number of steps. */
export interface Reach {
  moves: Move[];
  /** Every folded rise, in order, for up to half the steps. More are split into head and tail. */
  rises: number[][];
  /** The least cost of each of those, and of longer rises as `leastCost` works them out. */
  costs: Map<number, number>[];
  /** What `firstMoves` has answered, by rise. */
  firstMoves: Map<number, FirstMove[]>[];
}

/** Leaves out the doublings, as a pitch class leaves out octaves. 282 moves fold into 51. */
function fold(rise: number): number {
  return rise - Math.floor(rise);
}

function keepCheapest(costs: Map<number, number>, rise: number, cost: number): void {
  const folded = fold(rise);
  if (cost < (costs.get(folded) ?? Infinity)) costs.set(folded, cost);
}

export function* createReach(maxSteps: number, maxTuplet: number): Sliced<Reach> {
  const moves = allMoves(maxTuplet);
  const costs = integersFrom(0, maxSteps).map(() => new Map<number, number>());
  const rises = [[0]];
  costs[0].set(0, 0);
  moves.forEach(({ rise, cost }) => keepCheapest(costs[1], rise, cost));

  for (const steps of integersFrom(1, Math.ceil(maxSteps / 2))) {
    yield* forEachSliced(costs[steps - 1], ([head, headCost]) =>
      costs[1].forEach((cost, rise) => keepCheapest(costs[steps], head + rise, headCost + cost)),
    );
    // A typed array sorts faster, but Hermes can't make one from an iterator.
    rises.push([...new Float64Array([...costs[steps].keys()]).sort()]);
  }
  return { moves, rises, costs, firstMoves: costs.map(() => new Map()) };
}

/** The rises in a range that so many steps can make. Folding lets in a few that are too steep. */
export function* risesIn(reach: Reach, steps: number, { min, max }: Range): Sliced<number[]> {
  const tailSteps = Math.min(steps, reach.rises.length - 1);
  const tails = reach.rises[tailSteps];
  const found = new Set<number>();

  yield* forEachSliced(reach.costs[steps - tailSteps].keys(), (foldedHead) => {
    for (let head = foldedHead + Math.floor(min - foldedHead); head <= max; head += 1) {
      let index = firstIndexWhere(tails, (tail) => head + tail >= min);
      for (; head + tails[index] <= max; index += 1) found.add(head + tails[index]);
    }
  });
  return [...found];
}

/** So many steps can't make the rise for less. Infinity if they can't make it at all. */
function leastCost({ rises, costs }: Reach, steps: number, rise: number): number {
  const folded = fold(rise);
  const tailSteps = rises.length - 1;
  if (steps > tailSteps && !costs[steps].has(folded)) {
    let least = Infinity;
    costs[steps - tailSteps].forEach((headCost, head) => {
      least = Math.min(least, headCost + (costs[tailSteps].get(fold(rise - head)) ?? Infinity));
    });
    costs[steps].set(folded, least);
  }
  return costs[steps].get(folded) ?? Infinity;
}

/** The moves after which the other steps can still make up the rise, most promising first. */
export function* firstMoves(reach: Reach, steps: number, rise: number): Sliced<FirstMove[]> {
  const known = reach.firstMoves[steps].get(rise);
  if (known) return known;

  const found: FirstMove[] = [];
  yield* forEachSliced(reach.moves, (move) => {
    const rest = rise - move.rise;
    const cost = move.cost + leastCost(reach, steps - 1, rest);
    if (cost === Infinity) return;
    found.push({ move, leastEffort: Math.abs(move.rise) + Math.abs(rest) + cost });
  });
  found.sort((a, b) => a.leastEffort - b.leastEffort || a.move.rise - b.move.rise);
  reach.firstMoves[steps].set(rise, found);
  return found;
}
