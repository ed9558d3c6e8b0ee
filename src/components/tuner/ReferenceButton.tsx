import type { ReactNode } from 'react';
import { useHeard } from '@/src/hooks/tuner/useHeard';
import type { ReferenceTone } from '@/src/hooks/tuner/useReferenceTone';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import { A4_MIDI } from '@/src/theory/pitch/frequency';
import { temperedNote } from '@/src/theory/pitch/temperament';
import type { TunerSetup } from '@/src/theory/pitch/tunerReading';
import { PlayButton } from '../ui/PlayButton';

interface Props {
  listener: PitchListener;
  setup: TunerSetup;
  tone: ReferenceTone;
}

/** Plays the last note's target. Before any note, that is the first string, or A4. */
export function ReferenceButton({ listener, setup, tone }: Props): ReactNode {
  const stringIndex = useHeard(listener, ({ reading }) => reading?.stringIndex ?? 0);
  const heardMidi = useHeard(listener, ({ reading }) => reading?.target.midi ?? A4_MIDI);
  const { midi, name } = setup.strings.at(stringIndex) ?? temperedNote(heardMidi, setup.intonation);
  const playing = tone.sounding !== null;
  const toggle = playing ? tone.stop : () => tone.play({ stringIndex, midi });
  return (
    <PlayButton sound={{ playing, toggle }} label={`Play ${name}`} look="secondary" flex={1} />
  );
}
