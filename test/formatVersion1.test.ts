// What the first release stored. Every later release must open it whole, so never edit the sample.
import { savedAnalyses } from '@/src/data/analyses';
import { decodeRecord } from '@/src/data/entitlement';
import { MODULES } from '@/src/data/modules';
import { savedWork } from '@/src/data/savedWork';
import { appSettings } from '@/src/data/settings';
import { shelfOf } from '@/src/data/shelves';
import { createStore } from '@/src/services/storage/store';
import sample from './formatVersion1.json';
import { createFakeStorage } from './storage.fake';

const SLOTS = [appSettings, savedAnalyses, ...MODULES.map(({ inputs }) => inputs)];

const { 'sesqui.metronome-presets': presets, ...unchanged } = sample;

async function storeWith(key, stored) {
  const store = createStore(createFakeStorage({ [key]: JSON.stringify(stored) }));
  await store.load();
  return store;
}

it.each(Object.entries(unchanged))('opens %s whole', async (key, stored) => {
  const store = await storeWith(key, stored);
  const slot = SLOTS.find((each) => `sesqui.${each.key}` === key);
  expect(store.get(slot)).toMatchObject(stored.data.params ?? stored.data);
});

it('opens a preset whole', async () => {
  const store = await storeWith('sesqui.metronome-presets', presets);
  const [preset] = store.get(savedWork('metronome'));
  const [{ id, name, createdAt, updatedAt }] = presets.data;

  expect(preset).toMatchObject({ id, name, createdAt, updatedAt });
  expect(shelfOf('metronome').valuesOf(preset)).toMatchObject({
    bpm: 184,
    beatUnit: 'eighth',
    meter: { meterGroups: [3, 2], denominator: 8 },
    accents: ['strong', 'off', 'mute', 'medium', 'off'],
    subdivision: 2,
    sound: 'silent',
    countInBars: 2,
    ramp: true,
    rampStartBpm: 120,
    rampEndBpm: 184,
    rampBars: 12,
    rampCurve: 'exp',
  });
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
