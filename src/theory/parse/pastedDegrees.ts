import { chordDegrees } from '../scale/generate';
import { degreesText, MAX_DEGREES, ratioDegree, type Degree } from '../scale/scale';
import { MAX_SCALE_LENGTH, parseDegrees, TOO_MANY_DEGREES } from './degrees';
import { refuse, type Parsed } from './parsed';

/** Three or more harmonics, as in 4:5:6:7:8. Two are a ratio. */
const CHORD = /^[1-9]\d{0,8}(?: ?: ?[1-9]\d{0,8}){2,1200}$/;
/** A dash that stands alone is no minus sign. */
const BETWEEN_ROWS = /[\n;]|, | [-–—] /;
const BULLET = /^[-–—•*]\s+/;
const ROW_NUMBER = /^(\d+)[.):]?\s+(?=[-−+\d(])/;
const RATIO_THEN_CENTS = /^(\d+\/\d+)\s+\(?(\d+(?:\.\d+)?)\D*$/;
const CENTS_THEN_RATIO = /^(\d+(?:\.\d+)?)[¢c]?\s+\(?(\d+\/\d+)\D*$/;

function withoutBullets(rows: string[]): string[] {
  const isBulleted = rows.length > 1 && rows.every((row) => BULLET.test(row));
  return isBulleted ? rows.map((row) => row.replace(BULLET, '')) : rows;
}

function withoutRowNumbers(rows: string[]): string[] {
  const numberOf = (row: string): number => Number(ROW_NUMBER.exec(row)?.[1]);
  const countsFrom = (first: number): boolean =>
    rows.every((row, index) => numberOf(row) === first + index);
  const isNumbered = rows.length > 1 && (countsFrom(0) || countsFrom(1));
  return isNumbered ? rows.map((row) => row.replace(ROW_NUMBER, '')) : rows;
}

/** A row such as “5/4 386.3” gives one degree twice, and the ratio is the exact one. */
function withoutOwnCents(row: string): string {
  const match = RATIO_THEN_CENTS.exec(row.replace(CENTS_THEN_RATIO, '$2 $1'));
  if (!match) return row;
  const [, ratio, cents] = match;
  const [numerator, denominator] = ratio.split('/');
  return Math.abs(ratioDegree(numerator, denominator).cents - Number(cents)) < 1 ? ratio : row;
}

/**
 * Reads degrees as books and web pages print them: a plain list, one with dashes between, a table
 * with row numbers or each ratio's cents, or a chord of harmonics.
 */
export function parsePastedDegrees(text: string): Parsed<Degree[]> {
  if (text.length > MAX_SCALE_LENGTH) return refuse(TOO_MANY_DEGREES);
  if (CHORD.test(text.trim())) {
    return parseDegrees(degreesText(chordDegrees(text.split(':').map(Number))));
  }

  const rows = text
    .split(BETWEEN_ROWS)
    .map((row) => row.trim())
    .filter(Boolean);
  if (rows.length > MAX_DEGREES + 1) return refuse(TOO_MANY_DEGREES);
  const count = rows.length - 1;
  if (count > 1 && rows[0] === String(count)) {
    return refuse(`The ${count} could count the degrees. Remove it, or type ${count}c for cents.`);
  }
  return parseDegrees(withoutRowNumbers(withoutBullets(rows)).map(withoutOwnCents).join('\n'));
}
