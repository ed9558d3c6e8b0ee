import { z } from 'zod';
import { DAY_MS } from '@/src/theory/time/units';

export const TRIAL_DAYS = 7;

const FORMAT_VERSION = 1;

/** Stored as an ISO date, and held as milliseconds since 1970. */
const instant = z.codec(z.iso.datetime(), z.number(), {
  decode: (text) => Date.parse(text),
  encode: (ms) => new Date(ms).toISOString(),
});

const recordSchema = z.object({
  /** On the same scale as `lastVerifiedAt`. */
  trialStartedAt: instant.nullable(),
  fullUnlock: z.boolean(),
  /** The app's own time. It follows the device's clock forward, and never back. */
  lastVerifiedAt: instant,
  /** What the device's clock read at that moment. */
  deviceClockAt: instant,
  /** When a purchase was left waiting for approval, on the same scale as `lastVerifiedAt`. */
  approvalAskedAt: instant.optional(),
  wasRefunded: z.boolean().optional(),
});

const entitlementSchema = recordSchema.extend({
  status: z.enum(['free', 'trial', 'expired_trial', 'unlocked']),
});

const storedSchema = z.object({ version: z.literal(FORMAT_VERSION), data: entitlementSchema });

/** The facts that the status follows from. */
export type EntitlementRecord = z.output<typeof recordSchema>;

/** What the keychain keeps. Each check works the status out afresh. */
export type Entitlement = z.output<typeof entitlementSchema>;

export function freshRecord(clockMs: number): EntitlementRecord {
  return {
    trialStartedAt: null,
    fullUnlock: false,
    lastVerifiedAt: clockMs,
    deviceClockAt: clockMs,
  };
}

/** Throws if the text is corrupt, or from a later release. */
export function decodeRecord(text: string): EntitlementRecord {
  return storedSchema.parse(JSON.parse(text)).data;
}

export function encodeRecord(record: EntitlementRecord): string {
  const data = { ...record, status: statusOf(record) };
  return JSON.stringify(storedSchema.encode({ version: FORMAT_VERSION, data }));
}

export function trialLeftMs({ trialStartedAt, lastVerifiedAt }: EntitlementRecord): number {
  const usedMs = trialStartedAt === null ? 0 : lastVerifiedAt - trialStartedAt;
  return Math.max(0, TRIAL_DAYS * DAY_MS - usedMs);
}

export function trialDaysLeft(record: EntitlementRecord): number {
  return Math.ceil(trialLeftMs(record) / DAY_MS);
}

function statusOf(record: EntitlementRecord): Entitlement['status'] {
  if (record.fullUnlock) return 'unlocked';
  if (record.trialStartedAt === null) return 'free';
  return trialLeftMs(record) > 0 ? 'trial' : 'expired_trial';
}

/**
 * Brings a record up to the clock's reading. A clock that has reached the app's own time is believed.
 * While it is behind, its forward movement counts, so that setting it back does not hold the trial still.
 */
export function entitlementAt(record: EntitlementRecord, clockMs: number): Entitlement {
  const isBehind = clockMs < record.lastVerifiedAt;
  const forwardMs = Math.max(0, clockMs - record.deviceClockAt);
  const lastVerifiedAt = isBehind ? record.lastVerifiedAt + forwardMs : clockMs;
  const verified = { ...record, lastVerifiedAt, deviceClockAt: clockMs };
  return { ...verified, status: statusOf(verified) };
}

/** A declined request is never reported, but Ask to Buy drops one after a day. */
export function awaitsApproval({ approvalAskedAt, lastVerifiedAt }: EntitlementRecord): boolean {
  return approvalAskedAt !== undefined && lastVerifiedAt - approvalAskedAt < DAY_MS;
}

export function canOpen(module: { free: boolean }, { status }: Entitlement): boolean {
  return module.free || status === 'trial' || status === 'unlocked';
}
