import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, spacing } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { noteName } from '@/src/theory/time/noteValue';
import type { MatrixCell } from '@/src/theory/time/tempoMatrix';
import { CELL_HEIGHT } from './matrixSizes';

const RING_WIDTH = 2;

interface CellProps {
  cell: MatrixCell;
  selected: boolean;
  onSelect(cell: MatrixCell): void;
}

/** One native view, as the largest matrix has 676 of them. */
const Cell = memo(function Cell({ cell, selected, onSelect }: CellProps): ReactNode {
  const bpm = formatDecimal(cell.bpm, cell.bpm < 1000 ? 2 : 1);
  const marks = [
    cell.nearInteger && 'near-integer',
    cell.onTarget && 'target',
    cell.outOfRange && 'out of range',
  ].filter(Boolean);

  return (
    <Text
      accessibilityRole="button"
      accessibilityLabel={[`${noteName(cell.row)} to ${noteName(cell.column)}`, bpm, ...marks].join(
        ', ',
      )}
      accessibilityState={{ selected }}
      allowFontScaling={false}
      onPress={() => onSelect(cell)}
      style={[
        styles.cell,
        cell.nearInteger && styles.nearInteger,
        cell.nearInteger && bpm.length <= 4 && styles.short,
        cell.outOfRange && styles.outOfRange,
        cell.onTarget && styles.onTarget,
        selected && styles.selected,
      ]}
    >
      {bpm}
    </Text>
  );
});

interface Props {
  cells: MatrixCell[];
  selectedIndex: number | null;
  onSelect(cell: MatrixCell): void;
}

/** The compiler does not memoize the items of a list, and a tap must redraw two cells, not all. */
export const MatrixRow = memo(function MatrixRow({
  cells,
  selectedIndex,
  onSelect,
}: Props): ReactNode {
  return (
    <View style={styles.row}>
      {cells.map((cell, index) => (
        <Cell key={index} cell={cell} selected={index === selectedIndex} onSelect={onSelect} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    height: CELL_HEIGHT,
    lineHeight: CELL_HEIGHT - 2 * RING_WIDTH,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    borderWidth: RING_WIDTH,
    borderColor: colors.stage,
    backgroundColor: colors.well,
    color: colors.textSecondary,
    fontFamily: fonts.mono,
    fontSize: 11.5,
    textAlign: 'center',
  },
  nearInteger: {
    backgroundColor: colors.accentTint,
    color: colors.accent,
    fontFamily: fonts.monoBold,
  },
  short: { fontSize: 14 },
  outOfRange: {
    backgroundColor: colors.stage,
    color: colors.textDimmed,
    fontFamily: fonts.mono,
    fontSize: 11,
  },
  onTarget: { borderColor: colors.teal, color: colors.teal },
  selected: { backgroundColor: colors.accent, color: colors.onAccent, fontFamily: fonts.monoBold },
});
