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
 * Brings a record up to the clock's reading. Each forward movement counts: taking the later of the
 * two times instead would let a clock set back a year hold the trial still for a year.
 */
export function entitlementAt(record: EntitlementRecord, clockMs: number): Entitlement {
  const lastVerifiedAt = record.lastVerifiedAt + Math.max(0, clockMs - record.deviceClockAt);
  const verified = { ...record, lastVerifiedAt, deviceClockAt: clockMs };
  return { ...verified, status: statusOf(verified) };
}

export function canOpen(module: { free: boolean }, { status }: Entitlement): boolean {
  return module.free || status === 'trial' || status === 'unlocked';
}
