import type { ReactNode } from 'react';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { colors } from '@/src/theme';
import { FieldCell } from '../editor/FieldCell';
import { SectionBar } from '../ui/SectionBar';
import { SwitchRow } from '../ui/SwitchRow';
import { ValueGrid } from '../ui/ValueGrid';

interface Props {
  /** The tempo on the dial, which stays when the ramp is switched off. */
  bpm: number;
}

export function RampSection({ bpm }: Props): ReactNode {
  const { wide } = useLayout();
  const [{ ramp }, change] = useInputs(metronomeInputs);
  const cell = { inputs: metronomeInputs, color: ramp ? colors.text : colors.textDimmed };
  return (
    <>
      {wide && <SectionBar title="Ramp" />}
      <SwitchRow
        label="Tempo ramp"
        value={ramp}
        onChange={(on) => change(on ? { ramp: true } : { ramp: false, bpm })}
      />
      {(wide || ramp) && (
        <ValueGrid>
          <FieldCell {...cell} name="rampStartBpm" label="Start" />
          <FieldCell
            {...cell}
            name="rampEndBpm"
            label="End"
            color={ramp ? colors.teal : cell.color}
          />
          <FieldCell {...cell} name="rampBars" label="Bars" />
          <FieldCell {...cell} name="rampCurve" label="Curve" />
        </ValueGrid>
      )}
    </>
  );
}
