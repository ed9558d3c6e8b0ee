import type { SharedValue } from 'react-native-reanimated';
import type { Heard, PitchListener } from '@/src/services/audio/pitchListener';
import { useSharedHeard } from './useSharedHeard';

/** What moves the needle, the strobe and the input level. */
export interface TunerMotion {
  cents: number;
  inTune: boolean;
  live: boolean;
  levelDb: number;
}

function motionOf({ reading, live, levelDb }: Heard): TunerMotion {
  return { cents: reading?.cents ?? 0, inTune: reading?.inTune ?? false, live, levelDb };
}

export function useTunerMotion(listener: PitchListener): SharedValue<TunerMotion> {
  return useSharedHeard(listener, motionOf);
}
