import type { Fraction } from 'fraction.js';
import { roundedQuotient } from '../exact';
import { inRange, type Range } from '../range';
import type { PrimePower } from './factors';
import { justIntervalName } from './namedIntervals';
import { centsOf, log2 } from './ratio';

export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** From 0.01 up to 100,000. */
const POWERS_WRITTEN_OUT: Range = { min: -2, max: 4 };

/** With every digit. A whole number keeps its denominator: 2/1. */
export function formatRatio({ n, d }: Fraction): string {
  return `${n}/${d}`;
}

/** Prints only the digits that it shows. @example abridgeTerm(531441n, 4) // '531…', of 6 digits */
export function abridgeTerm(term: bigint, maxLength: number): { text: string; digits: number } {
  const unseenDigits = Math.max(0, Math.floor(log2(term) * Math.log10(2)) - maxLength);
  const leading = String(term / 10n ** BigInt(unseenDigits));
  const digits = leading.length + unseenDigits;
  return { text: digits > maxLength ? `${leading.slice(0, maxLength - 1)}…` : leading, digits };
}

export function abridgeRatio({ n, d }: Fraction, maxTermLength = 9): string {
  return `${abridgeTerm(n, maxTermLength).text}/${abridgeTerm(d, maxTermLength).text}`;
}

export function ratioName(ratio: Fraction): string | null {
  return justIntervalName(abridgeRatio(ratio));
}

function superscript(power: number): string {
  const digits = [...String(Math.abs(power))].map((digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
  return (power < 0 ? '⁻' : '') + digits.join('');
}

/** The ratio ÷ 10^power, rounded once from its exact terms, without trailing zeros. */
function roundedDecimal({ n, d }: Fraction, power: number, decimals: number): string {
  const numerator = n * 10n ** BigInt(Math.max(0, decimals - power));
  const denominator = d * 10n ** BigInt(Math.max(0, power - decimals));
  const digits = String(roundedQuotient(numerator, denominator)).padStart(decimals + 1, '0');
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`.replace(/\.?0+$/, '');
}

/** Far from 1, it takes a power of ten. @example '1.013643', '2.824295×10¹¹' */
export function formatRatioDecimal(ratio: Fraction, decimals: number): string {
  const power = Math.floor((centsOf(ratio) / 1200) * Math.log10(2));
  if (inRange(power, POWERS_WRITTEN_OUT)) return roundedDecimal(ratio, 0, decimals);
  const leading = roundedDecimal(ratio, power, Math.min(decimals, 6));
  return leading === '10' ? `1×10${superscript(power + 1)}` : `${leading}×10${superscript(power)}`;
}

/** @example '2⁻¹⁹·3¹²' */
export function formatPrimeFactors(factors: PrimePower[] | null): string {
  if (factors === null) return 'Too large to factor';
  if (factors.length === 0) return 'None';
  return factors
    .map(({ prime, power }) => prime + (power === 1 ? '' : superscript(power)))
    .join('·');
}
