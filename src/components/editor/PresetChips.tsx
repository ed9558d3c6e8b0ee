import type { ReactNode } from 'react';
import type { TypedField } from '@/src/data/fields/field';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { Chip, ChipRow } from '../ui/Chip';

interface Props<T> {
  field: TypedField<T>;
  value: T;
  onChange(value: T): void;
}

/** A field's common values. */
export function PresetChips<T>({ field, value, onChange }: Props<T>): ReactNode {
  const reference = usePitchReference();
  const presets = field.presets.flatMap((text) => {
    const parsed = field.parse(text, reference);
    return parsed.ok ? [{ text, value: parsed.value }] : [];
  });

  return (
    <ChipRow>
      {presets.map((preset) => (
        <Chip
          key={preset.text}
          label={preset.text}
          numeric
          selected={field.toText(preset.value, reference) === field.toText(value, reference)}
          onPress={() => onChange(preset.value)}
        />
      ))}
    </ChipRow>
  );
}
