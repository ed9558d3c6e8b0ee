import type { Billing, Ownership, BillingOutcome } from '@/src/services/billing/billing';
import { createEmitter } from '@/src/services/emitter';

export const BILLING_MODES = ['ok', 'slow', 'offline', 'refuse', 'cancel', 'pending'] as const;

interface BillingState {
  /** Whether the buyer's account owns the unlock. */
  unlocked: boolean;
  wasRefunded: boolean;
  price: string;
  mode: (typeof BILLING_MODES)[number];
  /** How long a slow App Store takes to answer. At first, longer than the app waits. */
  delayMs: number;
}

export interface FakeBilling extends Billing, BillingState {
  /** A pending purchase is approved, or one is made on another device. */
  approve(): void;
  refund(): void;
}

export function createFakeBilling(state: Partial<BillingState> = {}): FakeBilling {
  const changed = createEmitter<Ownership>();

  function ownership(): Ownership {
    if (billing.unlocked) return 'owned';
    return billing.wasRefunded ? 'refunded' : 'none';
  }

  async function answer<T>(reply: () => T): Promise<T> {
    if (billing.mode === 'offline') throw new Error('The App Store is offline.');
    if (billing.mode === 'slow') await new Promise((wake) => setTimeout(wake, billing.delayMs));
    return reply();
  }

  function restore(): BillingOutcome {
    if (billing.mode === 'refuse') return 'refused';
    if (billing.mode === 'cancel') return 'canceled';
    return billing.unlocked ? 'unlocked' : 'nothingToRestore';
  }

  function purchase(): BillingOutcome {
    if (billing.mode === 'refuse') return 'refused';
    if (billing.mode === 'cancel') return 'canceled';
    if (billing.mode === 'pending') return 'pending';
    billing.unlocked = true;
    return 'unlocked';
  }

  const billing: FakeBilling = {
    unlocked: false,
    wasRefunded: false,
    price: '$14.99',
    mode: 'ok',
    delayMs: 20_000,
    ...state,

    getProduct: () => answer(() => ({ price: billing.price })),
    purchaseUnlock: () => answer(purchase),
    restore: () => answer(restore),
    getEntitlements: () => answer(ownership),
    onOwnershipChanged: changed.subscribe,

    approve() {
      billing.unlocked = true;
      changed.emit(ownership());
    },
    refund() {
      billing.unlocked = false;
      billing.wasRefunded = true;
      changed.emit(ownership());
    },
  };
  return billing;
}
