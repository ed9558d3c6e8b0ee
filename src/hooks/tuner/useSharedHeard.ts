import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Heard, PitchListener } from '@/src/services/audio/pitchListener';

/** Passes each reading to the UI thread for a drawing, without a React render. */
export function useSharedHeard<Value>(
  listener: PitchListener,
  select: (heard: Heard) => Value,
): SharedValue<Value> {
  const shared = useSharedValue(select(listener.latest()));
  useEffect(
    () => listener.subscribe((heard) => shared.set(select(heard))),
    [listener, select, shared],
  );
  return shared;
}
