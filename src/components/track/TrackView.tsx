import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { metronomeViewField } from '@/src/data/fields/trackFields';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { trackPlaythrough } from '@/src/dsp/trackPlaythrough';
import { useMetronomeSound } from '@/src/hooks/metronome/usePlaythrough';
import { useTrack } from '@/src/hooks/track/useTrack';
import { useTrackProgress } from '@/src/hooks/track/useTrackProgress';
import { trackScore } from '@/src/theory/musicxml/trackScore';
import { ModuleFrame } from '../frame/ModuleFrame';
import { musicXmlShare } from '../frame/musicXmlShare';
import { StayAwake } from '../frame/StayAwake';
import { ViewSwitch } from '../frame/ViewSwitch';
import { Button } from '../ui/Button';
import { PlayButton } from '../ui/PlayButton';
import { openRowSheet } from './openRowSheet';
import { PracticeGrid } from './PracticeGrid';
import { trackMidiFile } from './sharing';
import { TrackList } from './TrackList';
import { TrackStage } from './TrackStage';

/** The Metronome's view of a whole piece. */
export function TrackView(): ReactNode {
  const { track, values } = useTrack();
  const progress = useTrackProgress();
  const sound = useMetronomeSound(trackPlaythrough);

  return (
    <ModuleFrame
      moduleId="metronome"
      shareText={() => values.track}
      shareFiles={[
        { format: 'WAV', openSheet: () => router.navigate('/metronome/wav') },
        { format: 'MIDI', make: () => trackMidiFile(values) },
        musicXmlShare(() => trackScore('Click track', track)),
      ]}
      viewSwitch={<ViewSwitch inputs={metronomeInputs} options={metronomeViewField.options} />}
      stage={<TrackStage progress={progress} />}
      pinStage
      controls={<PracticeGrid />}
      list={<TrackList currentRowIndex={progress.bar.rowIndex} />}
      actions={
        <>
          {sound.playing && <StayAwake />}
          <PlayButton sound={sound} flex={3} />
          <Button
            label="Add row"
            icon="add"
            flex={1}
            onPress={() => openRowSheet(track.rows.length)}
          />
          <Button
            label="Text"
            icon="create-outline"
            flex={1}
            onPress={() => router.navigate('/metronome/text')}
          />
        </>
      }
    />
  );
}
