import { frequencyPitchInputs } from '@/src/data/modules/frequencyPitch';
import { rhythmInputs } from '@/src/data/modules/rhythm';
import { tunerInputs } from '@/src/data/modules/tuner';
import { appSettings } from '@/src/data/settings';
import { createFakeStorage } from '@/test/storage.fake';
import { changeInputs, retraceInputs, undoBackTo } from '../changeInputs';
import { createStore } from '../store';

let store;
beforeEach(async () => {
  store = createStore(createFakeStorage());
  await store.load();
});

const commit = (change) => changeInputs(store, rhythmInputs, change);
const undo = () => retraceInputs(store, rhythmInputs, 'undo');
const redo = () => retraceInputs(store, rhythmInputs, 'redo');
const bpm = () => store.get(rhythmInputs).bpm;
const earlierTempos = () => store.history.steps(rhythmInputs, 'undo').map((values) => values.bpm);

it.each([NaN, 401, undefined])('commits no part of a change whose tempo is %s', (bad) => {
  expect(commit({ bpm: bad, beatUnit: 'half' }).ok).toBe(false);
  expect(store.get(rhythmInputs)).toMatchObject({ bpm: 60, beatUnit: 'quarter' });
});

it('sets a module’s own A4 when the default changes', () => {
  changeInputs(store, appSettings, { a4Hz: 415 });
  expect(store.get(frequencyPitchInputs).a4Hz).toBe(415);
});

it('gives the Tuner a new default temperament', () => {
  changeInputs(store, appSettings, { defaultTemperamentId: 'vallotti' });
  expect(store.get(tunerInputs).temperamentId).toBe('vallotti');
});

it('undoes fifty steps', () => {
  for (let tempo = 101; tempo <= 160; tempo += 1) commit({ bpm: tempo });
  for (let step = 0; step < 50; step += 1) undo();
  expect(bpm()).toBe(110);
});

it('redoes what was undone', () => {
  commit({ bpm: 72 });
  undo();
  redo();
  expect(bpm()).toBe(72);
});

it('has nothing to redo after a new commit', () => {
  commit({ bpm: 72 });
  undo();
  commit({ bpm: 80 });
  redo();
  expect(bpm()).toBe(80);
});

it('makes no step of moving a cursor', () => {
  commit({ selected: [2] });
  expect(earlierTempos()).toEqual([]);
});

it('makes no step of a commit that changes nothing', () => {
  commit({ bpm: 60, rhythm: { ...rhythmInputs.initial.rhythm } });
  expect(earlierTempos()).toEqual([]);
});

it('makes one step of each gesture', () => {
  const [first, second] = [Symbol(), Symbol()];
  store.history.during(first, () => commit({ bpm: 61 }));
  store.history.during(first, () => commit({ bpm: 62 }));
  store.history.during(second, () => commit({ bpm: 63 }));
  store.history.during(second, () => commit({ bpm: 64 }));
  expect(earlierTempos()).toEqual([60, 62]);
});

it('keeps each module’s steps apart', () => {
  commit({ bpm: 72 });
  changeInputs(store, frequencyPitchInputs, { frequency: 300 });
  undo();
  expect([bpm(), store.get(frequencyPitchInputs).frequency]).toEqual([60, 300]);
});

it('goes back to earlier inputs, and no further if asked twice', () => {
  commit({ bpm: 72 });
  const earlier = store.get(rhythmInputs);
  commit({ bpm: 80 });
  commit({ bpm: 90 });
  undoBackTo(store, rhythmInputs, earlier);
  undoBackTo(store, rhythmInputs, earlier);
  expect(bpm()).toBe(72);
});

it('forgets its steps when all data is deleted', async () => {
  commit({ bpm: 72 });
  await store.clear();
  expect(earlierTempos()).toEqual([]);
});
