import type { ReactNode } from 'react';
import { DurationTable } from '@/src/components/duration/DurationTable';
import { durationText, durationTableText } from '@/src/components/duration/shareText';
import { Solver } from '@/src/components/duration/Solver';
import { FieldCell } from '@/src/components/editor/FieldCell';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { Button } from '@/src/components/ui/Button';
import { Inset } from '@/src/components/ui/Inset';
import { SectionBar } from '@/src/components/ui/SectionBar';
import { Segments } from '@/src/components/ui/Segments';
import { ValueGrid } from '@/src/components/ui/ValueGrid';
import {
  durationInputs,
  durationViewField,
  noteId,
  NOTES_BY_ID,
} from '@/src/data/modules/duration';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { useSharing } from '@/src/hooks/useSharing';
import { formatDecimal } from '@/src/theory/format';
import { durationTable, timeNote } from '@/src/theory/time/duration';

export default function DurationScreen(): ReactNode {
  const [inputs, change] = useInputs(durationInputs);
  const { wide } = useLayout();
  const { copy } = useSharing();
  const table = durationTable(inputs.bpm, inputs.offset);
  const note = NOTES_BY_ID[inputs.cell];
  const noteMs = formatDecimal(timeNote(note, inputs.bpm, inputs.offset).ms, 2);

  const tableView = (
    <DurationTable
      table={table}
      selected={note}
      onSelect={(next) => change({ cell: noteId(next) })}
    />
  );

  return (
    <ModuleFrame
      moduleId="duration"
      shareText={() => durationText(inputs, table)}
      stage={wide && tableView}
      controls={
        <>
          {wide ? (
            <SectionBar title="Parameters" />
          ) : (
            <Inset>
              <Segments
                label="View"
                options={durationViewField.options}
                value={inputs.view}
                onChange={(view) => change({ view })}
              />
            </Inset>
          )}
          <ValueGrid>
            <FieldCell inputs={durationInputs} name="bpm" />
            <FieldCell inputs={durationInputs} name="offset" />
          </ValueGrid>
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
            onPress={() => copy(durationTableText(table), 'the table')}
          />
        </>
      }
    />
  );
}
