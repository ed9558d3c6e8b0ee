import { scatterOf } from '../scatter';
import type { PartialOffset, PartialProbe } from './partialProbe';

interface NumberedOffset extends PartialOffset {
  harmonic: number;
}

/** The upper ones lie clear of hum's own first few harmonics. */
const HARMONICS_SEARCHED = 8;
/** Hum pulls the partials below this one too far for them to show where the next lies. */
const FIRST_GUIDE = 3;
/** A very stiff string's stretch. */
const LARGE_STRETCH_CENTS = 1;
/** Keeps the weight of a perfectly steady partial finite. */
const MIN_DOUBT_CENTS = 0.01;

/** Each partial is sharper than the last, so it is looked for as far sharp as that one was. */
function steadyPartials(
  lag: number,
  expectedCents: number,
  partialAt: PartialProbe,
): NumberedOffset[] {
  const partials: NumberedOffset[] = [];
  let aimCents = expectedCents;
  for (let harmonic = 1; harmonic <= HARMONICS_SEARCHED; harmonic += 1) {
    const partial = partialAt(lag, harmonic, aimCents);
    if (!partial) continue;
    partials.push({ ...partial, harmonic });
    if (harmonic >= FIRST_GUIDE) aimCents = partial.cents;
  }
  return partials;
}

/**
 * A low string's first partial is faint, and mains hum pulls it or hides it. But partial n lies
 * (n² − 1) × some stretch further sharp than the first. So a line is fitted through the first few,
 * trusting the steadiest most, and followed down to n = 1.
 */
export function lowFundamental(
  lag: number,
  expectedCents: number,
  partialAt: PartialProbe,
): PartialOffset | null {
  const partials = steadyPartials(lag, expectedCents, partialAt);
  if (partials.length === 0) return null;

  const points = partials.map(({ harmonic, cents, doubtCents }) => ({
    x: harmonic ** 2 - 1,
    y: cents,
    weight: 1 / Math.max(MIN_DOUBT_CENTS, doubtCents) ** 2,
  }));
  const { totalWeight, meanX, meanY, varianceX, covariance } = scatterOf(points);
  // Ridge regression: the added term keeps the stretch small where the partials say little of it.
  const spreadX = varianceX + 1 / (totalWeight * LARGE_STRETCH_CENTS ** 2);
  const stretchCents = covariance / spreadX;
  return {
    cents: meanY - stretchCents * meanX,
    doubtCents: Math.sqrt((1 + meanX ** 2 / spreadX) / totalWeight),
  };
}
