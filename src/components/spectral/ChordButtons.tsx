import type { ReactNode } from 'react';
import { useTones } from '@/src/hooks/useSound';
import { isSounded, type Spectrum } from '@/src/theory/pitch/combinationTones';
import { chord } from '@/src/theory/pitch/tones';
import { PlayButton } from '../ui/PlayButton';

interface Props {
  spectrum: Spectrum;
}

export function ChordButtons({ spectrum: { inputsHz, pitches } }: Props): ReactNode {
  const allHz = pitches.filter(isSounded).map(({ hz }) => hz);
  const all = useTones('spectral/all', chord(allHz), 'sine');
  const inputs = useTones('spectral/inputs', chord(inputsHz), 'sine');
  return (
    <>
      <PlayButton sound={inputs} label="Play inputs" flex={1} />
      <PlayButton sound={all} label="Play all tones" look="secondary" flex={1} />
    </>
  );
}
