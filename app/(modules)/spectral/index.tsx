import type { ReactNode } from 'react';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { ChordButtons } from '@/src/components/spectral/ChordButtons';
import { CombinationTables } from '@/src/components/spectral/CombinationTables';
import { Fundamentals } from '@/src/components/spectral/Fundamentals';
import { spectralText } from '@/src/components/spectral/shareText';
import { SpectralStage } from '@/src/components/spectral/SpectralStage';
import { SpectrumTable } from '@/src/components/spectral/SpectrumTable';
import { ToneGrid } from '@/src/components/spectral/ToneGrid';
import { ToneList } from '@/src/components/spectral/ToneList';
import { useInputTones } from '@/src/hooks/spectral/useInputTones';
import { useLayout } from '@/src/hooks/useLayout';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { spectrumOf } from '@/src/theory/pitch/combinationTones';

export default function SpectralScreen(): ReactNode {
  const { tonesHz } = useInputTones();
  const reference = usePitchReference();
  const { wide, compact } = useLayout();
  const spectrum = spectrumOf(tonesHz);
  const { tones, fundamentals, pitches } = spectrum;

  return (
    <ModuleFrame
      moduleId="spectral"
      shareText={() => spectralText(spectrum, reference)}
      stage={<SpectralStage spectrum={spectrum} />}
      controls={
        <>
          {wide ? <ToneList /> : <ToneGrid />}
          <Fundamentals fundamentals={fundamentals} />
        </>
      }
      results={compact ? <SpectrumTable pitches={pitches} /> : <CombinationTables tones={tones} />}
      actions={<ChordButtons spectrum={spectrum} />}
    />
  );
}
