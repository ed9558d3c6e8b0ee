import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { PitchListener } from '@/src/services/audio/pitchListener';

export const TRACE_SECONDS = 8;

export interface TracePoint {
  seconds: number;
  /** Null where no pitch was heard. */
  cents: number | null;
}

/** The recent readings. The screen holds them, because turning the iPad remounts their drawing. */
export function useTrace(listener: PitchListener): SharedValue<TracePoint[]> {
  const recent = useSharedValue<TracePoint[]>([]);
  useEffect(
    () =>
      listener.subscribe(({ seconds, rawCents }) =>
        recent.modify((points) => {
          'worklet';
          points.push({ seconds, cents: rawCents });
          while (seconds - points[0].seconds > TRACE_SECONDS) points.shift();
          return points;
        }),
      ),
    [listener, recent],
  );
  return recent;
}
