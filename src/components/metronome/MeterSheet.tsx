import type { ComponentProps, ReactNode } from 'react';
import { meterField } from '@/src/data/fields/metronomeFields';
import { Sheet } from '../ui/Sheet';
import { MeterEditor } from './MeterEditor';

export function MeterSheet(props: ComponentProps<typeof MeterEditor>): ReactNode {
  const reset = (): void => props.onChange(meterField.initial);
  return (
    <Sheet title="Meter" leading={{ label: 'Reset', onPress: reset }}>
      <MeterEditor {...props} />
    </Sheet>
  );
}
