import {
  decodeRecord,
  encodeRecord,
  entitlementAt,
  freshRecord,
  trialLeftMs,
  type Entitlement,
  type EntitlementRecord,
} from '@/src/data/entitlement';
import { HOUR_MS } from '@/src/theory/time/units';
import type { Billing, Ownership, BillingOutcome } from '../billing/billing';
import { createEmitter } from '../emitter';
import { withDeadline } from '../withDeadline';
import type { Keychain } from './keychain';

/** The entitlement, kept in step with the keychain, the clock and the App Store. */
export interface Access {
  /** Reads the record, and from then on listens to the App Store. */
  load(): Promise<void>;
  /** Looks at the clock and asks the App Store again. */
  refresh(): Promise<void>;
  entitlement(): Entitlement;
  /** Returns its unsubscribe. */
  subscribe(listener: () => void): () => void;
  /** False if the keychain can't record it, since it could then be started again. */
  startTrial(): boolean;
  /** Each of these three rejects when the App Store can't be reached. */
  price(): Promise<string>;
  buy(): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
}

const LAUNCH_WAIT_MS = 2000;

export function createAccess(billing: Billing, keychain: Keychain): Access {
  const changed = createEmitter();
  let current = entitlementAt(freshRecord(Date.now()), Date.now());
  let hasReadRecord = false;
  /** What the App Store has reported and the keychain does not hold yet. It outranks the record. */
  let unsaved: Partial<EntitlementRecord> = {};
  let nextCheck: ReturnType<typeof setTimeout> | undefined;

  /** Null if the keychain can't be read. It may still hold a record, so nothing is written. */
  function latestRecord(): EntitlementRecord | null {
    try {
      const text = keychain.read();
      if (text === null) return current;
      const stored = decodeRecord(text);
      const missedAWrite = hasReadRecord && stored.lastVerifiedAt < current.lastVerifiedAt;
      hasReadRecord = true;
      return missedAWrite ? current : stored;
    } catch {
      return null;
    }
  }

  function save(record: EntitlementRecord): boolean {
    try {
      keychain.write(encodeRecord(record));
      return true;
    } catch {
      return false;
    }
  }

  function verify(): void {
    const latest = latestRecord();
    current = entitlementAt({ ...(latest ?? current), ...unsaved }, Date.now());
    // After a failed write, the next check tries again.
    if (latest && save(current)) unsaved = {};

    clearTimeout(nextCheck);
    if (current.status === 'trial') {
      // On each whole hour before the end, so that the last check falls on the end itself.
      nextCheck = setTimeout(verify, trialLeftMs(current) % HOUR_MS || HOUR_MS);
    }
    changed.emit();
  }

  function takeReport(report: Partial<EntitlementRecord>): void {
    unsaved = { ...unsaved, ...report };
    verify();
  }

  function takeOwnership(ownership: Ownership): void {
    if (ownership === 'owned' && !current.fullUnlock) {
      takeReport({ fullUnlock: true, wasRefunded: false, approvalAskedAt: undefined });
    } else if (ownership === 'refunded' && !current.wasRefunded) {
      takeReport({ fullUnlock: false, wasRefunded: true });
    }
  }

  function takeOutcome(outcome: BillingOutcome): BillingOutcome {
    if (outcome === 'unlocked') takeOwnership('owned');
    if (outcome === 'pending') {
      takeReport({ approvalAskedAt: entitlementAt(current, Date.now()).lastVerifiedAt });
    }
    return outcome;
  }

  async function refresh(): Promise<void> {
    verify();
    takeOwnership(await billing.getEntitlements().catch((): Ownership => 'none'));
  }

  return {
    async load() {
      billing.onOwnershipChanged(takeOwnership);
      const refreshed = refresh();
      // With no record to go by, wait a moment, so that an owner's new device shows no locks.
      if (!hasReadRecord) await Promise.allSettled([withDeadline(refreshed, LAUNCH_WAIT_MS)]);
    },

    startTrial() {
      const latest = latestRecord();
      if (!latest) return false;
      const now = entitlementAt(latest, Date.now());
      const saved = save({ ...now, trialStartedAt: now.trialStartedAt ?? now.lastVerifiedAt });
      verify();
      return saved;
    },

    refresh,
    entitlement: () => current,
    subscribe: changed.subscribe,
    price: async () => (await billing.getProduct()).price,
    buy: () => billing.purchaseUnlock().then(takeOutcome),
    restore: () => billing.restore().then(takeOutcome),
  };
}
