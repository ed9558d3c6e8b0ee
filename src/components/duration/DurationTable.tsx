import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { capitalize } from '@/src/theory/format';
import { STANDARD_DIVISIONS, type NoteLength } from '@/src/theory/time/duration';
import {
  describeBeats,
  noteBeats,
  noteName,
  sameNote,
  type NoteValue,
} from '@/src/theory/time/noteValue';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Hint } from '../ui/Hint';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { DurationCell } from './DurationCell';

const COLUMN_TITLES = ['Plain', 'Dotted', 'Triplet'];

interface Props {
  table: NoteLength[];
  /** Its timecodes count frames. */
  inFrames: boolean;
  selected: NoteValue;
  onSelect(note: NoteValue): void;
}

export function DurationTable({ table, inFrames, selected, onSelect }: Props): ReactNode {
  const { compact } = useLayout();
  const longestMs = Math.max(...table.map(({ ms }) => ms));
  const firstColumn = { width: compact ? 24 : 96 };

  return (
    <>
      {compact && <SectionBar title="Note values" note="ms over timecode" />}
      <View aria-hidden style={[styles.row, styles.header]}>
        <Text variant="label" style={firstColumn}>
          {compact ? '' : 'Note value'}
        </Text>
        {COLUMN_TITLES.map((title) => (
          <Text key={title} variant="label" style={[styles.title, compact && styles.overFigures]}>
            {title}
          </Text>
        ))}
      </View>
      {STANDARD_DIVISIONS.map((division) => (
        <View key={division} style={styles.row}>
          <View style={[styles.name, firstColumn]}>
            {compact ? <NoteGlyph note={{ division }} /> : <DivisionName division={division} />}
          </View>
          {table
            .filter(({ note }) => note.division === division)
            .map((timed, index) => (
              <DurationCell
                key={index}
                {...timed}
                longestMs={longestMs}
                compact={compact}
                selected={sameNote(timed.note, selected)}
                onPress={() => onSelect(timed.note)}
              />
            ))}
        </View>
      ))}
      <Hint>{`Each timecode is the offset plus the duration${inFrames ? ', to the nearest frame' : ''}.`}</Hint>
    </>
  );
}

function DivisionName({ division }: NoteValue): ReactNode {
  return (
    <>
      <Text variant="strong">{capitalize(noteName({ division }))}</Text>
      <Text variant="caption" fit>
        {describeBeats(noteBeats({ division }))}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  header: { flexGrow: 0, paddingVertical: spacing.md },
  title: { flex: 1, paddingHorizontal: spacing.md },
  overFigures: { paddingHorizontal: spacing.sm, textAlign: 'right' },
  name: { justifyContent: 'center' },
});
