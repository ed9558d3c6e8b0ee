import { cosinesOf } from '../transforms';

/**
 * The share of a frame's power that lies near a harmonic of the period `lag`. Unlike a
 * `PartialProbe`, it counts a partial that wavers or beats.
 */
export type ShareProbe = (lag: number, harmonic: number) => number;

/** Goertzel's recurrence, which gives one frequency of a Fourier transform. */
function squaredMagnitude(samples: Float64Array, taper: Float64Array, lag: number): number {
  const { length } = samples;
  const feedback = 2 * Math.cos((2 * Math.PI) / lag);
  let last = 0;
  let beforeLast = 0;
  for (let index = 0; index < length; index += 1) {
    const next = samples[index] * taper[index] + feedback * last - beforeLast;
    beforeLast = last;
    last = next;
  }
  return last * last + beforeLast * beforeLast - feedback * last * beforeLast;
}

/** Gives the probe for each frame's samples. */
export function createShareProbes(
  sampleCount: number,
): (samples: Float64Array, signalDb: number) => ShareProbe {
  const hann = cosinesOf(sampleCount).map((cosine) => (1 - cosine) / sampleCount);
  return (samples, signalDb) => (lag, harmonic) =>
    (2 * squaredMagnitude(samples, hann, lag / harmonic)) / 10 ** (signalDb / 10);
}
