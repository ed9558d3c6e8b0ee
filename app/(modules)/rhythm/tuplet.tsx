import { useState, type ReactNode } from 'react';
import { ShapeEditor } from '@/src/components/rhythm/ShapeEditor';
import { Sheet } from '@/src/components/ui/Sheet';
import { rhythmInputs } from '@/src/data/modules/rhythm';
import { useInputs } from '@/src/hooks/useInputs';
import { useRhythm } from '@/src/hooks/rhythm/useRhythm';
import { reshapeTuplet } from '@/src/theory/time/rhythm/edits';
import type { TupletShape } from '@/src/theory/time/rhythm/tree';

/** Changes the selected tuplet's n, m and value. */
export default function TupletSheet(): ReactNode {
  const [, change] = useInputs(rhythmInputs);
  const { tuplet } = useRhythm();
  // Every change starts from the rhythm as it was, so a value passed on the way overwrites nothing.
  const [original] = useState(tuplet);
  const [shape, setShape] = useState<TupletShape>(original.item);
  const outcome = reshapeTuplet(original, shape);

  function reshape(next: TupletShape): void {
    setShape(next);
    const edited = reshapeTuplet(original, next);
    if (edited.ok) change({ rhythm: edited.value });
  }

  return (
    <Sheet title="Tuplet" leading={{ label: 'Revert', onPress: () => reshape(original.item) }}>
      <ShapeEditor
        shape={shape}
        saved={tuplet}
        problem={outcome.ok ? null : outcome.message}
        onChange={reshape}
      />
    </Sheet>
  );
}
