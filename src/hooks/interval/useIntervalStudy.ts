import type { Fraction } from 'fraction.js';
import { intervalInputs, USUAL_ROOT } from '@/src/data/modules/interval';
import { parseInterval, type IntervalForm } from '@/src/theory/parse/interval';
import { acceptedValue } from '@/src/theory/parse/parsed';
import { frequencyToHz } from '@/src/theory/pitch/frequency';
import {
  intervalNotes,
  studyInterval,
  type IntervalNotes,
  type IntervalStudy,
} from '@/src/theory/pitch/intervalStudy';
import { formatRatio } from '@/src/theory/pitch/ratioText';
import { useHapticTick } from '../useHapticTick';
import { useInputs } from '../useInputs';
import { useNotation } from '../useNotation';

interface StudiedInterval {
  study: IntervalStudy;
  form: IntervalForm;
  /** What intervals sound from, even with no root set. */
  rootHz: number;
  /** Null with no root set. */
  notes: IntervalNotes | null;
  select(ratio: Fraction): void;
}

export function useIntervalStudy(): StudiedInterval {
  const [{ interval, primeLimit, root, chosenRatio }, change] = useInputs(intervalInputs);
  const notation = useNotation();
  const tick = useHapticTick();

  function select(ratio: Fraction): void {
    tick();
    change({ chosenRatio: formatRatio(ratio) });
  }

  const study = studyInterval(acceptedValue(parseInterval(interval)), primeLimit, chosenRatio);
  return {
    study,
    form: interval.form,
    rootHz: frequencyToHz(root ?? USUAL_ROOT, notation.a4Hz),
    notes: root === null ? null : intervalNotes(study, root, notation),
    select,
  };
}
