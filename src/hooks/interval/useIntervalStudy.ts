import type { Fraction } from 'fraction.js';
import { intervalInputs, USUAL_ROOT } from '@/src/data/modules/interval';
import { parseInterval, type IntervalForm } from '@/src/theory/parse/interval';
import { acceptedValue } from '@/src/theory/parse/parsed';
import { frequencyToHz } from '@/src/theory/pitch/frequency';
import { studyInterval, type IntervalStudy } from '@/src/theory/pitch/intervalStudy';
import { formatRatio } from '@/src/theory/pitch/ratioText';
import { useHapticTick } from '../useHapticTick';
import { useInputs } from '../useInputs';
import { usePitchReference } from '../usePitchReference';

interface StudiedInterval {
  study: IntervalStudy;
  form: IntervalForm;
  /** What intervals sound from, even with no root set. */
  rootHz: number;
  hasRoot: boolean;
  select(ratio: Fraction): void;
}

export function useIntervalStudy(): StudiedInterval {
  const [{ interval, primeLimit, root, chosenRatio }, change] = useInputs(intervalInputs);
  const { a4Hz } = usePitchReference();
  const tick = useHapticTick();

  function select(ratio: Fraction): void {
    tick();
    change({ chosenRatio: formatRatio(ratio) });
  }

  return {
    study: studyInterval(acceptedValue(parseInterval(interval)), primeLimit, chosenRatio),
    form: interval.form,
    rootHz: frequencyToHz(root ?? USUAL_ROOT, a4Hz),
    hasRoot: root !== null,
    select,
  };
}
