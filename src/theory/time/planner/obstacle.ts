import { exactFraction } from '../../exact';
import { formatCount } from '../../format';
import type { Sliced } from '../../sliced';
import { formatFineBpm } from '../tempo';
import { nearestRoutes } from './nearest';
import { pathOf } from './path';
import { PLAN_LIMITS, type Obstacle, type PlanQuery } from './plan';
import type { Search } from './search';
import { viaStops } from './stops';

/** The closest that any path comes to an intermediate tempo. */
interface Miss {
  bpm: number;
  byBpm: number;
}

export function tooManyVias({ viaBpms, maxSteps }: PlanQuery): Obstacle {
  const count = viaBpms.length;
  const surplus = formatCount(count - maxSteps, 'tempo');
  const advice =
    count <= PLAN_LIMITS.maxSteps ? `Allow more steps or remove ${surplus}.` : `Remove ${surplus}.`;
  return {
    viaIndex: maxSteps,
    nearestBpm: null,
    message: `${count} intermediate tempos need at least ${count} steps, and the maximum is ${maxSteps}. ${advice}`,
  };
}

/** The first intermediate tempo that no path visits in time. */
export function* unreachableVia(search: Search): Sliced<Obstacle | null> {
  const { query } = search;
  for (const viaIndex of query.viaBpms.keys()) {
    const miss = yield* closestApproach(search, viaIndex);
    if (miss.byBpm <= query.tolerance) continue;

    const sentences = [
      describeProblem(query, viaIndex),
      describeRemedy(miss),
      describeWiderSearch(query, viaIndex),
    ];
    return { viaIndex, nearestBpm: miss.bpm, message: sentences.filter(Boolean).join(' ') };
  }
  return null;
}

function* closestApproach(search: Search, viaIndex: number): Sliced<Miss> {
  const { query } = search;
  const bpm = query.viaBpms[viaIndex];
  let closest: Miss = { bpm: query.startBpm, byBpm: Infinity };

  for (let stepCount = 1; stepCount <= lastStepFor(query, viaIndex); stepCount += 1) {
    const origins = yield* viaStops(search, viaIndex, stepCount - 1);
    for (const route of yield* nearestRoutes(search, { origins, bpm, stepCount, count: 1 })) {
      const reached = pathOf(search, route).ratio.mul(exactFraction(query.startBpm));
      const byBpm = reached.sub(exactFraction(bpm)).abs().valueOf();
      if (byBpm < closest.byBpm) closest = { bpm: reached.valueOf(), byBpm };
    }
    if (closest.byBpm <= query.tolerance) break;
  }
  return closest;
}

/** The last step that can visit an intermediate tempo and leave one for each after it. */
function lastStepFor({ maxSteps, viaBpms }: PlanQuery, viaIndex: number): number {
  return maxSteps - (viaBpms.length - 1 - viaIndex);
}

function describeProblem(query: PlanQuery, viaIndex: number): string {
  const { viaBpms, maxSteps } = query;
  const lastStep = lastStepFor(query, viaIndex);
  const via = `Intermediate tempo ${viaIndex + 1} (${formatFineBpm(viaBpms[viaIndex])} BPM)`;
  const after = viaIndex > 0 ? ` after ${formatFineBpm(viaBpms[viaIndex - 1])} BPM` : '';
  const reason = lastStep < maxSteps ? ', and each tempo after it needs a step' : '';
  return `${via} can’t be reached${after} by step ${lastStep}${reason}.`;
}

/** What is certain to reach it. */
function describeRemedy({ bpm, byBpm }: Miss): string {
  const tolerance = exactFraction(byBpm).ceil(2).valueOf();
  return tolerance <= PLAN_LIMITS.tolerance
    ? `A tolerance of ±${tolerance} would reach it.`
    : `Try ${formatFineBpm(bpm)} BPM, the nearest tempo in reach.`;
}

/** What might reach it. Finding out would take a longer search than the one that was asked for. */
function describeWiderSearch(query: PlanQuery, viaIndex: number): string | null {
  const options = [
    query.maxSteps < PLAN_LIMITS.maxSteps && 'more steps',
    query.maxTuplet < PLAN_LIMITS.maxTuplet && 'a higher tuplet',
  ].filter(Boolean);
  return options.length > 0 ? `Allowing ${options.join(' or ')} may also help.` : null;
}
