import { useEffect, useRef, useState } from 'react';
import { showConfirmation } from '@/src/components/ui/Toasts';
import { useServices } from '@/src/context/services';
import type { StoreOutcome } from '@/src/services/billing/billing';
import { withDeadline } from '@/src/services/withDeadline';

const STORE_TIMEOUT_MS = 15_000;

export type CheckoutState = StoreOutcome | 'idle' | 'waiting' | 'unavailable';

interface Checkout {
  /** With the price, once the store has given it. */
  buyLabel: string;
  /** How asking for the price went. */
  priceState: CheckoutState;
  /** How the last purchase or restore went. */
  requestState: CheckoutState;
  buy(): void;
  restore(): void;
}

/** The store, as a screen deals with it. An answer that comes after the timeout still counts. */
export function useCheckout(): Checkout {
  const { access } = useServices();
  const [price, setPrice] = useState<string>();
  const [priceFailed, setPriceFailed] = useState(false);
  const [requestState, setRequestState] = useState<CheckoutState>('idle');
  // A second tap can come before the buttons are drawn disabled.
  const isWaiting = useRef(false);

  useEffect(() => {
    withDeadline(access.price().then(setPrice), STORE_TIMEOUT_MS).catch(() => setPriceFailed(true));
  }, [access]);

  async function request(ask: () => Promise<StoreOutcome>): Promise<void> {
    if (isWaiting.current) return;
    isWaiting.current = true;
    setRequestState('waiting');
    if (!price) access.price().then(setPrice, () => setPriceFailed(true));

    const answer = ask().catch((): CheckoutState => 'unavailable');
    await withDeadline(answer, STORE_TIMEOUT_MS).catch(() => setRequestState('unavailable'));
    isWaiting.current = false;

    const outcome = await answer;
    if (outcome === 'unlocked') showConfirmation('Every module is unlocked');
    // A late answer must not end the wait for a newer request.
    if (!isWaiting.current) setRequestState(outcome);
  }

  const stateWithoutPrice = priceFailed ? 'unavailable' : 'waiting';
  return {
    buyLabel: price ? `Unlock forever · ${price}` : 'Unlock forever',
    priceState: price ? 'idle' : stateWithoutPrice,
    requestState,
    buy: () => request(access.buy),
    restore: () => request(access.restore),
  };
}
