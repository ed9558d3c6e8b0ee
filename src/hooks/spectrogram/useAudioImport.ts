import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { showError } from '@/src/components/ui/Toasts';
import { useServices } from '@/src/context/services';
import { EXAMPLE, savedAnalyses } from '@/src/data/analyses';
import { spectrogramInputs } from '@/src/data/modules/spectrogram';
import {
  importAudio,
  type AudioSource,
  type ImportProgress,
  type ImportResult,
} from '@/src/services/analyses/importAudio';
import { exampleFile, pickedFile } from '@/src/services/analyses/sources';
import { recording } from '@/src/services/analyses/takes';
import type { TakeStatus } from '@/src/services/analyses/tapeDeck';
import { MIC_FAILURE } from '@/src/services/audio/micControl';
import { useInputs } from '../useInputs';
import { useStored } from '../useStored';

export type Activity =
  | { kind: 'idle' }
  | { kind: 'recording'; seconds: number; levelDb: SharedValue<number> }
  | ({ kind: 'importing'; cancel?(): void } & ImportProgress);

export interface AudioImport {
  activity: Activity;
  micDenied: boolean;
  importFile(): void;
  record(): void;
}

const IDLE: Activity = { kind: 'idle' };
const TAKE_KEPT = 'The recording is kept, and is added when Sesqui next starts.';

/** Brings in one sound at a time, and opens it. */
export function useAudioImport(): AudioImport {
  const services = useServices();
  const navigation = useNavigation();
  const analyses = useStored(savedAnalyses);
  const [{ analysis: currentId }, change] = useInputs(spectrogramInputs);
  const [activity, setActivity] = useState(IDLE);
  const [micDenied, setMicDenied] = useState(false);
  const levelDb = useSharedValue(-Infinity);
  const running = useRef<{ cancel?(): void }>(null);

  function finish({ id, keptPath }: AudioSource, result: ImportResult): void {
    if (result?.ok) {
      change({ analysis: id });
      setMicDenied(false);
    } else {
      const isKept = keptPath !== undefined && services.audioFiles.open(keptPath) !== null;
      if (result) showError(isKept ? `${result.message} ${TAKE_KEPT}` : result.message);
      // Left open, the example would be imported again at once.
      if (id === EXAMPLE.id) change({ analysis: null });
    }
    running.current = null;
    setActivity(IDLE);
  }

  function run(source: AudioSource): void {
    if (running.current) return;
    const control = new AbortController();
    // A take cannot be made again, so nothing cancels its import, not even leaving the screen.
    const cancel = source.type === 'mic' ? undefined : () => control.abort();
    running.current = { cancel };
    services.audio.stop();
    importAudio(services, source, {
      signal: control.signal,
      onProgress: (progress) => setActivity({ kind: 'importing', cancel, ...progress }),
    }).then((result) => finish(source, result));
  }

  function showTake(status: Omit<TakeStatus, 'isRecording'>): void {
    levelDb.set(status.levelDb);
    const seconds = Math.floor(status.elapsedMs / 1000);
    setActivity((shown) =>
      shown.kind === 'recording' && shown.seconds === seconds
        ? shown
        : { kind: 'recording', seconds, levelDb },
    );
  }

  function recordIfAllowed(isAllowed: boolean): void {
    setMicDenied(!isAllowed);
    if (!isAllowed || running.current || !navigation.isFocused()) return;
    showTake({ elapsedMs: 0, levelDb: -Infinity });
    run(recording(services, showTake));
  }

  const needsExample = currentId === EXAMPLE.id && !analyses.some(({ id }) => id === EXAMPLE.id);
  const importExample = useEffectEvent(() => run(exampleFile(services)));
  useEffect(() => {
    if (needsExample && activity === IDLE) importExample();
  }, [needsExample, activity]);

  useEffect(() => () => running.current?.cancel?.(), []);

  return {
    activity,
    micDenied,
    importFile: () => run(pickedFile(services)),
    record: () =>
      services.tapeDeck.requestPermission().then(recordIfAllowed, () => showError(MIC_FAILURE)),
  };
}
