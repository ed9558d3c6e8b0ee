import type { ReactNode } from 'react';
import { useServices } from '@/src/context/services';
import type { Sound } from '@/src/hooks/useSound';
import type { IntakeState } from '@/src/services/analyses/intake';
import { Button } from '../ui/Button';
import { PlayButton } from '../ui/PlayButton';

/** These buttons take each other's place, so the second of two taps can land on any of them. */
const ONCE = 'Spectrogram action';

interface Props {
  state: IntakeState;
  playback: Sound;
  canPlay: boolean;
  onRecord(): void;
  onImport(): void;
}

export function SpectrogramActions(props: Props): ReactNode {
  const { state, playback, canPlay, onRecord, onImport } = props;
  const { intake } = useServices();

  if (state.phase === 'recording') {
    return (
      <Button
        label="Stop recording"
        icon="stop"
        look="primary"
        flex={1}
        once={ONCE}
        onPress={intake.stopRecording}
      />
    );
  }
  if (state.phase === 'importing') {
    return (
      <Button
        label="Cancel"
        disabled={!state.canCancel}
        flex={1}
        once={ONCE}
        onPress={intake.cancel}
      />
    );
  }
  return (
    <>
      <PlayButton
        sound={playback}
        once={ONCE}
        look={canPlay ? 'primary' : 'secondary'}
        disabled={!canPlay}
        flex={1}
      />
      <Button label="Record" icon="mic-outline" flex={1} once={ONCE} onPress={onRecord} />
      <Button
        label="Import"
        icon="download-outline"
        look={canPlay ? 'secondary' : 'primary'}
        flex={1}
        once={ONCE}
        onPress={onImport}
      />
    </>
  );
}
