import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, sizes, typography } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { noteName } from '@/src/theory/time/noteValue';
import type { MatrixCell } from '@/src/theory/time/tempoMatrix';
import { cellLooks } from './cellLooks';
import { CELL_GAP } from './matrixSizes';

/** A tempo that only rounds to a whole number says so. @example '133.33', '≈135' */
function cellText(bpm: number): string {
  const text = formatDecimal(bpm, bpm < 1000 ? 2 : 1);
  return Number.isInteger(bpm) || text.includes('.') ? text : `≈${text}`;
}

interface CellProps {
  cell: MatrixCell;
  selected: boolean;
  /** In the selected row or column. */
  inLine: boolean;
  onSelect(cell: MatrixCell): void;
}

/** There can be 676, so each is one native view, which is redrawn only if its own values change. */
const Cell = memo(function Cell({ cell, selected, inLine, onSelect }: CellProps): ReactNode {
  const bpm = cellText(cell.bpm);
  const isFilled = cell.nearInteger && !cell.outOfRange;
  const words = [
    `${noteName(cell.row)} to ${noteName(cell.column)}`,
    bpm,
    cell.nearInteger && 'near-integer',
    cell.onTarget && 'target',
    cell.outOfRange && 'out of range',
  ];

  return (
    <Text
      accessibilityRole="button"
      accessibilityLabel={words.filter(Boolean).join(', ')}
      accessibilityState={{ selected }}
      allowFontScaling={false}
      onPress={() => onSelect(cell)}
      style={[
        styles.cell,
        cellLooks.plain,
        isFilled && cellLooks.nearInteger,
        isFilled && inLine && cellLooks.inLine,
        isFilled && bpm.length <= 4 && styles.short,
        cell.outOfRange && cellLooks.outOfRange,
        cell.onTarget && cellLooks.onTarget,
        selected && cellLooks.selected,
      ]}
    >
      {bpm}
    </Text>
  );
}, isEqual);

interface Props {
  cells: MatrixCell[];
  isSelectedRow: boolean;
  selectedColumn: number;
  onSelect(cell: MatrixCell): void;
}

export function MatrixRow({ cells, isSelectedRow, selectedColumn, onSelect }: Props): ReactNode {
  return (
    <View style={[styles.row, isSelectedRow && styles.selectedRow]}>
      {cells.map((cell, index) => (
        <Cell
          key={index}
          cell={cell}
          selected={isSelectedRow && index === selectedColumn}
          inLine={isSelectedRow || index === selectedColumn}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CELL_GAP,
    paddingHorizontal: CELL_GAP / 2,
  },
  selectedRow: { backgroundColor: colors.accentTint },
  cell: { flex: 1, lineHeight: sizes.touchTarget - 2 * cellLooks.plain.borderWidth },
  short: { fontSize: typography.number.fontSize },
});
