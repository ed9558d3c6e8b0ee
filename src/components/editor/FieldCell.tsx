import type { ReactNode } from 'react';
import { formatValue } from '@/src/data/fields/formatValue';
import { currentField, type Inputs, type Values } from '@/src/data/inputs';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { useStored } from '@/src/hooks/useStored';
import { openEditor } from '@/src/services/navigation/routes';
import { NoteGlyph } from '../notation/NoteGlyph';
import { ValueCell } from '../ui/ValueGrid';

interface Props<V extends Values> {
  inputs: Inputs<V>;
  /** A typed or choice field. */
  name: keyof V & string;
  /** In place of the field's own, where there is less room. */
  label?: string;
  color?: string;
  flex?: number;
}

/** A cell of the value grid that shows a saved input, and opens its edit sheet. */
export function FieldCell<V extends Values>({
  inputs,
  name,
  label,
  color,
  flex,
}: Props<V>): ReactNode {
  const reference = usePitchReference();
  const values = useStored(inputs);
  const value = values[name];
  const field = currentField(inputs, name, values);
  const option =
    field.kind === 'choice' ? field.options.find((each) => each.value === value) : undefined;

  return (
    <ValueCell
      label={label ?? field.label}
      value={formatValue(field, value, reference)}
      picture={option?.note && <NoteGlyph note={option.note} size={24} color={color} />}
      color={color}
      flex={flex}
      onPress={() => openEditor(inputs, name)}
    />
  );
}
