import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { pivotNotes } from '@/src/theory/time/pivot';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Text } from '../ui/Text';
import { HEADER_SIZE } from './matrixSizes';

interface Props {
  maxTuplet: number;
  selectedIndex: number;
}

/** The note values along one edge of the matrix. They share their parent's length. */
export function MatrixHeaders({ maxTuplet, selectedIndex }: Props): ReactNode {
  return (
    <>
      {pivotNotes(maxTuplet).map((note, index) => (
        <View key={index} style={[styles.header, index === selectedIndex && styles.selected]}>
          <NoteGlyph note={note} color={index === selectedIndex ? colors.accent : colors.text} />
        </View>
      ))}
    </>
  );
}

export function MatrixCorner(): ReactNode {
  return (
    <View
      accessible
      accessibilityLabel="Rows are the old beat, and columns the new beat"
      style={styles.corner}
    >
      <Text variant="control" allowFontScaling={false} style={[styles.axis, styles.columns]}>
        {'New\nbeat →'}
      </Text>
      <Text variant="control" allowFontScaling={false} style={styles.axis}>
        {'Old\nbeat ↓'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.well },
  selected: { backgroundColor: colors.accentTint },
  corner: {
    width: HEADER_SIZE,
    height: HEADER_SIZE,
    justifyContent: 'space-between',
    padding: spacing.xs,
    backgroundColor: colors.well,
  },
  axis: { fontSize: 10, lineHeight: 11 },
  columns: { textAlign: 'right' },
});
