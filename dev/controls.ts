import { registerDevMenuItems } from 'expo-dev-client';
import { encodeRecord, TRIAL_DAYS, type EntitlementRecord } from '@/src/data/entitlement';
import type { Access } from '@/src/services/access/access';
import type { Keychain } from '@/src/services/access/keychain';
import { DAY_MS } from '@/src/theory/time/units';
import { BILLING_MODES, type FakeBilling } from './billing.fake';

/** The global `sesqui` in the JavaScript console. Each control takes effect at once. */
interface Controls {
  /** @example sesqui.billing.mode = 'offline' */
  billing: FakeBilling;
  /** Starts the trial if need be. @example sesqui.ageTrial(8) */
  ageTrial(days: number): void;
  /** Forgets the trial and the purchase. */
  resetAccess(): void;
}

export function addControls(access: Access, billing: FakeBilling, keychain: Keychain): Controls {
  function rewrite(change: Partial<EntitlementRecord>): void {
    keychain.write(encodeRecord({ ...access.entitlement(), ...change }));
    access.refresh();
  }

  const controls: Controls = {
    billing,
    ageTrial(days) {
      const { trialStartedAt, lastVerifiedAt } = access.entitlement();
      rewrite({ trialStartedAt: (trialStartedAt ?? lastVerifiedAt) - days * DAY_MS });
    },
    resetAccess() {
      Object.assign(billing, { unlocked: false, wasRefunded: false });
      rewrite({
        trialStartedAt: null,
        fullUnlock: false,
        wasRefunded: false,
        approvalAskedAt: undefined,
      });
    },
  };
  Object.assign(globalThis, { sesqui: controls });
  return controls;
}

/** The same controls, in the menu that a shake of the device opens. */
export function addDevMenu({ billing, ageTrial, resetAccess }: Controls): void {
  registerDevMenuItems([
    ...BILLING_MODES.map((mode) => ({
      name: `Store mode: ${mode}`,
      callback: () => Object.assign(billing, { mode }),
    })),
    { name: 'Approve a purchase', callback: billing.approve },
    { name: 'Refund the purchase', callback: billing.refund },
    { name: 'Age the trial by a day', callback: () => ageTrial(1) },
    { name: 'End the trial', callback: () => ageTrial(TRIAL_DAYS) },
    { name: 'Forget trial and purchase', callback: resetAccess },
  ]);
}
