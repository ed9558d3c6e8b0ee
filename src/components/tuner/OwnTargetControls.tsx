import type { ReactNode } from 'react';
import { tunerInputs } from '@/src/data/modules/tuner';
import { degreesIn } from '@/src/data/scaleSetup';
import { useStored } from '@/src/hooks/useStored';
import { formatCount } from '@/src/theory/format';
import { degreeLabel, periodOf, type Degree } from '@/src/theory/scale/scale';
import { FieldCell } from '../editor/FieldCell';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { ValueGrid } from '../ui/ValueGrid';
import { CustomStrings } from './CustomStrings';

function describeRepeats(degrees: Degree[]): string {
  const period = periodOf(degrees);
  return `${formatCount(degrees.length, 'degree')}, in every ${period.cents === 1200 ? 'octave' : degreeLabel(period)}`;
}

/** The panel for custom strings or a scale, which no temperament moves. */
export function OwnTargetControls(): ReactNode {
  const { instrumentId, degrees } = useStored(tunerInputs);
  const isScale = instrumentId === 'scale';
  return (
    <>
      <SectionBar
        title="Targets"
        note={isScale ? describeRepeats(degreesIn(degrees)) : undefined}
      />
      <ValueGrid>
        <FieldCell inputs={tunerInputs} name="instrumentId" />
        {isScale && <FieldCell inputs={tunerInputs} name="scaleRoot" />}
        <FieldCell inputs={tunerInputs} name="toleranceCents" />
        <FieldCell inputs={tunerInputs} name="a4Hz" label="A4" />
      </ValueGrid>
      {isScale ? (
        <Hint>For another scale, tap “Open in…” in the Scale view of Interval & Tuning.</Hint>
      ) : (
        <CustomStrings />
      )}
    </>
  );
}
