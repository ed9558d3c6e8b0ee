import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/src/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  children: ReactNode;
}

/** Chips fill each line, and wrap. */
export function ChipRow({ children }: RowProps): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

interface Props {
  label: string;
  onPress(): void;
  selected?: boolean;
  /** Sets the label as a number. */
  numeric?: boolean;
}

export function Chip({ label, onPress, selected, numeric }: Props): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      <Text variant={numeric ? 'number' : 'control'} color={selected ? colors.accent : undefined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
