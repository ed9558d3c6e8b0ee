import type { ReactNode } from 'react';
import { IntervalView } from '@/src/components/interval/IntervalView';
import { ScaleView } from '@/src/components/scale/ScaleView';
import { intervalInputs } from '@/src/data/modules/interval';
import { useStored } from '@/src/hooks/useStored';

export default function IntervalScreen(): ReactNode {
  const { view } = useStored(intervalInputs);
  return view === 'scale' ? <ScaleView /> : <IntervalView />;
}
