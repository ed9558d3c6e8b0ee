import { useRef, type ReactNode } from 'react';
import { useServices } from '@/src/context/services';
import type { Sound } from '@/src/hooks/useSound';
import type { IntakeState } from '@/src/services/analyses/intake';
import { Button } from '../ui/Button';
import { PlayButton } from '../ui/PlayButton';

const DOUBLE_TAP_MS = 400;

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
  const lastSwapMs = useRef(-Infinity);

  function tap(action: () => void): void {
    if (performance.now() - lastSwapMs.current > DOUBLE_TAP_MS) action();
  }

  /** For a button that gives way to others, on one of which the second of two taps would land. */
  function tapAndSwap(action: () => void): void {
    tap(() => {
      lastSwapMs.current = performance.now();
      action();
    });
  }

  if (state.phase === 'recording') {
    return (
      <Button
        label="Stop recording"
        icon="stop"
        look="primary"
        flex={1}
        onPress={() => tapAndSwap(intake.stopRecording)}
      />
    );
  }
  if (state.phase === 'importing') {
    return (
      <Button
        label="Cancel"
        disabled={!state.canCancel}
        flex={1}
        onPress={() => tapAndSwap(intake.cancel)}
      />
    );
  }
  return (
    <>
      <PlayButton
        sound={{ ...playback, toggle: () => tap(playback.toggle) }}
        look={canPlay ? 'primary' : 'secondary'}
        disabled={!canPlay}
        flex={1}
      />
      <Button label="Record" icon="mic-outline" flex={1} onPress={() => tapAndSwap(onRecord)} />
      <Button
        label="Import"
        icon="download-outline"
        look={canPlay ? 'secondary' : 'primary'}
        flex={1}
        onPress={() => tap(onImport)}
      />
    </>
  );
}
