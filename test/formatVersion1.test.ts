// What the first release stored. Every later release must open it whole, so never edit the sample.
import { savedAnalyses } from '@/src/data/analyses';
import { decodeRecord } from '@/src/data/entitlement';
import { metronomePresets } from '@/src/data/metronomePresets';
import { MODULES } from '@/src/data/modules';
import { appSettings } from '@/src/data/settings';
import { createStore } from '@/src/services/storage/store';
import sample from './formatVersion1.json';
import { createFakeStorage } from './storage.fake';

const SLOTS = [
  appSettings,
  metronomePresets,
  savedAnalyses,
  ...MODULES.map(({ inputs }) => inputs),
];

it.each(Object.entries(sample))('opens %s whole', async (key, stored) => {
  const store = createStore(createFakeStorage({ [key]: JSON.stringify(stored) }));
  await store.load();

  const slot = SLOTS.find((each) => `sesqui.${each.key}` === key);
  expect(store.get(slot)).toMatchObject(stored.data.params ?? stored.data);
});

it('opens the keychain’s record of the trial and the purchase', () => {
  const data = {
    trialStartedAt: '2027-01-07T12:00:00.000Z',
    fullUnlock: true,
    lastVerifiedAt: '2027-01-09T12:00:00.000Z',
    deviceClockAt: '2027-01-08T12:00:00.000Z',
    status: 'unlocked',
  };

  expect(decodeRecord(JSON.stringify({ version: 1, data }))).toMatchObject({
    trialStartedAt: Date.UTC(2027, 0, 7, 12),
    fullUnlock: true,
    lastVerifiedAt: Date.UTC(2027, 0, 9, 12),
    deviceClockAt: Date.UTC(2027, 0, 8, 12),
  });
});
