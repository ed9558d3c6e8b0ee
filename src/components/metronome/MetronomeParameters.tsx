import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useLayout } from '@/src/hooks/useLayout';
import { useStored } from '@/src/hooks/useStored';
import { formatSignature, summarizeGroups } from '@/src/theory/time/meter';
import { FieldCell } from '../editor/FieldCell';
import { SectionBar } from '../ui/SectionBar';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';

function openMeterSheet(): void {
  router.navigate('/metronome/meter');
}

export function MetronomeParameters(): ReactNode {
  const { wide } = useLayout();
  const { meter } = useStored(metronomeInputs);
  return (
    <>
      {wide && <SectionBar title="Parameters" />}
      <ValueGrid across={3}>
        <ValueCell label="Meter" value={formatSignature(meter)} onPress={openMeterSheet} />
        <ValueCell
          label="Groups"
          value={summarizeGroups(meter.meterGroups)}
          onPress={openMeterSheet}
        />
        <FieldCell inputs={metronomeInputs} name="beatUnit" />
        <FieldCell inputs={metronomeInputs} name="subdivision" />
        <FieldCell inputs={metronomeInputs} name="sound" />
        <FieldCell inputs={metronomeInputs} name="countInBars" />
      </ValueGrid>
    </>
  );
}
