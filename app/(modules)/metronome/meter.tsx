import { useState, type ReactNode } from 'react';
import { MeterEditor } from '@/src/components/metronome/MeterEditor';
import { Sheet } from '@/src/components/ui/Sheet';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useInputs } from '@/src/hooks/useInputs';
import { sameMeter, type Meter } from '@/src/theory/time/meter';

export default function MeterSheet(): ReactNode {
  const [values, change] = useInputs(metronomeInputs);
  const [opened] = useState(values);

  /** Typing passes through other meters. Coming back to the first brings its accents and beat back. */
  function changeMeter(meter: Meter): void {
    const { accents, beatUnit } = opened;
    change(sameMeter(meter, opened.meter) ? { meter, accents, beatUnit } : { meter });
  }

  return (
    <Sheet title="Meter" leading={{ label: 'Revert', onPress: () => changeMeter(opened.meter) }}>
      <MeterEditor meter={values.meter} onChange={changeMeter} />
    </Sheet>
  );
}
