import FFT from 'fft.js';

/** A transform's tables cost more to make than to use, so each is made once for each size. */
export function oncePerSize<T>(create: (size: number) => T): (size: number) => T {
  const made = new Map<number, T>();
  return (size) => {
    const value = made.get(size) ?? create(size);
    made.set(size, value);
    return value;
  };
}

/** Its arrays hold complex numbers, each a real part followed by an imaginary one. */
export const fftOf = oncePerSize((size) => new FFT(size));

/** One turn over `size` steps. */
export const cosinesOf = oncePerSize((size) =>
  new Float64Array(size).map((_, index) => Math.cos((2 * Math.PI * index) / size)),
);

/**
 * The squared magnitude of each bin of the samples' transform, from 0 Hz to half the sample rate.
 *
 * Pairs of samples go in as the complex numbers of a transform half as long, which on Hermes is a
 * quarter quicker than the library's own for real input. The even samples' spectrum is then parted
 * from the odd ones'. Their sum is a low bin, and their difference the matching high one.
 */
export function squaredMagnitudes(samples: Float64Array): Float64Array {
  const size = samples.length;
  const packed = new Float64Array(size);
  fftOf(size / 2).transform(packed, samples);

  const lastBin = size / 2;
  const quarterTurn = size / 4;
  const cosines = cosinesOf(size);
  const squares = new Float64Array(lastBin + 1);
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

    const lowReal = (evenReal + oddReal) / 2;
    const lowImaginary = (evenImaginary + oddImaginary) / 2;
    const highReal = (evenReal - oddReal) / 2;
    const highImaginary = (evenImaginary - oddImaginary) / 2;
    squares[bin] = lowReal * lowReal + lowImaginary * lowImaginary;
    squares[lastBin - bin] = highReal * highReal + highImaginary * highImaginary;
  }
  return squares;
}
