import { intervalInputs } from '@/src/data/modules/interval';
import { degreesIn, scaleTitle } from '@/src/data/scaleSetup';
import { frequencyToHz, type Frequency } from '@/src/theory/pitch/frequency';
import { degreesText, type Degree } from '@/src/theory/scale/scale';
import { useInputs } from '../useInputs';
import { usePitchReference } from '../usePitchReference';

interface OpenScale {
  title: string;
  degrees: Degree[];
  root: Frequency;
  rootHz: number;
  /** The first degree is number 1. */
  selectedNumber: number;
  select(number: number): void;
  replaceSelected(degree: Degree): void;
  /** Missing while the scale has only one degree. */
  removeSelected?(): void;
}

/** The scale of Interval & Tuning. */
export function useScale(): OpenScale {
  const [{ scaleName, degrees: text, scaleRoot, selectedDegree }, change] =
    useInputs(intervalInputs);
  const { a4Hz } = usePitchReference();
  const degrees = degreesIn(text);
  const selectedNumber = Math.min(selectedDegree, degrees.length);

  function putInPlaceOfSelected(replacement: Degree[]): void {
    const before = degrees.slice(0, selectedNumber - 1);
    change({ degrees: degreesText([...before, ...replacement, ...degrees.slice(selectedNumber)]) });
  }

  return {
    title: scaleTitle({ scaleName, degrees: text, scaleRoot }),
    degrees,
    root: scaleRoot,
    rootHz: frequencyToHz(scaleRoot, a4Hz),
    selectedNumber,
    select: (number) => change({ selectedDegree: number }),
    replaceSelected: (degree) => putInPlaceOfSelected([degree]),
    removeSelected: degrees.length > 1 ? () => putInPlaceOfSelected([]) : undefined,
  };
}
