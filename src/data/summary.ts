import type { PitchReference } from '@/src/theory/pitch/names';
import type { Field } from './fields/field';
import { currentField, type Inputs, type Values } from './inputs';

function formatValue(field: Field<unknown>, value: unknown, reference: PitchReference): string {
  switch (field.kind) {
    case 'typed':
      return field.format(value, reference);
    case 'choice':
      return field.options.find((option) => option.value === value)?.label ?? '';
    case 'list':
      return (value as unknown[]).map((item) => field.item.format(item, reference)).join(', ');
    case 'custom':
      return field.toLink(value, reference);
  }
}

/** A module's inputs in a line. @example '5:4 inside 3:2 · ♩ = 60 · 2000 ms' */
export function summarizeInputs(inputs: Inputs, values: Values, reference: PitchReference): string {
  const shown = (name: string): string =>
    formatValue(currentField(inputs, name, values), values[name], reference);
  return (inputs.summary?.(values, shown) ?? []).filter(Boolean).join(' · ');
}
