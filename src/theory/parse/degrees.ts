import { cutShort, formatGrouped } from '../format';
import type { Range } from '../range';
import { centsDegree, MAX_DEGREES, ratioDegree, type Degree } from '../scale/scale';
import { checkSize, formOf, parseInterval } from './interval';
import { accept, refuse, type Parsed } from './parsed';
import { isInSteps, parseSteps } from './steps';
import { tidy } from './tidy';

export const MAX_SCALE_LENGTH = 1e6;
export const TOO_MANY_DEGREES = `A scale has at most ${formatGrouped(MAX_DEGREES)} degrees.`;
/** Twice the span of hearing, since a few published scales reach past it. */
const DEGREE_CENTS: Range = { min: -24_000, max: 24_000 };
/** A double overflows at about 308. */
const MAX_TERM_DIGITS = 300;
const QUOTED_LENGTH = 20;

const PLAIN_RATIO = /^([1-9]\d*)[/:]([1-9]\d*)$/;
/** Leaves out the likes of 1.200, which may mean 1200. */
const PLAIN_CENTS = /^-?\d{1,5}(\.(?!\d\d0\b)\d*)?¢?$/;
/** From 1 to 16. To a user of Scala these are harmonics, and in a field of ours they are cents. */
const SMALL_WHOLE_NUMBER = /^([1-9]|1[0-6])$/;

/** A space parts two values, but not the 386 ¢ or the 3/2 × 5/4 of one. */
const SPACE_BETWEEN_VALUES = /([\d.¢cst)>]) (?=[-+\d.(])/g;
const DECIMAL_COMMA = /^[-+]?\d+,\d+[ ¢a-z]*$/;

export function checkDegree(degree: Degree): Parsed<Degree> {
  return checkSize(degree, DEGREE_CENTS);
}

export function parseTerms(numerator: string, denominator: string): Parsed<Degree> {
  return Math.max(numerator.length, denominator.length) > MAX_TERM_DIGITS
    ? refuse(`A degree’s terms have at most ${MAX_TERM_DIGITS} digits.`)
    : checkDegree(ratioDegree(numerator, denominator));
}

function parseStepsDegree(text: string): Parsed<Degree> {
  const steps = parseSteps(text);
  return steps.ok ? checkDegree({ form: 'steps', ...steps.value }) : steps;
}

/** Plain values come first, since a long scale can't wait for each to be read as an expression. */
function parseTidyDegree(text: string): Parsed<Degree> {
  const terms = PLAIN_RATIO.exec(text);
  if (terms) return parseTerms(terms[1], terms[2]);
  if (SMALL_WHOLE_NUMBER.test(text)) {
    return refuse(`That could be ${text}/1 or ${text}¢. Type ${text}/1 or ${text}c.`);
  }
  if (PLAIN_CENTS.test(text)) return checkDegree(centsDegree(parseFloat(text)));
  if (isInSteps(text)) return parseStepsDegree(text);

  const interval = parseInterval({ form: formOf(text, 'cents'), text });
  if (!interval.ok) return interval;
  const { ratio, cents } = interval.value;
  return ratio ? parseTerms(String(ratio.n), String(ratio.d)) : accept(centsDegree(cents));
}

/** Any interval can be a degree. */
export function parseDegree(text: string): Parsed<Degree> {
  return parseTidyDegree(tidy(text));
}

/** A comma is a decimal mark only where no comma divides the list, as in 203,9; 386,3. */
function splitList(text: string): string[] {
  const parts = tidy(text.replace(/,?[\n\r\t]|, /g, ';'))
    .replace(SPACE_BETWEEN_VALUES, '$1;')
    .split(';')
    .map((part) => part.trim())
    .filter(Boolean);
  const commasDivide =
    parts.length === 1 || parts.some((part) => part.includes(',') && !DECIMAL_COMMA.test(part));
  return commasDivide ? parts.flatMap((part) => part.split(',')).filter(Boolean) : parts;
}

/**
 * Reads degrees that lines, commas, semicolons or spaces divide. A unison at the head is the root.
 *
 * @example parseDegrees('1/1 9/8 386.3 18\\31 2/1') // four degrees
 */
export function parseDegrees(text: string): Parsed<Degree[]> {
  if (text.length > MAX_SCALE_LENGTH) return refuse(TOO_MANY_DEGREES);
  const values = splitList(text);
  if (values.length > MAX_DEGREES + 1) return refuse(TOO_MANY_DEGREES);

  const degrees: Degree[] = [];
  for (const [index, value] of values.entries()) {
    const degree = parseTidyDegree(value);
    if (!degree.ok) {
      const quoted = cutShort(value, QUOTED_LENGTH);
      return refuse(`Degree ${degrees.length + 1}, “${quoted}”: ${degree.message}`);
    }
    const isRoot = index === 0 && degree.value.cents === 0;
    if (!isRoot) degrees.push(degree.value);
  }
  if (degrees.length === 0)
    return refuse('Give at least one degree besides the root, such as 2/1.');
  return degrees.length > MAX_DEGREES ? refuse(TOO_MANY_DEGREES) : accept(degrees);
}
