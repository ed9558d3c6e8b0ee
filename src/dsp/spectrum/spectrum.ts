import { fftOf, oncePerSize } from '../transforms';

/** One turn over the window. */
const cosinesOf = oncePerSize((size) =>
  new Float64Array(size).map((_, index) => Math.cos((2 * Math.PI * index) / size)),
);

/** Scaled so that a full-scale sine comes out as 1. */
const hannOf = oncePerSize((size) => cosinesOf(size).map((cosine) => (1 - cosine) / size));

/** For `size` complex numbers, each a real part followed by an imaginary one. */
const transformOf = oncePerSize((size) => ({
  fft: fftOf(size),
  input: new Float64Array(2 * size),
  output: new Float64Array(2 * size),
}));

/** Parts the even samples' spectrum from the odd ones', and joins them into a bin and its mirror. */
function unpackPowers(packed: Float64Array): Float64Array {
  const size = packed.length;
  const lastBin = size / 2;
  const quarterTurn = size / 4;
  const cosines = cosinesOf(size);
  const powers = new Float64Array(lastBin + 1);
  for (let bin = 0; bin <= quarterTurn; bin += 1) {
    const mirror = bin === 0 ? 0 : size - 2 * bin;
    const real = packed[2 * bin];
    const imaginary = packed[2 * bin + 1];
    const mirrorReal = packed[mirror];
    const mirrorImaginary = packed[mirror + 1];
    const cosine = cosines[bin];
    const sine = cosines[quarterTurn - bin];

    const evenReal = real + mirrorReal;
    const evenImaginary = imaginary - mirrorImaginary;
    const oddReal = cosine * (imaginary + mirrorImaginary) + sine * (mirrorReal - real);
    const oddImaginary = cosine * (mirrorReal - real) - sine * (imaginary + mirrorImaginary);

    const lowReal = evenReal + oddReal;
    const lowImaginary = evenImaginary + oddImaginary;
    const highReal = evenReal - oddReal;
    const highImaginary = evenImaginary - oddImaginary;
    powers[bin] = lowReal * lowReal + lowImaginary * lowImaginary;
    powers[lastBin - bin] = highReal * highReal + highImaginary * highImaginary;
  }
  return powers;
}

/**
 * Pairs of samples go in as the complex numbers of a transform half as long. On Hermes that is a
 * quarter quicker than the library's own transform of real input.
 */
function monoPowers(samples: Float32Array): Float64Array {
  const { length } = samples;
  const hann = hannOf(length);
  const { fft, input, output } = transformOf(length / 2);
  for (let index = 0; index < length; index += 1) input[index] = samples[index] * hann[index];
  fft.transform(output, input);
  return unpackPowers(output);
}

/**
 * The channels go in as the real and imaginary parts of one transform. A bin and its mirror then
 * hold the power of both between them, so there is nothing to unpack.
 */
function stereoPowers(left: Float32Array, right: Float32Array): Float64Array {
  const { length } = left;
  const hann = hannOf(length);
  const { fft, input, output } = transformOf(length);
  for (let index = 0; index < length; index += 1) {
    const weight = hann[index];
    input[2 * index] = left[index] * weight;
    input[2 * index + 1] = right[index] * weight;
  }
  fft.transform(output, input);

  const lastBin = length / 2;
  const powers = new Float64Array(lastBin + 1);
  for (let bin = 0; bin <= lastBin; bin += 1) {
    const mirror = bin === 0 ? 0 : 2 * (length - bin);
    const real = output[2 * bin];
    const imaginary = output[2 * bin + 1];
    const mirrorReal = output[mirror];
    const mirrorImaginary = output[mirror + 1];
    const mirrorPower = mirrorReal * mirrorReal + mirrorImaginary * mirrorImaginary;
    powers[bin] = real * real + imaginary * imaginary + mirrorPower;
  }
  return powers;
}

function surroundPowers(channels: Float32Array[]): Float64Array {
  const total = channels
    .map(monoPowers)
    .reduce((soFar, powers) => soFar.map((power, bin) => power + powers[bin]));
  return total.map((power) => power / channels.length);
}

/**
 * The power in each bin under a Hann window, where a full-scale sine in every channel has 1. It is
 * the mean of the channels' powers, since in a mix of their samples one could cancel another.
 */
export function powerSpectrum(channels: Float32Array[]): Float64Array {
  if (channels.length > 2) return surroundPowers(channels);
  const [left, right] = channels;
  return right ? stereoPowers(left, right) : monoPowers(left);
}
