import type { ReactNode } from 'react';
import { durationInputs, NOTES_BY_ID } from '@/src/data/modules/duration';
import { useInputs } from '@/src/hooks/useInputs';
import type { NoteLength } from '@/src/theory/time/duration';
import { noteBeats } from '@/src/theory/time/noteValue';
import { FieldCell } from '../editor/FieldCell';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { ValueGrid } from '../ui/ValueGrid';
import { ClosestNote } from './ClosestNote';
import { FittingTempo } from './FittingTempo';

interface Props {
  table: NoteLength[];
}

export function Solver({ table }: Props): ReactNode {
  const [{ bpm, duration, note, count }, change] = useInputs(durationInputs);
  return (
    <>
      <SectionBar title="Solver" />
      <ValueGrid>
        <FieldCell inputs={durationInputs} name="duration" />
        <FieldCell inputs={durationInputs} name="count" />
        <FieldCell inputs={durationInputs} name="note" />
      </ValueGrid>
      <Inset>
        <FittingTempo
          durationMs={duration}
          beats={noteBeats(NOTES_BY_ID[note]).mul(count)}
          onUse={(fitting) => change({ bpm: fitting })}
        />
        <ClosestNote durationMs={duration} bpm={bpm} table={table} />
      </Inset>
    </>
  );
}
