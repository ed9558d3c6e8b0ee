import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ShapeEditor } from '@/src/components/rhythm/ShapeEditor';
import { Sheet } from '@/src/components/ui/Sheet';
import { rhythmInputs } from '@/src/data/modules/rhythm';
import { useRhythm } from '@/src/hooks/rhythm/useRhythm';
import { useDraft } from '@/src/hooks/useDraft';
import { useInputs } from '@/src/hooks/useInputs';
import { parseShape, typedShape, type TypedShape } from '@/src/theory/parse/tuplet';
import { reshapeTuplet, shapesOfSameLength } from '@/src/theory/time/rhythm/edits';
import { resolveSelection, timeRhythm } from '@/src/theory/time/rhythm/timing';
import { describeTuplet } from '@/src/theory/time/rhythm/words';

/**
 * Changes the selected tuplet's n, m and value. The three are one draft, so that a shape passed on
 * the way overwrites no note.
 */
export default function TupletSheet(): ReactNode {
  const { focus } = useLocalSearchParams();
  const [{ bpm, beatUnit, rhythm }, change] = useInputs(rhythmInputs);
  const { tuplet } = useRhythm();
  const draft = useDraft({
    value: rhythm,
    parse(typed: TypedShape) {
      const shape = parseShape(typed);
      return shape.ok ? reshapeTuplet(tuplet, shape.value) : shape;
    },
    onCommit: (edited) => change({ rhythm: edited }),
  });
  const preview = resolveSelection(timeRhythm({ bpm, beatUnit, rhythm: draft.value }), tuplet.path);

  return (
    <Sheet title="Tuplet" leading={{ label: 'Revert', onPress: draft.drop }}>
      <ShapeEditor
        draft={draft}
        shape={draft.typed ?? typedShape(tuplet.item)}
        focus={focus === 'm' ? 'm' : 'n'}
        result={describeTuplet(preview.tuplet)}
        presets={shapesOfSameLength(tuplet.item)}
      />
    </Sheet>
  );
}
