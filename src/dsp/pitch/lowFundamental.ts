import { integersFrom } from '@/src/theory/range';
import { scatterOf } from '../scatter';
import type { PartialOffset, PartialProbe } from './partialProbe';

/** The upper ones lie clear of hum's own first few harmonics. */
const HARMONICS = integersFrom(1, 8);
/** Twice a very stiff string's stretch. */
const LARGE_STRETCH_CENTS = 2;
/** Keeps the weight of a perfectly steady partial finite. */
const MIN_DOUBT_CENTS = 0.01;

/**
 * A low string's first partial is faint, and mains hum pulls it or hides it. But partial n lies
 * (n² − 1) × some stretch further sharp than the first. So a line is fitted through the first few,
 * trusting the steadiest most, and followed down to n = 1.
 */
export function lowFundamental(lag: number, partialAt: PartialProbe): PartialOffset | null {
  const points = HARMONICS.flatMap((harmonic) => {
    const partial = partialAt(lag, harmonic);
    if (!partial) return [];
    const weight = 1 / Math.max(MIN_DOUBT_CENTS, partial.doubtCents) ** 2;
    return { x: harmonic ** 2 - 1, y: partial.cents, weight };
  });
  if (points.length === 0) return null;

  const { totalWeight, meanX, meanY, varianceX, covariance } = scatterOf(points);
  // Ridge regression: the added term keeps the stretch small where the partials say little about it.
  const spreadX = varianceX + 1 / (totalWeight * LARGE_STRETCH_CENTS ** 2);
  const stretchCents = covariance / spreadX;
  return {
    cents: meanY - stretchCents * meanX,
    doubtCents: Math.sqrt((1 + meanX ** 2 / spreadX) / totalWeight),
  };
}
