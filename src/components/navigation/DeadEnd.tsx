import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  detail: string;
  /** The buttons that lead out. */
  children: ReactNode;
}

/** What stands in for a screen that failed or does not exist. */
export function DeadEnd({ title, detail, children }: Props): ReactNode {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.center}>
      <View style={styles.message}>
        <Text variant="largeTitle" accessibilityRole="header">
          {title}
        </Text>
        <Text color={colors.textSecondary}>{detail}</Text>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  message: { width: '100%', maxWidth: 400, gap: spacing.lg },
});
