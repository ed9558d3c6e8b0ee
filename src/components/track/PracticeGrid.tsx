import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { clicksField } from '@/src/data/fields/trackFields';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useTrack } from '@/src/hooks/track/useTrack';
import { useLayout } from '@/src/hooks/useLayout';
import { colors } from '@/src/theme';
import { capitalize } from '@/src/theory/format';
import { formatBarRange } from '@/src/theory/time/track/outline';
import { FieldCell } from '../editor/FieldCell';
import { SectionBar } from '../ui/SectionBar';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';

/** A phone has room for four cells, so there the Click sheet holds the other two. */
export function PracticeGrid(): ReactNode {
  const { wide, compact } = useLayout();
  const { startBar, loop, values } = useTrack();
  return (
    <>
      {wide && <SectionBar title="Practice" />}
      <ValueGrid across={wide ? 3 : undefined}>
        <ValueCell
          label="Start"
          value={`Bar ${startBar}`}
          onPress={() => router.navigate('/metronome/start')}
        />
        <ValueCell
          label="Loop"
          value={loop ? formatBarRange(loop) : 'None'}
          color={loop ? colors.teal : undefined}
          onPress={() => router.navigate('/metronome/loop')}
        />
        <FieldCell inputs={metronomeInputs} name="speed" />
        <ValueCell
          label={clicksField.label}
          value={capitalize(values.clicks)}
          onPress={() => router.navigate('/metronome/click')}
        />
        {!compact && <FieldCell inputs={metronomeInputs} name="sound" />}
        {!compact && <FieldCell inputs={metronomeInputs} name="countInBars" />}
      </ValueGrid>
    </>
  );
}
