import type { ReactNode } from 'react';
import { SelectionEditor } from '@/src/components/rhythm/SelectionEditor';
import { TupletList } from '@/src/components/rhythm/TupletList';
import { Sheet } from '@/src/components/ui/Sheet';

/** What a wide window has in its panel. */
export default function RhythmEditorSheet(): ReactNode {
  return (
    <Sheet title="Edit tuplets">
      <SelectionEditor />
      <TupletList />
    </Sheet>
  );
}
