import type { ReactNode } from 'react';
import { tempoModulationInputs } from '@/src/data/modules/tempoModulation';
import { useOpenModule } from '@/src/hooks/navigation/useOpenModule';
import { useStored } from '@/src/hooks/useStored';
import { Button } from '../ui/Button';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';

/** What to try when no cell reaches the target. The button asks the Planner the same question. */
export function OutOfReach(): ReactNode {
  const { bpm, targetBpm, maxTuplet, tolerance } = useStored(tempoModulationInputs);
  const openModule = useOpenModule();

  function plan(): void {
    openModule('planner', {
      startBpm: String(bpm),
      targetBpm: String(targetBpm),
      viaBpms: 'none',
      maxTuplet: String(maxTuplet),
      tolerance: String(tolerance),
    });
  }

  return (
    <Inset>
      <Text variant="caption">
        No single pivot gets there. Allow larger tuplets or a wider tolerance, or take several
        steps.
      </Text>
      <Button label="Open in the Planner" icon="open-outline" onPress={plan} />
    </Inset>
  );
}
