import { ratioToCents } from '@/src/theory/pitch/frequency';

export interface PartialOffset {
  /** How far the partial lies from where it was looked for. */
  cents: number;
  /** The likely error of `cents`. */
  doubtCents: number;
}

const BLOCK_COUNT = 12;
const BLOCK_SHARE = 1 / 3;
/** A partial that strays further than this from a steady decay, in radians, is only noise. */
const MAX_WOBBLE = 0.2;
/** Most of a slow beat passes for a change of pitch, and only the rest shows as wobble. */
const DOUBT_PER_WOBBLE = 3;

/** The least-squares line through evenly spaced values: its whole rise, and the RMS left over. */
function fitLine(values: number[]): { rise: number; residual: number } {
  const sum = (term: (value: number, x: number) => number): number =>
    values.reduce((total, value, at) => total + term(value, at / (values.length - 1) - 0.5), 0);
  const mean = sum((value) => value) / values.length;
  const rise = sum((value, x) => value * x) / sum((_, x) => x * x);
  const squares = sum((value, x) => (value - mean - rise * x) ** 2);
  return { rise, residual: Math.sqrt(squares / values.length) };
}

/** Running sums of the samples, turned back one cycle every `lag`, so that the partial stands still. */
function demodulateInto(
  realSums: Float64Array,
  imaginarySums: Float64Array,
  samples: Float64Array,
  lag: number,
): void {
  const { length } = samples;
  const stepCos = Math.cos((2 * Math.PI) / lag);
  const stepSin = Math.sin((2 * Math.PI) / lag);
  let cos = 1;
  let sin = 0;
  for (let index = 0; index < length; index += 1) {
    realSums[index + 1] = realSums[index] + samples[index] * cos;
    imaginarySums[index + 1] = imaginarySums[index] - samples[index] * sin;
    const nextCos = cos * stepCos - sin * stepSin;
    sin = sin * stepCos + cos * stepSin;
    cos = nextCos;
  }
}

function sumUpTo(sums: Float64Array, position: number): number {
  const index = Math.floor(position);
  return sums[index] + (position - index) * (sums[index + 1] - sums[index]);
}

function unwrap(phase: number, previous: number): number {
  return phase - 2 * Math.PI * Math.round((phase - previous) / (2 * Math.PI));
}

/**
 * Measures one partial of a note by how its phase advances through the window, or gives null if
 * it does not sound. Each block is a whole number of periods long, which cancels the other
 * partials even at A0, where they are too close for an FFT to part. This is the heterodyne filter
 * of Moorer, "The Heterodyne Filter as a Tool for Analysis of Transient Waveforms" (1973).
 */
export function createPartialMeter(
  sampleCount: number,
): (samples: Float64Array, lag: number, harmonic: number) => PartialOffset | null {
  const realSums = new Float64Array(sampleCount + 1);
  const imaginarySums = new Float64Array(sampleCount + 1);

  return (samples, lag, harmonic) => {
    demodulateInto(realSums, imaginarySums, samples, lag / harmonic);
    const blockLength = lag * Math.max(1, Math.round((BLOCK_SHARE * sampleCount) / lag));
    const lastStart = sampleCount - 1 - blockLength;
    const phases: number[] = [];
    const logAmplitudes: number[] = [];
    for (let block = 0; block < BLOCK_COUNT; block += 1) {
      const start = (lastStart * block) / (BLOCK_COUNT - 1);
      const end = start + blockLength;
      const real = sumUpTo(realSums, end) - sumUpTo(realSums, start);
      const imaginary = sumUpTo(imaginarySums, end) - sumUpTo(imaginarySums, start);
      phases.push(unwrap(Math.atan2(imaginary, real), phases[block - 1] ?? 0));
      logAmplitudes.push(Math.log(Math.hypot(real, imaginary)));
    }

    const phase = fitLine(phases);
    const wobble = Math.hypot(phase.residual, fitLine(logAmplitudes).residual);
    if (!(wobble < MAX_WOBBLE)) return null;
    const expectedRise = (2 * Math.PI * harmonic * lastStart) / lag;
    return {
      cents: ratioToCents(1 + phase.rise / expectedRise),
      doubtCents: ratioToCents(1 + (DOUBT_PER_WOBBLE * wobble) / expectedRise),
    };
  };
}
