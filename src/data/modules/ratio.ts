import { z } from 'zod';
import { accept, type Parsed } from '@/src/theory/parse/parsed';
import { evaluateRatio } from '@/src/theory/parse/ratio';
import { describeSound, ratioResult, type RatioForm } from '@/src/theory/pitch/ratioResult';
import { inSemitones } from '@/src/theory/pitch/spelledNote';
import { choiceField } from '../fields/choiceField';
import { customField } from '../fields/customField';
import type { CustomField } from '../fields/field';
import { frequencyField } from '../fields/pitchFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

export const TWELVE_FIFTHS = '(3/2)^12 ÷ 2^7';
const MAX_RECENT = 12;

/** Recent, with this expression at its top. */
export function withRecent(recent: string[], expression: string): string[] {
  return [...new Set([expression.trim(), ...recent])].slice(0, MAX_RECENT);
}

const expressionSchema = z.string().refine((text) => evaluateRatio(text).ok);

export function parseExpression(text: string): Parsed<string> {
  const ratio = evaluateRatio(text);
  return ratio.ok ? accept(text.trim()) : ratio;
}

const expressionField: CustomField<string> = {
  ...customField('Expression', expressionSchema, '3/2 × 5/4'),
  parse: parseExpression,
  toLink: String,
};

export const formField = choiceField<RatioForm>({
  label: 'Form',
  initial: 'full',
  options: [
    { value: 'full', label: 'Full register' },
    { value: 'reduced', label: 'Octave-reduced' },
  ],
});

export const ratioInputs = moduleInputs(
  'ratio',
  {
    expression: expressionField,
    form: formField,
    root: {
      ...frequencyField('Root', { midi: 57, cents: 0, alteration: 0 }),
      help: 'The note that the ratio is played and spelled from.',
    },
    recent: customField('Recent', z.array(expressionSchema).max(MAX_RECENT), []),
  },
  {
    // A ratio that arrives by link is shown as it was sent.
    rewriteParams: (params) => ('expression' in params ? { form: 'full', ...params } : params),
    portable: ({ recent, ...calculation }) => calculation,
    summary: ({ expression, form }, shown) => [
      expression,
      form === 'reduced' && 'octave-reduced',
      `from ${shown('root')}`,
    ],
    result: ({ expression, form, root }, reference) =>
      describeSound(ratioResult(expression, form, root, inSemitones(reference))),
  },
);

export const ratioGuide: Guide = {
  answers: 'What do stacked just intervals come to, exactly?',
  formula: 'cents = 1200 × log₂(ratio)',
  tips: [
    'Multiply to go up by an interval, and divide to go down. A power, from −24 to 24, stacks it.',
    'A power binds first: 3/2^2 is 3/4, and (3/2)^2 is 9/4.',
    'The note beside the root is where the ratio leads. To write it in microtones, choose Accidentals in Settings.',
    'Tap Full register or Octave-reduced to choose which one you hear and copy. The = key keeps an expression in Recent.',
  ],
  example: {
    text: 'Four pure fifths, from a viola’s C to a violin’s E, overshoot the 5th harmonic by the syntonic comma, 81/80.',
    params: { expression: '(3/2)^4 ÷ 5' },
  },
};
