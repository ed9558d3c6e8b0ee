import type { ReactNode } from 'react';
import type { Inputs, Values } from '@/src/data/inputs';
import { useInputs } from '@/src/hooks/useInputs';
import { usePreview } from '@/src/hooks/usePreview';
import type { Meter } from '@/src/theory/time/meter';
import { Sheet } from '../ui/Sheet';
import { MeterEditor } from './MeterEditor';

interface Props {
  inputs: Inputs<Values & { meter: Meter }>;
}

export function MeterSheet({ inputs }: Props): ReactNode {
  const [values, change] = useInputs(inputs);
  const preview = usePreview(inputs);
  const reset = (): void => change({ meter: inputs.initial.meter });
  return (
    <Sheet title="Meter" leading={{ label: 'Reset', onPress: reset }}>
      <MeterEditor
        meter={values.meter}
        preview={(meter) => preview({ meter })}
        onChange={(meter) => change({ meter })}
      />
    </Sheet>
  );
}
