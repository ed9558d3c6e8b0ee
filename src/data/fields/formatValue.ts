import type { PitchReference } from '@/src/theory/pitch/names';
import type { Field } from './field';

/** As a cell or a row shows it. */
export function formatValue(
  field: Field<unknown>,
  value: unknown,
  reference: PitchReference,
): string {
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
