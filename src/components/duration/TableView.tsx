import type { ReactNode } from 'react';
import { offsetMs } from '@/src/data/fields/timecodeFields';
import {
  durationInputs,
  noteId,
  NOTES_BY_ID,
  offsetProblem,
  rateOf,
} from '@/src/data/modules/duration';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { useCopy } from '@/src/hooks/useCopy';
import { colors } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { durationTable, timeNote } from '@/src/theory/time/duration';
import { FieldCell } from '../editor/FieldCell';
import { ModuleFrame } from '../frame/ModuleFrame';
import { Button } from '../ui/Button';
import { Inset } from '../ui/Inset';
import { Problem } from '../ui/Problem';
import { SectionBar } from '../ui/SectionBar';
import { ValueGrid } from '../ui/ValueGrid';
import { DurationTable } from './DurationTable';
import { durationTableText, durationText } from './shareText';
import { Solver } from './Solver';
import { DurationViewSwitch } from './DurationViewSwitch';

/** The table of note values and the solver: together in a wide window, and by turns in a narrow one. */
export function TableView(): ReactNode {
  const [inputs, change] = useInputs(durationInputs);
  const { wide } = useLayout();
  const copy = useCopy();
  const rateId = rateOf(inputs);
  const problem = offsetProblem(inputs);
  const timed = durationTable(inputs.bpm, offsetMs(inputs.offset, rateId), rateId);
  const table = problem ? timed.map((each) => ({ ...each, timecode: '—' })) : timed;
  const note = NOTES_BY_ID[inputs.cell];
  const noteMs = formatDecimal(timeNote(note, inputs.bpm, 0).ms, 2);

  const tableView = (
    <DurationTable
      table={table}
      inFrames={rateId !== undefined}
      selected={note}
      onSelect={(next) => change({ cell: noteId(next) })}
    />
  );

  return (
    <ModuleFrame
      moduleId="duration"
      shareText={problem ? null : () => durationText(inputs, table)}
      viewSwitch={<DurationViewSwitch />}
      stage={wide && tableView}
      controls={
        <>
          {wide && <SectionBar title="Parameters" />}
          <ValueGrid>
            <FieldCell inputs={durationInputs} name="bpm" />
            <FieldCell
              inputs={durationInputs}
              name="offset"
              flex={1.15}
              color={problem ? colors.error : undefined}
            />
            <FieldCell inputs={durationInputs} name="frameRate" />
          </ValueGrid>
          {problem !== null && (
            <Inset>
              <Problem message={problem} />
            </Inset>
          )}
        </>
      }
      details={wide || inputs.view === 'solver' ? <Solver table={table} /> : tableView}
      actions={
        <>
          <Button
            label={`Copy ${noteMs} ms`}
            icon="copy-outline"
            look="primary"
            flex={1}
            onPress={() => copy(noteMs, `${noteMs} ms`)}
          />
          <Button
            label="Copy table"
            icon="grid-outline"
            flex={1}
            onPress={() => copy(durationTableText(table, rateId), 'the table')}
          />
        </>
      }
    />
  );
}
