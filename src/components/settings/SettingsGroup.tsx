import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/src/theme';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      <Text variant="section" accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden', borderRadius: sizes.radius, backgroundColor: colors.surface },
  title: { paddingHorizontal: spacing.lg, paddingVertical: 9, backgroundColor: colors.border },
  // Hides the rule under the last row.
  rows: { marginBottom: -StyleSheet.hairlineWidth },
});
