import type { ReactNode } from 'react';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { StayAwake } from '@/src/components/frame/StayAwake';
import { ExportButtons } from '@/src/components/metronome/ExportButtons';
import { MetronomeParameters } from '@/src/components/metronome/MetronomeParameters';
import { MetronomeStage } from '@/src/components/metronome/MetronomeStage';
import { metronomeMidiFile } from '@/src/components/metronome/midiFile';
import { RampSection } from '@/src/components/metronome/RampSection';
import { metronomeText } from '@/src/components/metronome/shareText';
import { Timing } from '@/src/components/metronome/Timing';
import { openNameSheet } from '@/src/components/navigation/routes';
import { SavedSection } from '@/src/components/saved/SavedSection';
import { Button } from '@/src/components/ui/Button';
import { PlayButton } from '@/src/components/ui/PlayButton';
import { useMetronome } from '@/src/hooks/metronome/useMetronome';

export default function MetronomeScreen(): ReactNode {
  const metronome = useMetronome();

  return (
    <ModuleFrame
      moduleId="metronome"
      shareText={() => metronomeText(metronome.setup)}
      shareFiles={[{ format: 'MIDI', make: () => metronomeMidiFile(metronome.setup) }]}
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
          <ExportButtons metronome={metronome} />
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
