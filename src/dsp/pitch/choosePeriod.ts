import { gcd } from '@/src/theory/exact';
import type { PartialProbe } from './partials';
import { bestFit, bestNear, CLEAR_MISFIT, type Period } from './periods';
import type { ShareProbe } from './powerShare';
import { findLouderString } from './twoStrings';

export interface Choice {
  shortest: Period;
  /** A longer period, if `shortest` looks like no more than its loudest harmonic. */
  weakFundamental: Period | undefined;
}

/** How much worse than the best a shorter period may fit, and still be taken for the note. */
const SHORTER_MARGIN = 0.1;

/** The harmonics that can be loud enough to pass for the note. */
const LOUD_HARMONICS = [2, 3, 4];
/** A weak fundamental's period leaves at most this share of its loud harmonic's misfit… */
const WEAK_RATIO = 1 / 4;
/** …and explains at least this much more of the signal, as a partial 20 dB down would. */
const WEAK_GAIN = 0.015;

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
  // A high partial puts ripples on the flanks of the true peak.
  return first && bestNear(periods, first.lag);
}

function sounds(period: Period, harmonic: number, measure: PartialProbe): boolean {
  const partial = measure(period.lag, harmonic);
  return partial !== null && Math.abs(partial.cents) < IN_LINE_CENTS;
}

/**
 * A2 over 60 Hz hum repeats best at 55 Hz, where nothing sounds. Such a phantom gives itself away
 * by having only every second harmonic, or every third, and so on.
 */
function isPhantom(period: Period, higher: Period[], measure: PartialProbe): boolean {
  let spacing = 0;
  for (let harmonic = 1; harmonic <= HARMONICS_SEARCHED && spacing !== 1; harmonic += 1) {
    const closer = gcd(harmonic, spacing);
    if (closer !== spacing && sounds(period, harmonic, measure)) spacing = closer;
  }
  if (spacing > 0) return spacing > 1;
  // With no steady harmonic, either the true note lies above them all or this one has a vibrato.
  return higher.some(({ lag }) => lag < period.lag / HARMONICS_SEARCHED);
}

function findWeakFundamental(
  loud: Period,
  periods: Period[],
  measure: PartialProbe,
): Period | undefined {
  const maxMisfit = Math.min(loud.misfit * WEAK_RATIO, loud.misfit - WEAK_GAIN);
  return LOUD_HARMONICS.map((harmonic) => bestNear(periods, harmonic * loud.lag)).find(
    (period) => period && period.misfit <= maxMisfit && sounds(period, 1, measure),
  );
}

/** The note that one frame suggests when it is judged alone, if it is clear enough to start. */
export function choosePeriod(
  periods: Period[],
  sampleRate: number,
  measure: PartialProbe,
  shareAt: ShareProbe,
): Choice | undefined {
  const shortest = shortestGoodFit(periods);
  if (!shortest || shortest.misfit > CLEAR_MISFIT) return undefined;
  const louder = findLouderString(shortest, periods, shareAt);
  if (louder) return { shortest: louder, weakFundamental: undefined };
  const higher = periods.filter(({ lag }) => Math.round(shortest.lag / lag) >= 2);
  const isSuspect = higher.length > 0 && sampleRate / shortest.lag < PHANTOM_BELOW_HZ;
  if (isSuspect && isPhantom(shortest, higher, measure)) {
    return choosePeriod(higher, sampleRate, measure, shareAt);
  }
  const longer = findWeakFundamental(shortest, periods, measure);
  const isOneNote = longer && !findLouderString(longer, periods, shareAt);
  return { shortest, weakFundamental: isOneNote ? longer : undefined };
}
