import type { Fraction } from 'fraction.js';
import { acceptedValue } from '../parse/parsed';
import { evaluateExpression, type Stack } from '../parse/ratio';
import { lowerByOctaves, type PrimePower } from './factors';
import { formatHz, frequencyToHz, isAudible, type Frequency } from './frequency';
import { nameAndCents } from './names';
import { centsOf, octaveReduce, octavesIn, transposeHz } from './ratio';
import { noteFrom, type Notation, type SpelledNote } from './spelledNote';
import { spellFrequency, type SpelledPitch } from './spelledPitch';

export type RatioForm = 'full' | 'reduced';

export interface RatioResult {
  expression: string;
  stack: Stack | null;
  forms: Record<RatioForm, Fraction>;
  /** The chosen form, which the fields below describe. */
  form: RatioForm;
  ratio: Fraction;
  cents: number;
  primeFactors: PrimePower[] | null;
  root: SpelledPitch;
  rootHz: number;
  /** Where the ratio leads from the root. */
  note: SpelledNote;
}

/** The expression must be one that has a result. */
export function ratioResult(
  expression: string,
  form: RatioForm,
  root: Frequency,
  notation: Notation,
): RatioResult {
  const calculation = acceptedValue(evaluateExpression(expression));
  const forms = { full: calculation.ratio, reduced: octaveReduce(calculation.ratio) };
  const octaves = form === 'reduced' ? octavesIn(forms.full) : 0;
  const cents = centsOf(forms[form]);
  const primeFactors =
    calculation.primeFactors && lowerByOctaves(calculation.primeFactors, octaves);
  return {
    expression,
    stack: calculation.stack,
    forms,
    form,
    ratio: forms[form],
    cents,
    primeFactors,
    root: spellFrequency(root, notation),
    rootHz: frequencyToHz(root, notation.a4Hz),
    note: noteFrom(root, { cents, factors: primeFactors }, notation),
  };
}

/** Its two notes, or what would bring them within hearing. */
export function describeSound({ rootHz, note, forms }: RatioResult): string {
  if (!isAudible(rootHz)) return 'Beyond hearing. Choose a higher root to play it.';
  if (isAudible(note.hz))
    return `Sounds ${formatHz(rootHz)} Hz and ${formatHz(note.hz)} Hz, ${nameAndCents(note.written, 1)}.`;
  const remedy = isAudible(transposeHz(rootHz, forms.reduced)) ? 'Octave-reduced' : 'a lower root';
  return `Beyond hearing. Choose ${remedy} to play it.`;
}
