import type { ReactNode } from 'react';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import type { ModulationSound } from '@/src/hooks/useModulationSound';
import type { Path, Plan } from '@/src/theory/time/planner/plan';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { ObstacleNotice } from './ObstacleNotice';
import { PathCard } from './PathCard';

function heading({ complete, fewestSteps, obstacle }: Plan): { title: string; note?: string } {
  if (!complete) return { title: 'Paths', note: 'Searching…' };
  if (obstacle) return { title: 'No path' };
  if (fewestSteps) return { title: 'Paths', note: 'Best for each number of steps' };
  return { title: 'Closest alternatives', note: 'No match' };
}

interface Props {
  plan: Plan;
  selected: Path | null;
  sound: ModulationSound;
  onSelect(path: Path): void;
}

export function PathList({ plan, selected, sound, onSelect }: Props): ReactNode {
  const tick = useHapticTick();

  function select(path: Path): void {
    tick();
    onSelect(path);
  }

  return (
    <>
      <SectionBar {...heading(plan)} />
      <Inset>
        {plan.obstacle && <ObstacleNotice obstacle={plan.obstacle} />}
        {plan.startsOnTarget && plan.paths.length > 0 && (
          <Text variant="caption">
            The start is already within tolerance of the target. These paths leave it first.
          </Text>
        )}
        {plan.paths.map((path, index) => (
          <PathCard
            key={index}
            path={path}
            selected={path === selected}
            hasFewestSteps={path === plan.fewestSteps}
            sound={sound}
            onSelect={() => select(path)}
          />
        ))}
      </Inset>
    </>
  );
}
