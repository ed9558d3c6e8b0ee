import { moduleById } from '@/src/data/modules';
import { rhythmInputs } from '@/src/data/modules/rhythm';
import { savedWork } from '@/src/data/savedWork';
import { createFakeStorage } from '@/test/storage.fake';
import { changeInputs } from '../../storage/changeInputs';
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

describe('a file of saved work that is being tried another way', () => {
  async function nameAmong(moduleId, current, items) {
    const store = createStore(createFakeStorage());
    await store.load();
    await store.set(savedWork(moduleId), items);
    changeInputs(store, moduleById(moduleId).inputs, current);
    return withSavedName(store, moduleId, 'Click.mid');
  }

  const dance = { view: 'track', track: 'q=152 2+2+3/8x16' };

  it('keeps a track’s name at another speed, start and loop', async () => {
    const practiced = { ...dance, speed: 60, startBar: 5, loop: { firstBar: 5, lastBar: 8 } };
    const items = [{ name: 'Dance', values: dance }];
    expect(await nameAmong('metronome', practiced, items)).toBe('Dance - Click.mid');
  });

  it('prefers the item that was saved at this speed', async () => {
    const slow = { ...dance, speed: 60 };
    const items = [
      { name: 'Dance', values: dance },
      { name: 'Slow', values: slow },
    ];
    expect(await nameAmong('metronome', slow, items)).toBe('Slow - Click.mid');
  });

  it('keeps a cue’s name at another tempo', async () => {
    const cue = { view: 'hits', frameRate: '24', hits: [{ timecode: '01:00:04:00', name: '' }] };
    const retimed = { ...cue, chosenTempo: { bpm: 90, startShiftFrames: 0 } };
    const items = [{ name: '3M4', values: cue }];
    expect(await nameAmong('duration', retimed, items)).toBe('3M4 - Click.mid');
  });
});
