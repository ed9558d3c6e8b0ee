import { appSettings } from '@/src/data/settings';
import type { Notation } from '@/src/theory/pitch/spelledNote';
import { useStored } from './useStored';

export function useNotation(): Notation {
  const { a4Hz, spelling, accidentals } = useStored(appSettings);
  return { a4Hz, spelling, accidentals };
}
