import type { ReactNode } from 'react';
import { toneField } from '@/src/data/modules/spectral';
import { useInputTones } from '@/src/hooks/spectral/useInputTones';
import { useLayout } from '@/src/hooks/useLayout';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { toneLetter } from '@/src/theory/pitch/combinationTones';
import { formatHz } from '@/src/theory/pitch/frequency';
import { evenChunkSize } from '../ui/chunks';
import { Icon } from '../ui/Icon';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';

const MIN_CELL_WIDTH = 80;
const CHARACTER_WIDTH = 10.5;

function cellsAcross(cellCount: number, values: string[], width: number): number {
  const cellWidth = Math.max(
    MIN_CELL_WIDTH,
    ...values.map((value) => value.length * CHARACTER_WIDTH),
  );
  return evenChunkSize(cellCount, Math.floor(width / cellWidth));
}

/** The inputs under the stage, in a narrow window. A tone's edit sheet removes it. */
export function ToneGrid(): ReactNode {
  const { tones, canAdd, edit, add } = useInputTones();
  const reference = usePitchReference();
  const { stageWidth } = useLayout();
  const values = tones.map((tone) =>
    typeof tone === 'number' ? formatHz(tone) : toneField.format(tone, reference),
  );
  return (
    <ValueGrid across={cellsAcross(tones.length + (canAdd ? 1 : 0), values, stageWidth)}>
      {values.map((value, index) => (
        <ValueCell
          key={index}
          label={`Tone ${toneLetter(index)}`}
          value={value}
          onPress={() => edit(index)}
        />
      ))}
      {canAdd && (
        <ValueCell
          label="Add"
          value="a tone"
          picture={<Icon name="add" size={24} />}
          once="add"
          onPress={add}
        />
      )}
    </ValueGrid>
  );
}
