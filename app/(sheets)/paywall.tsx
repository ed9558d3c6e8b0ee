import { router, useIsFocused } from 'expo-router';
import { useRoute, type RouteProp } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { PaidModules } from '@/src/components/paywall/PaidModules';
import { PaywallActions } from '@/src/components/paywall/PaywallActions';
import { PaywallFrame } from '@/src/components/paywall/PaywallFrame';
import { Offer } from '@/src/components/paywall/Offer';
import { canOpen } from '@/src/data/entitlement';
import type { LinkParams } from '@/src/data/link';
import { findModule } from '@/src/data/modules';
import { useOpenModule } from '@/src/hooks/navigation/useOpenModule';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { useEntitlement } from '@/src/hooks/useEntitlement';

/** `next` names the module that was asked for. The other parameters are that module's. */
export default function PaywallSheet(): ReactNode {
  const { next, ...values } = useRoute<RouteProp<{ paywall?: LinkParams }>>().params ?? {};
  const requested = findModule(next);
  const entitlement = useEntitlement();
  const { status } = entitlement;
  const [openedInTrial] = useState(status === 'trial');
  const isFocused = useIsFocused();
  const close = useCloseSheet();
  const openModule = useOpenModule();

  const hasGainedAccess = status === 'unlocked' || (status === 'trial' && !openedInTrial);
  const isDone = requested ? canOpen(requested, entitlement) : hasGainedAccess;

  const leave = useEffectEvent(() => {
    if (requested) openModule(requested.id, values);
    // Not `close`, which acts at once and is undone as the stack gains the unlocked routes.
    else router.back();
  });

  // Access can come with no tap here, as when a parent approves the purchase.
  useEffect(() => {
    if (isDone && isFocused) leave();
  }, [isDone, isFocused]);

  return (
    <PaywallFrame onClose={close}>
      <PaidModules requested={requested} />
      <Offer entitlement={entitlement} />
      <PaywallActions offersTrial={status === 'free'} />
    </PaywallFrame>
  );
}
