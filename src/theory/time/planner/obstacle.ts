import { exactFraction } from '../../exact';
import { formatCount } from '../../format';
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
    let closest: Path | undefined;
    for (let steps = 1; steps <= lastStep && !closest?.matches; steps += 1) {
      const paths = yield* closestPaths(toVia, { steps, count: 1, viasBy: steps - 1 });
      for (const path of paths) if (!closest || path.deviation < closest.deviation) closest = path;
    }
    if (closest && !closest.matches) {
      const message = `${describeProblem(query, viaIndex, lastStep)} ${describeRemedy(query, closest)}`;
      return { viaIndex, nearestBpm: closest.finalBpm, message };
    }
  }
  return null;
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
