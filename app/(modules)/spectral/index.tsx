import type { ReactNode } from 'react';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { musicXmlShare } from '@/src/components/frame/musicXmlShare';
import { ChordButtons } from '@/src/components/spectral/ChordButtons';
import { combinationRows } from '@/src/components/spectral/combinationRows';
import { Fundamentals } from '@/src/components/spectral/Fundamentals';
import { spectralText } from '@/src/components/spectral/shareText';
import { SpectralChord } from '@/src/components/spectral/SpectralChord';
import { SpectralStage } from '@/src/components/spectral/SpectralStage';
import { spectrumRows } from '@/src/components/spectral/spectrumRows';
import { ToneGrid } from '@/src/components/spectral/ToneGrid';
import { ToneList } from '@/src/components/spectral/ToneList';
import { spectralInputs } from '@/src/data/modules/spectral';
import { useLayout } from '@/src/hooks/useLayout';
import { useNotation } from '@/src/hooks/useNotation';
import { useStored } from '@/src/hooks/useStored';
import { spectrumScore } from '@/src/theory/musicxml/spectrumScore';
import { chordOf, spellSpectrum } from '@/src/theory/pitch/spelledSpectrum';

export default function SpectralScreen(): ReactNode {
  const inputs = useStored(spectralInputs);
  const notation = useNotation();
  const { wide, compact } = useLayout();
  const spectrum = spellSpectrum(inputs.tones, notation);
  const chord = chordOf(spectrum, inputs.chord, inputs.selected);
  const selection = inputs.chord === 'selected' ? chord : [];
  const tableOf = compact ? spectrumRows : combinationRows;

  return (
    <ModuleFrame
      moduleId="spectral"
      shareText={() => spectralText(spectrum, selection, notation)}
      shareFiles={[musicXmlShare(() => spectrumScore(spectrum, chord, notation))]}
      stage={<SpectralStage spectrum={spectrum} chord={chord} />}
      controls={
        <>
          {wide ? <ToneList /> : <ToneGrid />}
          <Fundamentals fundamentals={spectrum.fundamentals} />
        </>
      }
      rows={tableOf(spectrum, notation.accidentals !== 'semitone')}
      details={<SpectralChord chord={chord} />}
      actions={<ChordButtons spectrum={spectrum} chord={chord} />}
    />
  );
}
