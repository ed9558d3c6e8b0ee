import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, sizes, spacing } from '@/src/theme';
import { Row } from './Row';
import { Text } from './Text';

export interface Column<T> {
  title: string;
  /** A string is set as a number. Anything else is drawn as it is. */
  cell(item: T): ReactNode;
  color?(item: T): string | undefined;
  /** In points. Columns without one share the rest by `flex`. */
  width?: number;
  flex?: number;
  align?: 'right';
}

/** Keeps a right-aligned column clear of the left-aligned one after it. */
export const GUTTER: Column<unknown> = { title: '', width: 0, cell: () => null };

interface Props<T> {
  columns: Column<T>[];
  items: T[];
  /** A row in words, for VoiceOver. */
  describe(item: T): string;
  onPress?(item: T): void;
  isSelected?(item: T): boolean;
  isDimmed?(item: T): boolean;
  /** An icon button at the end of each row. */
  accessory?(item: T): ReactNode;
  hideHeader?: boolean;
}

function columnStyle<T>({ width, flex = 1, align }: Column<T>): ViewStyle {
  return {
    ...(width === undefined ? { flex } : { width }),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: align === 'right' ? 'flex-end' : 'flex-start',
    gap: spacing.xs,
  };
}

export function Table<T>(props: Props<T>): ReactNode {
  const { columns, items, describe, onPress, isSelected, isDimmed, accessory, hideHeader } = props;
  return (
    <View>
      {!hideHeader && (
        <View aria-hidden style={[styles.header, accessory && styles.headerBeforeAccessory]}>
          {columns.map((column, index) => (
            <View key={index} style={columnStyle(column)}>
              <Text variant="label" fit style={styles.text}>
                {column.title}
              </Text>
            </View>
          ))}
        </View>
      )}
      {items.map((item, rowIndex) => (
        <Row
          key={rowIndex}
          label={describe(item)}
          selected={isSelected?.(item)}
          onPress={onPress && (() => onPress(item))}
          accessory={accessory?.(item)}
        >
          {columns.map((column, index) => (
            <Cell
              key={index}
              column={column}
              color={isDimmed?.(item) ? colors.textDimmed : column.color?.(item)}
            >
              {column.cell(item)}
            </Cell>
          ))}
        </Row>
      ))}
    </View>
  );
}

interface CellProps<T> {
  column: Column<T>;
  color: string | undefined;
  children: ReactNode;
}

function Cell<T>({ column, color, children }: CellProps<T>): ReactNode {
  return (
    <View style={columnStyle(column)}>
      {typeof children === 'string' ? (
        <Text variant="number" color={color} fit style={styles.text}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 28,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  headerBeforeAccessory: { paddingRight: sizes.touchTarget },
  text: { flexShrink: 1 },
});
