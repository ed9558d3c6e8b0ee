import type { ReactNode } from 'react';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { CombinationTables } from '@/src/components/spectral/CombinationTables';
import { Fundamentals } from '@/src/components/spectral/Fundamentals';
import { spectralText } from '@/src/components/spectral/shareText';
import { SpectralStage } from '@/src/components/spectral/SpectralStage';
import { SpectrumTable } from '@/src/components/spectral/SpectrumTable';
import { ToneGrid } from '@/src/components/spectral/ToneGrid';
import { ToneList } from '@/src/components/spectral/ToneList';
import { PlayButton } from '@/src/components/ui/PlayButton';
import { useInputTones } from '@/src/hooks/spectral/useInputTones';
import { useLayout } from '@/src/hooks/useLayout';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { useTones } from '@/src/hooks/useSound';
import { combinationTones, spectrumOf } from '@/src/theory/pitch/combinationTones';
import { impliedFundamentals } from '@/src/theory/pitch/impliedFundamental';
import { chord } from '@/src/theory/pitch/tones';

export default function SpectralScreen(): ReactNode {
  const inputsHz = useInputTones().tonesHz;
  const reference = usePitchReference();
  const { wide, compact } = useLayout();
  const tones = combinationTones(inputsHz);
  const fundamentals = impliedFundamentals(inputsHz);
  const spectrum = spectrumOf(inputsHz, tones, fundamentals[0]?.hz);
  const sounding = spectrum.filter((pitch) => pitch.inputLetters.length + pitch.tones.length > 0);
  const inputsSound = useTones('spectral/inputs', chord(inputsHz), 'sine');
  const allSound = useTones('spectral/all', chord(sounding.map(({ hz }) => hz)), 'sine');

  return (
    <ModuleFrame
      moduleId="spectral"
      shareText={() => spectralText(inputsHz, tones, fundamentals, reference)}
      stage={<SpectralStage spectrum={spectrum} />}
      controls={
        <>
          {wide ? <ToneList /> : <ToneGrid />}
          <Fundamentals fundamentals={fundamentals} />
        </>
      }
      results={
        compact ? <SpectrumTable spectrum={spectrum} /> : <CombinationTables tones={tones} />
      }
      actions={
        <>
          <PlayButton sound={inputsSound} label="Play inputs" flex={1} />
          <PlayButton sound={allSound} label="Play all tones" look="secondary" flex={1} />
        </>
      }
    />
  );
}
