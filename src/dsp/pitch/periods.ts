import { centsToRatio } from '@/src/theory/pitch/frequency';
import { interpolatePeak, isPeak, longestLag } from './correlationPeak';
import { LEAP_CENTS } from './vibrato';

/** A lag at which the signal nearly repeats. */
export interface Period {
  /** In samples, with a fraction. */
  lag: number;
  /** The share of the signal that fails to repeat: 0 for a perfect period, near 1 for noise. */
  misfit: number;
}

/** Three quarters of the signal must repeat for a period to be clear enough to start a note. */
export const CLEAR_MISFIT = 0.25;
/** A note still sounds until the rest of the signal is as loud as it is. */
export const SOUNDING_MISFIT = 0.5;
/** A high note peaks at over a hundred multiples of its period. Past this many, they add nothing. */
const ENOUGH_CLEAR_PEAKS = 16;
/** A multiple of the period is trusted while it keeps this share of the first peak's height. */
const MIN_MULTIPLE_HEIGHT = 0.85;
const SAME_NOTE_RATIO = centsToRatio(LEAP_CENTS);

/**
 * The peaks of the correlation, shortest lag first. A misfit is relative to the mean over
 * shorter lags, so that a ripple on slow rumble is not taken for a period: de Cheveigné and
 * Kawahara, "YIN, a Fundamental Frequency Estimator for Speech and Music" (2002), step 3.
 */
export function findPeriods(correlation: Float64Array, maxLag: number): Period[] {
  const periods: Period[] = [];
  const lastLag = Math.min(maxLag, longestLag(correlation));
  let differenceSum = 0;
  let clearPeaks = 0;
  for (let lag = 1; lag <= lastLag && clearPeaks < ENOUGH_CLEAR_PEAKS; lag += 1) {
    differenceSum += 1 - correlation[lag];
    if (!isPeak(correlation, lag)) continue;
    const peak = interpolatePeak(correlation, lag);
    const meanDifference = Math.min(1, differenceSum / lag);
    const misfit = Math.max(0, 1 - peak.height) / meanDifference;
    periods.push({ lag: peak.lag, misfit });
    if (misfit <= CLEAR_MISFIT) clearPeaks += 1;
  }
  return periods;
}

/** The peak at n periods is placed as finely as the first, so it gives the period n times better. */
export function refineLag(correlation: Float64Array, period: Period): number {
  let { lag } = period;
  // Room to round a multiple up, and to look one lag beyond it.
  const lastLag = longestLag(correlation) - 2;
  for (let multiple = 2; multiple * lag < lastLag; multiple *= 2) {
    const expected = Math.round(multiple * lag);
    const found = [expected, expected - 1, expected + 1].find((at) => isPeak(correlation, at));
    if (found === undefined) break;
    const peak = interpolatePeak(correlation, found);
    if (peak.height < MIN_MULTIPLE_HEIGHT * (1 - period.misfit)) break;
    lag = peak.lag / multiple;
  }
  return lag;
}

export function isSameNote(lag: number, otherLag: number): boolean {
  return lag < otherLag * SAME_NOTE_RATIO && otherLag < lag * SAME_NOTE_RATIO;
}

export function bestFit(periods: Period[]): Period | undefined {
  return periods.reduce((best, next) => (next.misfit < best.misfit ? next : best), periods[0]);
}

export function bestNear(periods: Period[], lag: number): Period | undefined {
  return bestFit(periods.filter((period) => isSameNote(period.lag, lag)));
}
