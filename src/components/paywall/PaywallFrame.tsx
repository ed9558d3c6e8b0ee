import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MODULES } from '@/src/data/modules';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

interface Props {
  children: ReactNode;
  onClose(): void;
}

/** Sized to fit an iPad's form sheet whole, and spread out where there is more height. */
export function PaywallFrame({ children, onClose }: Props): ReactNode {
  const { compact } = useLayout();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.sheet}
      contentContainerStyle={[
        styles.content,
        compact && { paddingHorizontal: spacing.lg, paddingBottom: Math.max(bottom, spacing.sm) },
      ]}
    >
      <View style={styles.heading}>
        <Logo size={52} />
        <Text variant="heading" accessibilityRole="header" style={styles.centered}>
          Unlock all {MODULES.length} modules
        </Text>
        <Text color={colors.textSecondary} style={styles.centered}>
          One purchase. No subscription, no account.
        </Text>
      </View>
      {children}
      <View style={styles.close}>
        <IconButton icon="close" label="Close" color={colors.textSecondary} onPress={onClose} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: colors.surface },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: 32,
    paddingBottom: spacing.xs,
  },
  heading: {
    flexGrow: 2,
    justifyContent: 'center',
    alignItems: 'center',
    gap: 2,
    paddingBottom: spacing.xs,
  },
  centered: { textAlign: 'center' },
  close: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
