import type { ReactNode } from 'react';
import type { Field } from '@/src/data/fields/field';
import type { Inputs } from '@/src/data/inputs';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { useInputs } from '@/src/hooks/useInputs';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { BrokenLink } from '../navigation/BrokenLink';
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
  const reference = usePitchReference();
  const close = useCloseSheet();
  const field: Field<unknown> | undefined = inputs.fields[name];
  const value = values[name];
  const result = inputs.result?.(values, reference);

  if (field?.kind === 'typed' || field?.kind === 'choice') {
    return (
      <FieldSheet
        field={field}
        value={value}
        result={result}
        onChange={(next) => change({ [name]: next })}
      />
    );
  }
  if (field?.kind === 'list' && Array.isArray(value) && index in value) {
    const others = value.filter((_, at) => at !== index);
    const remove = (): void => {
      close();
      change({ [name]: others });
    };
    return (
      <FieldSheet
        field={field.item}
        value={value[index]}
        result={result}
        onRemove={field.schema.safeParse(others).success ? remove : undefined}
        onChange={(next) =>
          change({ [name]: value.map((item, at) => (at === index ? next : item)) })
        }
      />
    );
  }
  return <BrokenLink />;
}
