import { exactFraction } from '../../exact';
import { formatCount } from '../../format';
import { integersFrom } from '../../range';
import type { Sliced } from '../../sliced';
import { formatFineBpm } from '../tempo';
import { PLAN_LIMITS, type Obstacle, type Path, type PlanQuery } from './plan';
import { closestPaths } from './search';

/** Makes each intermediate tempo the target in turn, until one can't be reached in time. */
export function* findObstacle(query: PlanQuery): Sliced<Obstacle | null> {
  const { viaBpms, maxSteps } = query;
  const needed = viaBpms.length;
  if (needed > maxSteps) {
    const problem = `${needed} intermediate tempos need at least ${needed} steps, and the maximum is ${maxSteps}.`;
    const remedy = `Allow more steps or remove ${formatCount(needed - maxSteps, 'tempo')}.`;
    return { viaIndex: maxSteps, nearestBpm: null, message: `${problem} ${remedy}` };
  }

  for (const [viaIndex, targetBpm] of viaBpms.entries()) {
    const toVia = { ...query, targetBpm, viaBpms: viaBpms.slice(0, viaIndex) };
    const lastStep = maxSteps - (needed - 1 - viaIndex);
    const closest = yield* closestVisit(toVia, lastStep);
    if (closest && !closest.matches) {
      const message = `${describeProblem(query, viaIndex, lastStep)} ${describeRemedy(query, closest)}`;
      return { viaIndex, nearestBpm: closest.finalBpm, message };
    }
  }
  return null;
}

/** The first path that visits the via by `lastStep`, or else the one that comes closest. */
function* closestVisit(toVia: PlanQuery, lastStep: number): Sliced<Path | null> {
  let closest: Path | null = null;
  for (const stepCount of integersFrom(1, lastStep)) {
    for (const path of yield* closestPaths(toVia, { stepCount, pathCount: 1, targetIsVia: true })) {
      if (path.matches) return path;
      if (!closest || path.deviation < closest.deviation) closest = path;
    }
  }
  return closest;
}

function describeProblem(query: PlanQuery, index: number, lastStep: number): string {
  const { viaBpms, maxSteps } = query;
  const via = `Intermediate tempo ${index + 1} (${formatFineBpm(viaBpms[index])} BPM)`;
  const after = index > 0 ? ` after ${formatFineBpm(viaBpms[index - 1])} BPM` : '';
  const reason = lastStep < maxSteps ? ', and each tempo after it needs a step' : '';
  return `${via} can’t be reached${after} by step ${lastStep}${reason}.`;
}

/** What is certain to reach it, then what only a longer search could tell. */
function describeRemedy(query: PlanQuery, closest: Path): string {
  const tolerance = exactFraction(closest.deviation).ceil(2).valueOf();
  const certain =
    tolerance <= PLAN_LIMITS.tolerance
      ? `A tolerance of ±${tolerance} would reach it.`
      : `Try ${formatFineBpm(closest.finalBpm)} BPM, the nearest tempo in reach.`;
  const wider = [
    query.maxSteps < PLAN_LIMITS.maxSteps && 'more steps',
    query.maxTuplet < PLAN_LIMITS.maxTuplet && 'a higher tuplet',
  ].filter(Boolean);
  return wider.length > 0 ? `${certain} Allowing ${wider.join(' or ')} may also help.` : certain;
}
