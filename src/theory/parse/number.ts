import { formatRange, withUnit } from '../format';
import { BPM_RANGE, inRange, type Range } from '../range';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './tidy';

interface NumberRule extends Range {
  unit: string;
  integer?: boolean;
  /** Also reads 1 1/2, as a tempo always does. */
  fractions?: boolean;
}

const MAX_LENGTH = 40;

const OTHER_SPELLINGS: Record<string, string[] | undefined> = {
  '¢': ['cents', 'cent', 'ct', 'c'],
  '×': ['x'],
  hz: ['hertz'],
  bars: ['bar'],
  frames: ['frame', 'fr', 'f'],
};

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d{1,2})?$/;
const FRACTION = /^(?:(\d+)[ +])?(\d+) ?\/ ?(\d+)$/;
const COMMA_OR_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;
/** 1.200 may mean 1200. But 1.955 is a decimal: Sesqui prints those, and must read them back. */
const POINT_OR_THOUSANDS = /^[1-9]\d{0,2}\.\d\d0$/;
const KILOHERTZ = /^(\d+[.,]?\d*|[.,]\d+) ?k$/;
/** 1,234.5, 1.234,5 or 1 234: the decimal mark, if any, differs from the grouping mark. */
const GROUPED = /^([1-9]\d{0,2}([,. '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Reads a number as people type it. A tempo (unit `bpm`) may also be a fraction.
 *
 * @example parseNumber('72,5 bpm', { unit: 'BPM', min: 20, max: 400 }) // 72.5
 */
export function parseNumber(text: string, rule: NumberRule): Parsed<number> {
  const signed = withoutUnit(tidy(text).toLowerCase(), rule.unit.toLowerCase());
  if (signed.length > MAX_LENGTH) return refuse(`That is too long. ${askForNumber(rule)}`);

  const sign = signed.startsWith('-') ? -1 : 1;
  const digits = signed.replace(/^(\+\/?-|[-+±]) ?/, '');
  if (COMMA_OR_THOUSANDS.test(digits)) return settleMark(digits, sign, rule);
  // Three decimals of a second are its milliseconds.
  if (POINT_OR_THOUSANDS.test(digits) && rule.unit !== 's') return settleMark(digits, sign, rule);
  if (KILOHERTZ.test(digits) && rule.unit === 'Hz') {
    return check(sign * Number(digits.replace(KILOHERTZ, '$1e3').replace(',', '.')), rule);
  }

  const size =
    readDecimal(digits) ?? (rule.fractions || isTempo(rule) ? readFraction(digits) : null);
  if (size === null) return refuse(askForNumber(rule));
  return check(size === 0 ? 0 : sign * size, rule);
}

export function parseBpm(text: string): Parsed<number> {
  return parseNumber(text, { ...BPM_RANGE, unit: 'BPM' });
}

function isTempo({ unit }: NumberRule): boolean {
  return unit.toLowerCase() === 'bpm';
}

function withoutUnit(text: string, unit: string): string {
  const spellings = [unit, ...(OTHER_SPELLINGS[unit] ?? [])];
  const typedUnit = spellings.find((spelling) => text.endsWith(spelling)) ?? '';
  return text.slice(0, text.length - typedUnit.length).trim();
}

function readDecimal(digits: string): number | null {
  if (DECIMAL.test(digits)) return Number(digits.replace(',', '.'));
  const grouped = GROUPED.exec(digits);
  if (!grouped) return null;
  const [, whole, , decimals = '0'] = grouped;
  return Number(`${whole.replace(/\D/g, '')}.${decimals}`);
}

function readFraction(digits: string): number | null {
  const match = FRACTION.exec(digits);
  if (!match) return null;
  const [whole, numerator, denominator] = match.slice(1).map((part) => Number(part ?? 0));
  return denominator === 0 ? null : (whole * denominator + numerator) / denominator;
}

/** 1,250 or 1.250 is one and a quarter to some, and over a thousand to others. Only the range can tell. */
function settleMark(digits: string, sign: number, rule: NumberRule): Parsed<number> {
  const asDecimal = sign * Number(digits.replace(',', '.'));
  const asThousands = sign * Number(digits.replace(/[.,]/, ''));
  if (!inRange(asDecimal, rule)) return check(asThousands, rule);
  if (inRange(asThousands, rule) || digits.endsWith(',000')) {
    return refuse(`That could be ${asDecimal} or ${asThousands}. Type one of those.`);
  }
  return check(asDecimal, rule);
}

function check(value: number, rule: NumberRule): Parsed<number> {
  if (!inRange(value, rule)) return refuse(`Out of range. Use ${describeRange(rule)}.`);
  if (rule.integer && !Number.isInteger(value)) return refuse(askForNumber(rule));
  return accept(value);
}

function askForNumber(rule: NumberRule): string {
  return `Type a ${rule.integer ? 'whole number' : 'number'} from ${describeRange(rule)}.`;
}

function describeRange(rule: NumberRule): string {
  return withUnit(formatRange(rule), rule.unit);
}
