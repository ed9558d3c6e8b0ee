import { z } from 'zod';
import { frequencyPitchInputs } from '@/src/data/modules/frequencyPitch';
import { appSettings } from '@/src/data/settings';
import { recordsSlot } from '@/src/data/slot';
import { createFakeStorage } from '@/test/storage.fake';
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

describe.each([
  ['text that does not parse', '{"version":1,"data":["Etude","Wal', []],
  ['a list with a corrupt record', stored(['Etude', 7]), ['Etude']],
])('%s', (_, text, readable) => {
  async function saveOver(storage) {
    const { store, messages } = await open(storage);
    await store.set(names, [...store.get(names), 'Gigue']);
    return messages;
  }

  it('is kept under another key', async () => {
    const storage = createFakeStorage({ 'sesqui.names': text });
    await saveOver(storage);
    expect([...storage.items.values()]).toEqual([stored([...readable, 'Gigue'], 2), text]);
  });

  it('is reported, at one launch only', async () => {
    const storage = createFakeStorage({ 'sesqui.names': text });
    expect(await saveOver(storage)).toEqual([expect.stringContaining('damaged')]);
    expect(await saveOver(storage)).toEqual([]);
  });

  it('is not written over if no copy could be kept', async () => {
    const storage = createFakeStorage({ 'sesqui.names': text });
    jest.spyOn(storage, 'setItem').mockImplementationOnce(failure);
    await saveOver(storage);
    expect(storage.items.get('sesqui.names')).toBe(text);
  });
});

describe('writing', () => {
  it('ends with the last value, however slow an earlier write is', async () => {
    const storage = createFakeStorage();
    const { store } = await open(storage);
    let laterWrite;
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
      laterWrite = store.set(names, ['Waltz']);
      await new Promise(setImmediate);
      storage.items.set(key, text);
    });
    await store.set(names, ['Etude']);
    await laterWrite;
    expect(storage.items.get('sesqui.names')).toBe(stored(['Waltz'], 2));
  });

  it.each(['getItem', 'getAllKeys'])('never writes over a list after %s failed', async (call) => {
    const storage = {
      ...createFakeStorage({ 'sesqui.names': stored(['Etude']) }),
      [call]: failure,
    };
    await (await open(storage)).store.set(names, ['Waltz']);
    expect(storage.items.get('sesqui.names')).toBe(stored(['Etude']));
  });

  it('never writes over what a later release saved', async () => {
    const storage = createFakeStorage({ 'sesqui.names': stored(['Etude'], 99) });
    await (await open(storage)).store.set(names, ['Waltz']);
    expect(storage.items.get('sesqui.names')).toBe(stored(['Etude'], 99));
  });

  it('keeps the value in memory when the write fails', async () => {
    const { store } = await open({ ...createFakeStorage(), setItem: failure });
    expect(await store.set(names, ['Etude'])).toBe(false);
    expect(store.get(names)).toEqual(['Etude']);
  });

  it('saves a module’s inputs with its id and the time', async () => {
    const storage = createFakeStorage();
    await (await open(storage)).store.set(frequencyPitchInputs, { frequency: 372, a4Hz: 440 });
    expect(JSON.parse(storage.items.get('sesqui.frequency-pitch'))).toEqual({
      version: 2,
      data: {
        moduleId: 'frequency-pitch',
        params: { frequency: 372, a4Hz: 440 },
        updatedAt: expect.stringMatching(/^\d{4}-.*Z$/),
      },
    });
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
