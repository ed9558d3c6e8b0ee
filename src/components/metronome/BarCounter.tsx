import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { Text } from '../ui/Text';

interface Props {
  /** Null in the count-in. */
  barNumber: number | null;
}

/** Stands in the stage's corner, which the round dial leaves free. */
export function BarCounter({ barNumber }: Props): ReactNode {
  const { compact } = useLayout();
  if (barNumber === null) {
    return (
      <Text
        variant={compact ? 'title' : 'largeTitle'}
        color={colors.accent}
        fit
        style={styles.corner}
      >
        Count-in
      </Text>
    );
  }
  return (
    <View accessible accessibilityLabel={`Bar: ${barNumber}`} style={styles.corner}>
      <Text variant={compact ? 'figure' : 'headline'}>{barNumber}</Text>
      <Text variant="label">Bar</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.sm, left: spacing.lg, pointerEvents: 'none' },
});
