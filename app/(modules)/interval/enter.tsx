import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { TypedEditor } from '@/src/components/editor/TypedEditor';
import { IntervalNames } from '@/src/components/interval/IntervalNames';
import { Inset } from '@/src/components/ui/Inset';
import { Segments } from '@/src/components/ui/Segments';
import { Sheet } from '@/src/components/ui/Sheet';
import { INTERVAL_FORMS, intervalFields } from '@/src/data/fields/intervalFields';
import { intervalInputs } from '@/src/data/modules/interval';
import { useInputs } from '@/src/hooks/useInputs';
import { usePreview } from '@/src/hooks/usePreview';
import type { WrittenInterval } from '@/src/theory/parse/interval';

export default function EnterIntervalSheet(): ReactNode {
  const params = useLocalSearchParams();
  const [values, change] = useInputs(intervalInputs);
  const preview = usePreview(intervalInputs);
  const asked = INTERVAL_FORMS.find(({ value }) => value === params.form);
  const [form, setForm] = useState(asked?.value ?? values.interval.form);
  const field = intervalFields[form];

  function enter(interval: WrittenInterval): void {
    change({ interval });
  }

  return (
    <Sheet title={field.label} leading={{ label: 'Reset', onPress: () => enter(field.initial) }}>
      <Inset>
        <Segments label="Enter by" options={INTERVAL_FORMS} value={form} onChange={setForm} />
      </Inset>
      <TypedEditor
        key={form}
        field={field}
        value={values.interval}
        preview={(interval) => preview({ interval })}
        onChange={enter}
      />
      {form === 'name' && (
        <IntervalNames name={values.interval.text} onChange={(text) => enter({ form, text })} />
      )}
    </Sheet>
  );
}
