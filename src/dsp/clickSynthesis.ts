import {
  CLICK_RECIPES,
  COUNT_IN_RECIPE,
  type ClickLayer,
  type ClickRecipe,
  type SoundSetId,
} from '@/src/data/soundSets';
import type { ClickRole } from './clickSequence';

interface Voicing {
  peak: number;
  pitchRatio: number;
  lengthRatio: number;
  /** Takes the place of the sound set's. */
  recipe?: ClickRecipe;
}

/** Accents differ in pitch too: loudness alone is hard to tell apart while playing along. */
const VOICINGS: Record<ClickRole, Voicing> = {
  strong: { peak: 0.9, pitchRatio: 3 / 2, lengthRatio: 1 },
  medium: { peak: 0.72, pitchRatio: 5 / 4, lengthRatio: 1 },
  off: { peak: 0.55, pitchRatio: 1, lengthRatio: 1 },
  subdivision: { peak: 0.28, pitchRatio: 1, lengthRatio: 0.5 },
  countInStrong: { peak: 0.9, pitchRatio: 3 / 2, lengthRatio: 1, recipe: COUNT_IN_RECIPE },
  countInMedium: { peak: 0.78, pitchRatio: 5 / 4, lengthRatio: 1, recipe: COUNT_IN_RECIPE },
  countIn: { peak: 0.65, pitchRatio: 1, lengthRatio: 1, recipe: COUNT_IN_RECIPE },
};

/** A Bluetooth headset can run at 16 kHz, where the highest layers would alias. */
const MAX_CYCLES_PER_FRAME = 0.42;
/** A layer is 87 dB down after this many decay times, so the rest of it is not computed. */
const AUDIBLE_DECAYS = 10;
const NOISE_Q = 1.5;
const FADED_SHARE = 1 / 3;

/** A damped sine obeys y[n] = 2r·cos(ω)·y[n−1] − r²·y[n−2], which saves a sin and an exp a frame. */
function addSine(samples: Float32Array, level: number, radians: number, decay: number): void {
  const startPhase = Math.PI / 6;
  const feedback = 2 * decay * Math.cos(radians);
  const damping = decay * decay;
  let previous = (level * Math.sin(startPhase - radians)) / decay;
  let current = level * Math.sin(startPhase);
  for (let frame = 0, count = samples.length; frame < count; frame += 1) {
    samples[frame] += current;
    const next = feedback * current - damping * previous;
    previous = current;
    current = next;
  }
}

/**
 * Park and Miller's random numbers, so that a click is the same every time, through the band-pass
 * of Bristow-Johnson's Audio EQ Cookbook.
 */
function addNoise(samples: Float32Array, level: number, radians: number, decay: number): void {
  const modulus = 2 ** 31 - 1;
  const alpha = Math.sin(radians) / (2 * NOISE_Q);
  const feedback = (2 * Math.cos(radians)) / (1 + alpha);
  const damping = (1 - alpha) / (1 + alpha);
  // The square root gives a narrow band the same power as a wide one.
  let gain = level * Math.sqrt(alpha / (1 + alpha));
  let random = 2_000_000_000;
  let previous = 0;
  let older = 0;
  for (let frame = 0, count = samples.length; frame < count; frame += 1) {
    const current = (2 * random) / modulus - 1 + feedback * previous - damping * older;
    samples[frame] += gain * (current - older);
    older = previous;
    previous = current;
    gain *= decay;
    random = (random * 16_807) % modulus;
  }
}

function addLayer(
  samples: Float32Array,
  { kind, hz, level, decayMs, delayMs = 0 }: ClickLayer,
  { pitchRatio, lengthRatio }: Voicing,
  sampleRate: number,
): void {
  const framesPerMs = (lengthRatio * sampleRate) / 1000;
  const decayFrames = decayMs * framesPerMs;
  const fromFrame = Math.round(delayMs * framesPerMs);
  const span = samples.subarray(fromFrame, fromFrame + Math.round(AUDIBLE_DECAYS * decayFrames));
  const radians = 2 * Math.PI * Math.min((hz * pitchRatio) / sampleRate, MAX_CYCLES_PER_FRAME);
  const add = kind === 'sine' ? addSine : addNoise;
  add(span, level, radians, Math.exp(-1 / decayFrames));
}

function fadeOut(samples: Float32Array): void {
  const lastFrame = samples.length - 1;
  const fadeFrames = Math.round(samples.length * FADED_SHARE);
  for (let remaining = 0; remaining < fadeFrames; remaining += 1) {
    samples[lastFrame - remaining] *= remaining / fadeFrames;
  }
}

function normalize(samples: Float32Array, peak: number): void {
  const count = samples.length;
  let largestSquare = 0;
  for (let frame = 0; frame < count; frame += 1) {
    const sample = samples[frame];
    if (sample * sample > largestSquare) largestSquare = sample * sample;
  }
  const gain = peak / Math.sqrt(largestSquare);
  for (let frame = 0; frame < count; frame += 1) samples[frame] *= gain;
}

function synthesize(recipe: ClickRecipe, voicing: Voicing, sampleRate: number): Float32Array {
  const durationSeconds = (recipe.durationMs * voicing.lengthRatio) / 1000;
  const samples = new Float32Array(Math.round(durationSeconds * sampleRate));
  recipe.layers.forEach((layer) => addLayer(samples, layer, voicing, sampleRate));
  fadeOut(samples);
  normalize(samples, voicing.peak);
  return samples;
}

/** One click. It sounds from its very first sample, and its last is zero. */
export function synthesizeClick(
  soundSetId: SoundSetId,
  role: ClickRole,
  sampleRate: number,
  fullScale = 1,
): Float32Array {
  const voicing = { ...VOICINGS[role], peak: VOICINGS[role].peak * fullScale };
  return synthesize(voicing.recipe ?? CLICK_RECIPES[soundSetId], voicing, sampleRate);
}

export type ClickBank = (soundSetId: SoundSetId, role: ClickRole) => Float32Array;

/** Synthesizes each click when it is first asked for, and gives the same array from then on. */
export function createClickBank(sampleRate: number, fullScale = 1): ClickBank {
  const sets: Partial<Record<SoundSetId, Partial<Record<ClickRole, Float32Array>>>> = {};
  return (soundSetId, role) => {
    const set = (sets[soundSetId] ??= {});
    return (set[role] ??= synthesizeClick(soundSetId, role, sampleRate, fullScale));
  };
}
