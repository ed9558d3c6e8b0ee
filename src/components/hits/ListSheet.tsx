import { useState, type ReactNode } from 'react';
import { durationInputs } from '@/src/data/modules/duration';
import { useInputs } from '@/src/hooks/useInputs';
import { useSheetForm } from '@/src/hooks/useSheetForm';
import { formatCount, formatList } from '@/src/theory/format';
import { parseSpottingList, type SpottingList } from '@/src/theory/parse/spottingList';
import type { Cue } from '@/src/theory/time/cue/cue';
import { FormSheet } from '../editor/FormSheet';
import { PageBox } from '../editor/PageBox';
import { Hint } from '../ui/Hint';

function describeList({ hits, skippedLines, hasOtherTimecodes }: SpottingList, cue: Cue): string {
  const count = formatCount(hits.length - cue.hits.length, 'hit');
  const adds = hasOtherTimecodes ? `Adds ${count}, using in times` : `Adds ${count}`;
  if (skippedLines.length === 0) return adds;
  return `${adds}\nNo timecode in ${skippedLines.length > 1 ? 'lines' : 'line'} ${formatList(skippedLines)}`;
}

/** Adds the hits of a spotting list, typed or pasted. */
export function ListSheet({ cue }: { cue: Cue }): ReactNode {
  const [, change] = useInputs(durationInputs);
  // Leaving the app commits the list so far, and a line changed after that must not count twice.
  const [cueOnOpening] = useState(cue);
  const form = useSheetForm({
    initial: '',
    parse: (text: string) => parseSpottingList(text, cueOnOpening),
    onCommit: ({ hits }) => change({ hits }),
  });

  return (
    <FormSheet title="Add Hits" form={form}>
      <PageBox
        label="Spotting list"
        form={form}
        describe={(list) =>
          form.typed.trim() ? describeList(list, cueOnOpening) : 'Type a hit, or paste a list'
        }
        placeholder={'01:02:14:12 Door opens\n01:02:23:05 She turns'}
        autoFocus
      />
      <Hint>
        One hit on each line: its timecode and its name, in either order. Cells copied from a
        spreadsheet work, and a title or a header is skipped.
      </Hint>
    </FormSheet>
  );
}
