import type { PitchReference } from '@/src/theory/pitch/names';
import { formatValue } from './fields/formatValue';
import { currentField, type Inputs, type Values } from './inputs';

/** A module's inputs in a line. @example '5:4 inside 3:2 · ♩ = 60 · 2000 ms' */
export function summarizeInputs(inputs: Inputs, values: Values, reference: PitchReference): string {
  const shown = (name: string): string =>
    formatValue(currentField(inputs, name, values), values[name], reference);
  return (inputs.summary?.(values, shown) ?? []).filter(Boolean).join(' · ');
}
