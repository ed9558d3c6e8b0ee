import { cosinesOf, fftOf, oncePerSize, squaredMagnitudes } from '../transforms';

/** Scaled so that a full-scale sine comes out as 1. */
const hannOf = oncePerSize((size) => cosinesOf(size).map((cosine) => (2 * (1 - cosine)) / size));

function monoPowers(samples: Float32Array): Float64Array {
  const { length } = samples;
  const hann = hannOf(length);
  const tapered = new Float64Array(length);
  for (let index = 0; index < length; index += 1) tapered[index] = samples[index] * hann[index];
  return squaredMagnitudes(tapered);
}

/** One transform does for two channels, which go in as its real and imaginary parts. */
function transformPair(first: Float32Array, second: Float32Array): Float64Array {
  const { length } = first;
  const hann = hannOf(length);
  const tapered = new Float64Array(2 * length);
  for (let index = 0; index < length; index += 1) {
    const weight = hann[index];
    tapered[2 * index] = first[index] * weight;
    tapered[2 * index + 1] = second[index] * weight;
  }
  const transform = new Float64Array(2 * length);
  fftOf(length).transform(transform, tapered);
  return transform;
}

/** A bin and its mirror hold twice the power of the pair between them. */
function addPairPowers(powers: Float64Array, transform: Float64Array, channelCount: number): void {
  const { length } = transform;
  for (let bin = 0, count = powers.length; bin < count; bin += 1) {
    const mirror = bin === 0 ? 0 : length - 2 * bin;
    const real = transform[2 * bin];
    const imaginary = transform[2 * bin + 1];
    const mirrorReal = transform[mirror];
    const mirrorImaginary = transform[mirror + 1];
    const mirrorPower = mirrorReal * mirrorReal + mirrorImaginary * mirrorImaginary;
    powers[bin] += (real * real + imaginary * imaginary + mirrorPower) / (2 * channelCount);
  }
}

/**
 * The power in each bin under a Hann window, where a full-scale sine in every channel has 1. It is
 * the mean of the channels' powers, since in a mix of their samples one could cancel another.
 */
export function powerSpectrum(channels: Float32Array[]): Float64Array {
  if (channels.length === 1) return monoPowers(channels[0]);

  const { length } = channels[0];
  const powers = new Float64Array(length / 2 + 1);
  for (let first = 0; first < channels.length; first += 2) {
    const second = channels[first + 1] ?? new Float32Array(length);
    addPairPowers(powers, transformPair(channels[first], second), channels.length);
  }
  return powers;
}
