import { useState, type ReactNode } from 'react';
import { MeterEditor } from '@/src/components/metronome/MeterEditor';
import { Sheet } from '@/src/components/ui/Sheet';
import { meterConsequences, metronomeInputs } from '@/src/data/modules/metronome';
import { useInputs } from '@/src/hooks/useInputs';
import type { Meter } from '@/src/theory/time/meter';

export default function MeterSheet(): ReactNode {
  const [values, change] = useInputs(metronomeInputs);
  const [opened] = useState(values);

  /** Typing passes through other meters, so each change is made from the one that the sheet opened on. */
  function changeMeter(meter: Meter): void {
    const { accents, beatUnit } = opened;
    change({ meter, accents, beatUnit, ...meterConsequences(meter, opened.meter) });
  }

  return (
    <Sheet title="Meter" leading={{ label: 'Revert', onPress: () => changeMeter(opened.meter) }}>
      <MeterEditor meter={values.meter} onChange={changeMeter} />
    </Sheet>
  );
}
