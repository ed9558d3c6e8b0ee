import type { ReactNode } from 'react';
import type { Field } from '@/src/data/fields/field';
import { currentField, type Inputs, type Values } from '@/src/data/inputs';
import { appSettings } from '@/src/data/settings';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { useInputs } from '@/src/hooks/useInputs';
import { usePreview } from '@/src/hooks/usePreview';
import { useStored } from '@/src/hooks/useStored';
import { FieldSheet } from './FieldSheet';

interface Props {
  inputs: Inputs;
  name: string;
  /** Which item, if the field is a list. */
  index: number;
}

/** The edit sheet, joined to one saved input. */
export function InputSheet({ inputs, name, index }: Props): ReactNode {
  const [values, change] = useInputs(inputs);
  const settings = useStored(appSettings);
  const preview = usePreview(inputs);
  const close = useCloseSheet();
  const field: Field<unknown> = currentField(inputs, name, values);
  const value = values[name];

  if (field.kind === 'typed' || field.kind === 'choice') {
    const changeTo = (next: unknown, text = ''): Values => ({
      ...field.alsoGives?.(text),
      [name]: next,
    });
    return (
      <FieldSheet
        field={field.follows ? { ...field, initial: settings[field.follows] } : field}
        value={value}
        preview={(next, text) => preview(changeTo(next, text))}
        onChange={(next, text) => change(changeTo(next, text))}
      />
    );
  }
  if (field.kind === 'list' && Array.isArray(value) && index in value) {
    const withItem = (item: unknown): Values => ({
      [name]: value.map((each, at) => (at === index ? item : each)),
    });
    const others = value.filter((_, at) => at !== index);
    const remove = (): void => {
      close();
      change({ [name]: others });
    };
    return (
      <FieldSheet
        field={field.item}
        value={value[index]}
        preview={(item) => preview(withItem(item))}
        onRemove={field.schema.safeParse(others).success ? remove : undefined}
        onChange={(item) => change(withItem(item))}
      />
    );
  }
  // A link or an Undo has taken the item away, and is about to close the sheet.
  return null;
}
