import type { ReactNode } from 'react';
import { metronomeViewField } from '@/src/data/fields/trackFields';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useMetronome } from '@/src/hooks/metronome/useMetronome';
import { openNameSheet } from '@/src/services/navigation/routes';
import { BPM_RANGE, inRange } from '@/src/theory/range';
import { quarterBpm } from '@/src/theory/time/metronome';
import { ModuleFrame } from '../frame/ModuleFrame';
import { OpenTempoButton } from '../frame/OpenTempoButton';
import { StayAwake } from '../frame/StayAwake';
import { ViewSwitch } from '../frame/ViewSwitch';
import { SavedSection } from '../saved/SavedSection';
import { Button } from '../ui/Button';
import { Inset } from '../ui/Inset';
import { PlayButton } from '../ui/PlayButton';
import { MetronomeParameters } from './MetronomeParameters';
import { MetronomeStage } from './MetronomeStage';
import { RampSection } from './RampSection';
import { metronomeMidiFile, metronomeText } from './sharing';
import { Timing } from './Timing';

/** The Metronome's view of one meter. */
export function SteadyView(): ReactNode {
  const metronome = useMetronome();
  const bpm = quarterBpm(metronome.bpm, metronome.setup.beatUnit);

  return (
    <ModuleFrame
      moduleId="metronome"
      shareText={() => metronomeText(metronome.setup)}
      shareFiles={[{ format: 'MIDI', make: () => metronomeMidiFile(metronome.setup) }]}
      viewSwitch={<ViewSwitch inputs={metronomeInputs} options={metronomeViewField.options} />}
      stage={<MetronomeStage metronome={metronome} />}
      controls={
        <>
          <MetronomeParameters />
          <RampSection bpm={metronome.bpm} />
        </>
      }
      details={
        <>
          <SavedSection moduleId="metronome" />
          <Timing metronome={metronome} />
          <Inset>
            <OpenTempoButton from="metronome" bpm={bpm} disabled={!inRange(bpm, BPM_RANGE)} />
          </Inset>
        </>
      }
      actions={
        <>
          {metronome.sound.playing && <StayAwake />}
          <PlayButton sound={metronome.sound} flex={4} />
          <Button
            label="Save"
            icon="bookmark-outline"
            flex={1}
            onPress={() => openNameSheet('metronome')}
          />
        </>
      }
    />
  );
}
