import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Heard, PitchListener } from '@/src/services/audio/pitchListener';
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

  useEffect(() => {
    function show({ hz, ...heard }: Heard): void {
      const reading = hz === null ? null : readTuner(hz, setup);
      motion.set({ ...heard, cents: reading?.cents ?? 0, inTune: reading?.inTune ?? false });
    }
    // A new setup moves the last note's target, even with the microphone off.
    show(listener.latest());
    return listener.subscribe(show);
  }, [listener, setup, motion]);

  return motion;
}
