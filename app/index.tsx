import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Dimensions,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModuleGroup } from '@/src/components/home/ModuleGroup';
import { TrialBanner } from '@/src/components/home/TrialBanner';
import { IconButton } from '@/src/components/ui/IconButton';
import { Logo } from '@/src/components/ui/Logo';
import { Text } from '@/src/components/ui/Text';
import { MODULE_GROUPS, MODULES } from '@/src/data/modules';
import { useLayout } from '@/src/hooks/useLayout';
import { spacing } from '@/src/theme';

/** iPadOS draws them over the top left corner of a window, and leaves them out of its safe area. */
const WINDOW_CONTROLS_WIDTH = 64;

function useIsWindowed(): boolean {
  const { width, height } = useWindowDimensions();
  const display = Dimensions.get('screen');
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return isPad && width * height < display.width * display.height;
}

export default function HomeScreen(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { compact } = useLayout();
  const isWindowed = useIsWindowed();
  const margin = compact ? spacing.lg : spacing.xl;
  return (
    <ScrollView
      style={{ marginTop: top }}
      contentContainerStyle={[
        styles.content,
        { gap: margin, paddingHorizontal: margin, paddingBottom: Math.max(bottom, margin) },
      ]}
    >
      <View style={styles.header}>
        <View style={[styles.brand, isWindowed && styles.pastWindowControls]}>
          <Logo size={38} />
          <Text variant="largeTitle" accessibilityRole="header" style={styles.name}>
            Sesqui
          </Text>
          {!compact && <TrialBanner />}
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </View>
        {compact && <TrialBanner />}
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
  header: { gap: spacing.xs },
  name: { flexGrow: 1 },
  pastWindowControls: { marginLeft: WINDOW_CONTROLS_WIDTH },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
