import type { ReactNode } from 'react';
import { useServices } from '@/src/context/services';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useReplaceInputs } from '@/src/hooks/useReplaceInputs';
import { showError } from '@/src/services/toasts';
import { accept } from '@/src/theory/parse/parsed';
import { midiToTrack } from '@/src/theory/time/midi/midiToTrack';
import { clickTrackText } from '@/src/theory/time/track/text';
import { Button } from '../ui/Button';

/** Several times a symphony's. */
const MAX_MEGABYTES = 8;

interface Props {
  /** Called just before the file's track takes the place of the present one. */
  onImported?(): void;
}

export function ImportMidiButton({ onImported }: Props): ReactNode {
  const { metronome, sharing } = useServices();
  const replaceInputs = useReplaceInputs('Track replaced');

  async function importMidi(): Promise<void> {
    const file = await sharing.pickFile(MAX_MEGABYTES);
    if (!file) return;
    const rows = file.ok ? midiToTrack(file.value.bytes) : file;
    if (!rows.ok) return showError(rows.message);

    onImported?.();
    metronome.stop();
    const track = clickTrackText(rows.value);
    replaceInputs(metronomeInputs, accept({ track, startBar: 1, loop: null, speed: 100 }));
  }

  return (
    <Button
      label="Import a MIDI file"
      icon="download-outline"
      once="import"
      onPress={() => importMidi().catch(() => showError('Couldn’t open that file. Try again.'))}
    />
  );
}
