import { modulationRun, type ModulationStep } from '@/src/theory/time/modulationTrack';
import type { ClickSequence } from './clickSequence';
import { trackSequence } from './trackSequence';

/** A place counts seconds, which is what the drawings follow. */
export function modulationSequence(steps: readonly ModulationStep[]): ClickSequence {
  return {
    ...trackSequence(modulationRun(steps), 'wood'),
    placeAt: (seconds) => seconds,
    secondsAt: (place) => place,
  };
}
