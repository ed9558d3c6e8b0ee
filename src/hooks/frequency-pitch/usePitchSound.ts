import { useServices } from '@/src/context/services';
import { frequencyPitchInputs } from '@/src/data/modules/frequencyPitch';
import { frequencyToHz } from '@/src/theory/pitch/frequency';
import { melody } from '@/src/theory/pitch/tones';
import { commitDrafts } from '../openDrafts';
import { useLiveSound, type Sound } from '../useSound';

const HELD_TONE = 'frequency-pitch/held';

interface PitchSound {
  /** A sine that follows edits while it sounds. */
  heldTone: Sound;
  /** Sounds the current pitch briefly, unless it is already being held. */
  strike(): void;
}

export function usePitchSound(): PitchSound {
  const { audio, store } = useServices();
  const heldTone = useLiveSound(HELD_TONE, frequencyPitchInputs, (engine, { frequency, a4Hz }) =>
    engine.playTone(frequencyToHz(frequency, a4Hz), HELD_TONE, 'sine'),
  );

  function strike(): void {
    commitDrafts();
    if (audio.soundingIds().includes(HELD_TONE)) return;
    const { frequency, a4Hz } = store.get(frequencyPitchInputs);
    audio.playTones(melody([frequencyToHz(frequency, a4Hz)]), 'frequency-pitch/struck', 'sine');
  }

  return { heldTone, strike };
}
