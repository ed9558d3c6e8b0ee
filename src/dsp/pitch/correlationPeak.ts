interface CorrelationPeak {
  lag: number;
  height: number;
}

/** Below this, even a narrow peak that falls between two lags is no period. */
const LOWEST_PEAK = 0.2;

/** How many lags to each side are read to interpolate between two. */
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
  // The step is 0 or NaN where no cosine passes through the three.
  if (!(step > 0)) return { lag, height: middle };
  const phase = Math.atan((after - before) / (2 * middle * Math.sin(step)));
  return { lag: lag + phase / step / 2, height: middle / Math.cos(phase) };
}

/**
 * C8 repeats in under three samples, so its peak falls between lags and would lose to a multiple
 * that lands on one. Sinc reconstruction and a cosine fit recover it: Céspedes and others,
 * "Methods for Estimation of Subsample Time Delays of Digitized Echo Signals" (1995).
 */
export function interpolatePeak(correlation: Float64Array, lag: number): CorrelationPeak {
  const before = midpointAfter(correlation, lag - 1);
  const middle = correlation[lag];
  const after = midpointAfter(correlation, lag);
  if (after > middle) return cosineTop(lag + 0.5, middle, after, correlation[lag + 1]);
  if (before > middle) return cosineTop(lag - 0.5, correlation[lag - 1], before, middle);
  return cosineTop(lag, before, middle, after);
}

export function isPeak(correlation: Float64Array, lag: number): boolean {
  const height = correlation[lag];
  return height > LOWEST_PEAK && height > correlation[lag - 1] && height >= correlation[lag + 1];
}

/** The last lag that has room to be interpolated. */
export function longestLag(correlation: Float64Array): number {
  return correlation.length - 1 - SINC_REACH;
}
