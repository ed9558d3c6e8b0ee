import type { Click } from './clickSequence';
import type { ClickBank } from './clickSynthesis';

interface Voice {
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

export function silenceAt(frame: number): MixState {
  return { frame, ringing: [], limiterGain: 1 };
}

function addVoice(block: Float32Array, blockFrame: number, voice: Voice, untilFrame: number): void {
  const { sound, startFrame } = voice;
  const offset = startFrame - blockFrame;
  const end = Math.min(untilFrame - blockFrame, offset + sound.length);
  for (let index = Math.max(0, offset); index < end; index += 1) {
    block[index] += sound[index - offset];
  }
}

/** Turns down whatever would pass the ceiling. Returns the gain that it ends on. */
function limit(block: Float32Array, startGain: number): number {
  let gain = startGain;
  for (let index = 0, count = block.length; index < count; index += 1) {
    const sample = block[index];
    const size = sample < 0 ? -sample : sample;
    gain += (1 - gain) * RECOVERY_PER_FRAME;
    if (size * gain > CEILING) gain = CEILING / size;
    if (gain < 1) block[index] = sample * gain;
  }
  return gain;
}

/**
 * Mixes from `state.frame` up to `toFrame`, given the clicks that start in that span, in order.
 *
 * Striking a sound again ends its last stroke, as on an instrument. So the work depends on how many
 * different sounds there are, and not on how fast they come.
 */
export function mixClicks(
  state: MixState,
  clicks: Click[],
  toFrame: number,
  bank: ClickBank,
): { samples: Float32Array<ArrayBuffer>; next: MixState } {
  const samples = new Float32Array(toFrame - state.frame);
  const voices = new Map(state.ringing.map((voice) => [voice.sound, voice]));
  for (const { frame, soundSetId, role } of clicks) {
    const sound = bank(soundSetId, role);
    const lastStroke = voices.get(sound);
    if (lastStroke) addVoice(samples, state.frame, lastStroke, frame);
    voices.set(sound, { sound, startFrame: frame });
  }
  if (voices.size === 0) return { samples, next: silenceAt(toFrame) };

  voices.forEach((voice) => addVoice(samples, state.frame, voice, toFrame));
  const limiterGain = limit(samples, state.limiterGain);
  const ringing = [...voices.values()].filter(
    ({ sound, startFrame }) => startFrame + sound.length > toFrame,
  );
  return { samples, next: { frame: toFrame, ringing, limiterGain } };
}
