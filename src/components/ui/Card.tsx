import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, sizes, spacing } from '@/src/theme';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
});
