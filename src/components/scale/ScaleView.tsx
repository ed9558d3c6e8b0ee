import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { intervalInputs } from '@/src/data/modules/interval';
import { intervalViewField } from '@/src/data/modules/intervalScale';
import { useScale } from '@/src/hooks/scale/useScale';
import { useScaleSounds } from '@/src/hooks/scale/useScaleSounds';
import { useLayout } from '@/src/hooks/useLayout';
import { useNotation } from '@/src/hooks/useNotation';
import { formatHz } from '@/src/theory/pitch/frequency';
import { noteAt } from '@/src/theory/pitch/spelledNote';
import { degreeLabel, periodOf } from '@/src/theory/scale/scale';
import { ModuleFrame } from '../frame/ModuleFrame';
import { OpenInButton } from '../frame/OpenInButton';
import { ViewSwitch } from '../frame/ViewSwitch';
import { Button } from '../ui/Button';
import { PlayButton } from '../ui/PlayButton';
import { SectionBar } from '../ui/SectionBar';
import { degreeRows } from './degreeRows';
import { ScaleParameters } from './ScaleParameters';
import { ScaleSources } from './ScaleSources';
import { ScaleStage } from './ScaleStage';
import { SelectedDegree } from './SelectedDegree';
import { keyboardMapFile, scalaFile, scaleText } from './sharing';

/** Interval & Tuning's view of a whole scale. */
export function ScaleView(): ReactNode {
  const { title, degrees, root, rootHz, selectedNumber, select } = useScale();
  const { drone, wholeScale, reachedNumber, playDegree } = useScaleSounds(degrees, rootHz);
  const notation = useNotation();
  const { wide, compact, cramped, stageWidth } = useLayout();
  const litNumber = reachedNumber ?? selectedNumber;
  const countAndPeriod = `${degrees.length} · repeats at ${degreeLabel(periodOf(degrees))}`;

  function pick(number: number): void {
    playDegree(number);
    if (number > 0) select(number);
  }

  return (
    <ModuleFrame
      moduleId="interval"
      shareText={() => scaleText(title, degrees, root, notation)}
      shareFiles={[
        { format: 'Scala scale', make: () => scalaFile(title, degrees) },
        {
          format: 'Scala keyboard map',
          make: () => keyboardMapFile(title, degrees, rootHz, notation.a4Hz),
        },
      ]}
      viewSwitch={<ViewSwitch inputs={intervalInputs} options={intervalViewField.options} />}
      stage={
        <ScaleStage
          title={title}
          degrees={degrees}
          root={root}
          litNumber={litNumber}
          onPick={pick}
        />
      }
      pinStage
      controls={<ScaleParameters degrees={degrees} rootHz={rootHz} drone={drone} />}
      results={<SectionBar title="Degrees" note={wide ? 'Tap one to hear it' : countAndPeriod} />}
      rows={degreeRows({ degrees, root, notation, width: stageWidth, litNumber, onPick: pick })}
      details={
        !compact && (
          <>
            <ScaleSources />
            <SelectedDegree />
          </>
        )
      }
      actions={
        <>
          <PlayButton sound={wholeScale} label="Play scale" flex={2} />
          {!wide && (
            <Button
              label="Edit"
              icon="create-outline"
              flex={1}
              onPress={() => router.navigate('/interval/edit-scale')}
            />
          )}
          <OpenInButton
            from="interval"
            kind="scale"
            value={String(rootHz)}
            pitches={[noteAt(root, notation).unrounded]}
            summary={`${title}, from ${formatHz(rootHz)} Hz`}
            iconOnly={cramped}
            flex={1}
          />
        </>
      }
    />
  );
}
