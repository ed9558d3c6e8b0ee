import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { tunerInputs } from '@/src/data/modules/tuner';
import { chosenTuning, whereA4Lands } from '@/src/data/tunerState';
import { useInputs } from '@/src/hooks/useInputs';
import type { TunerSetup } from '@/src/theory/pitch/tunerReading';
import { FieldCell } from '../editor/FieldCell';
import { SectionBar } from '../ui/SectionBar';
import { SwitchRow } from '../ui/SwitchRow';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';

interface Props {
  setup: TunerSetup;
}

export function TunerControls({ setup }: Props): ReactNode {
  const [state, change] = useInputs(tunerInputs);
  const hasStrings = setup.strings.length > 0;
  return (
    <>
      <SectionBar title="Instrument" />
      <ValueGrid across={2}>
        <FieldCell inputs={tunerInputs} name="instrumentId" />
        {hasStrings && (
          <ValueCell
            label="Tuning"
            value={chosenTuning(state).name}
            onPress={() => router.navigate('/tuner/tuning')}
          />
        )}
        {hasStrings && <FieldCell inputs={tunerInputs} name="transpose" />}
        <FieldCell inputs={tunerInputs} name="toleranceCents" />
      </ValueGrid>

      <SectionBar title="Temperament" />
      <ValueGrid>
        <FieldCell inputs={tunerInputs} name="temperamentId" />
      </ValueGrid>
      <ValueGrid>
        <FieldCell inputs={tunerInputs} name="temperamentRoot" />
        <FieldCell inputs={tunerInputs} name="a4Hz" />
      </ValueGrid>
      <SwitchRow
        label="Hold A4"
        detail={whereA4Lands(setup.intonation)}
        value={state.holdA4}
        onChange={(holdA4) => change({ holdA4 })}
      />
    </>
  );
}
