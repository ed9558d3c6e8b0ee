import type { ReactNode } from 'react';
import { MeterSheet } from '@/src/components/metronome/MeterSheet';
import { durationInputs } from '@/src/data/modules/duration';
import { useInputs } from '@/src/hooks/useInputs';
import { usePreview } from '@/src/hooks/usePreview';

export default function MeterRoute(): ReactNode {
  const [values, change] = useInputs(durationInputs);
  const preview = usePreview(durationInputs);
  return (
    <MeterSheet
      meter={values.meter}
      preview={(meter) => preview({ meter })}
      onChange={(meter) => change({ meter })}
    />
  );
}
