import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { Metronome } from '@/src/hooks/metronome/useMetronome';
import { useSharing } from '@/src/hooks/useSharing';
import { BPM_RANGE, inRange } from '@/src/theory/range';
import { quarterBpm } from '@/src/theory/time/metronome';
import { OpenTempoButton } from '../frame/OpenTempoButton';
import { Button } from '../ui/Button';
import { Inset } from '../ui/Inset';
import { metronomeMidiFile } from './midiFile';

interface Props {
  metronome: Metronome;
}

export function ExportButtons({ metronome: { setup, bpm } }: Props): ReactNode {
  const { shareFile } = useSharing();
  const quarters = quarterBpm(bpm, setup.beatUnit);

  function exportMidi(tap: GestureResponderEvent): void {
    const { name, bytes } = metronomeMidiFile(setup);
    shareFile(name, bytes, tap);
  }

  return (
    <Inset row>
      <Button label="Export MIDI" icon="musical-notes-outline" flex={1} onPress={exportMidi} />
      <OpenTempoButton
        from="metronome"
        bpm={quarters}
        disabled={!inRange(quarters, BPM_RANGE)}
        flex={1}
      />
    </Inset>
  );
}
