import type { ReactNode } from 'react';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { OpenTempoButton } from '@/src/components/frame/OpenTempoButton';
import { HowItSounds } from '@/src/components/tempo-modulation/HowItSounds';
import { Matrix } from '@/src/components/tempo-modulation/Matrix';
import { MatrixLegend } from '@/src/components/tempo-modulation/MatrixLegend';
import { MatrixParameters } from '@/src/components/tempo-modulation/MatrixParameters';
import { ScoreMarking } from '@/src/components/tempo-modulation/ScoreMarking';
import { tempoModulationText } from '@/src/components/tempo-modulation/shareText';
import { TargetCells } from '@/src/components/tempo-modulation/TargetCells';
import { Button } from '@/src/components/ui/Button';
import { PlayButton } from '@/src/components/ui/PlayButton';
import { tempoModulationInputs } from '@/src/data/modules/tempoModulation';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { useModulationSound } from '@/src/hooks/useModulationSound';
import { useCopy } from '@/src/hooks/useCopy';
import { formatBpm } from '@/src/theory/time/tempo';
import { locatePivot, tempoMatrix, type MatrixCell } from '@/src/theory/time/tempoMatrix';

export default function TempoModulationScreen(): ReactNode {
  const [inputs, change] = useInputs(tempoModulationInputs);
  const { cramped } = useLayout();
  const copy = useCopy();
  const { bpm, tolerance, maxTuplet, targetBpm, pivot } = inputs;
  const rows = tempoMatrix({ bpm, tolerance, maxTuplet, targetBpm });
  const onTarget = rows.flat().filter((cell) => cell.onTarget);
  const { rowIndex, columnIndex } = locatePivot(pivot, maxTuplet);
  const selected = rows[rowIndex][columnIndex];
  const steps = [{ fromBpm: bpm, pivot: selected }];
  const sound = useModulationSound(steps);

  function select(cell: MatrixCell): void {
    change({ pivot: { row: cell.row, column: cell.column } });
    copy(formatBpm(cell.bpm));
  }

  return (
    <ModuleFrame
      moduleId="tempo-modulation"
      shareText={() => tempoModulationText(inputs, selected, onTarget)}
      stage={
        <>
          <ScoreMarking startBpm={bpm} cell={selected} />
          <Matrix rows={rows} maxTuplet={maxTuplet} selected={pivot} onSelect={select} />
          <MatrixLegend />
        </>
      }
      controls={<MatrixParameters hasTarget={targetBpm !== null} />}
      details={
        <>
          <HowItSounds
            cell={selected}
            moment={sound.moment}
            onContinue={() => change({ bpm: selected.bpm })}
          />
          {targetBpm !== null && (
            <TargetCells startBpm={bpm} cells={onTarget} selected={selected} onSelect={select} />
          )}
        </>
      }
      actions={
        <>
          <PlayButton sound={sound} label="Hear it" disabled={selected.outOfRange} flex={1} />
          <Button
            label="Copy"
            icon="copy-outline"
            iconOnly={cramped}
            flex={1}
            onPress={() => copy(formatBpm(selected.bpm))}
          />
          <OpenTempoButton from="tempo-modulation" bpm={selected.bpm} steps={steps} flex={1} />
        </>
      }
    />
  );
}
