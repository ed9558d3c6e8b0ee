import { Fraction } from 'fraction.js';
import { coprimeRatio, log2 } from './ratio';

/**
 * A ratio as a product of powers: 9/8 is 2 → −3, 3 → 2. In this form multiplying is adding, terms
 * cancel without a gcd, and a result's size is known before it is worked out. Each base is a prime,
 * or a number that was too large to split.
 */
export type Factors = ReadonlyMap<bigint, number>;

export interface PrimePower {
  prime: number;
  power: number;
}

/** These bound the time that one number can take. */
const LAST_DIVISOR = 1024n;
const LARGEST_TO_SPLIT = 10n ** 60n;

function isPrimeBase(base: bigint): boolean {
  return base < LAST_DIVISOR * LAST_DIVISOR;
}

/** Takes a positive integer. */
export function factorize(value: bigint): Factors {
  if (value > LARGEST_TO_SPLIT) return new Map([[value, 1]]);

  const factors = new Map<bigint, number>();
  let rest = value;
  let divisor = 2n;
  while (rest > 1n) {
    if (divisor > LAST_DIVISOR || divisor * divisor > rest) divisor = rest;
    if (rest % divisor === 0n) {
      factors.set(divisor, (factors.get(divisor) ?? 0) + 1);
      rest /= divisor;
    } else {
      divisor += divisor === 2n ? 1n : 2n;
    }
  }
  return factors;
}

export function multiply(left: Factors, right: Factors): Factors {
  const product = new Map(left);
  right.forEach((power, base) => product.set(base, (product.get(base) ?? 0) + power));
  return product;
}

export function raise(factors: Factors, exponent: number): Factors {
  return new Map([...factors].map(([base, power]) => [base, power * exponent]));
}

export function divide(left: Factors, right: Factors): Factors {
  return multiply(left, raise(right, -1));
}

function numeratorOf(factors: Factors): bigint {
  return [...factors].reduce(
    (term, [base, power]) => term * base ** BigInt(Math.max(0, power)),
    1n,
  );
}

function numeratorBits(factors: Factors): number {
  return [...factors].reduce((bits, [base, power]) => bits + log2(base) * Math.max(0, power), 0);
}

/** The length of the longer term, to within one digit. */
export function estimateDigits(factors: Factors): number {
  return Math.max(numeratorBits(factors), numeratorBits(raise(factors, -1))) * Math.log10(2);
}

export function factorsToCents(factors: Factors): number {
  return 1200 * (numeratorBits(factors) - numeratorBits(raise(factors, -1)));
}

/** In ascending order. Null if a base was too large to split. */
export function primePowers(factors: Factors): PrimePower[] | null {
  const remaining = [...factors].filter(([, power]) => power !== 0);
  if (!remaining.every(([base]) => isPrimeBase(base))) return null;
  return remaining
    .map(([base, power]) => ({ prime: Number(base), power }))
    .sort((a, b) => a.prime - b.prime);
}

export function primePowersOf({ n, d }: Fraction): PrimePower[] | null {
  return primePowers(divide(factorize(n), factorize(d)));
}

export function factorsToRatio(factors: Factors): Fraction {
  const numerator = numeratorOf(factors);
  const denominator = numeratorOf(raise(factors, -1));
  const mayShareFactor = primePowers(factors) === null;
  return mayShareFactor
    ? new Fraction(numerator, denominator)
    : coprimeRatio(numerator, denominator);
}

export function lowerByOctaves(powers: PrimePower[], octaves: number): PrimePower[] {
  const twos = (powers.find(({ prime }) => prime === 2)?.power ?? 0) - octaves;
  const odd = powers.filter(({ prime }) => prime !== 2);
  return twos === 0 ? odd : [{ prime: 2, power: twos }, ...odd];
}
