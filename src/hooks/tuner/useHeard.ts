import { useSyncExternalStore } from 'react';
import type { Heard, PitchListener } from '@/src/services/audio/pitchListener';

/** One fact about what is heard. It causes a render when it changes, not at each reading. */
export function useHeard<Fact extends string | number | boolean | null | undefined>(
  listener: PitchListener,
  select: (heard: Heard) => Fact,
): Fact {
  return useSyncExternalStore(listener.subscribe, () => select(listener.latest()));
}
