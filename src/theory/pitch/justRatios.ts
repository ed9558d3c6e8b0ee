import type { Fraction } from 'fraction.js';
import { gcd, type SmallFraction } from '../exact';
import { centsToRatio, ratioToCents } from './frequency';
import { coprimeRatio } from './ratio';

export interface Candidate {
  ratio: Fraction;
  /** Positive when the ratio is the higher. */
  errorCents: number;
}

interface Match extends SmallFraction {
  errorCents: number;
}

type Order = (a: Match, b: Match) => number;

export const PRIME_LIMITS = [3, 5, 7, 11, 13, 17, 19, 23, 29, 31];
export const SIMPLEST_WITHIN_CENTS = 20;

const MAX_TERM = 2 ** 16;
const LIST_LENGTH = 5;
/** Errors this near are the same error: 7/5 and 10/7 lie equally far from 600 cents. */
const TIE_CENTS = 1e-9;

/** Merges the list with its own multiples as they appear, as for Hamming's numbers. */
function withMultiples(ascending: number[], prime: number): number[] {
  const merged = [1];
  let kept = 1;
  let multiplied = 0;
  for (;;) {
    const multiple = merged[multiplied] * prime;
    if (kept < ascending.length && ascending[kept] < multiple) {
      merged.push(ascending[kept]);
      kept += 1;
    } else if (multiple <= MAX_TERM) {
      merged.push(multiple);
      multiplied += 1;
    } else {
      return merged;
    }
  }
}

const termsByLimit = new Map<number, number[]>();

/** Every term with no prime factor over the limit, in ascending order. */
function smoothNumbers(primeLimit: number): number[] {
  const known = termsByLimit.get(primeLimit);
  if (known) return known;
  const primes = [2, ...PRIME_LIMITS].filter((prime) => prime <= primeLimit);
  // With the largest prime first, the list stays short until the last merges.
  const terms = primes.reduceRight(withMultiples, [1]);
  termsByLimit.set(primeLimit, terms);
  return terms;
}

function complexity({ numerator, denominator }: SmallFraction): number {
  return numerator * denominator;
}

const byError: Order = (a, b) => {
  const difference = Math.abs(a.errorCents) - Math.abs(b.errorCents);
  return Math.abs(difference) < TIE_CENTS ? 0 : difference;
};
const byComplexity: Order = (a, b) => complexity(a) - complexity(b);
const higherFirst: Order = (a, b) => b.errorCents - a.errorCents;

/** The list with these terms in their place, if they earn one. */
function withMatch(list: Match[], terms: SmallFraction, cents: number, order: Order): Match[] {
  const errorCents = ratioToCents(terms.numerator / terms.denominator) - cents;
  return [...list, { ...terms, errorCents }].sort(order).slice(0, LIST_LENGTH);
}

function toCandidate({ numerator, denominator, errorCents }: Match): Candidate {
  return { ratio: coprimeRatio(BigInt(numerator), BigInt(denominator)), errorCents };
}

/**
 * The five with the smallest error. As the denominator rises so does its ideal numerator, so one
 * pointer follows the other through the terms, and looks only as far as the fifth-best error.
 */
export function closestRatios(cents: number, primeLimit: number): Candidate[] {
  const order: Order = (a, b) => byError(a, b) || byComplexity(a, b) || higherFirst(a, b);
  const terms = smoothNumbers(primeLimit);
  const target = centsToRatio(cents);
  let list: Match[] = [];
  let reach = Infinity;

  function consider(numerator: number, denominator: number): void {
    if (gcd(numerator, denominator) > 1) return;
    list = withMatch(list, { numerator, denominator }, cents, order);
    const last = list[LIST_LENGTH - 1];
    if (last) reach = centsToRatio(Math.abs(last.errorCents) + TIE_CENTS);
  }

  // Past the last term every comparison is false, which ends the loop.
  let above = 0;
  for (const denominator of terms) {
    const ideal = denominator * target;
    while (terms[above] < ideal) above += 1;
    for (let at = above; terms[at] <= ideal * reach; at += 1) consider(terms[at], denominator);
    for (let at = above - 1; at >= 0 && terms[at] >= ideal / reach; at -= 1)
      consider(terms[at], denominator);
  }
  return list.map(toCandidate);
}

/** Up to five within 20 cents, with the smallest numerator × denominator. */
export function simplestRatios(cents: number, primeLimit: number): Candidate[] {
  const order: Order = (a, b) => byComplexity(a, b) || byError(a, b) || higherFirst(a, b);
  const terms = smoothNumbers(primeLimit);
  const lowest = centsToRatio(cents - SIMPLEST_WITHIN_CENTS - TIE_CENTS);
  const highest = centsToRatio(cents + SIMPLEST_WITHIN_CENTS + TIE_CENTS);
  let list: Match[] = [];

  let first = 0;
  for (const denominator of terms) {
    while (terms[first] < denominator * lowest) first += 1;
    const last = list[LIST_LENGTH - 1];
    if (last && terms[first] * denominator > complexity(last)) break;
    for (let at = first; terms[at] <= denominator * highest; at += 1) {
      if (gcd(terms[at], denominator) > 1) continue;
      list = withMatch(list, { numerator: terms[at], denominator }, cents, order);
    }
  }
  return list.map(toCandidate);
}
