import type { ReactNode } from 'react';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { musicXmlShare } from '@/src/components/frame/musicXmlShare';
import { OpenTempoButton } from '@/src/components/frame/OpenTempoButton';
import { pathMidiFile, pathScore } from '@/src/components/planner/pathFiles';
import { PathList } from '@/src/components/planner/PathList';
import { PathStage } from '@/src/components/planner/PathStage';
import { PlannerParameters } from '@/src/components/planner/PlannerParameters';
import { SelectedPath } from '@/src/components/planner/SelectedPath';
import { pathText, plannerText } from '@/src/components/planner/shareText';
import { Button } from '@/src/components/ui/Button';
import { PlayButton } from '@/src/components/ui/PlayButton';
import { useLayout } from '@/src/hooks/useLayout';
import { useModulationSound } from '@/src/hooks/useModulationSound';
import { usePlan } from '@/src/hooks/planner/usePlan';
import { useCopy } from '@/src/hooks/useCopy';

export default function PlannerScreen(): ReactNode {
  const { compact, cramped } = useLayout();
  const copy = useCopy();
  const { plan, selected, select } = usePlan();
  const { query } = plan;
  const sound = useModulationSound(selected?.steps ?? []);
  const finalBpm = selected?.finalBpm ?? query.targetBpm;

  return (
    <ModuleFrame
      moduleId="planner"
      shareText={selected && (() => plannerText(plan, selected))}
      shareFiles={
        selected
          ? [
              { format: 'MIDI', make: () => pathMidiFile(query, selected) },
              musicXmlShare(() => pathScore(query, selected)),
            ]
          : []
      }
      stage={<PathStage query={query} path={selected} moment={sound.moment} />}
      pinStage={compact}
      controls={<PlannerParameters />}
      results={<PathList plan={plan} selected={selected} sound={sound} onSelect={select} />}
      details={selected && <SelectedPath query={query} path={selected} />}
      actions={
        <>
          <PlayButton sound={sound} label="Hear path" disabled={!selected} flex={2} />
          <Button
            label="Copy"
            icon="copy-outline"
            iconOnly={cramped}
            disabled={!selected}
            flex={1}
            onPress={() => selected && copy(pathText(selected), 'the path')}
          />
          <OpenTempoButton
            from="planner"
            bpm={finalBpm}
            steps={selected?.steps}
            disabled={!selected}
            flex={1}
          />
        </>
      }
    />
  );
}
