/** `none` proves nothing: a store that is signed out, or has not synced yet, says it too. */
export type Ownership = 'owned' | 'refunded' | 'none';

export type StoreOutcome = 'unlocked' | 'pending' | 'canceled' | 'refused' | 'nothingToRestore';

/** The store that sells the one-time unlock. A call rejects when the store can't be reached. */
export interface Billing {
  /** The price is written in the buyer's currency and locale. */
  getProduct(): Promise<{ price: string }>;
  purchaseUnlock(): Promise<StoreOutcome>;
  restore(): Promise<StoreOutcome>;
  getEntitlements(): Promise<Ownership>;
  /** A purchase approved later or made on another device, or a refund. Returns its unsubscribe. */
  onOwnershipChanged(listener: (ownership: Ownership) => void): () => void;
}
