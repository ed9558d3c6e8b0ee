import {
  canOpen,
  decodeRecord,
  encodeRecord,
  entitlementAt,
  freshRecord,
  trialDaysLeft,
} from '../entitlement';
import { moduleById, MODULES } from '../modules';

const START = Date.parse('2027-01-05T09:00:00Z');
const hour = (hours) => START + hours * 3_600_000;
const trial = { ...freshRecord(START), trialStartedAt: START };
const ratio = moduleById('ratio');

it.each([
  ['opens a paid module as it starts', [0], [true]],
  ['is over after eight days', [192], [false]],
  ['ends at exactly seven days', [24, 167.75, 168], [true, true, false]],
  ['stays over when the clock is then set back', [200, 24], [false, false]],
  [
    'keeps running on a clock set back a year',
    [72, -8760, -8700, -8660],
    [true, true, true, false],
  ],
  ['goes on when a clock set back a year is corrected', [24, -8760, 25], [true, true, true]],
  ['still ends on time after that', [24, -8760, 167, 168], [true, true, true, false]],
])('the trial %s', (_, clockHours, expected) => {
  let entitlement = entitlementAt(trial, START);
  const isOpen = clockHours.map((hours) => {
    entitlement = entitlementAt(entitlement, hour(hours));
    return canOpen(ratio, entitlement);
  });

  expect(isOpen).toEqual(expected);
});

it('opens only the three free modules on a fresh install', () => {
  const entitlement = entitlementAt(freshRecord(START), START);
  const open = MODULES.filter((module) => canOpen(module, entitlement));

  expect(open.map(({ id }) => id)).toEqual(['tempo-modulation', 'frequency-pitch', 'metronome']);
});

it('opens a paid module for a buyer whose trial is long over', () => {
  expect(canOpen(ratio, entitlementAt({ ...trial, fullUnlock: true }, hour(9000)))).toBe(true);
});

it.each([
  [0, 7],
  [23, 7],
  [24, 6],
  [167.9, 1],
  [500, 0],
])('after %d hours of the trial, counts %d days left', (hours, days) => {
  expect(trialDaysLeft(entitlementAt(trial, hour(hours)))).toBe(days);
});

it('stores its status, and its times as ISO dates, under a format version', () => {
  const start = '2027-01-05T09:00:00.000Z';

  expect(JSON.parse(encodeRecord(trial))).toEqual({
    version: 1,
    data: {
      trialStartedAt: start,
      fullUnlock: false,
      lastVerifiedAt: start,
      deviceClockAt: start,
      status: 'trial',
    },
  });
});

it('refuses a record from a later release', () => {
  expect(() => decodeRecord(encodeRecord(trial).replace('"version":1', '"version":2'))).toThrow();
});
