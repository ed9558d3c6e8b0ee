import { accept } from '@/src/theory/parse/parsed';
import { tidy } from '@/src/theory/parse/tidy';
import type { TypedField } from './field';

const NONE = 'None';

/** Lets a field be left empty. The stepper and the slider then start from its own initial value. */
export function optionalField<T>(field: TypedField<T>, initial: T | null): TypedField<T | null> {
  const { step, slider } = field;
  return {
    ...field,
    initial,
    // None takes the first preset's place, so that the row keeps its length.
    presets: [NONE, ...field.presets.slice(1)],
    schema: field.schema.nullable(),
    parse: (text, reference) =>
      /^(none)?$/i.test(tidy(text)) ? accept(null) : field.parse(text, reference),
    toLink: (value, reference) => (value === null ? 'none' : field.toLink(value, reference)),
    toText: (value, reference) => (value === null ? '' : field.toText(value, reference)),
    format: (value, reference) => (value === null ? NONE : field.format(value, reference)),
    step:
      step &&
      ((value, direction, reference) =>
        value === null ? field.initial : step(value, direction, reference)),
    slider: slider && {
      ...slider,
      positionOf: (value, reference) => slider.positionOf(value ?? field.initial, reference),
    },
  };
}
