import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, textScaleLimit } from '@/src/theme';
import { chunks } from './chunks';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface GridProps {
  /** `ValueCell`s or `FieldCell`s. */
  children: ReactNode;
  /** How many stand in a row. Without it, all do. */
  across?: number;
}

export function ValueGrid({ children, across }: GridProps): ReactNode {
  const cells = Children.toArray(children);
  return (
    <>
      {chunks(cells, across ?? cells.length).map((row, index) => (
        <View key={index} style={styles.row}>
          {row}
        </View>
      ))}
    </>
  );
}

interface CellProps {
  label: string;
  value: string;
  onPress(): void;
  /** Drawn in place of `value`, which VoiceOver still reads. */
  picture?: ReactNode;
  color?: string;
  /** Its share of the row, for a long value. */
  flex?: number;
  /** Names an action that a double tap must do only once. */
  once?: string;
}

export function ValueCell(props: CellProps): ReactNode {
  const { label, value, onPress, picture, color, flex = 1, once } = props;
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityValue={{ text: value }}
      once={once}
      onPress={onPress}
      style={[styles.cell, { flex }]}
    >
      <View style={styles.value}>
        {picture ?? (
          <Text variant="value" color={color} fit maxFontSizeMultiplier={textScaleLimit.prose}>
            {value}
          </Text>
        )}
      </View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: StyleSheet.hairlineWidth,
    paddingBottom: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
  cell: {
    alignItems: 'center',
    gap: 2,
    minHeight: 58,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  value: { minHeight: 26, maxWidth: '100%', justifyContent: 'center' },
  label: { textAlign: 'center' },
});
