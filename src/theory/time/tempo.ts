import type { Fraction } from 'fraction.js';
import { exactFraction } from '../exact';
import { formatDecimal } from '../format';
import type { Range } from '../range';

/** As it is copied and shared. @example formatBpm(400 / 3) // '133.333' */
export function formatBpm(bpm: number): string {
  return formatDecimal(bpm, 3);
}

/** Without rounding, for working and for fields. @example formatExactBpm(400 / 3) // '133 1/3' */
export function formatExactBpm(bpm: number | Fraction): string {
  const exact = typeof bpm === 'number' ? exactFraction(bpm) : bpm;
  const isShortDecimal = 1_000_000n % exact.d === 0n;
  return isShortDecimal ? String(exact.valueOf()) : exact.toFraction(true);
}

/** The tempos within `tolerance` of `bpm`, with each end summed exactly and rounded once. */
export function toleranceRange(bpm: number, tolerance: number): Range {
  const center = exactFraction(bpm);
  const reach = exactFraction(tolerance);
  return { min: center.sub(reach).valueOf(), max: center.add(reach).valueOf() };
}
