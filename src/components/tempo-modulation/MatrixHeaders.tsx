import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors, spacing } from '@/src/theme';
import { pivotNotes } from '@/src/theory/time/pivot';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Text } from '../ui/Text';
import { COLUMN_HEADER_HEIGHT, ROW_HEADER_WIDTH } from './matrixSizes';

interface Props {
  maxTuplet: number;
  selectedIndex: number;
}

export function RowHeaders(props: Props): ReactNode {
  return (
    <View style={styles.rows}>
      <Notes {...props} />
    </View>
  );
}

interface ColumnProps extends Props {
  /** The width of all the columns together. */
  width: number;
  /** How far they are scrolled. */
  offset: SharedValue<number>;
}

export function ColumnHeaders({ width, offset, ...notes }: ColumnProps): ReactNode {
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));
  return (
    <View
      accessible
      accessibilityLabel="Rows are the old beat, and columns the new beat"
      style={styles.top}
    >
      <Text variant="label" allowFontScaling={false} style={styles.corner}>
        {'Old\nbeat ↓'}
      </Text>
      <View style={styles.window}>
        <Text variant="label" allowFontScaling={false} style={styles.columnsName}>
          New beat →
        </Text>
        <Animated.View style={[styles.columns, { width }, following]}>
          <Notes {...notes} />
        </Animated.View>
      </View>
    </View>
  );
}

/** The note values along one edge of the matrix. They share their parent's length. */
function Notes({ maxTuplet, selectedIndex }: Props): ReactNode {
  return (
    <>
      {pivotNotes(maxTuplet).map((note, index) => (
        <View key={index} style={[styles.note, index === selectedIndex && styles.selected]}>
          <NoteGlyph
            note={note}
            color={index === selectedIndex ? colors.accent : colors.engraving}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-end', backgroundColor: colors.well },
  corner: {
    width: ROW_HEADER_WIDTH,
    paddingBottom: spacing.xs,
    letterSpacing: 0,
    textAlign: 'center',
  },
  window: { flex: 1, overflow: 'hidden' },
  columnsName: { paddingLeft: spacing.md, paddingTop: spacing.xs, letterSpacing: 0 },
  columns: { flexDirection: 'row', height: COLUMN_HEADER_HEIGHT },
  rows: { width: ROW_HEADER_WIDTH, backgroundColor: colors.well },
  note: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: colors.accentTint },
});
