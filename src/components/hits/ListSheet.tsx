import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { durationInputs } from '@/src/data/modules/duration';
import { useInputs } from '@/src/hooks/useInputs';
import { useSheetForm } from '@/src/hooks/useSheetForm';
import { sizes, spacing, typography } from '@/src/theme';
import { formatCount, formatList } from '@/src/theory/format';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import { parseSpottingList, type SpottingList } from '@/src/theory/parse/spottingList';
import { parseTimecodeLabel } from '@/src/theory/parse/timecode';
import type { Cue } from '@/src/theory/time/cue/cue';
import { formatTimecode, type Timecode } from '@/src/theory/time/timecode';
import { FormSheet } from '../editor/FormSheet';
import { PageBox } from '../editor/PageBox';
import { SheetBox } from '../editor/SheetBox';
import { Hint } from '../ui/Hint';
import { Text } from '../ui/Text';

const START_LABEL = durationInputs.fields.start.label;

interface TypedCue {
  start: string;
  list: string;
}

function parseCue(typed: TypedCue, cue: Cue): Parsed<SpottingList & { start: Timecode }> {
  const start = parseTimecodeLabel(typed.start, cue.rateId);
  if (!start.ok) return refuse(`Start: ${start.message}`);
  const list = parseSpottingList(typed.list, { ...cue, start: start.value });
  return list.ok ? accept({ ...list.value, start: start.value }) : list;
}

function describeList({ hits, skippedLines, hasOtherTimecodes }: SpottingList, cue: Cue): string {
  const count = formatCount(hits.length - cue.hits.length, 'hit');
  const adds = hasOtherTimecodes ? `Adds ${count}, using in times` : `Adds ${count}`;
  if (skippedLines.length === 0) return adds;
  return `${adds}\nNo timecode in ${skippedLines.length > 1 ? 'lines' : 'line'} ${formatList(skippedLines)}`;
}

/** Adds the hits of a spotting list, typed or pasted. A cue with no hits yet gets its start here too. */
export function ListSheet({ cue }: { cue: Cue }): ReactNode {
  const [, change] = useInputs(durationInputs);
  // Leaving the app commits the list so far, and a line changed after that must not count twice.
  const [cueOnOpening] = useState(cue);
  const isNewCue = cueOnOpening.hits.length === 0;
  const form = useSheetForm({
    initial: { start: formatTimecode(cue.start, cue.rateId), list: '' },
    parse: (typed: TypedCue) => parseCue(typed, cueOnOpening),
    onCommit: ({ start, hits }) => change({ start, hits }),
  });
  const { start, list } = form.typed;

  return (
    <FormSheet title={isNewCue ? 'New cue' : 'Add hits'} form={form}>
      {isNewCue && (
        <View style={styles.start}>
          <Text variant="label" aria-hidden fit>
            {START_LABEL}
          </Text>
          <SheetBox
            label={START_LABEL}
            keyboard="numbers"
            value={start}
            refused={!parseTimecodeLabel(start, cue.rateId).ok}
            onChangeText={(text) => form.type({ start: text, list })}
            onReturn={() => list !== '' && form.problem === null}
            style={[typography.value, styles.box]}
          />
        </View>
      )}
      <PageBox
        label="Spotting list"
        form={{ ...form, typed: list, type: (text) => form.type({ start, list: text }) }}
        describe={(parsed) =>
          list.trim() ? describeList(parsed, cueOnOpening) : 'Type a hit, or paste a list'
        }
        placeholder={'01:02:14:12 Door opens\n01:02:23:05 She turns'}
        autoFocus
      />
      <Hint>
        One hit on each line: its timecode and its name, in either order. Cells copied from a
        spreadsheet work, and a title, a header or an out time is skipped.
      </Hint>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  start: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  box: { flex: 1, height: sizes.touchTarget },
});
