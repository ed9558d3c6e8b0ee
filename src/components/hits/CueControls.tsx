import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { durationInputs } from '@/src/data/modules/duration';
import { useLayout } from '@/src/hooks/useLayout';
import { useStored } from '@/src/hooks/useStored';
import { colors } from '@/src/theme';
import { parseTimecode } from '@/src/theory/parse/timecode';
import { formatSignature } from '@/src/theory/time/meter';
import { FieldCell } from '../editor/FieldCell';
import { SectionBar } from '../ui/SectionBar';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';

export function CueControls(): ReactNode {
  const { frameRate, start, meter } = useStored(durationInputs);
  const { wide } = useLayout();
  const startExists = frameRate === 'none' || parseTimecode(start, frameRate).ok;

  return (
    <>
      {wide && <SectionBar title="Cue" />}
      <ValueGrid>
        <FieldCell inputs={durationInputs} name="frameRate" />
        <FieldCell
          inputs={durationInputs}
          name="start"
          flex={1.3}
          color={startExists ? undefined : colors.error}
        />
        <ValueCell
          label="Meter"
          value={formatSignature(meter)}
          onPress={() => router.navigate('/duration/meter')}
        />
      </ValueGrid>
      {wide && <SectionBar title="Search" />}
      <ValueGrid>
        <FieldCell inputs={durationInputs} name="bpmRange" />
        <FieldCell inputs={durationInputs} name="grid" />
        <FieldCell inputs={durationInputs} name="tolerance" />
        <FieldCell inputs={durationInputs} name="moveStart" />
      </ValueGrid>
    </>
  );
}
