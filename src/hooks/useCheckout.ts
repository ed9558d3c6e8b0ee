import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/src/context/services';
import { awaitsApproval } from '@/src/data/entitlement';
import type { BillingOutcome } from '@/src/services/billing/billing';
import { showConfirmation } from '@/src/services/toasts';
import { withDeadline } from '@/src/services/withDeadline';
import { useEntitlement } from './useEntitlement';

const BILLING_TIMEOUT_MS = 15_000;

export type CheckoutState = BillingOutcome | 'idle' | 'waiting' | 'unavailable';

interface Checkout {
  /** With the price, once the App Store has given it. */
  buyLabel: string;
  /** How asking for the price went. */
  priceState: CheckoutState;
  /** How the last purchase or restore went, until access changes. */
  requestState: CheckoutState;
  buy(): void;
  restore(): void;
}

/** The App Store, as a screen deals with it. An answer that comes after the timeout still counts. */
export function useCheckout(): Checkout {
  const { access } = useServices();
  const entitlement = useEntitlement();
  const [price, setPrice] = useState<string>();
  const [priceFailed, setPriceFailed] = useState(false);
  const [requestState, setRequestState] = useState<CheckoutState>('idle');
  // A second tap can come before the buttons are drawn disabled.
  const isWaiting = useRef(false);

  const [lastStatus, setLastStatus] = useState(entitlement.status);
  if (entitlement.status !== lastStatus) {
    setLastStatus(entitlement.status);
    setRequestState('idle');
  }

  // Access is checked whenever the app comes to the front, and the price is asked for again with it.
  useEffect(() => {
    withDeadline(access.price().then(setPrice), BILLING_TIMEOUT_MS).catch(() =>
      setPriceFailed(true),
    );
  }, [access, entitlement]);

  /** Shows nothing to an owner. A pending approval is read from the entitlement instead. */
  function show(state: CheckoutState): void {
    setRequestState(access.entitlement().fullUnlock || state === 'pending' ? 'idle' : state);
  }

  async function request(ask: () => Promise<BillingOutcome>): Promise<void> {
    if (isWaiting.current) return;
    isWaiting.current = true;
    setRequestState('waiting');
    if (!price) access.price().then(setPrice, () => setPriceFailed(true));

    const answer = ask().catch((): CheckoutState => 'unavailable');
    await withDeadline(answer, BILLING_TIMEOUT_MS).catch(() => show('unavailable'));
    isWaiting.current = false;

    const outcome = await answer;
    if (access.entitlement().fullUnlock) showConfirmation('Every module is unlocked');
    // A late answer must not end the wait for a newer request.
    if (!isWaiting.current) show(outcome);
  }

  const stateWithoutPrice = priceFailed ? 'unavailable' : 'waiting';
  return {
    buyLabel: price ? `Unlock forever · ${price}` : 'Unlock forever',
    priceState: price ? 'idle' : stateWithoutPrice,
    requestState: requestState === 'idle' && awaitsApproval(entitlement) ? 'pending' : requestState,
    buy: () => request(access.buy),
    restore: () => request(access.restore),
  };
}
