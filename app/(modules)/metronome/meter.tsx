import type { ReactNode } from 'react';
import { MeterSheet } from '@/src/components/metronome/MeterSheet';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useInputs } from '@/src/hooks/useInputs';
import { usePreview } from '@/src/hooks/usePreview';

export default function MeterRoute(): ReactNode {
  const [values, change] = useInputs(metronomeInputs);
  const preview = usePreview(metronomeInputs);
  return (
    <MeterSheet
      meter={values.meter}
      preview={(meter) => preview({ meter })}
      onChange={(meter) => change({ meter })}
    />
  );
}
