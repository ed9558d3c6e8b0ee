import { tunerInputs } from '@/src/data/modules/tuner';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import { spelledName } from '@/src/theory/pitch/names';
import { spellRepeat } from '@/src/theory/scale/degreeNote';
import { scaleTarget, type ScaleTargets } from '@/src/theory/scale/scaleTargets';
import { useNotation } from '../useNotation';
import { useStored } from '../useStored';
import { useHeard } from './useHeard';

/** Null without a scale. @example 'Degree 4, near A♭4' */
export function useHeardDegree(listener: PitchListener, scale: ScaleTargets | null): string | null {
  const { scaleRoot, a4Hz } = useStored(tunerInputs);
  const notation = { ...useNotation(), a4Hz };
  const scaleIndex = useHeard(listener, ({ reading }) => reading?.scaleIndex ?? 0);
  if (!scale) return null;

  const { degree, degreeNumber, hz } = scaleTarget(scale, scaleIndex);
  const title = degreeNumber === 0 ? 'Root' : `Degree ${degreeNumber}`;
  return `${title}, near ${spelledName(spellRepeat(scaleRoot, degree, hz, notation))}`;
}
