import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/src/context/services';
import { TRIAL_DAYS } from '@/src/data/entitlement';
import { useCheckout } from '@/src/hooks/useCheckout';
import { showError } from '@/src/services/toasts';
import { spacing } from '@/src/theme';
import { Button } from '../ui/Button';
import { CheckoutStatus } from './CheckoutStatus';

interface Props {
  offersTrial: boolean;
}

export function PaywallActions({ offersTrial }: Props): ReactNode {
  const { access } = useServices();
  const { buyLabel, priceState, requestState, buy, restore } = useCheckout();
  const state = requestState === 'idle' ? priceState : requestState;
  const disabled = state === 'waiting';

  function startTrial(): void {
    if (!access.startTrial()) {
      showError('Couldn’t record the trial in this device’s keychain. Try again.');
    }
  }

  return (
    <View>
      <View style={styles.status}>
        <CheckoutStatus state={state} />
      </View>
      <View style={styles.offers}>
        {offersTrial && (
          <Button
            label={`Start ${TRIAL_DAYS}-day free trial`}
            look="primary"
            disabled={disabled}
            onPress={startTrial}
          />
        )}
        <Button
          label={buyLabel}
          look={offersTrial ? 'secondary' : 'primary'}
          disabled={disabled}
          onPress={buy}
        />
      </View>
      <Button label="Restore purchases" look="plain" disabled={disabled} onPress={restore} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Room is kept for a line, so that no button moves under a finger.
  status: { justifyContent: 'center', minHeight: 26, paddingBottom: 6 },
  offers: { gap: spacing.sm },
});
