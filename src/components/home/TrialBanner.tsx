import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TRIAL_DAYS, trialDaysLeft } from '@/src/data/entitlement';
import { MODULES } from '@/src/data/modules';
import { useEntitlement } from '@/src/hooks/useEntitlement';
import { colors, sizes, spacing } from '@/src/theme';
import { formatCount } from '@/src/theory/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function TrialBanner(): ReactNode {
  const entitlement = useEntitlement();
  if (entitlement.status === 'unlocked') return null;

  const message = {
    free: `Try all ${MODULES.length} modules free for ${TRIAL_DAYS} days`,
    trial: `${formatCount(trialDaysLeft(entitlement), 'day')} left in your free trial`,
    expired_trial: 'Your free trial has ended',
  }[entitlement.status];
  const action = entitlement.status === 'free' ? 'Start trial' : 'Unlock';

  return (
    <Touchable
      accessibilityLabel={`${message}. ${action}`}
      onPress={() => router.navigate('/paywall')}
      style={styles.banner}
    >
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      <Text variant="control" color={colors.accent}>
        {action}
      </Text>
      <Icon name="chevron-forward" size={13} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.border,
  },
  message: { flexGrow: 1, flexShrink: 1, marginRight: spacing.sm },
});
