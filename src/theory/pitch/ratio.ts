import { Fraction } from 'fraction.js';
import { centsToRatio } from './frequency';

/**
 * For terms that are known to share no factor. The constructor would look for one anyway, which
 * takes Hermes many frames at thousands of digits.
 */
export function coprimeRatio(numerator: bigint, denominator: bigint): Fraction {
  const ratio = new Fraction(1);
  ratio.n = numerator;
  ratio.d = denominator;
  return ratio;
}

/** By shifts, since Hermes is slow to print or divide a long integer. Holds up to 2^65,536. */
function bitLength(value: bigint): number {
  let highestBit = 0;
  for (let stride = 2 ** 15; stride >= 1; stride /= 2) {
    if (value >> BigInt(highestBit + stride) > 0n) highestBit += stride;
  }
  return highestBit + 1;
}

/** Right even where the value overflows a double. */
export function log2(value: bigint): number {
  const droppedBits = Math.max(0, bitLength(value) - 53);
  return Math.log2(Number(value >> BigInt(droppedBits))) + droppedBits;
}

/** @example centsOf(new Fraction(3, 2)) // 701.955… */
export function centsOf({ n, d }: Fraction): number {
  return 1200 * (log2(n) - log2(d));
}

export function transposeHz(hz: number, ratio: Fraction): number {
  return hz * centsToRatio(centsOf(ratio));
}

/** Rounded down, and exact: a logarithm can't tell an octave from a hair less. */
export function octavesIn({ n, d }: Fraction): number {
  const octaves = bitLength(n) - bitLength(d);
  const fallsShort = octaves >= 0 ? n < d << BigInt(octaves) : n << BigInt(-octaves) < d;
  return fallsShort ? octaves - 1 : octaves;
}

/** How many times 2 divides the value. `value ^ (value - 1)` keeps the bits up to its lowest 1. */
function twosIn(value: bigint): number {
  return bitLength(value ^ (value - 1n)) - 1;
}

/** Moves a ratio by octaves into [1, 2). @example octaveReduce(new Fraction(3, 4)) // 3/2 */
export function octaveReduce(ratio: Fraction): Fraction {
  const [twosAbove, twosBelow] = [twosIn(ratio.n), twosIn(ratio.d)];
  const twos = twosAbove - twosBelow - octavesIn(ratio);
  return coprimeRatio(
    (ratio.n >> BigInt(twosAbove)) << BigInt(Math.max(0, twos)),
    (ratio.d >> BigInt(twosBelow)) << BigInt(Math.max(0, -twos)),
  );
}
