import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/src/components/home/Logo';
import { ModuleGroup } from '@/src/components/home/ModuleGroup';
import { Text } from '@/src/components/ui/Text';
import { MODULE_GROUPS, MODULES } from '@/src/data/modules';
import { useLayout } from '@/src/hooks/useLayout';
import { spacing } from '@/src/theme';

export default function HomeScreen(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const margin = useLayout().compact ? spacing.lg : spacing.xl;
  return (
    <ScrollView
      style={{ marginTop: top }}
      contentContainerStyle={[
        styles.content,
        { gap: margin, paddingHorizontal: margin, paddingBottom: Math.max(bottom, margin) },
      ]}
    >
      <View style={styles.brand}>
        <Logo size={38} />
        <Text variant="largeTitle" accessibilityRole="header">
          Sesqui
        </Text>
      </View>
      {MODULE_GROUPS.map((group) => (
        <ModuleGroup
          key={group}
          title={group}
          modules={MODULES.filter((module) => module.group === group)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
