import { Fraction } from 'fraction.js';

/** A fraction in ordinary integers: exact below 2^53, and far cheaper than `Fraction` in a loop. */
export interface SmallFraction {
  numerator: number;
  denominator: number;
}

export function gcd(a: number, b: number): number {
  return b === 0 ? a : gcd(b, a % b);
}

/** @example lowestTerms(6, 4) // { numerator: 3, denominator: 2 } */
export function lowestTerms(numerator: number, denominator: number): SmallFraction {
  const divisor = gcd(numerator, denominator);
  return { numerator: numerator / divisor, denominator: denominator / divisor };
}

/**
 * The fraction that a non-negative double stands for: the first continued-fraction convergent that
 * rounds to it. Tempos are stored as plain numbers, and this gets 560/3 or 72.1 back exactly.
 *
 * @example exactSmallFraction(560 / 3) // { numerator: 560, denominator: 3 }
 */
export function exactSmallFraction(value: number): SmallFraction {
  let previous: SmallFraction = { numerator: 0, denominator: 1 };
  let current: SmallFraction = { numerator: 1, denominator: 0 };
  let dividend = value;
  let divisor = 1;
  while (divisor > 0 && current.numerator / current.denominator !== value) {
    // The remainder of two doubles is exact, so this is Euclid's algorithm without rounding.
    const remainder = dividend % divisor;
    const quotient = Math.round((dividend - remainder) / divisor);
    const next: SmallFraction = {
      numerator: quotient * current.numerator + previous.numerator,
      denominator: quotient * current.denominator + previous.denominator,
    };
    [previous, current] = [current, next];
    [dividend, divisor] = [divisor, remainder];
  }
  return current;
}

/** Use this, not `new Fraction(value)`, which approximates a double by a slow search. */
export function exactFraction(value: number): Fraction {
  const { numerator, denominator } = exactSmallFraction(value);
  return new Fraction(BigInt(numerator), BigInt(denominator));
}

/** The nearest integer to a non-negative value, where a half that doubles just missed still goes up. */
export function roundHalfUp(value: number): number {
  return Math.floor(value * (1 + 4 * Number.EPSILON) + 0.5);
}

/** The nearest integer to a non-negative quotient, half up. @example roundedQuotient(5n, 2n) // 3n */
export function roundedQuotient(dividend: bigint, divisor: bigint): bigint {
  return (2n * dividend + divisor) / (2n * divisor);
}
