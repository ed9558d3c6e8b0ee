import { trialLeftMs, type Entitlement } from '@/src/data/entitlement';
import { MODULES } from '@/src/data/modules';
import { formatList } from '@/src/theory/format';

const FREE_NAMES = MODULES.filter(({ free }) => free).map(({ name }) => name);

export const PAID_MODULE_COUNT = MODULES.length - FREE_NAMES.length;

export const FREE_MODULES_STAY = `${formatList(FREE_NAMES)} stay free.`;

export const REFUNDED = 'Your purchase was refunded, or is no longer shared with you.';

/** By the device's own calendar. @example 'January 12' */
export function trialEndDate(entitlement: Entitlement): string {
  const end = new Date(entitlement.deviceClockAt + trialLeftMs(entitlement));
  return end.toLocaleDateString('en-US', { month: 'long', day: 'numeric' });
}
