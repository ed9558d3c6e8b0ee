import { fftOf, squaredMagnitudes } from '../transforms';

/**
 * How well samples match themselves at each lag, from −1 to 1: the normalized square difference
 * function of McLeod and Wyvill, "A Smarter Way to Find Pitch" (2005). Each call
 * overwrites the last one's result.
 */
export function createCorrelator(
  sampleCount: number,
  lagCount: number,
): (samples: Float64Array) => Float64Array {
  // The padding keeps the longest lag from wrapping around.
  const size = 2 ** Math.ceil(Math.log2(sampleCount + lagCount));
  const fft = fftOf(size);
  const padded = new Float64Array(size);
  const power = new Float64Array(size);
  const transform = new Float64Array(2 * size);
  const correlation = new Float64Array(lagCount);

  return (samples) => {
    padded.set(samples);
    mirrorInto(power, squaredMagnitudes(padded));
    // The power spectrum is real and even, so the cheaper forward transform inverts it.
    fft.realTransform(transform, power);
    normalizeInto(correlation, transform, samples);
    return correlation;
  };
}

/** Fills in the upper half of the spectrum, and scales it as an inverse transform would. */
function mirrorInto(power: Float64Array, lowerHalf: Float64Array): void {
  const size = power.length;
  for (let bin = 0; bin <= size / 2; bin += 1) {
    const value = lowerHalf[bin] / size;
    power[bin] = value;
    if (bin > 0) power[size - bin] = value;
  }
}

/** Divides each lag's sum of products by the energy of the two stretches that it compares. */
function normalizeInto(
  correlation: Float64Array,
  complexProducts: Float64Array,
  samples: Float64Array,
): void {
  const lagCount = correlation.length;
  const last = samples.length - 1;
  let energy = 2 * complexProducts[0];
  for (let lag = 0; lag < lagCount; lag += 1) {
    correlation[lag] = energy > 0 ? (2 * complexProducts[2 * lag]) / energy : 0;
    const head = samples[lag];
    const tail = samples[last - lag];
    energy -= head * head + tail * tail;
  }
}
