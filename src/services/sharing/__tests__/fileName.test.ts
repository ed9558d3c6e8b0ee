import { rhythmInputs } from '@/src/data/modules/rhythm';
import { savedWork } from '@/src/data/savedWork';
import { createFakeStorage } from '@/test/storage.fake';
import { createStore } from '../../storage/store';
import { fileName, withSavedName } from '../fileName';

it.each([
  ['Harmonic series of B♭1', 'Harmonic series of B♭1.scl'],
  ['Q&A <1> at 00:00.500', 'Q&A -1- at 00-00.500.scl'],
  ['../5/4 triad', '-.-5-4 triad.scl'],
])('names a file of “%s” %s', (title, name) => {
  expect(fileName(title, 'scl')).toBe(name);
});

describe('a file of saved work', () => {
  async function nameOnceSaved(name, values) {
    const store = createStore(createFakeStorage());
    await store.load();
    await store.set(savedWork('rhythm'), [{ name, values }]);
    return withSavedName(store, 'rhythm', 'Rhythm.musicxml');
  }

  it.each([
    ['Trio: bar 41', 'Trio- bar 41 - Rhythm.musicxml'],
    ['R', 'R - Rhythm.musicxml'],
    ['Rhythm', 'Rhythm.musicxml'],
  ])('starts with the name “%s”, once', async (name, expected) => {
    expect(await nameOnceSaved(name, rhythmInputs.initial)).toBe(expected);
  });

  it('takes no name from an item with other inputs', async () => {
    expect(await nameOnceSaved('Trio', { bpm: 72 })).toBe('Rhythm.musicxml');
  });
});
