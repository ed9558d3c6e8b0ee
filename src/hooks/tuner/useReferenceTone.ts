import { useState } from 'react';
import { useServices } from '@/src/context/services';
import { tunerInputs } from '@/src/data/modules/tuner';
import { tunerSetup, type TunerState } from '@/src/data/tunerState';
import { A4_MIDI } from '@/src/theory/pitch/frequency';
import { temperedNote } from '@/src/theory/pitch/temperament';
import { useLiveSound } from '../useSound';

const SOUND_ID = 'tuner/reference';

/** A string, which follows the tuning and transposition, or else a note. */
interface Reference {
  stringIndex: number | null;
  midi: number;
}

export interface ReferenceTone {
  /** Null while silent. */
  sounding: Reference | null;
  play(reference: Reference): void;
  stop(): void;
}

export function useReferenceTone(): ReferenceTone {
  const { audio, store } = useServices();
  const [reference, setReference] = useState<Reference>({ stringIndex: null, midi: A4_MIDI });

  function sound({ stringIndex, midi }: Reference, state: TunerState): void {
    const { strings, intonation } = tunerSetup(state, 'sharps');
    const string = stringIndex === null ? undefined : strings.at(stringIndex);
    audio.playTone((string ?? temperedNote(midi, intonation)).hz, SOUND_ID, 'rich');
  }

  const { playing } = useLiveSound(SOUND_ID, tunerInputs, (_, state) => sound(reference, state));

  return {
    sounding: playing ? reference : null,
    play(next) {
      setReference(next);
      sound(next, store.get(tunerInputs));
    },
    stop: () => audio.stop(SOUND_ID),
  };
}
