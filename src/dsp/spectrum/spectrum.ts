import FFT from 'fft.js';

interface Workspace {
  fft: FFT;
  /** One turn of each, over the window. */
  cosines: Float64Array;
  sines: Float64Array;
  /** Scaled so that a full-scale sine comes out as 1. */
  hann: Float64Array;
  tapered: Float64Array;
  packed: Float64Array;
}

/** By window length. Making one costs more than the transform does. */
const workspaces = new Map<number, Workspace>();

function createWorkspace(size: number): Workspace {
  const angles = new Float64Array(size).map((_, index) => (2 * Math.PI * index) / size);
  const cosines = angles.map(Math.cos);
  const workspace = {
    fft: new FFT(size / 2),
    cosines,
    sines: angles.map(Math.sin),
    hann: cosines.map((cosine) => (1 - cosine) / size),
    tapered: new Float64Array(size),
    packed: new Float64Array(size),
  };
  workspaces.set(size, workspace);
  return workspace;
}

/** Parts the even samples' spectrum from the odd ones', and joins them into a bin and its mirror. */
function unpackPowers({ packed, cosines, sines }: Workspace): Float64Array {
  const size = packed.length;
  const lastBin = size / 2;
  const powers = new Float64Array(lastBin + 1);
  for (let bin = 0; 2 * bin <= lastBin; bin += 1) {
    const mirror = bin === 0 ? 0 : size - 2 * bin;
    const real = packed[2 * bin];
    const imaginary = packed[2 * bin + 1];
    const mirrorReal = packed[mirror];
    const mirrorImaginary = packed[mirror + 1];
    const cosine = cosines[bin];
    const sine = sines[bin];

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
function channelPowers(samples: Float32Array): Float64Array {
  const { length } = samples;
  const workspace = workspaces.get(length) ?? createWorkspace(length);
  const { fft, hann, tapered, packed } = workspace;
  for (let index = 0; index < length; index += 1) tapered[index] = samples[index] * hann[index];
  fft.transform(packed, tapered);
  return unpackPowers(workspace);
}

/**
 * The power in each bin under a Hann window, where a full-scale sine in every channel has 1. It is
 * the mean of the channels' powers, since in a mix of their samples one could cancel another.
 */
export function powerSpectrum(window: Float32Array[]): Float64Array {
  const mean = channelPowers(window[0]);
  const { length } = mean;
  for (let count = 2; count <= window.length; count += 1) {
    const powers = channelPowers(window[count - 1]);
    for (let bin = 0; bin < length; bin += 1) {
      const soFar = mean[bin];
      mean[bin] = soFar + (powers[bin] - soFar) / count;
    }
  }
  return mean;
}
