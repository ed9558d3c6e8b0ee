import { inRange, integersFrom } from '../../range';
import { toleranceRange } from '../tempo';
import { compareEffort, type Effort } from './effort';
import { tooManyVias, unreachableVia } from './obstacle';
import { pathOf } from './path';
import type { Path, Plan, PlanQuery } from './plan';
import { approachesToTarget, createSearch, deepen, nearestRoutes } from './search';

interface Candidate {
  path: Path;
  effort: Effort;
}

const ALTERNATIVE_COUNT = 5;

/**
 * The best chains of metric modulations from one tempo to another.
 *
 * There are too many paths to list, so the search picks tempos first. Tables of what each number
 * of steps can multiply by (`reach`) give the exact tempos near each intermediate tempo and the
 * target (`stops`). Only for the nearest are the steps in between filled in (`router`, `leg`).
 *
 * @example
 * const query = { startBpm: 64, targetBpm: 125, viaBpms: [], maxSteps: 3, maxTuplet: 5, tolerance: 0 };
 * planModulation(query).paths[0].steps.map((step) => step.toBpm) // [80, 100, 125]
 */
export function planModulation(query: PlanQuery): Plan {
  const slices = planModulationInSlices(query);
  let slice = slices.next();
  while (!slice.done) slice = slices.next();
  return slice.value;
}

/** Yields `undefined` to pause, and the plan so far before it starts on a longer path length. */
export function* planModulationInSlices(query: PlanQuery): Generator<Plan | undefined, Plan> {
  const { targetBpm, viaBpms, maxSteps } = query;
  if (viaBpms.length > maxSteps) {
    return { ...planOf(query, [], maxSteps), obstacle: tooManyVias(query) };
  }

  const search = createSearch(query);
  const candidates: Candidate[] = [];
  for (const stepCount of integersFrom(1, maxSteps)) {
    yield* deepen(search, stepCount);
    const routes = yield* nearestRoutes(search, {
      bpm: targetBpm,
      stepCount,
      approaches: approachesToTarget(search),
      count: candidates.some(({ path }) => path.matches) ? 1 : ALTERNATIVE_COUNT,
    });
    for (const route of routes) {
      candidates.push({ path: pathOf(search, route), effort: route.effort });
      yield;
    }
    if (stepCount < maxSteps) yield planOf(query, candidates, stepCount);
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
