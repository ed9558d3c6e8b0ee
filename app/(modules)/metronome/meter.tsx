import type { ReactNode } from 'react';
import { MeterEditor } from '@/src/components/metronome/MeterEditor';
import { Sheet } from '@/src/components/ui/Sheet';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useInputs } from '@/src/hooks/useInputs';
import { usePreview } from '@/src/hooks/usePreview';

export default function MeterSheet(): ReactNode {
  const [values, change] = useInputs(metronomeInputs);
  const preview = usePreview(metronomeInputs);
  const reset = (): void => change({ meter: metronomeInputs.initial.meter });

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
