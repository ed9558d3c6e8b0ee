/** `none` proves nothing: an App Store that is signed out, or has not synced yet, says it too. */
export type Ownership = 'owned' | 'refunded' | 'none';

export type BillingOutcome = 'unlocked' | 'pending' | 'canceled' | 'refused' | 'nothingToRestore';

/** The App Store, which sells the one-time unlock. A call rejects when it can't be reached. */
export interface Billing {
  /** The price is written in the buyer's currency and locale. */
  getProduct(): Promise<{ price: string }>;
  purchaseUnlock(): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  getEntitlements(): Promise<Ownership>;
  /** A purchase approved later or made on another device, or a refund. Returns its unsubscribe. */
  onOwnershipChanged(listener: (ownership: Ownership) => void): () => void;
}
