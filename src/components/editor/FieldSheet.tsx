import type { ReactNode } from 'react';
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
}

export function FieldSheet<T>({ field, value, onChange, result }: Props<T>): ReactNode {
  return (
    <Sheet title={field.label} leading={{ label: 'Reset', onPress: () => onChange(field.initial) }}>
      {field.kind === 'typed' ? (
        <TypedEditor result={result} field={field} value={value} onChange={onChange} />
      ) : (
        <ChoiceList options={field.options} value={value} onChange={onChange} />
      )}
      {field.help !== undefined && <Hint>{field.help}</Hint>}
    </Sheet>
  );
}
