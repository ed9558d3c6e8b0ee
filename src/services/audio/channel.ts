import type { AudioContext, AudioNode, GainNode } from 'react-native-audio-api';
import { ease, EASE_SECONDS, frameAhead, REACTION_SECONDS } from './audioClock';
import type { AudioSession } from './audioSession';

const FAILURE_MESSAGE = 'Can’t play sound. A call or another app may be using the audio.';
/** From `stop` to silence. */
const FADE_OUT_SECONDS = REACTION_SECONDS + EASE_SECONDS;

export interface Player {
  stopAt(frame: number): void;
}

interface Request<P extends Player> {
  start(context: AudioContext, output: AudioNode, onEnded: () => void): P;
  /** For a sound that is already playing. Without it, that sound starts again. */
  update?(player: P): void;
}

/** Plays one sound at a time. Different channels sound together. */
interface Channel<P extends Player> {
  play(soundId: string, request: Request<P>): void;
  stop(): void;
  setVolume(volume: number): void;
  soundingId(): string | null;
  /** Missing until the device has started. */
  player(): P | undefined;
  /** Resolves when the sound last stopped has faded out. */
  faded(): Promise<void>;
}

interface Sounding<P extends Player> {
  soundId: string;
  /** Of several that wait for the device, only the latest is played. */
  latest: Request<P>;
  live?: { context: AudioContext; fader: GainNode; player: P };
}

/**
 * Each sound has a fader of its own. One that they shared would lose changes made between them:
 * the library holds only 64 for a node with nothing playing into it.
 */
function createFader(context: AudioContext, volume: number): GainNode {
  const fader = context.createGain();
  fader.gain.setValueAtTime(volume, 0);
  fader.connect(context.destination);
  return fader;
}

export function createChannel<P extends Player>(
  session: AudioSession,
  onChanged: () => void,
  onFailed: (message: string) => void,
): Channel<P> {
  let current: Sounding<P> | null = null;
  let volume = 1;
  let faded: Promise<void> = Promise.resolve();

  function fadeOut(): void {
    if (!current?.live) return;
    const { context, fader, player } = current.live;
    ease(fader.gain, 0);
    player.stopAt(frameAhead(context, FADE_OUT_SECONDS));
    faded = new Promise((resolve) => setTimeout(resolve, FADE_OUT_SECONDS * 1000));
  }

  function replaceWith(next: Sounding<P> | null): void {
    if (next === current) return;
    fadeOut();
    current = next;
    onChanged();
  }

  /** It is not faded, so that its last click or tone rings out. */
  function finish(sounding: Sounding<P>): void {
    if (current !== sounding) return;
    current = null;
    onChanged();
  }

  function startOrUpdate(sounding: Sounding<P>, context: AudioContext): void {
    const { live, latest } = sounding;
    if (live && latest.update) return latest.update(live.player);
    fadeOut();
    const fader = createFader(context, volume);
    const player = latest.start(context, fader, () => finish(sounding));
    sounding.live = { context, fader, player };
  }

  return {
    play(soundId, request) {
      const sounding = current?.soundId === soundId ? current : { soundId, latest: request };
      sounding.latest = request;
      replaceWith(sounding);

      const isWanted = (): boolean => current === sounding && sounding.latest === request;
      session
        .withContext(isWanted, (context) => startOrUpdate(sounding, context))
        .catch(() => {
          if (!isWanted()) return;
          replaceWith(null);
          onFailed(FAILURE_MESSAGE);
        });
    },

    stop: () => replaceWith(null),

    setVolume(nextVolume) {
      volume = nextVolume;
      if (current?.live) ease(current.live.fader.gain, volume);
    },

    soundingId: () => current?.soundId ?? null,
    player: () => current?.live?.player,
    faded: () => faded,
  };
}
