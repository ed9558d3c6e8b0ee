import { formatFixed } from '@/src/theory/format';
import type { SeriesMode, SeriesPartial } from '@/src/theory/pitch/harmonicSeries';

/** @example describeSteps(['5/4', '6/5'], 'harmonic') // 'Up 5/4, 6/5' */
export function describeSteps(steps: string[], mode: SeriesMode): string {
  return `${mode === 'harmonic' ? 'Up' : 'Down'} ${steps.join(', ')}`;
}

function tenthsOff(cents: number): number {
  return Math.round(Math.abs(cents) * 10);
}

/** Names the partial that a player must bend the most. There must be at least one. */
export function describeTuning(partials: SeriesPartial[]): string {
  const { number, nearest } = partials.reduce((furthest, partial) =>
    tenthsOff(partial.nearest.cents) > tenthsOff(furthest.nearest.cents) ? partial : furthest,
  );
  const { cents } = nearest;
  const distance = formatFixed(Math.abs(cents), 1);
  return tenthsOff(cents) === 0
    ? 'In tune with 12-TET.'
    : `Partial ${number} lies ${distance}¢ ${cents < 0 ? 'below' : 'above'} 12-TET.`;
}
