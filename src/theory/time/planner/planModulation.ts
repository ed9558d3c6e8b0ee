import { inRange, integersFrom } from '../../range';
import { runToEnd } from '../../sliced';
import { toleranceRange } from '../tempo';
import { findObstacle } from './obstacle';
import type { Path, Plan, PlanQuery } from './plan';
import { closestPaths } from './search';

const ALTERNATIVE_COUNT = 5;
/** Paths of up to this many steps are shown while the longer ones are searched. */
const QUICK_STEPS = 3;

/** The best chains of metric modulations between two tempos. `search.ts` explains how. */
export function planModulation(query: PlanQuery): Plan {
  return runToEnd(planModulationInSlices(query));
}

/** Yields `undefined` to pause. Before it starts on the long paths, it yields the plan so far. */
export function* planModulationInSlices(query: PlanQuery): Generator<Plan | undefined, Plan> {
  const found: Path[] = [];
  for (const stepCount of integersFrom(1, query.maxSteps)) {
    if (stepCount === QUICK_STEPS + 1) yield planSoFar(query, found);
    const pathCount = found.some(({ matches }) => matches) ? 1 : ALTERNATIVE_COUNT;
    found.push(...(yield* closestPaths(query, { stepCount, pathCount })));
  }

  const obstacle = found.length === 0 ? yield* findObstacle(query) : null;
  return { ...planSoFar(query, found), complete: true, obstacle };
}

export function planSoFar(query: PlanQuery, found: Path[]): Plan {
  const bestOfEachLength = bestForEach(found, ({ steps }) => steps.length);
  const alternatives = bestForEach(found, ({ finalBpm }) => finalBpm).slice(0, ALTERNATIVE_COUNT);
  const fewestSteps = [...bestOfEachLength].sort(byLength).find(({ matches }) => matches) ?? null;

  return {
    query,
    paths: fewestSteps ? bestOfEachLength : alternatives,
    fewestSteps,
    complete: false,
    startsOnTarget: inRange(query.startBpm, toleranceRange(query.targetBpm, query.tolerance)),
    obstacle: null,
  };
}

/** The best of each group of paths that share a key, best first. */
function bestForEach(paths: Path[], keyOf: (path: Path) => number): Path[] {
  const best = new Map<number, Path>();
  for (const path of [...paths].sort(byRank)) {
    if (!best.has(keyOf(path))) best.set(keyOf(path), path);
  }
  return [...best.values()];
}

function byRank(a: Path, b: Path): number {
  return (
    a.deviation - b.deviation || byLength(a, b) || a.effort - b.effort || a.finalBpm - b.finalBpm
  );
}

function byLength(a: Path, b: Path): number {
  return a.steps.length - b.steps.length;
}
