import type { ReactNode } from 'react';
import { TypedEditor } from '@/src/components/editor/TypedEditor';
import { Sheet } from '@/src/components/ui/Sheet';
import { degreeField } from '@/src/data/fields/scaleFields';
import { useScale } from '@/src/hooks/scale/useScale';
import { useNotation } from '@/src/hooks/useNotation';
import { formatFixed } from '@/src/theory/format';
import { describeWritten } from '@/src/theory/pitch/names';
import { degreeNote } from '@/src/theory/scale/degreeNote';
import type { Degree } from '@/src/theory/scale/scale';

export default function DegreeSheet(): ReactNode {
  const { degrees, root, selectedNumber, replaceSelected } = useScale();
  const notation = useNotation();

  function describe(degree: Degree): string {
    return `${formatFixed(degree.cents, 1)}¢ · ${describeWritten(degreeNote(root, degree, notation))}`;
  }

  return (
    <Sheet title={`Degree ${selectedNumber}`}>
      <TypedEditor
        field={degreeField}
        value={degrees[selectedNumber - 1]}
        preview={describe}
        onChange={replaceSelected}
      />
    </Sheet>
  );
}
