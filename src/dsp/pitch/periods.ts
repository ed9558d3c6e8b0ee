import { centsToRatio } from '@/src/theory/pitch/frequency';

/** A lag at which the signal nearly repeats. */
export interface Period {
  /** In samples, with a fraction. */
  lag: number;
  /** The share of the signal that fails to repeat: 0 for a perfect period, near 1 for noise. */
  misfit: number;
}

interface CorrelationPeak {
  lag: number;
  height: number;
}

/** Below this, even a narrow peak that falls between two lags is no period. */
const LOWEST_PEAK = 0.2;
/** Three quarters of the signal must repeat for a period to be clear enough to start a note. */
export const CLEAR_MISFIT = 0.25;
/** A note still sounds until the rest of the signal is as loud as it is. */
export const SOUNDING_MISFIT = 0.5;
/** A high note peaks at over a hundred multiples of its period. Past this many, they add nothing. */
const ENOUGH_CLEAR_PEAKS = 16;
/** A multiple of the period is trusted while it keeps this share of the first peak's height. */
const MULTIPLE_HOLDS = 0.85;
/** As far as a singer's vibrato moves from one frame to the next. */
const SAME_NOTE_RATIO = centsToRatio(150);

const SINC_REACH = 12;
/** One side of a Hann-windowed sinc that reads midway between two lags. */
const MIDPOINT_TAPS = new Float64Array(SINC_REACH).map((_, index) => {
  const angle = Math.PI * (index + 0.5);
  return ((Math.sin(angle) / angle) * (1 + Math.cos(angle / SINC_REACH))) / 2;
});
const MIDPOINT_GAIN = 2 * MIDPOINT_TAPS.reduce((sum, tap) => sum + tap);

/** The correlation at `lag` + ½. It is even, so negative lags mirror the positive ones. */
function midpointAfter(correlation: Float64Array, lag: number): number {
  let sum = 0;
  for (let tap = 0; tap < SINC_REACH; tap += 1) {
    const before = tap > lag ? tap - lag : lag - tap;
    sum += MIDPOINT_TAPS[tap] * (correlation[before] + correlation[lag + 1 + tap]);
  }
  return sum / MIDPOINT_GAIN;
}

/** The top of the cosine through three values half a lag apart, the highest of them at `lag`. */
function cosineTop(lag: number, before: number, middle: number, after: number): CorrelationPeak {
  const step = Math.acos((before + after) / (2 * middle));
  if (!(step > 0)) return { lag, height: middle };
  const phase = Math.atan((after - before) / (2 * middle * Math.sin(step)));
  return { lag: lag + phase / step / 2, height: middle / Math.cos(phase) };
}

/**
 * C8 repeats in under three samples, so its peak falls between lags and would lose to a multiple
 * that lands on one. Sinc reconstruction and a cosine fit recover it: Céspedes and others,
 * "Methods for Estimation of Subsample Time Delays of Digitized Echo Signals" (1995).
 */
function interpolatePeak(correlation: Float64Array, lag: number): CorrelationPeak {
  const before = midpointAfter(correlation, lag - 1);
  const middle = correlation[lag];
  const after = midpointAfter(correlation, lag);
  if (after > middle) return cosineTop(lag + 0.5, middle, after, correlation[lag + 1]);
  if (before > middle) return cosineTop(lag - 0.5, correlation[lag - 1], before, middle);
  return cosineTop(lag, before, middle, after);
}

function isPeak(correlation: Float64Array, lag: number): boolean {
  const height = correlation[lag];
  return height > LOWEST_PEAK && height > correlation[lag - 1] && height >= correlation[lag + 1];
}

function longestLag(correlation: Float64Array): number {
  return correlation.length - 1 - SINC_REACH;
}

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
  for (let multiple = 2; multiple * lag + 2 < longestLag(correlation); multiple *= 2) {
    const expected = Math.round(multiple * lag);
    const found = [expected, expected - 1, expected + 1].find((at) => isPeak(correlation, at));
    if (found === undefined) break;
    const peak = interpolatePeak(correlation, found);
    if (peak.height < MULTIPLE_HOLDS * (1 - period.misfit)) break;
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
