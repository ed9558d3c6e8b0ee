import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, type TextVariant } from '@/src/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface Column<T> {
  title: string;
  /** A string is set as a number. Anything else is drawn as it is. */
  cell(item: T, selected?: boolean): ReactNode;
  color?(item: T): string | undefined;
  /** In points. Columns without one share the rest by `flex`. */
  width?: number;
  flex?: number;
  align?: 'right';
}

/** Keeps a right-aligned column clear of the left-aligned one after it. */
export const GUTTER: Column<unknown> = { title: '', width: 0, cell: () => null };

/** For a table in which several rows can be selected. */
export const CHECKS: Column<unknown> = {
  title: '',
  width: 20,
  cell: (_, selected) =>
    selected ? (
      <Icon name="checkmark-circle-outline" />
    ) : (
      <Icon name="ellipse-outline" color={colors.label} />
    ),
};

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

/** Draws every row. A long table hands its `tableRows` to `ModuleFrame` instead. */
export function Table<T>(props: Props<T>): ReactNode {
  return <View>{tableRows(props)}</View>;
}

/** The header, and a row for each item. */
export function tableRows<T>(props: Props<T>): ReactElement[] {
  const { columns, items, describe, onPress, isSelected, isDimmed, accessory, hideHeader } = props;
  const header = (
    <Header key="header" columns={columns} beforeAccessory={accessory !== undefined} />
  );
  const rows = items.map((item, index) => (
    <TableRow
      key={index}
      columns={columns}
      item={item}
      describe={describe}
      onPress={onPress}
      selected={isSelected?.(item)}
      dimmed={isDimmed?.(item)}
      accessory={accessory}
    />
  ));
  return hideHeader ? rows : [header, ...rows];
}

interface HeaderProps<T> {
  columns: Column<T>[];
  beforeAccessory: boolean;
}

function Header<T>({ columns, beforeAccessory }: HeaderProps<T>): ReactNode {
  return (
    <View aria-hidden style={[styles.header, beforeAccessory && styles.headerBeforeAccessory]}>
      {columns.map(({ title, width, flex, align }, index) => (
        <Cell key={index} width={width} flex={flex} align={align} variant="label">
          {title}
        </Cell>
      ))}
    </View>
  );
}

interface RowProps<T> extends Pick<Props<T>, 'columns' | 'describe' | 'onPress' | 'accessory'> {
  item: T;
  selected: boolean | undefined;
  dimmed: boolean | undefined;
}

/** A component of its own, so that its cells are worked out again only when this row changes. */
function TableRow<T>(props: RowProps<T>): ReactNode {
  const { columns, item, describe, onPress, selected, dimmed, accessory } = props;
  return (
    <Row
      label={describe(item)}
      selected={selected}
      onPress={onPress && (() => onPress(item))}
      accessory={accessory?.(item)}
    >
      {columns.map(({ cell, color, width, flex, align }, index) => (
        <Cell
          key={index}
          width={width}
          flex={flex}
          align={align}
          variant="number"
          color={dimmed ? colors.textDimmed : color?.(item)}
        >
          {cell(item, selected)}
        </Cell>
      ))}
    </Row>
  );
}

interface CellProps extends Pick<Column<unknown>, 'width' | 'flex' | 'align'> {
  variant: TextVariant;
  color?: string;
  children: ReactNode;
}

function Cell({ width, flex = 1, align, variant, color, children }: CellProps): ReactNode {
  const size = width === undefined ? { flex } : { width };
  return children && typeof children === 'string' ? (
    <Text variant={variant} color={color} fit style={[size, align && styles.textAtRight]}>
      {children}
    </Text>
  ) : (
    <View style={[styles.cell, size, align && styles.cellAtRight]}>{children || null}</View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 28,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  headerBeforeAccessory: { paddingRight: sizes.touchTarget },
  cell: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  cellAtRight: { justifyContent: 'flex-end' },
  textAtRight: { textAlign: 'right' },
});
