import type { ReactNode } from 'react';
import { plannerInputs } from '@/src/data/modules/planner';
import { useInputs } from '@/src/hooks/useInputs';
import type { Obstacle } from '@/src/theory/time/planner/plan';
import { formatFineBpm } from '@/src/theory/time/tempo';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Props {
  obstacle: Obstacle;
}

/** Why there is no path, and the one change that is sure to get past that. */
export function ObstacleNotice({ obstacle: { viaIndex, nearestBpm, message } }: Props): ReactNode {
  const [{ viaBpms }, change] = useInputs(plannerInputs);
  return (
    <Card>
      <Text accessibilityRole="alert">{message}</Text>
      {nearestBpm === null ? (
        <Button
          label={`Allow ${viaBpms.length} steps`}
          once="remedy"
          onPress={() => change({ maxSteps: viaBpms.length })}
        />
      ) : (
        <Button
          label={`Use ${formatFineBpm(nearestBpm)} BPM`}
          once="remedy"
          onPress={() =>
            change({
              viaBpms: viaBpms.map((bpm, index) => (index === viaIndex ? nearestBpm : bpm)),
            })
          }
        />
      )}
    </Card>
  );
}
