import { inRange, integersFrom } from '../../range';
import { runToEnd } from '../../sliced';
import { toleranceRange } from '../tempo';
import { findObstacle } from './obstacle';
import type { Path, Plan, PlanQuery } from './plan';
import { closestPaths } from './search';

const ALTERNATIVE_COUNT = 5;
const QUICK_STEPS = 3;

/** The best chains of metric modulations between two tempos. `search.ts` explains how. */
export function planModulation(query: PlanQuery): Plan {
  return runToEnd(planModulationInSlices(query));
}

/** Yields `undefined` to pause, and once the plan so far, before the long paths that take time. */
export function* planModulationInSlices(query: PlanQuery): Generator<Plan | undefined, Plan> {
  const found: Path[] = [];
  for (const steps of integersFrom(1, query.maxSteps)) {
    if (steps === QUICK_STEPS + 1) yield planSoFar(query, found);
    const count = found.some(({ matches }) => matches) ? 1 : ALTERNATIVE_COUNT;
    found.push(...(yield* closestPaths(query, { steps, count, viasBy: steps })));
  }

  const obstacle = found.length === 0 ? yield* findObstacle(query) : null;
  return { ...planSoFar(query, found), complete: true, obstacle };
}

export function planSoFar(query: PlanQuery, found: Path[]): Plan {
  const ranked = [...found].sort(
    (a, b) =>
      a.deviation - b.deviation || byLength(a, b) || a.effort - b.effort || a.finalBpm - b.finalBpm,
  );
  const bestForEach = (key: (path: Path) => number): Path[] =>
    ranked.filter((path) => path === ranked.find((other) => key(other) === key(path)));
  const oneOfEachLength = bestForEach(({ steps }) => steps.length);
  const fewestSteps = [...oneOfEachLength].sort(byLength).find(({ matches }) => matches) ?? null;
  const alternatives = bestForEach(({ finalBpm }) => finalBpm).slice(0, ALTERNATIVE_COUNT);

  return {
    query,
    paths: fewestSteps ? oneOfEachLength : alternatives,
    fewestSteps,
    complete: false,
    startsOnTarget: inRange(query.startBpm, toleranceRange(query.targetBpm, query.tolerance)),
    obstacle: null,
  };
}

function byLength(a: Path, b: Path): number {
  return a.steps.length - b.steps.length;
}
