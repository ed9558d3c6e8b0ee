import type { ReactNode } from 'react';
import { spectralInputs } from '@/src/data/modules/spectral';
import { useChordSound } from '@/src/hooks/useChordSound';
import { useStored } from '@/src/hooks/useStored';
import { isSounded } from '@/src/theory/pitch/combinationTones';
import type { SpelledSpectrum } from '@/src/theory/pitch/spelledSpectrum';
import { PlayButton } from '../ui/PlayButton';

interface Props {
  spectrum: SpelledSpectrum;
}

export function ChordButtons({ spectrum }: Props): ReactNode {
  const { playback } = useStored(spectralInputs);
  const pitches = playback === 'exact' ? spectrum.pitches : spectrum.noteheads;
  const all = useChordSound('spectral/all', pitches.filter(isSounded), playback);
  const inputs = useChordSound('spectral/inputs', spectrum.inputs, playback);
  return (
    <>
      <PlayButton sound={inputs} label="Play inputs" flex={1} />
      <PlayButton sound={all} label="Play all tones" look="secondary" flex={1} />
    </>
  );
}
