import type {
  AudioContext,
  AudioNode,
  AudioParam,
  OscillatorNode,
  PeriodicWave,
} from 'react-native-audio-api';
import { isAudible } from '@/src/theory/pitch/frequency';
import { tonesSeconds, type Tone } from '@/src/theory/pitch/tones';
import { ease, EASE_SECONDS, frameAhead, frameSeconds, REACTION_SECONDS } from './audioClock';
import type { Timbre } from './audioEngine';
import type { Player } from './channel';

export const FULL_PEAK = 0.8;
/** For a drone and for the tones over it, so that together they do not clip. */
export const HALF_PEAK = FULL_PEAK / 2;
/** Enough for every interval whose low partials coincide, and to carry B0 above 700 Hz. */
const RICH_HARMONICS = 24;
/** A tone is let go a little early, so that a repeated note is heard as two. */
const GAP_SECONDS = 0.03;
/** Allowed for building each tone's nodes, so that a large chord is ready before it starts. */
const BUILD_SECONDS = 0.001;

export interface HeldTone extends Player {
  moveTo(hz: number): void;
}

function canSound(context: AudioContext, hz: number): boolean {
  return isAudible(hz) && hz < context.sampleRate / 2;
}

/** Null for a sine, which an oscillator plays by default. The context scales a wave to peak at 1. */
function createWave(context: AudioContext, timbre: Timbre): PeriodicWave | null {
  if (timbre === 'sine') return null;
  const cosines = new Float32Array(RICH_HARMONICS + 1);
  const sines = cosines.map((_, harmonic) => (harmonic === 0 ? 0 : 1 / harmonic));
  return context.createPeriodicWave(cosines, sines);
}

/** An oscillator behind a gain of its own, which starts at zero. */
function createVoice(
  context: AudioContext,
  output: AudioNode,
  wave: PeriodicWave | null,
): { oscillator: OscillatorNode; level: AudioParam } {
  const oscillator = context.createOscillator();
  if (wave) oscillator.setPeriodicWave(wave);
  const envelope = context.createGain();
  envelope.gain.setValueAtTime(0, 0);
  oscillator.connect(envelope);
  envelope.connect(output);
  return { oscillator, level: envelope.gain };
}

/** It is silent, but still held, while it cannot be heard. */
export function holdTone(
  context: AudioContext,
  output: AudioNode,
  firstHz: number,
  timbre: Timbre,
  peak: number,
): HeldTone {
  const { oscillator, level } = createVoice(context, output, createWave(context, timbre));
  // A bass string tuned under 20 Hz is still heard by its harmonics.
  const isHeard = (hz: number): boolean =>
    canSound(context, hz) || (timbre === 'rich' && canSound(context, 2 * hz));
  const startSeconds = frameSeconds(context, frameAhead(context, REACTION_SECONDS));
  if (isHeard(firstHz)) {
    oscillator.frequency.setValueAtTime(firstHz, 0);
    ease(level, peak, startSeconds);
  }
  oscillator.start(startSeconds);

  return {
    moveTo(hz) {
      // Rounded up as the start was, so that an immediate move is never timed before it.
      const atSeconds = frameSeconds(context, frameAhead(context, REACTION_SECONDS));
      if (isHeard(hz)) ease(oscillator.frequency, hz, atSeconds);
      ease(level, isHeard(hz) ? peak : 0, atSeconds);
    },
    stopAt: (frame) => oscillator.stop(frameSeconds(context, frame)),
  };
}

function releaseSeconds({ startSeconds, durationSeconds }: Tone): number {
  return startSeconds + Math.max(durationSeconds - GAP_SECONDS, durationSeconds / 2);
}

function mostAtOnce(tones: Tone[]): number {
  const heldAt = (seconds: number): number =>
    tones.filter((tone) => tone.startSeconds <= seconds && seconds < releaseSeconds(tone)).length;
  const startsSeconds = new Set(tones.map((tone) => tone.startSeconds));
  return Math.max(1, ...[...startsSeconds].map(heldAt));
}

export function startTones(
  context: AudioContext,
  output: AudioNode,
  tones: Tone[],
  timbre: Timbre,
  onEnded: () => void,
  peak: number,
): Player {
  const sounding = tones.filter(({ hz }) => canSound(context, hz));
  // The partials of one series peak together, so nothing less than an equal share is safe.
  const share = peak / mostAtOnce(sounding);
  const wave = createWave(context, timbre);
  const leadSeconds = REACTION_SECONDS + sounding.length * BUILD_SECONDS;
  const originSeconds = frameSeconds(context, frameAhead(context, leadSeconds));

  const oscillators = sounding.map((tone) => {
    const { oscillator, level } = createVoice(context, output, wave);
    const attackSeconds = originSeconds + tone.startSeconds;
    oscillator.frequency.setValueAtTime(tone.hz, 0);
    ease(level, share, attackSeconds);
    ease(level, 0, originSeconds + releaseSeconds(tone));
    // The library drops frames of an oscillator that starts inside a quantum: let that go unheard.
    oscillator.start(attackSeconds - REACTION_SECONDS / 2);
    oscillator.stop(originSeconds + releaseSeconds(tone) + EASE_SECONDS);
    return oscillator;
  });
  const timer = setTimeout(onEnded, (leadSeconds + tonesSeconds(tones)) * 1000);

  return {
    stopAt(frame) {
      clearTimeout(timer);
      oscillators.forEach((oscillator) => oscillator.stop(frameSeconds(context, frame)));
    },
  };
}
