import type { ReactNode } from 'react';
import { tempoModulationInputs } from '@/src/data/modules/tempoModulation';
import { useLayout } from '@/src/hooks/useLayout';
import { colors } from '@/src/theme';
import { FieldCell } from '../editor/FieldCell';
import { SectionBar } from '../ui/SectionBar';
import { ValueGrid } from '../ui/ValueGrid';

interface Props {
  hasTarget: boolean;
}

export function MatrixParameters({ hasTarget }: Props): ReactNode {
  const { wide } = useLayout();
  return (
    <>
      {wide && <SectionBar title="Parameters" />}
      <ValueGrid across={wide ? 2 : 4}>
        <FieldCell inputs={tempoModulationInputs} name="bpm" />
        <FieldCell inputs={tempoModulationInputs} name="tolerance" />
        <FieldCell inputs={tempoModulationInputs} name="maxTuplet" />
        <FieldCell
          inputs={tempoModulationInputs}
          name="targetBpm"
          color={hasTarget ? colors.teal : colors.textSecondary}
        />
      </ValueGrid>
    </>
  );
}
