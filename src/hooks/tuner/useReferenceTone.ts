import { useState } from 'react';
import { useServices } from '@/src/context/services';
import { tunerInputs } from '@/src/data/modules/tuner';
import { tunerSetup, type TunerState } from '@/src/data/tunerState';
import { targetAt, type TargetPlace } from '@/src/theory/pitch/tunerReading';
import { useLiveSound } from '../useSound';

const SOUND_ID = 'tuner/reference';

export interface ReferenceTone {
  /** Null while silent. */
  sounding: TargetPlace | null;
  play(place: TargetPlace): void;
  stop(): void;
}

/** Sounds a target, and follows it through edits. */
export function useReferenceTone(): ReferenceTone {
  const { audio, store } = useServices();
  const [place, setPlace] = useState<TargetPlace>({});

  function sound(at: TargetPlace, state: TunerState): void {
    audio.playTone(targetAt(at, tunerSetup(state, 'sharps')).hz, SOUND_ID, 'rich');
  }

  const { playing } = useLiveSound(SOUND_ID, tunerInputs, (_, state) => sound(place, state));

  return {
    sounding: playing ? place : null,
    play(next) {
      setPlace(next);
      sound(next, store.get(tunerInputs));
    },
    stop: () => audio.stop(SOUND_ID),
  };
}
