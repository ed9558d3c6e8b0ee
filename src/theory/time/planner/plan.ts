import type { Fraction } from 'fraction.js';
import { exactFraction } from '../../exact';
import { pivotRatio, type Pivot } from '../pivot';
import { BPM_DECIMALS } from '../tempo';

/** The highest value of each setting. The search stays exact up to these. */
export const PLAN_LIMITS = { maxSteps: 6, maxTuplet: 13, tolerance: 0.5 };

export interface PlanQuery {
  startBpm: number;
  targetBpm: number;
  /** The intermediate tempos, in order. Each needs a step of its own: the start visits none. */
  viaBpms: readonly number[];
  maxSteps: number;
  maxTuplet: number;
  /** In BPM, for the target and the intermediate tempos alike. */
  tolerance: number;
}

export interface Step {
  pivot: Pivot;
  ratio: Fraction;
  fromBpm: number;
  toBpm: number;
  /** A few steps can make a fraction too fine for `toBpm` to give back. */
  exactToBpm: Fraction;
  /** Which of `viaBpms` this step visits. */
  viaIndex: number | null;
}

export interface Path {
  /** Its steps' ratios, so that a selection outlasts the search. @example '3/2,7/4' */
  id: string;
  steps: Step[];
  /** The sum of its steps' `effortOf`. Less ranks higher. */
  effort: number;
  /** The product of the steps' ratios. */
  ratio: Fraction;
  finalBpm: number;
  /** Final tempo minus target. */
  errorBpm: number;
  /** The size of `errorBpm`. */
  deviation: number;
  /** How many to show, so that a miss never reads as the target, nor as within the tolerance. */
  decimals: number;
  matches: boolean;
}

/** Why there is no path at all. */
export interface Obstacle {
  /** The first of `viaBpms` that no path can visit. */
  viaIndex: number;
  /** The closest tempo that could be visited in its place. Null when no step is left for it. */
  nearestBpm: number | null;
  /** What is wrong and what would help. */
  message: string;
}

export interface Plan {
  query: PlanQuery;
  /**
   * Best first. With a match, the best path for each number of steps. With none, the best path to
   * each of the five closest final tempos.
   */
  paths: Path[];
  /** The shortest of `paths` that matches, if any does. */
  fewestSteps: Path | null;
  /** False while longer paths are still being searched. */
  complete: boolean;
  /** The start is already within tolerance. Paths still leave it. */
  startsOnTarget: boolean;
  obstacle: Obstacle | null;
}

/** A path whose tempos are not yet worked out. */
export type Route = { steps: Pick<Step, 'pivot' | 'viaIndex'>[]; effort: number };

/** Works a route out in exact fractions, rounding each figure once. */
export function pathOf(query: PlanQuery, route: Route): Path {
  let bpm = exactFraction(query.startBpm);
  const steps = route.steps.map((step) => {
    const ratio = pivotRatio(step.pivot);
    const fromBpm = bpm.valueOf();
    bpm = bpm.mul(ratio);
    return { ...step, ratio, fromBpm, toBpm: bpm.valueOf(), exactToBpm: bpm };
  });

  const errorBpm = bpm.sub(exactFraction(query.targetBpm)).valueOf();
  const deviation = Math.abs(errorBpm);
  const matches = deviation <= query.tolerance;
  const miss = matches ? deviation : deviation - query.tolerance;
  return {
    id: steps.map(({ ratio }) => ratio.toFraction()).join(),
    steps,
    effort: route.effort,
    ratio: bpm.div(exactFraction(query.startBpm)),
    finalBpm: bpm.valueOf(),
    errorBpm,
    deviation,
    decimals: Math.max(BPM_DECIMALS, miss === 0 ? 0 : Math.ceil(-Math.log10(miss))),
    matches,
  };
}
