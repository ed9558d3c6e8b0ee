import type { ReactNode } from 'react';
import { TableView } from '@/src/components/duration/TableView';
import { HitsView } from '@/src/components/hits/HitsView';
import { durationInputs } from '@/src/data/modules/duration';
import { useStored } from '@/src/hooks/useStored';

export default function DurationScreen(): ReactNode {
  const { view } = useStored(durationInputs);
  return view === 'hits' ? <HitsView /> : <TableView />;
}
