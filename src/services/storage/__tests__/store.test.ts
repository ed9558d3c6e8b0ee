import { z } from 'zod';
import { frequencyPitchInputs } from '@/src/data/modules/frequencyPitch';
import { appSettings } from '@/src/data/settings';
import { recordsSlot } from '@/src/data/slot';
import { createFakeStorage } from '@/test/storage.fake';
import { changeInputs } from '../changeInputs';
import { createStore } from '../store';

const names = recordsSlot('names', z.string());
const failure = () => Promise.reject(new Error('Disk error'));

function stored(data, version = 1) {
  return JSON.stringify({ version, data });
}

async function open(storage) {
  const store = createStore(storage);
  const messages = [];
  store.onFailed((message) => messages.push(message));
  await store.load();
  return { store, messages };
}

describe('reading', () => {
  it('gives back what an earlier launch saved', async () => {
    const storage = createFakeStorage();
    await (await open(storage)).store.set(names, ['Etude']);
    expect((await open(storage)).store.get(names)).toEqual(['Etude']);
  });

  it.each(['{"version":1,"da', 'null', '[]', stored(7)])(
    'falls back to the defaults for %s',
    async (text) => {
      const { store } = await open(createFakeStorage({ 'sesqui.settings': text }));
      expect(store.get(appSettings)).toMatchObject({ a4Hz: 440, haptics: true });
    },
  );

  it('keeps the other settings when one is corrupt', async () => {
    const { store } = await open(
      createFakeStorage({ 'sesqui.settings': stored({ a4Hz: 'high', volume: 0.3 }) }),
    );
    expect(store.get(appSettings)).toMatchObject({ a4Hz: 440, volume: 0.3 });
  });

  it('keeps the other records when one is corrupt', async () => {
    const { store } = await open(
      createFakeStorage({ 'sesqui.names': stored(['Etude', 7, 'Waltz']) }),
    );
    expect(store.get(names)).toEqual(['Etude', 'Waltz']);
  });

  it.each(['getItem', 'getAllKeys'])('says so when %s fails', async (call) => {
    const { messages } = await open({
      ...createFakeStorage({ 'sesqui.names': stored([]) }),
      [call]: failure,
    });
    expect(messages).toEqual([expect.stringContaining('couldn’t be read')]);
  });
});

describe('writing', () => {
  it.each(['getItem', 'getAllKeys'])('never writes over a list after %s failed', async (call) => {
    const storage = {
      ...createFakeStorage({ 'sesqui.names': stored(['Etude']) }),
      [call]: failure,
    };
    await (await open(storage)).store.set(names, ['Waltz']);
    expect(storage.items.get('sesqui.names')).toBe(stored(['Etude']));
  });

  it('never writes over what a later release saved', async () => {
    const storage = createFakeStorage({ 'sesqui.names': stored(['Etude'], 2) });
    await (await open(storage)).store.set(names, ['Waltz']);
    expect(storage.items.get('sesqui.names')).toBe(stored(['Etude'], 2));
  });

  it('keeps the value in memory when the write fails', async () => {
    const { store } = await open({ ...createFakeStorage(), setItem: failure });
    expect(await store.set(names, ['Etude'])).toBe(false);
    expect(store.get(names)).toEqual(['Etude']);
  });

  it('saves a module’s inputs with its id and the time', async () => {
    const storage = createFakeStorage();
    changeInputs((await open(storage)).store, frequencyPitchInputs, { frequency: 372 });
    expect(JSON.parse(storage.items.get('sesqui.frequency-pitch'))).toEqual({
      version: 1,
      data: {
        moduleId: 'frequency-pitch',
        params: { frequency: 372, a4Hz: 440 },
        updatedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      },
    });
  });

  it('sets a module’s own A4 when the default changes', async () => {
    const { store } = await open(createFakeStorage());
    changeInputs(store, appSettings, { a4Hz: 415 });
    expect(store.get(frequencyPitchInputs).a4Hz).toBe(415);
  });
});

describe('clearing', () => {
  it('removes Sesqui’s keys and no others', async () => {
    const storage = createFakeStorage({ 'sesqui.names': stored(['Etude']), other: 'kept' });
    await (await open(storage)).store.clear();
    expect([...storage.items.keys()]).toEqual(['other']);
  });

  it('still shows the data if it could not be removed', async () => {
    const { store } = await open({
      ...createFakeStorage({ 'sesqui.names': stored(['Etude']) }),
      multiRemove: failure,
    });
    await store.clear();
    expect(store.get(names)).toEqual(['Etude']);
  });
});
