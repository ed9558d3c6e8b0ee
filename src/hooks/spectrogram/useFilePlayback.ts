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
import { POLL_MS } from '@/src/services/analyses/borrowSession';
import { FILE_SOUND, playFile } from '@/src/services/analyses/playFile';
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
  const services = useServices();
  const playheadMs = useSharedValue(0);

  const sound = useLiveSound(FILE_SOUND, spectrogramInputs, (audio, inputs) => {
    if (analysis?.id !== inputs.analysis) return audio.stop(FILE_SOUND);
    const cursorMs = inputs.cursorMs ?? 0;
    const isAtEnd = cursorMs + 1 >= analysis.durationMs;
    const fromMs = isAtEnd ? 0 : cursorMs;
    playheadMs.set(fromMs);
    playFile(services, analysis, fromMs, {
      // It glides to where the sound will be at the next poll.
      onPosition: (positionMs) => playheadMs.set(withTiming(positionMs + POLL_MS, GLIDE)),
      onFailed: showFailure,
    });
  });

  return { ...sound, playheadMs };
}
