import type { ReactNode } from 'react';
import { viewField } from '@/src/data/fields/trackFields';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useInputs } from '@/src/hooks/useInputs';
import { ViewSegments } from '../frame/ViewSegments';

export function ViewSwitch(): ReactNode {
  const [{ view }, change] = useInputs(metronomeInputs);
  return (
    <ViewSegments
      options={viewField.options}
      value={view}
      onChange={(next) => change({ view: next })}
    />
  );
}
