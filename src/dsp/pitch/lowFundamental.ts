import { sum } from '@/src/theory/sum';
import type { PartialProbe, PartialOffset } from './partials';

/** The upper ones lie clear of hum's own first few harmonics. */
const HARMONICS = [1, 2, 3, 4, 5, 6];
/** Partial n lies (n² − 1) × some stretch sharp of its harmonic. This is a very stiff string's. */
const LARGE_STRETCH_CENTS = 1;
/** Keeps the weight of a perfectly steady partial finite. */
const MIN_DOUBT_CENTS = 0.01;

/**
 * A low string's first partial is faint, and mains hum pulls it or hides it. So this fits a stretch
 * to the first few, by least squares and trusting the steadiest, and follows it down to the first.
 */
export function lowFundamental(lag: number, measure: PartialProbe): PartialOffset | null {
  const points = HARMONICS.flatMap((harmonic) => {
    const partial = measure(lag, harmonic);
    if (!partial) return [];
    const weight = Math.max(MIN_DOUBT_CENTS, partial.doubtCents) ** -2;
    return { x: harmonic ** 2 - 1, y: partial.cents, weight };
  });
  if (points.length === 0) return null;
  const total = (term: (x: number, y: number) => number): number =>
    sum(points.map(({ x, y, weight }) => weight * term(x, y)));

  const sumX = total((x) => x);
  // The last term keeps the stretch small where the partials say little about it.
  const sumXX = total((x) => x * x) + LARGE_STRETCH_CENTS ** -2;
  const determinant = total(() => 1) * sumXX - sumX ** 2;
  return {
    cents: (sumXX * total((_, y) => y) - sumX * total((x, y) => x * y)) / determinant,
    doubtCents: Math.sqrt(sumXX / determinant),
  };
}
