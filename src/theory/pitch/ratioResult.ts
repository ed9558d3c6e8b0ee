import type { Fraction } from 'fraction.js';
import { acceptedValue } from '../parse/parsed';
import { evaluateExpression, type Calculation } from '../parse/ratio';
import { lowerByOctaves, type PrimePower } from './factors';
import { formatHz, isAudible } from './frequency';
import { centsOf, octaveReduce, octavesIn, transposeHz } from './ratio';

export type RatioForm = 'full' | 'reduced';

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

/** The expression must be one that has a result. */
export function ratioResult(expression: string, form: RatioForm, rootHz: number): RatioResult {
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

/** Its two notes, or what would bring them within hearing. */
export function describeSound({ rootHz, otherHz, forms }: RatioResult): string {
  if (!isAudible(rootHz)) return 'Beyond hearing. Choose a higher root to play it.';
  if (isAudible(otherHz)) return `Sounds ${formatHz(rootHz)} Hz and ${formatHz(otherHz)} Hz.`;
  const remedy = isAudible(transposeHz(rootHz, forms.reduced)) ? 'Octave-reduced' : 'a lower root';
  return `Beyond hearing. Choose ${remedy} to play it.`;
}
