import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RhythmEditing } from '@/src/hooks/rhythm/useRhythm';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, seriesColors } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import type { TimedNote } from '@/src/theory/time/rhythm/timing';
import { formatTuplet } from '@/src/theory/time/rhythm/tree';
import { describeNote } from '@/src/theory/time/rhythm/words';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Badge } from '../ui/Badge';
import { tableRows, type Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { levelColor } from './levelColor';

/** What the column holds on the narrowest phone. */
const LONGEST_FRACTION = 7;

/** A deeply nested note's fraction is set small, and may wrap after its slash. */
function beatsCell({ beats }: TimedNote): ReactNode {
  const text = beats.toFraction();
  if (text.length <= LONGEST_FRACTION) return text;
  return (
    <Text variant="smallNumber" style={styles.fraction}>
      {text.replace('/', '/\u200B')}
    </Text>
  );
}

const INSIDE: Column<TimedNote> = {
  title: 'Inside',
  flex: 3,
  cell: ({ inside }) => (
    <View style={styles.badges}>
      {inside.map((tuplet, level) => (
        <Badge key={level} label={formatTuplet(tuplet)} color={seriesColors[level]} />
      ))}
    </View>
  ),
};

const COLUMNS: Column<TimedNote>[] = [
  {
    title: '#',
    width: 26,
    cell: ({ number }) => String(number),
    color: () => colors.textSecondary,
  },
  {
    title: 'Note',
    width: 48,
    cell: ({ item, inside }) => (
      <>
        <NoteGlyph
          note={item}
          rest={item.rest}
          size={22}
          color={item.rest ? colors.label : levelColor(inside)}
        />
        {item.rest && (
          <Text variant="caption" fit>
            rest
          </Text>
        )}
      </>
    ),
  },
  INSIDE,
  { title: 'Beats', align: 'right', cell: beatsCell, color: () => colors.textSecondary },
  {
    title: 'Starts',
    align: 'right',
    cell: ({ startMs }) => formatFixed(startMs, 1),
    color: () => colors.textSecondary,
  },
  { title: 'Lasts ms', align: 'right', cell: ({ durationMs }) => formatFixed(durationMs, 1) },
];
const COMPACT_COLUMNS = COLUMNS.filter((column) => column !== INSIDE);

/** The table of notes, as rows for `ModuleFrame`. */
export function useNoteTable({ timed, note: selected, select }: RhythmEditing): ReactElement[] {
  const { compact } = useLayout();
  return tableRows<TimedNote>({
    columns: compact ? COMPACT_COLUMNS : COLUMNS,
    items: timed.notes,
    describe: describeNote,
    isSelected: (note) => note.number === selected?.number,
    onPress: select,
  });
}

const styles = StyleSheet.create({
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  fraction: { flexShrink: 1, minWidth: 0, textAlign: 'right' },
});
