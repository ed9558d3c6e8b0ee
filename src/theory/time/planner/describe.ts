import { formatCount, formatSigned } from '../../format';
import { noteText } from '../noteValue';
import { formatBpm, formatExactBpm } from '../tempo';
import type { Path, PlanQuery, Step } from './plan';
import { planModulation } from './planModulation';

/** The start, then the tempo after each step. */
export function pathTempos({ steps }: Path): number[] {
  return [steps[0].fromBpm, ...steps.map(({ toBpm }) => toBpm)];
}

/** @example '3 steps: 64 → 80 → 100 → 125' */
export function describePath(path: Path): string {
  const tempos = pathTempos(path).map(formatBpm).join(' → ');
  return `${formatCount(path.steps.length, 'step')}: ${tempos}`;
}

/** Signed, with as many decimals as it takes for a miss never to read as zero. */
export function formatDeviation({ errorBpm, deviation }: Path): string {
  if (deviation === 0) return '0';
  return formatSigned(errorBpm, Math.max(3, Math.ceil(-Math.log10(deviation))));
}

/** @example 'New ♩ = dotted ♪ of the old tempo' */
export function describeStep({ pivot }: Step, nameOf = noteText): string {
  return `New ${nameOf(pivot.row)} = ${nameOf(pivot.column)} of the old tempo`;
}

/** @example '100 × 4/3 = 133 1/3' */
export function stepWorking({ ratio, exactToBpm }: Step): string {
  const from = formatExactBpm(exactToBpm.div(ratio));
  return `${from} × ${ratio.toFraction()} = ${formatExactBpm(exactToBpm)}`;
}

/** The answer in one line, from only as many steps as can be searched between two keystrokes. */
export function previewPlan(query: PlanQuery): string {
  if (query.viaBpms.length > query.maxSteps) return 'More intermediate tempos than steps';
  const maxSteps = Math.min(query.maxSteps, query.maxTuplet < 9 ? 3 : 2);
  const { fewestSteps, paths, obstacle } = planModulation({ ...query, maxSteps });

  if (fewestSteps) return describePath(fewestSteps);
  if (maxSteps < query.maxSteps) return `Any match takes more than ${maxSteps} steps`;
  if (obstacle) return `Intermediate tempo ${obstacle.viaIndex + 1} is out of reach`;
  return `No match. The closest path ends on ${formatBpm(paths[0].finalBpm)}`;
}
