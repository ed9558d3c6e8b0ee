import type { Fraction } from 'fraction.js';
import { exactFraction } from '../exact';
import { formatDecimal } from '../format';
import type { Range } from '../range';
import { noteName, noteText, type NoteValue } from './noteValue';

export const BPM_DECIMALS = 3;
const FINE_DECIMALS = 6;
/** Beyond this a fraction is harder to read than its decimals. */
const LARGEST_DENOMINATOR = 99n;

/** As it is copied and shared. @example formatBpm(400 / 3) // '133.333' */
export function formatBpm(bpm: number): string {
  return formatDecimal(bpm, BPM_DECIMALS);
}

/** @example 'dotted ♩ = 66' */
export function tempoText(unit: NoteValue, bpm: number): string {
  return `${noteText(unit)} = ${formatBpm(bpm)}`;
}

/** For VoiceOver. @example '66 dotted quarter notes per minute' */
export function spokenTempo(unit: NoteValue, bpm: number, format = formatBpm): string {
  return `${format(bpm)} ${noteName(unit)} notes per minute`;
}

function hasFewDecimals({ d }: Fraction): boolean {
  return BigInt(10 ** FINE_DECIMALS) % d === 0n;
}

function asMixedNumber(bpm: Fraction): string | null {
  return bpm.d <= LARGEST_DENOMINATOR && !hasFewDecimals(bpm) ? bpm.toFraction(true) : null;
}

/** For working and for fields. @example '133 1/3', '97.09037' */
export function formatFineBpm(bpm: number): string {
  return asMixedNumber(exactFraction(bpm)) ?? formatDecimal(bpm, FINE_DECIMALS);
}

/** @example '100 × 4/3 = 133 1/3', '133 1/3 × 8/39 ≈ 27.350427' */
export function tempoEquation(fromBpm: Fraction, ratio: Fraction): string {
  const tempos = [fromBpm, fromBpm.mul(ratio)];
  const isExact = tempos.every((bpm) => hasFewDecimals(bpm) || bpm.d <= LARGEST_DENOMINATOR);
  const [from, to] = tempos.map((bpm) => formatFineBpm(bpm.valueOf()));
  return `${from} × ${ratio.toFraction()} ${isExact ? '=' : '≈'} ${to}`;
}

/** The tempos within `tolerance` of `bpm`, with each end summed exactly and rounded once. */
export function toleranceRange(bpm: number, tolerance: number): Range {
  const center = exactFraction(bpm);
  const reach = exactFraction(tolerance);
  return { min: center.sub(reach).valueOf(), max: center.add(reach).valueOf() };
}
