import type { ReactNode } from 'react';
import type { EditableField } from '@/src/data/fields/field';
import { Hint } from '../ui/Hint';
import { Sheet } from '../ui/Sheet';
import { ChoiceList } from './ChoiceList';
import { TypedEditor } from './TypedEditor';

interface Props<T> {
  field: EditableField<T>;
  value: T;
  /** `text` is what was typed, if the value was. */
  onChange(value: T, text?: string): void;
  /** What a value leads to, for the result line. */
  preview?(value: T, text?: string): string | undefined;
  /** For an item that its list can spare: offers Remove in place of Reset. */
  onRemove?(): void;
}

export function FieldSheet<T>({ field, value, onChange, preview, onRemove }: Props<T>): ReactNode {
  const leading = onRemove
    ? { label: 'Remove', onPress: onRemove }
    : { label: 'Reset', onPress: () => onChange(field.initial) };
  return (
    <Sheet title={field.label} leading={leading}>
      {field.kind === 'typed' ? (
        <TypedEditor field={field} value={value} preview={preview} onChange={onChange} />
      ) : (
        <ChoiceList options={field.options} value={value} onChange={onChange} />
      )}
      {field.help !== undefined && <Hint>{field.help}</Hint>}
    </Sheet>
  );
}
