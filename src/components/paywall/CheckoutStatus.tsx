import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { CheckoutState } from '@/src/hooks/useCheckout';
import { colors, spacing } from '@/src/theme';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';

const WAITING = 'Waiting for the App Store';

const NOTICES = {
  unavailable: { color: colors.error, message: 'Store unavailable, try again' },
  refused: { color: colors.error, message: 'The App Store refused. Nothing has changed.' },
  canceled: { color: colors.warning, message: 'Canceled. You haven’t been charged.' },
  pending: { color: colors.warning, message: 'Approval pending. Sesqui unlocks when it comes.' },
  nothingToRestore: {
    color: colors.warning,
    message: 'No purchase to restore on this Apple Account.',
  },
};

interface Props {
  state: CheckoutState;
}

export function CheckoutStatus({ state }: Props): ReactNode {
  if (state === 'idle' || state === 'unlocked') return null;
  if (state === 'waiting') {
    return (
      <View
        accessible
        accessibilityRole="progressbar"
        accessibilityLabel={WAITING}
        style={styles.waiting}
      >
        <ActivityIndicator color={colors.accent} aria-hidden />
        <Text variant="caption">{WAITING}…</Text>
      </View>
    );
  }
  const { message, color } = NOTICES[state];
  return <Problem message={message} style={[styles.notice, { color }]} />;
}

const styles = StyleSheet.create({
  waiting: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  notice: { textAlign: 'center' },
});
