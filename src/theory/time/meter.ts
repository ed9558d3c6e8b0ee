import type { Range } from '../range';
import { sum } from '../sum';
import type { BeatUnit } from './noteValue';

export const PULSE_RANGE: Range = { min: 1, max: 32 };
export const DENOMINATORS = [1, 2, 4, 8, 16, 32] as const;

/** Past this, a bar has too many groupings in twos and threes to list. */
const MOST_PULSES_LISTED = 11;
const LONGEST_SUMMARY = 10;
const COMPOUND_GROUPS = ['3+3', '3+3+3', '3+3+3+3'];

export interface Meter {
  /** Pulses in each group: [2, 2, 3] for 7/8. */
  meterGroups: number[];
  denominator: number;
}

export function pulseCount(meterGroups: number[]): number {
  return sum(meterGroups);
}

/** A bar's length in quarter notes. */
export function quartersIn({ meterGroups, denominator }: Meter): number {
  return (4 * pulseCount(meterGroups)) / denominator;
}

/** @example '7/8' */
export function formatSignature({ meterGroups, denominator }: Meter): string {
  return `${pulseCount(meterGroups)}/${denominator}`;
}

/** @example '2+2+3' */
export function formatGroups(meterGroups: number[]): string {
  return meterGroups.join('+');
}

/** Short enough for a cell or a chip. @example 'None', '2+2+3', '8×4', '5×2+3', '9 groups' */
export function summarizeGroups(meterGroups: number[]): string {
  if (meterGroups.length === 1) return 'None';
  const inFull = formatGroups(meterGroups);
  const repeated = /\b(\d+)(\+\1\b){2,}/g;
  const inRuns = inFull.replace(repeated, (run, size) => `${run.split('+').length}×${size}`);
  return (
    [inFull, inRuns].find(({ length }) => length <= LONGEST_SUMMARY) ??
    `${meterGroups.length} groups`
  );
}

/** @example '7/8 (2+2+3)', '4/4' */
export function formatMeter(meter: Meter): string {
  const signature = formatSignature(meter);
  const { meterGroups } = meter;
  return meterGroups.length > 1 ? `${signature} (${formatGroups(meterGroups)})` : signature;
}

export function sameMeter(a: Meter, b: Meter): boolean {
  return formatMeter(a) === formatMeter(b);
}

function equalGroups(pulses: number, size: number): number[] {
  return Array<number>(pulses / size).fill(size);
}

function usualGroups(pulses: number, denominator: number): number[] {
  if (denominator < 8 || pulses < 5) return [pulses];
  if (pulses % 3 === 0) return equalGroups(pulses, 3);
  if (pulses === 8) return [3, 3, 2];
  return pulses % 2 === 0 ? equalGroups(pulses, 2) : [...equalGroups(pulses - 3, 2), 3];
}

/** Eighths and shorter values go in threes if they can, and otherwise in twos and a last three. */
export function usualMeter(pulses: number, denominator: number): Meter {
  return { meterGroups: usualGroups(pulses, denominator), denominator };
}

export function commonMeters(): Meter[] {
  return [
    ...[2, 3, 4, 5].map((pulses) => usualMeter(pulses, 4)),
    ...[2, 3].map((pulses) => usualMeter(pulses, 2)),
    ...[3, 5, 6, 7, 9, 12].map((pulses) => usualMeter(pulses, 8)),
  ];
}

/** Groups stay as they are. A bar without any takes the usual ones, so that 6/4 becomes 3+3 eighths. */
export function withDenominator({ meterGroups }: Meter, denominator: number): Meter {
  return meterGroups.length > 1
    ? { meterGroups, denominator }
    : usualMeter(meterGroups[0], denominator);
}

/** 6/8, 9/8 and 12/8 count dotted quarters, as long as they are grouped in threes. */
export function usualBeatUnit({ meterGroups, denominator }: Meter): BeatUnit {
  if (denominator === 2) return 'half';
  const isCompound = denominator === 8 && COMPOUND_GROUPS.includes(formatGroups(meterGroups));
  return isCompound ? 'dotted-quarter' : 'quarter';
}

function twosAndThrees(pulses: number): number[][] {
  if (pulses < 2) return pulses === 0 ? [[]] : [];
  return [2, 3].flatMap((first) => twosAndThrees(pulses - first).map((rest) => [first, ...rest]));
}

/** Likely ways to group a bar, beginning with none. @example 5 gives [5], [2, 3] and [3, 2] */
export function likelyGroupings(pulses: number): number[][] {
  const groupings = [
    [pulses],
    ...(pulses <= MOST_PULSES_LISTED ? twosAndThrees(pulses) : [usualGroups(pulses, 8)]),
    ...[2, 3, 4, 5].filter((size) => pulses % size === 0).map((size) => equalGroups(pulses, size)),
  ];
  return [...new Map(groupings.map((groups) => [formatGroups(groups), groups])).values()];
}
