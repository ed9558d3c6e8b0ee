import type { Terms } from '../../exact';
import { inRange, type Range } from '../../range';
import { compareEffort, NO_EFFORT, SAME_CHANGE, type Effort } from './effort';
import { remainingLeap } from './leaps';
import type { Move } from './moves';
import type { Reach } from './reach';
import type { Sliced } from './sliced';
import type { RelativeTempo } from './stops';

/** Tempos here are relative to the start. */
export interface Leg {
  from: RelativeTempo;
  toTempo: number;
  ratio: Terms;
  stepCount: number;
  allowed: Range;
  /** Tempos that belong to another part of the path. */
  avoided: number[];
}

export interface Route {
  moves: Move[];
  /** The relative tempo after each move. */
  tempos: number[];
  effort: Effort;
}

/** A leg that has been taken part of the way. */
interface Branch extends RelativeTempo {
  last: { from: Branch; move: Move } | null;
  stepsLeft: number;
  /** A ratio in the class that those steps have to make. */
  rest: Terms;
  effort: Effort;
  /** No way of finishing it takes less in all. */
  leastEffort: Effort;
}

/**
 * How much more change than a straight climb or fall each try allows. Most legs need no detour,
 * and a tight limit prunes from the first branch on.
 */
const DETOURS = [0, 0.1, 0.2, 0.4, 0.8, 1.6, Number.MAX_VALUE];

/** The route of least effort that repeats no tempo, by depth-first branch and bound. */
export function* bestLegRoute(reach: Reach, leg: Leg): Sliced<Route | null> {
  if (leg.avoided.includes(leg.toTempo)) return null;
  const straightChange = Math.abs(Math.log(leg.toTempo / leg.from.tempo));
  for (const detour of DETOURS) {
    const route = yield* bestRouteWithin(reach, leg, straightChange + detour);
    if (route) return route;
  }
  return null;
}

function* bestRouteWithin(reach: Reach, leg: Leg, maxChange: number): Sliced<Route | null> {
  let best: Route | null = null;
  let limit: Effort = { change: maxChange, cost: Infinity };
  let repeatCount = 0;
  // By steps left, then tempo: the effort with which every way on from there has been tried.
  const exhausted = Array.from({ length: leg.stepCount }, () => new Map<number, Effort>());

  function* explore(parent: Branch): Sliced<void> {
    for (const branch of branchesFrom(reach, leg, parent, limit)) {
      if (compareEffort(branch.leastEffort, limit) >= 0) continue;
      const tried = exhausted[branch.stepsLeft].get(branch.tempo);
      if (tried && compareEffort(branch.effort, tried) >= 0) continue;

      if (hasVisited(parent, branch.tempo)) {
        repeatCount += 1;
      } else if (branch.stepsLeft === 0) {
        best = routeOf(branch);
        limit = branch.effort;
      } else {
        const repeatsBefore = repeatCount;
        yield* explore(branch);
        // A way on that this branch's own past ruled out may be open to a later branch.
        if (repeatCount === repeatsBefore) {
          exhausted[branch.stepsLeft].set(branch.tempo, branch.effort);
        }
      }
    }
    yield;
  }

  yield* explore(rootOf(leg));
  return best;
}

function rootOf({ from, ratio, stepCount }: Leg): Branch {
  return {
    numerator: from.numerator,
    denominator: from.denominator,
    tempo: from.tempo,
    last: null,
    stepsLeft: stepCount,
    rest: ratio,
    effort: NO_EFFORT,
    leastEffort: NO_EFFORT,
  };
}

/** The next steps that could still finish the leg within the limit, most promising first. */
function branchesFrom(reach: Reach, leg: Leg, from: Branch, limit: Effort): Branch[] {
  const stepsLeft = from.stepsLeft - 1;
  const logRatioLeft = Math.log(leg.toTempo / from.tempo);
  const branches: Branch[] = [];

  for (const family of reach.families) {
    const rest = remainingLeap(reach, stepsLeft, from.rest, family);
    if (!rest) continue;

    for (const move of family.moves) {
      const change = from.effort.change + Math.abs(move.logRatio);
      const leastChange = change + Math.abs(logRatioLeft - move.logRatio);
      if (leastChange > limit.change + SAME_CHANGE) continue;

      const cost = from.effort.cost + move.cost;
      const leastEffort = { change: leastChange, cost: cost + rest.cost };
      const numerator = from.numerator * move.numerator;
      const denominator = from.denominator * move.denominator;
      const tempo = numerator / denominator;
      if (compareEffort(leastEffort, limit) >= 0 || !mayLand(leg, tempo, stepsLeft)) continue;

      const last = { from, move };
      const effort = { change, cost };
      branches.push({ numerator, denominator, tempo, last, stepsLeft, rest, effort, leastEffort });
    }
  }
  return branches.sort((a, b) => compareEffort(a.leastEffort, b.leastEffort) || a.tempo - b.tempo);
}

function mayLand({ toTempo, allowed, avoided }: Leg, tempo: number, stepsLeft: number): boolean {
  if (stepsLeft === 0) return tempo === toTempo;
  return tempo !== toTempo && inRange(tempo, allowed) && !avoided.includes(tempo);
}

function hasVisited(branch: Branch, tempo: number): boolean {
  return branch.tempo === tempo || (branch.last !== null && hasVisited(branch.last.from, tempo));
}

function routeOf(end: Branch): Route {
  const route: Route = { moves: [], tempos: [], effort: end.effort };
  for (let branch = end; branch.last; branch = branch.last.from) {
    route.moves.unshift(branch.last.move);
    route.tempos.unshift(branch.tempo);
  }
  return route;
}
