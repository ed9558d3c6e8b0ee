// A partial is measured by how its phase drifts against the frequency where it is looked for. The
// phase is taken in a dozen blocks across the frame. Each block is a whole number of periods long,
// and so cancels the note's other partials, even at A0, where they are too close for an FFT to part:
// Moorer, "The Heterodyne Filter as a Tool for Analysis of Transient Waveforms" (1973).
import { centsToRatio, ratioToCents } from '@/src/theory/pitch/frequency';
import { sum } from '@/src/theory/sum';

export interface PartialOffset {
  /** How far the partial lies from its harmonic. */
  cents: number;
  /** A cautious guess at the error of `cents`. */
  doubtCents: number;
}

/**
 * Looks for a partial at a harmonic of the period `lag`. Null if nothing steady sounds there. It is
 * truest when `aimCents` is close to the offset that it will find.
 */
export type PartialProbe = (
  lag: number,
  harmonic: number,
  aimCents?: number,
) => PartialOffset | null;

/** Running sums of running sums, from which any block's total takes four look-ups. */
interface Sums {
  real: Float64Array;
  imaginary: Float64Array;
}

/** A partial in each block. It is steady if both lists are straight lines. */
interface Course {
  phases: number[];
  logAmplitudes: number[];
  /** The samples from the first block's start to the last one's. */
  span: number;
}

const BLOCK_COUNT = 12;
/** A block's share of the frame, before it is rounded to whole periods. */
const BLOCK_SHARE = 0.2;
/** The most that a block's fade takes of the rest of the frame. The blocks spread over what is left. */
const FADE_SHARE = 0.7;
/** This far below the whole signal, what is left of a partial may be leakage from the others. */
const FAINTEST_DB = -45;
/** A partial that strays further than this from a steady course, in radians, is only noise. */
const MAX_WOBBLE = 0.2;
/** Anything further off is some other sound. */
const MAX_CENTS = 100;
/** Most of a slow beat passes for a change of pitch, and only the rest shows as wobble. */
const DOUBT_PER_WOBBLE = 10;

/** Turns the samples back one cycle every `lag`, so that a partial with that period stands still. */
function demodulateInto(sums: Sums, samples: Float64Array, lag: number): void {
  const { length } = samples;
  const { real, imaginary } = sums;
  const stepCos = Math.cos((2 * Math.PI) / lag);
  const stepSin = Math.sin((2 * Math.PI) / lag);
  let cos = 1;
  let sin = 0;
  let realOnce = 0;
  let imaginaryOnce = 0;
  let realTwice = 0;
  let imaginaryTwice = 0;
  for (let index = 0; index < length; index += 1) {
    const sample = samples[index];
    realOnce += sample * cos;
    imaginaryOnce -= sample * sin;
    realTwice += realOnce;
    imaginaryTwice += imaginaryOnce;
    real[index + 1] = realTwice;
    imaginary[index + 1] = imaginaryTwice;
    const nextCos = cos * stepCos - sin * stepSin;
    sin = sin * stepCos + cos * stepSin;
    cos = nextCos;
  }
}

function valueAt(values: Float64Array, position: number): number {
  const index = Math.floor(position);
  return values[index] + (position - index) * (values[index + 1] - values[index]);
}

/** The sum of a block that fades in from `start` and fades out from `end`. */
function blockSum(sums: Float64Array, start: number, end: number, fade: number): number {
  const upTo = (edge: number): number => valueAt(sums, edge + fade) - valueAt(sums, edge);
  return upTo(end) - upTo(start);
}

/** The same angle, within half a turn of `previous`. */
function unwrap(phase: number, previous: number): number {
  return phase - 2 * Math.PI * Math.round((phase - previous) / (2 * Math.PI));
}

function courseOf({ real, imaginary }: Sums, lag: number): Course {
  const lastSample = real.length - 2;
  const blockLength = lag * Math.max(1, Math.round((BLOCK_SHARE * lastSample) / lag));
  const fade = Math.min(blockLength, FADE_SHARE * (lastSample - blockLength));
  const span = lastSample - blockLength - fade;

  const phases: number[] = [];
  const logAmplitudes: number[] = [];
  for (let block = 0; block < BLOCK_COUNT; block += 1) {
    const start = (span * block) / (BLOCK_COUNT - 1);
    const x = blockSum(real, start, start + blockLength, fade);
    const y = blockSum(imaginary, start, start + blockLength, fade);
    phases.push(unwrap(Math.atan2(y, x), block > 0 ? phases[block - 1] : 0));
    logAmplitudes.push(Math.log(Math.hypot(x, y) / (blockLength * fade)));
  }
  return { phases, logAmplitudes, span };
}

/** The least-squares line through evenly spaced values, and the RMS that it leaves over. */
function fitLine(values: number[]): { mean: number; rise: number; residual: number } {
  const count = values.length;
  const middle = (count - 1) / 2;
  const sumOfSquaredDistances = (count * (count * count - 1)) / 12;
  const mean = sum(values) / count;
  const slope = sum(values.map((value, at) => value * (at - middle))) / sumOfSquaredDistances;
  const errors = values.map((value, at) => value - mean - slope * (at - middle));
  return { mean, rise: slope * (count - 1), residual: Math.hypot(...errors) / Math.sqrt(count) };
}

function probeOf(samples: Float64Array, signalDb: number, sums: Sums): PartialProbe {
  return (lag, harmonic, aimCents = 0) => {
    const aimedLag = lag / centsToRatio(aimCents);
    demodulateInto(sums, samples, aimedLag / harmonic);
    const { phases, logAmplitudes, span } = courseOf(sums, aimedLag);
    const logAmplitude = fitLine(logAmplitudes);
    const partialDb = 20 * Math.log10(Math.SQRT2 * Math.exp(logAmplitude.mean));
    if (partialDb < signalDb + FAINTEST_DB) return null;

    const phase = fitLine(phases);
    const wobble = Math.hypot(phase.residual, logAmplitude.residual);
    const radiansTurnedBack = (2 * Math.PI * harmonic * span) / aimedLag;
    const cents = ratioToCents(1 + phase.rise / radiansTurnedBack);
    const doubtCents = ratioToCents(1 + (DOUBT_PER_WOBBLE * wobble) / radiansTurnedBack);
    const isFound = wobble < MAX_WOBBLE && Math.abs(cents) < MAX_CENTS;
    return isFound ? { cents: aimCents + cents, doubtCents } : null;
  };
}

/** Gives the probe for each frame's samples. */
export function createPartialProbes(
  sampleCount: number,
): (samples: Float64Array, signalDb: number) => PartialProbe {
  const sums = {
    real: new Float64Array(sampleCount + 1),
    imaginary: new Float64Array(sampleCount + 1),
  };
  return (samples, signalDb) => probeOf(samples, signalDb, sums);
}
