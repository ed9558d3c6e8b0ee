import { HZ_RANGE } from '@/src/theory/range';

const FUNDAMENTAL_AMPLITUDE = 0.25;

/**
 * Every audible harmonic at 1/n, and so no aliases. `hz` is a whole number, so the wave soon
 * repeats exactly, and only that much of it is computed.
 */
export function sawtooth(hz: number, sampleRate: number, seconds: number): Float32Array {
  let repeatLength = 1;
  while ((repeatLength * hz) % sampleRate !== 0) repeatLength += 1;

  const cycles = new Float32Array(repeatLength).map((_, frame) => {
    let sum = 0;
    for (let harmonic = 1; harmonic * hz <= HZ_RANGE.max; harmonic += 1) {
      sum += Math.sin((2 * Math.PI * harmonic * hz * frame) / sampleRate) / harmonic;
    }
    return FUNDAMENTAL_AMPLITUDE * sum;
  });
  return new Float32Array(seconds * sampleRate).map((_, frame) => cycles[frame % repeatLength]);
}
