import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import { readTuner, type TunerSetup } from '@/src/theory/pitch/tunerReading';

export interface TunerMotion {
  cents: number;
  inTune: boolean;
  live: boolean;
  levelDb: number;
  seconds: number;
}

/** Each reading, passed to the UI thread for the drawings without a React render. */
export function useTunerMotion(
  listener: PitchListener,
  setup: TunerSetup,
): SharedValue<TunerMotion> {
  const motion = useSharedValue<TunerMotion>({
    cents: 0,
    inTune: false,
    live: false,
    levelDb: -Infinity,
    seconds: 0,
  });

  useEffect(
    () =>
      listener.subscribe(({ hz, ...heard }) => {
        const reading = hz === null ? null : readTuner(hz, setup);
        motion.set({ ...heard, cents: reading?.cents ?? 0, inTune: reading?.inTune ?? false });
      }),
    [listener, setup, motion],
  );

  return motion;
}
