import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { plannerInputs } from '@/src/data/modules/planner';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { useInputs } from '@/src/hooks/useInputs';
import { openEditor } from '@/src/services/navigation/routes';
import { PLAN_LIMITS } from '@/src/theory/time/planner/plan';
import { AddRow } from '../ui/AddRow';
import { Hint } from '../ui/Hint';
import { ViaRow, type Drag } from './ViaRow';

/** The intermediate tempos: add, edit, reorder and remove. */
export function ViaList(): ReactNode {
  const [{ startBpm, targetBpm, viaBpms }, change] = useInputs(plannerInputs);

  /** A new tempo starts halfway, by ratio, along what is left of the way. */
  function add(): void {
    const halfwayBpm = Math.round(Math.sqrt((viaBpms.at(-1) ?? startBpm) * targetBpm));
    change({ viaBpms: [...viaBpms, halfwayBpm] });
    openEditor(plannerInputs, 'viaBpms', viaBpms.length);
  }

  return (
    <>
      {/* The key ends a drag in the very frame that shows the new order, so no row jumps back. */}
      <ViaRows
        key={viaBpms.join()}
        viaBpms={viaBpms}
        onChange={(next) => change({ viaBpms: next })}
      />
      {viaBpms.length < PLAN_LIMITS.maxSteps ? (
        <AddRow label="Add a tempo" onPress={add} />
      ) : (
        <Hint>{`A path has at most ${PLAN_LIMITS.maxSteps} steps, and each of these takes one.`}</Hint>
      )}
    </>
  );
}

interface RowsProps {
  viaBpms: number[];
  onChange(viaBpms: number[]): void;
}

function ViaRows({ viaBpms, onChange }: RowsProps): ReactNode {
  const tick = useHapticTick();
  const drag = useSharedValue<Drag | null>(null);

  function without(index: number): number[] {
    return viaBpms.filter((_, at) => at !== index);
  }

  function move(from: number, to: number): void {
    const next = without(from);
    next.splice(to, 0, viaBpms[from]);
    if (next.join() === viaBpms.join()) {
      drag.set(null);
    } else {
      tick();
      onChange(next);
    }
  }

  return (
    <View>
      {viaBpms.map((bpm, index) => (
        <ViaRow
          key={index}
          bpm={bpm}
          index={index}
          count={viaBpms.length}
          drag={drag}
          onEdit={() => openEditor(plannerInputs, 'viaBpms', index)}
          onMove={(to) => move(index, to)}
          onRemove={() => onChange(without(index))}
        />
      ))}
    </View>
  );
}
