import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/src/context/services';
import type { MicStatus } from '@/src/services/audio/audioEngine';
import { createPitchListener, type PitchListener } from '@/src/services/audio/pitchListener';
import type { TunerSetup } from '@/src/theory/pitch/tunerReading';

interface TunerMic {
  status: MicStatus;
  /** On, or on its way. */
  inUse: boolean;
  listener: PitchListener;
  toggle(): void;
}

export function useTunerMic(setup: TunerSetup): TunerMic {
  const { audio } = useServices();
  const [listener] = useState(() => createPitchListener(audio, setup));
  const status = useSyncExternalStore(audio.subscribe, audio.micStatus);
  const inUse = status === 'on' || status === 'starting';

  useEffect(() => listener.aimAt(setup), [listener, setup]);

  useEffect(() => {
    if (!inUse) listener.hush();
  }, [inUse, listener]);

  useEffect(() => {
    // Not on 'inactive', which the permission prompt causes.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') audio.stopMic();
    });
    return () => subscription.remove();
  }, [audio]);

  return {
    status,
    inUse,
    listener,
    toggle: () => (inUse ? audio.stopMic() : audio.startMic(listener.hear)),
  };
}
