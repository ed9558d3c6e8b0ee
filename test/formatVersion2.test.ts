// What release 1.1 stores. Every later release must open it whole, so never edit the sample.
import { savedAnalyses } from '@/src/data/analyses';
import { MODULES } from '@/src/data/modules';
import { savedWork } from '@/src/data/savedWork';
import { appSettings } from '@/src/data/settings';
import { shelfOf } from '@/src/data/shelves';
import { createStore } from '@/src/services/storage/store';
import sample from './formatVersion2.json';
import { createFakeStorage } from './storage.fake';

const texts = Object.entries(sample).map(([key, stored]) => [key, JSON.stringify(stored)]);
const store = createStore(createFakeStorage(Object.fromEntries(texts)));
const storedIn = ({ key }) => sample[`sesqui.${key}`].data;

beforeAll(() => store.load());

it.each([appSettings, savedAnalyses])('opens $key whole', (slot) => {
  expect(store.get(slot)).toMatchObject(storedIn(slot));
});

it.each(MODULES)('opens the inputs of $id whole', ({ inputs }) => {
  expect(store.get(inputs)).toMatchObject(storedIn(inputs).params);
});

it.each(MODULES.filter(({ id }) => id !== 'spectrogram'))(
  'loads the saved work of $id whole',
  ({ id }) => {
    const items = store.get(savedWork(id));
    const loaded = items.map((item) => ({ ...item, values: shelfOf(id).valuesOf(item) }));
    expect(loaded).toMatchObject(storedIn(savedWork(id)));
  },
);
