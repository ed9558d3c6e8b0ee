import type { Fraction } from 'fraction.js';
import { formatDecimal, formatGrouped, formatRange } from '../format';
import { primePowersOf } from '../pitch/factors';
import { centsOf } from '../pitch/ratio';
import { abridgeRatio } from '../pitch/ratioText';
import type { Span, Transposition } from '../pitch/transpose';
import { inRange, type Range } from '../range';
import { parseIntervalName } from './intervalName';
import { parseNumber } from './number';
import { accept, refuse, type Parsed } from './parsed';
import { evaluateRatio } from './ratio';
import { isInSteps, parseSteps } from './steps';
import { tidy } from './tidy';

export type IntervalForm = 'name' | 'ratio' | 'cents';

/** As it was typed. */
export interface WrittenInterval {
  form: IntervalForm;
  text: string;
}

export interface Interval {
  /** Negative for one that descends. */
  cents: number;
  /** Null unless it was given as a ratio or by a just name. */
  ratio: Fraction | null;
  /** In brief: '386¢', '5/4', '18\31' or 'M3'. */
  label: string;
  /** Where a name tells it: an augmented second is not written as a minor third. */
  span?: Span;
}

/** Ten octaves, the span of hearing, either way. */
export const INTERVAL_CENTS: Range = { min: -12_000, max: 12_000 };

/**
 * Which form the text is in. A number with no unit is cents, unless a ratio was asked for. Steps of
 * an equal division count as cents.
 */
export function formOf(text: string, expected: IntervalForm): IntervalForm {
  const plain = tidy(text).toLowerCase();
  if (plain === '') return expected;
  if (isInSteps(plain) || /\d ?(¢|c|ct|cents?)$/.test(plain)) return 'cents';
  // An x alone multiplies.
  if (/[a-wyz#♯♭]/.test(plain)) return 'name';
  return expected !== 'ratio' && /^[-+]?[\d., ]*$/.test(plain) ? 'cents' : 'ratio';
}

export function checkSize<T extends { cents: number }>(
  interval: T,
  range = INTERVAL_CENTS,
): Parsed<T> {
  if (inRange(interval.cents, range)) return accept(interval);
  const size = formatGrouped(Math.round(interval.cents));
  return refuse(`Out of range: that is ${size}¢. Use ${formatRange(range)}¢.`);
}

function parseStepsInterval(text: string): Parsed<Interval> {
  const steps = parseSteps(tidy(text));
  if (!steps.ok) return steps;
  return checkSize({ cents: steps.value.cents, ratio: null, label: steps.value.text });
}

function parseCents(text: string): Parsed<Interval> {
  if (isInSteps(tidy(text))) return parseStepsInterval(text);
  const cents = parseNumber(text, { unit: '¢', ...INTERVAL_CENTS });
  if (!cents.ok) return cents;
  return accept({ cents: cents.value, ratio: null, label: `${formatDecimal(cents.value, 3)}¢` });
}

function parseRatio(text: string): Parsed<Interval> {
  const ratio = evaluateRatio(text);
  if (!ratio.ok) return ratio;
  const cents = centsOf(ratio.value);
  return checkSize({ cents, ratio: ratio.value, label: abridgeRatio(ratio.value, 6) });
}

function parseName(text: string): Parsed<Interval> {
  const named = parseIntervalName(text);
  if (!named.ok) return named;
  if ('ratio' in named.value) return parseRatio(named.value.ratio);
  const { cents, short, span } = named.value;
  return accept({ cents, ratio: null, label: short, span });
}

export function parseInterval({ form, text }: WrittenInterval): Parsed<Interval> {
  return { name: parseName, ratio: parseRatio, cents: parseCents }[form](text);
}

export function transpositionOf({ cents, ratio, span }: Interval): Transposition {
  return { cents, factors: ratio && primePowersOf(ratio), span };
}
