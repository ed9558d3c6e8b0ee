import { inRange, integersFrom } from '../../range';
import { runToEnd } from '../../sliced';
import { toleranceRange } from '../tempo';
import { compareEffort, type Effort } from './effort';
import { nearestRoutes } from './nearest';
import { tooManyVias, unreachableVia } from './obstacle';
import { pathOf } from './path';
import type { Path, Plan, PlanQuery } from './plan';
import { createSearch } from './search';
import { viaStops } from './stops';

interface Candidate {
  path: Path;
  effort: Effort;
}

const ALTERNATIVE_COUNT = 5;
const QUICK_STEPS = 3;

/**
 * The best chains of metric modulations from one tempo to another.
 *
 * Six steps make too many paths to list, so the search first picks the tempos to stop at, and only
 * then the steps between them. It counts in logarithms: a step has a rise, a tempo a height above
 * the start, and multiplying becomes adding (`rise.ts`). For each number of steps, say three from
 * 64 to 125:
 *
 * 1. It looks up what three steps can multiply a tempo by (`reach.ts`).
 * 2. That gives the exact tempos to stop at near each via, then near the target (`stops.ts`). Here
 *    × 125/64 ends on 125 itself.
 * 3. For the nearest ends only (`nearest.ts`), it tries first steps that leave the rest within
 *    reach, then second steps, and keeps the smoothest route (`route.ts`). × 5/4 leaves × 25/16,
 *    which two steps can make. × 3/2 leaves × 125/96, which they can't.
 *
 * @example
 * const query = { startBpm: 64, targetBpm: 125, viaBpms: [], maxSteps: 3, maxTuplet: 5, tolerance: 0 };
 * planModulation(query).paths[0].steps.map((step) => step.toBpm) // [80, 100, 125]
 */
export function planModulation(query: PlanQuery): Plan {
  return runToEnd(planModulationInSlices(query));
}

/** Yields `undefined` to pause, and once the plan so far, before the long paths that take time. */
export function* planModulationInSlices(query: PlanQuery): Generator<Plan | undefined, Plan> {
  const { targetBpm, viaBpms, maxSteps } = query;
  if (viaBpms.length > maxSteps) {
    return { ...planOf(query, [], maxSteps), obstacle: tooManyVias(query) };
  }

  const search = yield* createSearch(query);
  const candidates: Candidate[] = [];
  for (const stepCount of integersFrom(1, maxSteps)) {
    const routes = yield* nearestRoutes(search, {
      origins: yield* viaStops(search, viaBpms.length, stepCount),
      bpm: targetBpm,
      stepCount,
      count: candidates.some(({ path }) => path.matches) ? 1 : ALTERNATIVE_COUNT,
    });
    for (const route of routes) {
      candidates.push({ path: pathOf(search, route), effort: route });
      yield;
    }
    if (stepCount === QUICK_STEPS && stepCount < maxSteps)
      yield planOf(query, candidates, stepCount);
  }

  const obstacle = candidates.length === 0 ? yield* unreachableVia(search) : null;
  return { ...planOf(query, candidates, maxSteps), obstacle };
}

/** Before any path is found. */
export function emptyPlan(query: PlanQuery): Plan {
  return planOf(query, [], 0);
}

function compareCandidates(a: Candidate, b: Candidate): number {
  return (
    a.path.deviation - b.path.deviation ||
    a.path.steps.length - b.path.steps.length ||
    compareEffort(a.effort, b.effort) ||
    a.path.finalBpm - b.path.finalBpm
  );
}

function planOf(query: PlanQuery, candidates: Candidate[], searchedSteps: number): Plan {
  const ranked = [...candidates].sort(compareCandidates).map(({ path }) => path);
  const bestBySteps = integersFrom(1, searchedSteps).map(
    (stepCount) => ranked.find(({ steps }) => steps.length === stepCount) ?? null,
  );
  const fewestSteps = bestBySteps.find((path) => path?.matches) ?? null;

  return {
    query,
    matched: fewestSteps !== null,
    paths: fewestSteps ? ranked.filter((path) => bestBySteps.includes(path)) : alternatives(ranked),
    fewestSteps,
    bestBySteps,
    complete: searchedSteps === query.maxSteps,
    startsOnTarget: inRange(query.startBpm, toleranceRange(query.targetBpm, query.tolerance)),
    obstacle: null,
  };
}

/** One path a final tempo. Otherwise all five would be the same steps in different orders. */
function alternatives(ranked: Path[]): Path[] {
  return ranked
    .filter((path) => path === ranked.find(({ finalBpm }) => finalBpm === path.finalBpm))
    .slice(0, ALTERNATIVE_COUNT);
}
