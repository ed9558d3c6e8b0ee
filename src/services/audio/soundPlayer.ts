import type { AudioContext, AudioNode } from 'react-native-audio-api';
import type { ClickSequence } from '@/src/dsp/clickSequence';
import type { Tone } from '@/src/theory/pitch/tones';
import { ease, EASE_SECONDS, frameAhead, REACTION_SECONDS } from './audioClock';
import type { Playhead, Timbre } from './audioEngine';
import { startClicks } from './clickScheduler';
import { holdTone, startTones } from './tonePlayer';

/** From `stop` to silence. */
export const FADE_OUT_SECONDS = REACTION_SECONDS + EASE_SECONDS;

export type Sound =
  | { kind: 'clicks'; clicks: ClickSequence }
  | { kind: 'heldTone'; hz: number; timbre: Timbre }
  | { kind: 'tones'; tones: Tone[]; timbre: Timbre };

interface Source {
  /** Becomes `next` without a break, or returns false if it cannot. */
  turnInto(next: Sound): boolean;
  playhead(): Playhead | null;
  stopAt(frame: number): void;
}

export interface SoundPlayer extends Omit<Source, 'stopAt'> {
  context: AudioContext;
  setVolume(volume: number): void;
  stop(): void;
}

function startSource(
  context: AudioContext,
  output: AudioNode,
  sound: Sound,
  onEnded: () => void,
): Source {
  switch (sound.kind) {
    case 'clicks': {
      const { change, playhead, stopAt } = startClicks(context, output, sound.clicks, onEnded);
      const turnInto = (next: Sound): boolean => {
        if (next.kind !== 'clicks') return false;
        change(next.clicks);
        return true;
      };
      return { turnInto, playhead, stopAt };
    }
    case 'heldTone': {
      const { moveTo, stopAt } = holdTone(context, output, sound.hz, sound.timbre);
      const turnInto = (next: Sound): boolean => {
        if (next.kind !== 'heldTone' || next.timbre !== sound.timbre) return false;
        moveTo(next.hz);
        return true;
      };
      return { turnInto, playhead: () => null, stopAt };
    }
    case 'tones': {
      const { stopAt } = startTones(context, output, sound.tones, sound.timbre, onEnded);
      return { turnInto: () => false, playhead: () => null, stopAt };
    }
  }
}

/**
 * Plays one sound through a fader of its own. A fader that all sounds shared would lose changes
 * made between them: the library holds only 64 for a node with nothing playing into it.
 */
export function startSound(
  context: AudioContext,
  sound: Sound,
  volume: number,
  onEnded: () => void,
): SoundPlayer {
  const fader = context.createGain();
  fader.gain.setValueAtTime(volume, 0);
  fader.connect(context.destination);
  const { turnInto, playhead, stopAt } = startSource(context, fader, sound, onEnded);

  return {
    context,
    turnInto,
    playhead,
    setVolume: (nextVolume) => ease(fader.gain, nextVolume),
    stop() {
      ease(fader.gain, 0);
      stopAt(frameAhead(context, FADE_OUT_SECONDS));
    },
  };
}
