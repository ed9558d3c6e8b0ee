import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatPulses } from '@/src/data/fields/streamFields';
import { polyrhythmInputs, polyrhythmViewField } from '@/src/data/modules/polyrhythm';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { FieldCell } from '../editor/FieldCell';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { Segments } from '../ui/Segments';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';

/** A phone has no Pulses cell: the counts on its stage open the same sheet. */
export function PolyrhythmParameters(): ReactNode {
  const [{ streams, view }, change] = useInputs(polyrhythmInputs);
  const { wide, compact } = useLayout();
  return (
    <>
      {wide && (
        <>
          <SectionBar title="View" />
          <Inset>
            <Segments
              label="View"
              options={polyrhythmViewField.options}
              value={view}
              onChange={(next) => change({ view: next })}
            />
          </Inset>
          <SectionBar title="Parameters" />
        </>
      )}
      <ValueGrid>
        <FieldCell inputs={polyrhythmInputs} name="baseBpm" />
        {!compact && (
          <ValueCell
            label="Pulses"
            value={formatPulses(streams)}
            onPress={() => router.navigate('/polyrhythm/pulses')}
          />
        )}
        {!wide && <FieldCell inputs={polyrhythmInputs} name="view" />}
      </ValueGrid>
    </>
  );
}
