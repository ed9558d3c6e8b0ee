import type { ReactNode } from 'react';
import { useHeard } from '@/src/hooks/tuner/useHeard';
import type { ReferenceTone } from '@/src/hooks/tuner/useReferenceTone';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import { targetAt, type TunerSetup } from '@/src/theory/pitch/tunerReading';
import { PlayButton } from '../ui/PlayButton';

/** A plain note's name, such as F♯4, fits the button. */
const NOTE_NAME = /^[A-G]\S+$/;

interface Props {
  listener: PitchListener;
  setup: TunerSetup;
  tone: ReferenceTone;
}

/** Plays the last note's target. Before any note, that is the first string, the root or A4. */
export function ReferenceButton({ listener, setup, tone }: Props): ReactNode {
  const stringIndex = useHeard(listener, ({ reading }) => reading?.stringIndex ?? 0);
  const scaleIndex = useHeard(listener, ({ reading }) => reading?.scaleIndex ?? 0);
  const midi = useHeard(listener, ({ reading }) => reading?.note.midi);
  const place = { stringIndex, scaleIndex, midi };
  const { name } = targetAt(place, setup);
  const playing = tone.sounding !== null;
  return (
    <PlayButton
      sound={{ playing, toggle: playing ? tone.stop : () => tone.play(place) }}
      label={`Play ${NOTE_NAME.test(name) ? name : 'target'}`}
      look="secondary"
      flex={1}
    />
  );
}
