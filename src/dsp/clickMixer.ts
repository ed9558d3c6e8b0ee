import type { Click } from './clickSequence';
import type { ClickBank } from './clickSynthesis';

export interface Voice {
  sound: Float32Array;
  startFrame: number;
}

/** All that one block hands to the next, so that they join without a seam. */
export interface MixState {
  frame: number;
  ringing: Voice[];
  limiterGain: number;
}

const CEILING = 0.98;
/** The limiter lets go over about 40 ms. */
const RECOVERY_PER_FRAME = 1 / 2000;
/** It aims a little past full gain, or it would never quite get there. */
const RECOVERY_TARGET = 1.01;

export function silenceAt(frame: number): MixState {
  return { frame, ringing: [], limiterGain: 1 };
}

/** The part of a voice that sounds in a block, and where in the block it starts. */
interface Stroke {
  samples: Float32Array;
  offset: number;
}

function strokeBetween({ sound, startFrame }: Voice, blockFrame: number, toFrame: number): Stroke {
  const fromFrame = Math.max(blockFrame, startFrame);
  const samples = sound.subarray(fromFrame - startFrame, toFrame - startFrame);
  return { samples, offset: fromFrame - blockFrame };
}

function addInto(mix: Float32Array, samples: Float32Array): void {
  const { length } = samples;
  for (let index = 0; index < length; index += 1) mix[index] += samples[index];
}

/** The block is silent, so the longest stroke is copied in, which is far quicker than adding it. */
function addStrokes(block: Float32Array, strokes: Stroke[]): void {
  const [longest, ...others] = strokes.sort((a, b) => b.samples.length - a.samples.length);
  block.set(longest.samples, longest.offset);
  for (const { samples, offset } of others) addInto(block.subarray(offset), samples);
}

/** Turns down whatever would pass the ceiling. Returns the gain that it ends on. */
function limit(block: Float32Array, startGain: number, ceiling: number): number {
  let gain = startGain;
  for (let index = 0, count = block.length; index < count; index += 1) {
    const sample = block[index];
    const size = sample < 0 ? -sample : sample;
    if (gain === 1 && size <= ceiling) continue;
    gain += (RECOVERY_TARGET - gain) * RECOVERY_PER_FRAME;
    if (gain > 1) gain = 1;
    if (size * gain > ceiling) gain = ceiling / size;
    block[index] = sample * gain;
  }
  return gain;
}

/**
 * Mixes from `state.frame` up to `toFrame`, given the clicks that start in that span, in order.
 * `fullScale` is the one that the bank was made with.
 *
 * Striking a sound again ends its last stroke, as on an instrument. So the work depends on how many
 * different sounds there are, and not on how fast they come.
 */
export function mixClicks(
  state: MixState,
  clicks: Click[],
  toFrame: number,
  bank: ClickBank,
  fullScale = 1,
): { samples: Float32Array<ArrayBuffer>; next: MixState } {
  const samples = new Float32Array(toFrame - state.frame);
  const strokes: Stroke[] = [];
  const voices = new Map(state.ringing.map((voice) => [voice.sound, voice]));
  for (const { frame, soundSetId, role } of clicks) {
    const sound = bank(soundSetId, role);
    const ended = voices.get(sound);
    if (ended) strokes.push(strokeBetween(ended, state.frame, frame));
    voices.set(sound, { sound, startFrame: frame });
  }
  if (voices.size === 0) return { samples, next: silenceAt(toFrame) };

  voices.forEach((voice) => strokes.push(strokeBetween(voice, state.frame, toFrame)));
  addStrokes(samples, strokes);
  const limiterGain = limit(samples, state.limiterGain, CEILING * fullScale);
  const ringing = [...voices.values()].filter(
    ({ sound, startFrame }) => startFrame + sound.length > toFrame,
  );
  return { samples, next: { frame: toFrame, ringing, limiterGain } };
}
