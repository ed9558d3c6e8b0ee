import type { ReactNode } from 'react';
import { FormSheet } from '@/src/components/editor/FormSheet';
import { PageBox } from '@/src/components/editor/PageBox';
import { Hint } from '@/src/components/ui/Hint';
import { intervalInputs } from '@/src/data/modules/interval';
import { degreesIn, describeDegrees, readPastedScale, scaleValues } from '@/src/data/scaleSetup';
import { useInputs } from '@/src/hooks/useInputs';
import { useSheetForm } from '@/src/hooks/useSheetForm';
import { degreesText } from '@/src/theory/scale/scale';

const HINT =
  'Give each degree as a ratio (7/4), cents (968.8) or steps (25\\31), with lines, commas or spaces between them. The last is the period, where the scale repeats. You can also give harmonics (4:5:6:7:8), or paste a whole Scala file.';

export default function DegreesSheet(): ReactNode {
  const [{ scaleName, degrees }, change] = useInputs(intervalInputs);
  const form = useSheetForm({
    initial: degreesText(degreesIn(degrees), '\n'),
    parse: (text: string) => readPastedScale(text, scaleName),
    onCommit: (scale) => change(scaleValues(scale)),
  });

  return (
    <FormSheet title="Degrees" form={form}>
      <PageBox label="Degrees" form={form} describe={(scale) => describeDegrees(scale.degrees)} />
      <Hint>{HINT}</Hint>
    </FormSheet>
  );
}
