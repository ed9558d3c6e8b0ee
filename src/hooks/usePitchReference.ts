import { appSettings } from '@/src/data/settings';
import type { PitchReference } from '@/src/theory/pitch/names';
import { useStored } from './useStored';

export function usePitchReference(): PitchReference {
  const { a4Hz, spelling } = useStored(appSettings);
  return { a4Hz, spelling };
}
