import type { SharedValue } from 'react-native-reanimated';
import { rhythmInputs } from '@/src/data/modules/rhythm';
import { rhythmSequence } from '@/src/dsp/rhythmSequence';
import { showError } from '@/src/services/toasts';
import { usePlayhead } from '../usePlayhead';
import { useLiveSound, type Sound } from '../useSound';

const LOOP = 'rhythm/loop';

interface RhythmLoop {
  sound: Sound;
  /** In loops. */
  playhead: SharedValue<number | null>;
}

export function useRhythmLoop(): RhythmLoop {
  const sound = useLiveSound(LOOP, rhythmInputs, (audio, inputs) => {
    const sequence = rhythmSequence(inputs, inputs.referenceClick);
    if (sequence.ok) {
      audio.schedule(sequence.value, LOOP);
    } else {
      audio.stop(LOOP);
      showError(sequence.message);
    }
  });
  return { sound, playhead: usePlayhead(LOOP) };
}
