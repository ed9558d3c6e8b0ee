import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { INTERVAL_FORMS } from '@/src/data/fields/intervalFields';
import { intervalInputs } from '@/src/data/modules/interval';
import { useLayout } from '@/src/hooks/useLayout';
import { spacing, typography } from '@/src/theme';
import type { IntervalForm } from '@/src/theory/parse/interval';
import { FieldCell } from '../editor/FieldCell';
import { FittedNumber } from '../ui/FittedNumber';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { Segments } from '../ui/Segments';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';

function enterBy(form: IntervalForm): void {
  router.navigate({ pathname: '/interval/enter', params: { form } });
}

interface Props {
  form: IntervalForm;
  label: string;
}

export function IntervalControls({ form, label }: Props): ReactNode {
  const { wide, panelWidth } = useLayout();
  const cellWidth = panelWidth / 3 - spacing.md;
  return (
    <>
      {wide && (
        <>
          <SectionBar title="Enter by" />
          <Inset>
            <Segments label="Enter by" options={INTERVAL_FORMS} value={form} onChange={enterBy} />
          </Inset>
        </>
      )}
      <ValueGrid>
        <ValueCell
          label="Interval"
          value={label}
          picture={
            <FittedNumber width={cellWidth} maxSize={typography.value.fontSize}>
              {label}
            </FittedNumber>
          }
          onPress={() => enterBy(form)}
        />
        <FieldCell inputs={intervalInputs} name="primeLimit" />
        <FieldCell inputs={intervalInputs} name="root" />
      </ValueGrid>
    </>
  );
}
