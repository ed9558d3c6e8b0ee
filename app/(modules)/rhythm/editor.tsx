import type { ReactNode } from 'react';
import { SelectionEditor } from '@/src/components/rhythm/SelectionEditor';
import { TupletList } from '@/src/components/rhythm/TupletList';
import { Sheet } from '@/src/components/ui/Sheet';
import { useRhythm } from '@/src/hooks/rhythm/useRhythm';

/** What a wide window has in its panel. */
export default function RhythmEditorSheet(): ReactNode {
  const editing = useRhythm();
  return (
    <Sheet title="Edit tuplets">
      <SelectionEditor editing={editing} />
      <TupletList editing={editing} />
    </Sheet>
  );
}
