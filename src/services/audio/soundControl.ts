import type { AudioContext } from 'react-native-audio-api';
import type { AudioEngine } from './audioEngine';
import type { AudioSession } from './audioSession';
import { FADE_OUT_SECONDS, startSound, type Sound, type SoundPlayer } from './soundPlayer';

const FAILURE_MESSAGE = 'Can’t play sound. A call or another app may be using the audio.';

/** Which one thing is sounding. */
interface SoundControl extends Pick<
  AudioEngine,
  'lendSession' | 'stop' | 'setVolume' | 'soundingId' | 'playhead'
> {
  play(sound: Sound, soundId: string): void;
  isLent(): boolean;
}

interface Sounding {
  soundId: string;
  /** The latest that was asked for. Of several edits that wait for the device, only it is played. */
  sound?: Sound;
  /** Missing until the device has started. */
  player?: SoundPlayer;
  /** Present when another library has the session. */
  reclaim?: () => Promise<void>;
}

export function createSoundControl(
  session: AudioSession,
  onChanged: () => void,
  onFailed: (message: string) => void,
): SoundControl {
  let current: Sounding | null = null;
  let volume = 1;
  /** Resolves when the sound last stopped has faded out. */
  let faded: Promise<void> = Promise.resolve();

  function replaceWith(next: Sounding | null): void {
    const previous = current;
    // Cleared first, since `reclaim` may well call `stop` in its turn.
    current = null;
    if (previous?.player) {
      previous.player.stop();
      faded = new Promise((resolve) => setTimeout(resolve, FADE_OUT_SECONDS * 1000));
    }
    if (previous?.reclaim) session.waitFor(previous.reclaim());
    current = next;
    if (previous || next) onChanged();
  }

  /** The player is not stopped, so that its last click or tone rings out. */
  function finish(sounding: Sounding): void {
    if (current !== sounding) return;
    current = null;
    onChanged();
  }

  function startOrChange(sounding: Sounding, sound: Sound, context: AudioContext): void {
    const { player } = sounding;
    if (player?.context === context && player.turnInto(sound)) return;
    player?.stop();
    sounding.player = startSound(context, sound, volume, () => finish(sounding));
  }

  return {
    play(sound, soundId) {
      const sounding: Sounding =
        current?.soundId === soundId && !current.reclaim ? current : { soundId };
      sounding.sound = sound;
      if (sounding !== current) replaceWith(sounding);

      const isWanted = (): boolean => current === sounding && sounding.sound === sound;
      session
        .withContext(isWanted, (context) => startOrChange(sounding, sound, context))
        .catch(() => {
          if (!isWanted()) return;
          replaceWith(null);
          onFailed(FAILURE_MESSAGE);
        });
    },

    async lendSession(soundId, mode, reclaim) {
      const loan: Sounding = { soundId, reclaim };
      replaceWith(loan);
      // Closing the context under a sound that is still fading would pop.
      session.waitFor(faded);
      await session.lend(() => current === loan, mode);
      return current === loan;
    },

    stop: () => replaceWith(null),

    setVolume(nextVolume) {
      volume = nextVolume;
      current?.player?.setVolume(volume);
    },

    soundingId: () => current?.soundId ?? null,
    playhead: () => current?.player?.playhead() ?? null,
    isLent: () => current?.reclaim !== undefined,
  };
}
