import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useServices } from '@/src/context/services';
import type { Analysis } from '@/src/data/analyses';
import { spectrogramInputs } from '@/src/data/modules/spectrogram';
import { appSettings } from '@/src/data/settings';
import { playablePath } from '@/src/services/analyses/analysisFolder';
import { borrowSession, PLAYBACK, POLL_MS } from '@/src/services/analyses/borrowSession';
import { showError } from '@/src/services/toasts';
import { useLiveSound, type Sound } from '../useSound';

/** It runs under Reduce Motion too. Without it, the playhead would jump ahead of the sound. */
const GLIDE = { duration: POLL_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface FilePlayback extends Sound {
  /** Meaningful only while playing. */
  playheadMs: SharedValue<number>;
}

function showFailure(): void {
  showError('Can’t play this file. A call or another app may be using the audio.');
}

/** Plays from the cursor. Moving the cursor moves the sound, and opening another analysis ends it. */
export function useFilePlayback(analysis: Analysis | undefined): FilePlayback {
  const { audio, store, tapeDeck } = useServices();
  const playheadMs = useSharedValue(0);

  function play(path: string, fromMs: number): Promise<unknown> {
    playheadMs.set(fromMs);
    return borrowSession(audio, PLAYBACK, 'playback', async (loan) => {
      const playback = await tapeDeck.play({
        path,
        fromMs,
        volume: store.get(appSettings).volume,
        onEnded: loan.end,
        onFailed() {
          loan.end();
          showFailure();
        },
      });
      await loan.pollUntilOver(() => {
        const positionMs = playback.positionMs();
        // Once it moves, it glides to where the sound will be at the next reading.
        if (positionMs > fromMs) playheadMs.set(withTiming(positionMs + POLL_MS, GLIDE));
      });
      playback.stop();
    });
  }

  const sound = useLiveSound(PLAYBACK, spectrogramInputs, (_, inputs) => {
    if (analysis?.id !== inputs.analysis) return audio.stop(PLAYBACK);
    const cursorMs = inputs.cursorMs ?? 0;
    play(playablePath(analysis), cursorMs + 1 < analysis.durationMs ? cursorMs : 0).catch(
      showFailure,
    );
  });

  return { ...sound, playheadMs };
}
