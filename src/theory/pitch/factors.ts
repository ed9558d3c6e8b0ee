import { Fraction } from 'fraction.js';
import { integersFrom } from '../range';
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
const LAST_DIVISOR = 1024;
const LARGEST_TO_SPLIT = 10n ** 60n;
/** Reducing a fraction with terms this long takes Hermes a few milliseconds. */
const QUICKLY_REDUCED_DIGITS = 600;

function primesUpTo(last: number): number[] {
  const primes: number[] = [];
  for (const number of integersFrom(2, last)) {
    if (primes.every((prime) => number % prime > 0)) primes.push(number);
  }
  return primes;
}

const DIVISORS = primesUpTo(LAST_DIVISOR).map(BigInt);

function isPrimeBase(base: bigint): boolean {
  return base < BigInt(LAST_DIVISOR ** 2);
}

/** Takes a positive integer. */
export function factorize(value: bigint): Factors {
  if (value > LARGEST_TO_SPLIT) return new Map([[value, 1]]);

  const factors = new Map<bigint, number>();
  let rest = value;
  for (const prime of DIVISORS) {
    if (prime * prime > rest) break;
    while (rest % prime === 0n) {
      factors.set(prime, (factors.get(prime) ?? 0) + 1);
      rest /= prime;
    }
  }
  if (rest > 1n) factors.set(rest, 1);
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

function termsOf(factors: Factors): [numerator: bigint, denominator: bigint] {
  return [numeratorOf(factors), numeratorOf(raise(factors, -1))];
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

/** Looks for a common factor with the powers left off, which is far quicker than with them. */
function isSurelyReduced(factors: Factors): boolean {
  if (primePowers(factors) !== null) return true;
  const bases = new Map([...factors].map(([base, power]) => [base, Math.sign(power)]));
  if (estimateDigits(bases) > QUICKLY_REDUCED_DIGITS) return false;
  const [above, below] = termsOf(bases);
  return new Fraction(above, below).n === above;
}

export function factorsToRatio(factors: Factors): Fraction {
  const terms = termsOf(factors);
  return isSurelyReduced(factors) ? coprimeRatio(...terms) : new Fraction(...terms);
}

export function lowerByOctaves(powers: PrimePower[], octaves: number): PrimePower[] {
  const twos = (powers.find(({ prime }) => prime === 2)?.power ?? 0) - octaves;
  const odd = powers.filter(({ prime }) => prime !== 2);
  return twos === 0 ? odd : [{ prime: 2, power: twos }, ...odd];
}
