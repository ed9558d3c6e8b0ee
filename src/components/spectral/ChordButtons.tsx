import type { ReactNode } from 'react';
import { spectralInputs } from '@/src/data/modules/spectral';
import { useChordSound } from '@/src/hooks/useChordSound';
import { useStored } from '@/src/hooks/useStored';
import { isSounded } from '@/src/theory/pitch/combinationTones';
import type { SpelledNote } from '@/src/theory/pitch/spelledNote';
import type { SpelledSpectrum } from '@/src/theory/pitch/spelledSpectrum';
import { PlayButton } from '../ui/PlayButton';

interface Props {
  spectrum: SpelledSpectrum;
  chord: SpelledNote[];
}

export function ChordButtons({ spectrum, chord }: Props): ReactNode {
  const { playback, chord: choice } = useStored(spectralInputs);
  const selecting = choice === 'selected';
  const pitches = playback === 'exact' ? spectrum.pitches : spectrum.noteheads;
  const all = useChordSound('spectral/all', pitches.filter(isSounded), playback);
  const some = useChordSound('spectral/chord', selecting ? chord : spectrum.inputs, playback);
  return (
    <>
      <PlayButton
        sound={some}
        label={selecting ? 'Play selected' : 'Play inputs'}
        disabled={chord.length === 0}
        flex={1}
      />
      <PlayButton sound={all} label="Play all tones" look="secondary" flex={1} />
    </>
  );
}
