import { appSettings } from '@/src/data/settings';
import type { Notation } from '@/src/theory/pitch/spelledNote';
import { useStored } from './useStored';

/** From Settings, but for a module's own A4 if it has one. */
export function useNotation(ownA4Hz?: number): Notation {
  const { a4Hz, spelling, accidentals } = useStored(appSettings);
  return { a4Hz: ownA4Hz ?? a4Hz, spelling, accidentals };
}
