import { z } from 'zod';
import { formatDecimal } from '@/src/theory/format';
import {
  formOf,
  INTERVAL_CENTS,
  parseInterval,
  type IntervalForm,
  type WrittenInterval,
} from '@/src/theory/parse/interval';
import { accept, acceptedValue, type Parsed } from '@/src/theory/parse/parsed';
import { isInSteps } from '@/src/theory/parse/steps';
import { clamp, type Range } from '@/src/theory/range';
import type { Option, TypedField } from './field';

type IntervalField = TypedField<WrittenInterval>;

export const INTERVAL_FORMS: Option<IntervalForm>[] = [
  { value: 'name', label: 'Name' },
  { value: 'ratio', label: 'Ratio' },
  { value: 'cents', label: 'Cents' },
];

const SLIDER_CENTS: Range = { min: 0, max: 1200 };
/** In a link a bare number is cents, unless it follows this. */
const RATIO_PREFIX = 'ratio:';

function centsIn(written: WrittenInterval): number {
  return acceptedValue(parseInterval(written)).cents;
}

function writeCents(cents: number): WrittenInterval {
  return { form: 'cents', text: formatDecimal(cents, 3) };
}

function parseWritten(text: string, expected: IntervalForm): Parsed<WrittenInterval> {
  const written = { form: formOf(text, expected), text: text.trim() };
  const interval = parseInterval(written);
  return interval.ok ? accept(written) : interval;
}

/** Its box is empty while the interval stands in another form, but it reads any of the three. */
function intervalField(form: IntervalForm, hint: string, presets: string[]): IntervalField {
  return {
    kind: 'typed',
    label: 'Interval',
    initial: writeCents(700),
    unit: '',
    hint,
    keyboard: form === 'name' ? 'letters' : 'numbers',
    presets,
    schema: z
      .object({ form: z.literal(INTERVAL_FORMS.map(({ value }) => value)), text: z.string() })
      .refine((written) => parseInterval(written).ok),
    parse: (text) => parseWritten(text, form),
    toLink: (written) =>
      formOf(written.text, 'cents') === written.form ? written.text : RATIO_PREFIX + written.text,
    fromLink: (text) =>
      text.startsWith(RATIO_PREFIX)
        ? parseWritten(text.slice(RATIO_PREFIX.length), 'ratio')
        : parseWritten(text, 'cents'),
    toText: (written) => (written.form === form ? written.text : ''),
    format: (written) => acceptedValue(parseInterval(written)).label,
  };
}

/** One value, with an editor for each way of entering it. */
export const intervalFields: Record<IntervalForm, IntervalField> = {
  name: intervalField('name', 'M3, minor sixth or just fifth.', []),
  ratio: intervalField('ratio', '5/4, 7:4 or (3/2)^2 ÷ 2.', ['6/5', '5/4', '11/8', '3/2', '7/4']),
  cents: {
    ...intervalField('cents', 'Or steps, as in 18\\31. A minus goes down from the root.', [
      '316',
      '386',
      '551',
      '700',
      '969',
    ]),
    unit: '¢',
    toText: (written) => (isInSteps(written.text) ? written : writeCents(centsIn(written))).text,
    step(written, direction) {
      const wholeCents = direction > 0 ? Math.floor(centsIn(written)) : Math.ceil(centsIn(written));
      return writeCents(clamp(wholeCents + direction, INTERVAL_CENTS));
    },
    slider: {
      lastPosition: SLIDER_CENTS.max,
      positionOf: (written) => clamp(Math.round(centsIn(written)), SLIDER_CENTS),
      valueAt: writeCents,
    },
  },
};
