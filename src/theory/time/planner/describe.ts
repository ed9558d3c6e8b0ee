import { formatCount, formatDecimal, formatSigned } from '../../format';
import { noteText } from '../noteValue';
import { formatBpm, tempoEquation } from '../tempo';
import type { Path, PlanQuery, Step } from './plan';
import { planModulation } from './planModulation';

/** The start, then the tempo after each step. */
export function pathTempos({ steps }: Path): number[] {
  return [steps[0].fromBpm, ...steps.map(({ toBpm }) => toBpm)];
}

/** Never rounded onto the target. @example '100.9998' */
export function formatFinalBpm({ finalBpm, decimals }: Path): string {
  return formatDecimal(finalBpm, decimals);
}

/** The start, then the tempo after each step. */
export function formatPathTempos(path: Path): string[] {
  return [...path.steps.map(({ fromBpm }) => formatBpm(fromBpm)), formatFinalBpm(path)];
}

/** @example '3 steps: 64 → 80 → 100 → 125' */
export function describePath(path: Path): string {
  return `${formatCount(path.steps.length, 'step')}: ${formatPathTempos(path).join(' → ')}`;
}

/** @example '−0.0002' */
export function formatDeviation({ errorBpm, decimals }: Path): string {
  return errorBpm === 0 ? '0' : formatSigned(errorBpm, decimals);
}

/** @example 'New ♩ = dotted ♪ of the old tempo' */
export function describeStep({ pivot }: Step, nameOf = noteText): string {
  return `New ${nameOf(pivot.row)} = ${nameOf(pivot.column)} of the old tempo`;
}

/** @example '100 × 4/3 = 133 1/3' */
export function stepWorking({ ratio, exactToBpm }: Step): string {
  return tempoEquation(exactToBpm.div(ratio), ratio);
}

/** The answer in one line, from only as many steps as can be searched between two keystrokes. */
export function previewPlan(query: PlanQuery): string {
  if (query.viaBpms.length > query.maxSteps) return 'More intermediate tempos than steps';
  const maxSteps = Math.min(query.maxSteps, query.maxTuplet < 9 ? 3 : 2);
  const { fewestSteps, paths, obstacle } = planModulation({ ...query, maxSteps });

  if (fewestSteps) return describePath(fewestSteps);
  if (maxSteps < query.maxSteps)
    return `No match in up to ${maxSteps} steps. Longer paths aren’t previewed`;
  if (obstacle) return `Intermediate tempo ${obstacle.viaIndex + 1} is out of reach`;
  return `No match. The closest path ends on ${formatFinalBpm(paths[0])}`;
}
