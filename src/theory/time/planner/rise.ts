import type { SmallFraction } from '../../exact';
import { BPM_RANGE, type Range } from '../../range';

/** Every prime that a pivot's ratio can hold. */
const PRIMES = [2, 3, 5, 7, 11, 13];
/** Multiples of this add up without rounding, so equal products have exactly equal rises. */
const GRAIN = 2 ** -46;
/** More than six steps' rises can be off by, and under a billionth of a BPM. */
const SLACK = 32 * GRAIN;

function log2ByPrimes(integer: number): number {
  const prime = PRIMES.find((each) => integer % each === 0);
  if (prime === undefined) return 0;
  return Math.round(Math.log2(prime) / GRAIN) * GRAIN + log2ByPrimes(integer / prime);
}

/** A ratio counted in doublings: 2/1 rises by 1, 3/2 by 0.585, and 1/2 by −1. */
export function riseOf({ numerator, denominator }: SmallFraction): number {
  return log2ByPrimes(numerator) - log2ByPrimes(denominator);
}

/** The heights above the start of the tempos within `radius` of `bpm`, and within 20 to 400. */
export function heightsNear(startBpm: number, bpm: number, radius: number): Range {
  return {
    min: Math.log2(Math.max(bpm - radius, BPM_RANGE.min) / startBpm) - SLACK,
    max: Math.log2(Math.min(bpm + radius, BPM_RANGE.max) / startBpm) + SLACK,
  };
}
