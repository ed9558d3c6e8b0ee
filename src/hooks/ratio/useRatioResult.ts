import type { Fraction } from 'fraction.js';
import { ratioInputs, type RatioForm } from '@/src/data/modules/ratio';
import { acceptedValue } from '@/src/theory/parse/parsed';
import { evaluateExpression, type Calculation } from '@/src/theory/parse/ratio';
import { lowerByOctaves, type PrimePower } from '@/src/theory/pitch/factors';
import { frequencyToHz } from '@/src/theory/pitch/frequency';
import { centsOf, octaveReduce, octavesIn, transposeHz } from '@/src/theory/pitch/ratio';
import { usePitchReference } from '../usePitchReference';
import { useStored } from '../useStored';

export interface RatioResult {
  expression: string;
  calculation: Calculation;
  forms: Record<RatioForm, Fraction>;
  /** The chosen form, which the fields below describe. */
  form: RatioForm;
  ratio: Fraction;
  cents: number;
  primeFactors: PrimePower[] | null;
  rootHz: number;
  otherHz: number;
}

/** What the last good expression comes to. */
export function useRatioResult(): RatioResult {
  const { expression, form, root } = useStored(ratioInputs);
  const rootHz = frequencyToHz(root, usePitchReference().a4Hz);
  const calculation = acceptedValue(evaluateExpression(expression));
  const forms = { full: calculation.ratio, reduced: octaveReduce(calculation.ratio) };
  const octaves = form === 'reduced' ? octavesIn(forms.full) : 0;
  return {
    expression,
    calculation,
    forms,
    form,
    ratio: forms[form],
    cents: centsOf(forms[form]),
    primeFactors: calculation.primeFactors && lowerByOctaves(calculation.primeFactors, octaves),
    rootHz,
    otherHz: transposeHz(rootHz, forms[form]),
  };
}
