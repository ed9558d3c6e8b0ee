import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { EditableField } from '@/src/data/fields/field';
import { Hint } from '../ui/Hint';
import { Sheet } from '../ui/Sheet';
import { ChoiceList } from './ChoiceList';
import { TypedEditor } from './TypedEditor';

interface Props<T> {
  field: EditableField<T>;
  value: T;
  onChange(value: T): void;
  result?: string;
  /** For an item that its list can spare: offers Remove in place of Reset. */
  onRemove?(): void;
}

export function FieldSheet<T>({ field, value, onChange, result, onRemove }: Props<T>): ReactNode {
  function reset(): void {
    // Ends the typing, so that refused text goes even if the value is already the first one.
    Keyboard.dismiss();
    onChange(field.initial);
  }

  const leading = onRemove
    ? { label: 'Remove', onPress: onRemove }
    : { label: 'Reset', onPress: reset };
  return (
    <Sheet title={field.label} leading={leading}>
      {field.kind === 'typed' ? (
        <TypedEditor result={result} field={field} value={value} onChange={onChange} />
      ) : (
        <ChoiceList options={field.options} value={value} onChange={onChange} />
      )}
      {field.help !== undefined && <Hint>{field.help}</Hint>}
    </Sheet>
  );
}
