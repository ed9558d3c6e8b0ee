import type { ReactNode } from 'react';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { musicXmlShare } from '@/src/components/frame/musicXmlShare';
import { OpenTonesButton } from '@/src/components/frame/OpenTonesButton';
import { ChordSection } from '@/src/components/harmonic-series/ChordSection';
import { PartialsBar } from '@/src/components/harmonic-series/PartialsBar';
import { SeriesControls } from '@/src/components/harmonic-series/SeriesControls';
import { SeriesStaff } from '@/src/components/harmonic-series/SeriesStaff';
import { harmonicSeriesText } from '@/src/components/harmonic-series/shareText';
import { SilentNotice } from '@/src/components/harmonic-series/SilentNotice';
import { usePartialsTable } from '@/src/components/harmonic-series/usePartialsTable';
import { Button } from '@/src/components/ui/Button';
import { PlayButton } from '@/src/components/ui/PlayButton';
import { harmonicSeriesInputs } from '@/src/data/modules/harmonicSeries';
import { useHarmonicSeries } from '@/src/hooks/harmonic-series/useHarmonicSeries';
import { useChordSound } from '@/src/hooks/useChordSound';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { useNotation } from '@/src/hooks/useNotation';
import { seriesScore } from '@/src/theory/musicxml/seriesScore';
import { isAudible } from '@/src/theory/pitch/frequency';

export default function HarmonicSeriesScreen(): ReactNode {
  const [{ mode, family, selected, playback }, change] = useInputs(harmonicSeriesInputs);
  const { series, toggle } = useHarmonicSeries();
  const partialsTable = usePartialsTable(series, selected, toggle);
  const notation = useNotation();
  const { wide, compact, cramped } = useLayout();
  const selection = series.filter(({ number }) => selected.includes(number));
  const audible = selection.filter(({ hz }) => isAudible(hz));
  const silentCount = selection.length - audible.length;
  const sound = useChordSound('harmonic-series/selected', audible, playback);

  return (
    <ModuleFrame
      moduleId="harmonic-series"
      shareText={() => harmonicSeriesText(series, selection, mode, notation)}
      shareFiles={[musicXmlShare(() => seriesScore(series, selection, mode, notation))]}
      stage={<SeriesStaff series={series} chord={audible} />}
      pinStage={compact && !cramped}
      controls={<SeriesControls />}
      results={!wide && <PartialsBar selection={selection} mode={mode} />}
      rows={partialsTable}
      details={
        <ChordSection
          series={series}
          selection={selection}
          mode={mode}
          family={family}
          onSelect={(numbers) => change({ selected: numbers })}
        />
      }
      aboveActions={silentCount > 0 && <SilentNotice count={silentCount} mode={mode} />}
      actions={
        <>
          <PlayButton
            sound={sound}
            label={`Play selected (${audible.length})`}
            disabled={audible.length === 0}
            flex={2}
          />
          <Button
            label="Clear"
            disabled={selection.length === 0}
            flex={1}
            onPress={() => change({ selected: [] })}
          />
          <OpenTonesButton
            from="harmonic-series"
            tones={selection.length > 0 ? selection : [series[0]]}
            iconOnly={compact}
            flex={0.5}
          />
        </>
      }
    />
  );
}
