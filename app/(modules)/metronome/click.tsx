import type { ReactNode } from 'react';
import { ChoiceList } from '@/src/components/editor/ChoiceList';
import { Inset } from '@/src/components/ui/Inset';
import { SectionBar } from '@/src/components/ui/SectionBar';
import { Segments } from '@/src/components/ui/Segments';
import { Sheet } from '@/src/components/ui/Sheet';
import { countInField, soundField } from '@/src/data/fields/metronomeFields';
import { clicksField } from '@/src/data/fields/trackFields';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';

export default function ClickSheet(): ReactNode {
  const { compact } = useLayout();
  const [values, change] = useInputs(metronomeInputs);
  return (
    <Sheet title={clicksField.label}>
      <ChoiceList
        options={clicksField.options}
        value={values.clicks}
        onChange={(clicks) => change({ clicks })}
      />
      {compact && (
        <>
          <SectionBar title={countInField.label} />
          <Inset>
            <Segments
              label={countInField.label}
              options={countInField.options}
              value={values.countInBars}
              onSheet
              onChange={(countInBars) => change({ countInBars })}
            />
          </Inset>
          <SectionBar title={soundField.label} />
          <ChoiceList
            options={soundField.options}
            value={values.sound}
            onChange={(sound) => change({ sound })}
          />
        </>
      )}
    </Sheet>
  );
}
