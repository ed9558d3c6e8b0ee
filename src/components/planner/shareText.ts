import { formatCount } from '@/src/theory/format';
import {
  describePath,
  describeStep,
  formatDeviation,
  stepWorking,
} from '@/src/theory/time/planner/describe';
import type { Path, Plan } from '@/src/theory/time/planner/plan';
import { formatFineBpm } from '@/src/theory/time/tempo';

/** One path, with each step's pivot and working. */
export function pathText(path: Path): string {
  return [
    describePath(path),
    ...path.steps.map((step, index) => `${index + 1}. ${describeStep(step)}: ${stepWorking(step)}`),
    `Overall × ${path.ratio.toFraction()}, ${deviationText(path)}`,
  ].join('\n');
}

export function plannerText(plan: Plan, selected: Path): string {
  const { startBpm, targetBpm, viaBpms, maxSteps, maxTuplet, tolerance } = plan.query;
  const via = viaBpms.length > 0 ? `, via ${viaBpms.map(formatFineBpm).join(', then ')}` : '';
  const others = plan.paths.filter((path) => path !== selected);

  const lines = [
    'Modulation Planner',
    `♩ = ${formatFineBpm(startBpm)} to ♩ = ${formatFineBpm(targetBpm)}${via}`,
    `Up to ${formatCount(maxSteps, 'step')}, tuplets up to ${maxTuplet}, ±${tolerance} BPM`,
    '',
    pathText(selected),
  ];
  if (others.length > 0) {
    lines.push(
      '',
      'Other paths',
      ...others.map((path) => `${describePath(path)}, ${deviationText(path)}`),
    );
  }
  return lines.join('\n');
}

function deviationText(path: Path): string {
  return `deviation ${formatDeviation(path)} BPM${path.matches ? '' : ' (off target)'}`;
}
