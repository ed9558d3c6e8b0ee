import type { ReactNode } from 'react';
import { ViaList } from '@/src/components/planner/ViaList';
import { Hint } from '@/src/components/ui/Hint';
import { Sheet } from '@/src/components/ui/Sheet';

export default function ViaSheet(): ReactNode {
  return (
    <Sheet title="Via, in order">
      <ViaList />
      <Hint>Every path passes through these tempos. Drag one by its handle to reorder it.</Hint>
    </Sheet>
  );
}
