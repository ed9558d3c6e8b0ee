import type { Range } from '../../range';
import type { Sliced } from '../../sliced';
import { movesByRise, type Move } from './moves';
import type { PlanQuery } from './plan';
import { createReach, type Reach } from './reach';
import { heightsNear } from './rise';

/** What stays the same while one query is searched. */
export interface Search {
  query: PlanQuery;
  moves: Map<number, Move>;
  reach: Reach;
  /** What `route.ts` has worked out, by number of steps and then by folded rise. */
  firstMoves: Map<number, Move[]>[];
  /** The heights of 20 to 400 BPM. */
  allowed: Range;
  /** The heights that visit each intermediate tempo. */
  viaWindows: Range[];
}

export function* createSearch(query: PlanQuery): Sliced<Search> {
  const { startBpm, viaBpms, maxSteps, maxTuplet, tolerance } = query;
  const moves = movesByRise(maxTuplet);
  return {
    query,
    moves,
    reach: yield* createReach(moves, query),
    firstMoves: Array.from({ length: maxSteps + 1 }, () => new Map()),
    allowed: heightsNear(startBpm, startBpm, Infinity),
    viaWindows: viaBpms.map((bpm) => heightsNear(startBpm, bpm, tolerance)),
  };
}
