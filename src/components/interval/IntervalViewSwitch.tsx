import type { ReactNode } from 'react';
import { intervalInputs } from '@/src/data/modules/interval';
import { intervalViewField } from '@/src/data/modules/intervalScale';
import { useInputs } from '@/src/hooks/useInputs';
import { ViewSegments } from '../frame/ViewSegments';

export function IntervalViewSwitch(): ReactNode {
  const [{ view }, commit] = useInputs(intervalInputs);
  return (
    <ViewSegments
      options={intervalViewField.options}
      value={view}
      onChange={(next) => commit({ view: next })}
    />
  );
}
