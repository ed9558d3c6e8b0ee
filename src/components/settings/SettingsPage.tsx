import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { spacing } from '@/src/theme';

interface Props {
  title: string;
  children: ReactNode;
  /** A second column in a wide window, and the rest of the only one in a narrow window. */
  more?: ReactNode;
}

export function SettingsPage({ title, children, more }: Props): ReactNode {
  const { wide, compact } = useLayout();
  const hasTwoColumns = wide && more !== undefined;
  const column = [styles.column, hasTwoColumns && styles.half];
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={{ padding: compact ? spacing.lg : 32 }}
    >
      <Stack.Screen options={{ title }} />
      <View style={[styles.page, hasTwoColumns && styles.twoColumns]}>
        <View style={column}>{children}</View>
        {more !== undefined && <View style={column}>{more}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 640, alignSelf: 'center', gap: spacing.xl },
  twoColumns: { maxWidth: 1084, flexDirection: 'row' },
  column: { gap: spacing.xl },
  half: { flex: 1 },
});
