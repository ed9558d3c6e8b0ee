import { gcd } from '@/src/theory/exact';
import type { Evidence } from './evidence';
import { bestFit, bestNear, CLEAR_MISFIT, type Period } from './periods';
import { findLouderString } from './twoStrings';

export interface Choice {
  period: Period;
  /** A longer period, if `period` looks like no more than its loudest harmonic. */
  weakFundamental?: Period;
}

/** How much worse than the best a shorter period may fit, and still be taken for the note. */
const SHORTER_MARGIN = 0.1;

/** The harmonics that can be loud enough to pass for the note. */
const LOUD_HARMONICS = [2, 3, 4];
/** A weak fundamental's period has at most this share of its loud harmonic's misfit. */
const WEAK_MISFIT_SHARE = 1 / 4;
/** It also lowers the misfit by at least this much, as taking in a partial 20 dB down does. */
const WEAK_MISFIT_DROP = 0.015;

/** A note and mains hum repeat together near the hum's frequency, which is at most 120 Hz. */
const PHANTOM_BELOW_HZ = 140;
/** Enough to reach two partials of A0 that a phone's microphone can hear. */
const HARMONICS_SEARCHED = 8;
/** A partial further than this from a harmonic belongs to some other sound. */
const IN_LINE_CENTS = 25;

/**
 * Every multiple of a period is a period too, so the note is the shortest that fits nearly as
 * well as the best: McLeod and Wyvill, "A Smarter Way to Find Pitch" (2005).
 */
function shortestGoodFit(periods: Period[]): Period | undefined {
  const best = bestFit(periods);
  const first = best && periods.find(({ misfit }) => misfit <= best.misfit + SHORTER_MARGIN);
  // The first may be a ripple that a high partial puts on the flank of the true peak.
  return first && bestNear(periods, first.lag);
}

/** The periods that are about half as long as this one, or less. */
function muchShorter(period: Period, periods: Period[]): Period[] {
  return periods.filter(({ lag }) => Math.round(period.lag / lag) >= 2);
}

function hasHarmonic(period: Period, harmonic: number, { partialAt }: Evidence): boolean {
  const partial = partialAt(period.lag, harmonic);
  return partial !== null && Math.abs(partial.cents) < IN_LINE_CENTS;
}

/** The factor that all of a period's steady harmonics share, or 0 if it has none. */
function harmonicSpacing(period: Period, evidence: Evidence): number {
  let spacing = 0;
  for (let harmonic = 1; harmonic <= HARMONICS_SEARCHED; harmonic += 1) {
    const spacingWithIt = gcd(harmonic, spacing);
    // Probing is slow, so a harmonic that would change nothing is skipped.
    if (spacingWithIt === spacing) continue;
    if (hasHarmonic(period, harmonic, evidence)) spacing = spacingWithIt;
  }
  return spacing;
}

/**
 * A2 over 60 Hz hum repeats best at 55 Hz, where nothing sounds. Such a phantom gives itself away
 * by having only every second harmonic, or every third, and so on.
 */
function isPhantom(period: Period, evidence: Evidence): boolean {
  const shorter = muchShorter(period, evidence.periods);
  if (shorter.length === 0 || evidence.sampleRate / period.lag >= PHANTOM_BELOW_HZ) return false;
  const spacing = harmonicSpacing(period, evidence);
  if (spacing > 0) return spacing > 1;
  // No harmonic is steady. That is a vibrato, unless the true note lies above all those searched.
  return shorter.some(({ lag }) => lag < period.lag / HARMONICS_SEARCHED);
}

/** A multiple of `loud` that fits far better, has a first partial, and is not two strings' period. */
function findWeakFundamental(loud: Period, evidence: Evidence): Period | undefined {
  const maxMisfit = Math.min(loud.misfit * WEAK_MISFIT_SHARE, loud.misfit - WEAK_MISFIT_DROP);
  const weak = LOUD_HARMONICS.flatMap(
    (harmonic) => bestNear(evidence.periods, harmonic * loud.lag) ?? [],
  ).find((period) => period.misfit <= maxMisfit && hasHarmonic(period, 1, evidence));
  return weak && !findLouderString(weak, evidence) ? weak : undefined;
}

/** The note that one frame suggests when it is judged alone, if it is clear enough to start. */
export function choosePeriod(evidence: Evidence): Choice | undefined {
  const period = shortestGoodFit(evidence.periods);
  if (!period || period.misfit > CLEAR_MISFIT) return undefined;

  const louderString = findLouderString(period, evidence);
  if (louderString) return { period: louderString };
  if (isPhantom(period, evidence)) {
    return choosePeriod({ ...evidence, periods: muchShorter(period, evidence.periods) });
  }
  return { period, weakFundamental: findWeakFundamental(period, evidence) };
}
