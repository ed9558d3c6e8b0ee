import type { AudioContext, AudioParam } from 'react-native-audio-api';

/** The audio thread renders this many frames at a time. Sources start and stop cleanly between. */
export const QUANTUM_FRAMES = 128;

/** iOS renders up to 1,024 frames in one go. A change timed any sooner could start with a jump. */
export const REACTION_SECONDS = 0.025;

const EASE_TIME_CONSTANT_SECONDS = 0.006;
/** An eased value is within 0.01% of its target after this long. */
export const EASE_SECONDS = 10 * EASE_TIME_CONSTANT_SECONDS;

export function currentFrame(context: AudioContext): number {
  return Math.round(context.currentTime * context.sampleRate);
}

/** The first frame of a quantum, at least `seconds` from now. */
export function frameAhead(context: AudioContext, seconds: number): number {
  const frame = (context.currentTime + seconds) * context.sampleRate;
  return Math.ceil(frame / QUANTUM_FRAMES) * QUANTUM_FRAMES;
}

/** The library truncates time × rate, so the bare quotient would sometimes land a frame early. */
export function frameSeconds(context: AudioContext, frame: number): number {
  return (frame + 1e-6) / context.sampleRate;
}

/** Moves a gain or a frequency without a pop, from wherever an earlier move has got to. */
export function ease(
  param: AudioParam,
  target: number,
  atSeconds: number = param.context.currentTime + REACTION_SECONDS,
): void {
  param.setTargetAtTime(target, atSeconds, EASE_TIME_CONSTANT_SECONDS);
}
