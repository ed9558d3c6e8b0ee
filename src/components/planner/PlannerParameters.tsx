import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { plannerInputs } from '@/src/data/modules/planner';
import { useLayout } from '@/src/hooks/useLayout';
import { useStored } from '@/src/hooks/useStored';
import { colors } from '@/src/theme';
import { formatCount } from '@/src/theory/format';
import { formatBpm } from '@/src/theory/time/tempo';
import { FieldCell } from '../editor/FieldCell';
import { SectionBar } from '../ui/SectionBar';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';
import { ViaList } from './ViaList';

/** How many characters fit a cell on the narrowest phone. */
const LONGEST_CELL = 10;

function summarizeVias(viaBpms: number[]): string {
  if (viaBpms.length === 0) return 'None';
  const list = viaBpms.map(formatBpm).join(', ');
  return list.length <= LONGEST_CELL ? list : formatCount(viaBpms.length, 'tempo');
}

/** Beside the stage the intermediate tempos are listed in place. Under it they have a sheet. */
export function PlannerParameters(): ReactNode {
  const { wide } = useLayout();
  const { viaBpms } = useStored(plannerInputs);
  return (
    <>
      {wide && <SectionBar title="Parameters" />}
      <ValueGrid>
        <FieldCell inputs={plannerInputs} name="startBpm" />
        {!wide && (
          <ValueCell
            label="Via"
            value={summarizeVias(viaBpms)}
            color={viaBpms.length === 0 ? colors.textSecondary : colors.text}
            onPress={() => router.navigate('/planner/via')}
          />
        )}
        <FieldCell inputs={plannerInputs} name="targetBpm" color={colors.teal} />
      </ValueGrid>
      <ValueGrid>
        <FieldCell inputs={plannerInputs} name="maxSteps" />
        <FieldCell inputs={plannerInputs} name="maxTuplet" />
        <FieldCell inputs={plannerInputs} name="tolerance" />
      </ValueGrid>
      {wide && <SectionBar title="Via, in order" />}
      {wide && <ViaList />}
    </>
  );
}
