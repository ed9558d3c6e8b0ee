import { exactTerms } from '../exact';
import { formatDecimal } from '../format';

/** As it is copied and shared. @example formatBpm(400 / 3) // '133.333' */
export function formatBpm(bpm: number): string {
  return formatDecimal(bpm, 3);
}

/** Without rounding, for working and for fields. @example formatExactBpm(400 / 3) // '133 1/3' */
export function formatExactBpm(bpm: number): string {
  const { numerator, denominator } = exactTerms(bpm);
  const isShortDecimal = 1e6 % denominator === 0;
  if (isShortDecimal) return String(bpm);
  return `${Math.floor(bpm)} ${numerator % denominator}/${denominator}`;
}
