import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCheckout } from '@/src/hooks/useCheckout';
import { useEntitlement } from '@/src/hooks/useEntitlement';
import { colors, spacing } from '@/src/theme';
import { CheckoutStatus } from '../paywall/CheckoutStatus';
import { Button } from '../ui/Button';
import { AccessSummary } from './AccessSummary';
import { SettingRow } from './SettingRow';
import { SettingsGroup } from './SettingsGroup';

export function AccessSettings(): ReactNode {
  const entitlement = useEntitlement();
  const { buyLabel, requestState, buy, restore } = useCheckout();
  const { status } = entitlement;
  const disabled = requestState === 'waiting';
  return (
    <SettingsGroup title="Your access">
      <View style={styles.summary}>
        <AccessSummary entitlement={entitlement} />
        {status === 'free' && (
          <Button
            label="Try or unlock every module"
            look="primary"
            disabled={disabled}
            onPress={() => router.navigate('/paywall')}
          />
        )}
        {(status === 'trial' || status === 'expired_trial') && (
          <Button label={buyLabel} look="primary" disabled={disabled} onPress={buy} />
        )}
        <CheckoutStatus state={requestState} />
      </View>
      <SettingRow
        icon="refresh"
        label="Restore purchases"
        detail="Already bought Sesqui? Get your unlock back"
        actionColor={colors.accent}
        disabled={disabled}
        onPress={restore}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 20,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
});
