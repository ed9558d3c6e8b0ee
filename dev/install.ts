import { encodeRecord, freshRecord } from '@/src/data/entitlement';
import { DAY_MS } from '@/src/theory/time/units';

/** A state to start the app in, for tests and screenshots. */
export type Install = 'fresh' | 'unlocked' | { trialDaysUsed: number };

/** What the keychain of such an install holds. */
export function keychainText(install: Install): string {
  const now = Date.now();
  return encodeRecord({
    ...freshRecord(now),
    fullUnlock: install === 'unlocked',
    trialStartedAt: typeof install === 'object' ? now - install.trialDaysUsed * DAY_MS : null,
  });
}
