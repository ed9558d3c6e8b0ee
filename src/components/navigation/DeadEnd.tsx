import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  detail: string;
  onGoHome(): void;
}

/** What stands in for a screen that failed or does not exist. */
export function DeadEnd({ title, detail, onGoHome }: Props): ReactNode {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.center}>
      <View style={styles.message}>
        <Text variant="largeTitle" accessibilityRole="header">
          {title}
        </Text>
        <Text color={colors.textSecondary}>{detail}</Text>
        <Button label="Back to Home" look="primary" onPress={onGoHome} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  message: { width: '100%', maxWidth: 400, gap: spacing.lg },
});
