import type { ReactNode } from 'react';
import { useServices } from '@/src/context/services';
import type { AudioImport } from '@/src/hooks/spectrogram/useAudioImport';
import type { Sound } from '@/src/hooks/useSound';
import { Button } from '../ui/Button';
import { PlayButton } from '../ui/PlayButton';

interface Props {
  audioImport: AudioImport;
  playback: Sound;
  canPlay: boolean;
}

export function SpectrogramActions({ audioImport, playback, canPlay }: Props): ReactNode {
  const { audio } = useServices();
  const { activity, record, importFile } = audioImport;

  if (activity.kind === 'recording') {
    return (
      <Button label="Stop recording" icon="stop" look="primary" flex={1} onPress={audio.stop} />
    );
  }
  if (activity.kind === 'importing') {
    const { cancel } = activity;
    return <Button label="Cancel" disabled={!cancel} flex={1} onPress={() => cancel?.()} />;
  }
  return (
    <>
      <PlayButton
        sound={playback}
        look={canPlay ? 'primary' : 'secondary'}
        disabled={!canPlay}
        flex={1}
      />
      <Button label="Record" icon="mic-outline" flex={1} onPress={record} />
      <Button
        label="Import"
        icon="download-outline"
        look={canPlay ? 'secondary' : 'primary'}
        flex={1}
        onPress={importFile}
      />
    </>
  );
}
