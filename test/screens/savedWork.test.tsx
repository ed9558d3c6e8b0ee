import { MenuView } from '@expo/ui/community/menu';
import { fireEvent, screen } from 'expo-router/testing-library';
import { nativeMenus } from '@/src/components/navigation/nativeMenus';
import { rhythmInputs } from '@/src/data/modules/rhythm';
import { savedWork } from '@/src/data/savedWork';
import { button, doubleTap, openSheet, press, settle, textBox, type } from '../actions';
import { launch } from '../launch';
import { stack } from '../navigation';
import { tuplet } from '../rhythms';
import { createFakeStorage } from '../storage.fake';

const LESSON = {
  id: '3f0c1d52-7a4e-4b7b-9c55-0d2f6e8a1b34',
  name: 'Lesson',
  values: { bpm: 96, beatUnit: 'quarter', referenceClick: true, rhythm: tuplet(11, 8, 16) },
  createdAt: '2020-12-18T12:00:00.000Z',
  updatedAt: '2020-12-18T12:00:00.000Z',
};

function launchWith(items, url = '/rhythm', options = {}) {
  const stored = { 'sesqui.rhythm-presets': JSON.stringify({ version: 2, data: items }) };
  return launch(url, { storage: createFakeStorage(stored), ...options });
}

async function pick(command) {
  const app = await launchWith([LESSON]);
  await press('Saved');
  await press('More for Lesson');
  await press(command);
  return app;
}

async function saveCurrent(name) {
  await press('Save current');
  await type('Name', name);
  await press('Save');
}

function savedIn({ store }) {
  return store.get(savedWork('rhythm'));
}

it('saves the inputs under a name, and loads them after a restart', async () => {
  const { storage } = await launch('/rhythm?bpm=72&rhythm=11:8/16,16x11');
  await press('Saved');
  await saveCurrent('Quartet');
  screen.unmount();
  storage.items.delete('sesqui.rhythm');

  const { store } = await launch('/rhythm', { storage });
  await press('Saved');
  await press(/^Quartet/);

  expect(store.get(rhythmInputs)).toMatchObject({ bpm: 72, rhythm: tuplet(11, 8, 16) });
});

it('starts empty, with a hint', async () => {
  await launch('/rhythm');
  await press('Saved');
  expect(screen.getByText(/^Nothing saved yet/)).toBeOnTheScreen();
});

it('gives a row its summary and its date', async () => {
  await launchWith([LESSON]);
  await press('Saved');
  expect(button('Lesson, 11:8 · ♩ = 96 · 1250 ms · 11 × 16th, Dec 18, 2020')).toBeOnTheScreen();
});

it('closes the list on loading, and Undo brings back what was there', async () => {
  const { store } = await launchWith([LESSON]);
  await press('Saved');
  await press(/^Lesson/);
  expect(stack()).toEqual(['index', 'rhythm']);

  await press('Undo');
  expect(store.get(rhythmInputs)).toEqual(rhythmInputs.initial);
});

it('suggests a name that is not taken', async () => {
  await launchWith([{ ...LESSON, name: 'Rhythm' }]);
  await press('Saved');
  await press('Save current');
  expect(textBox('Name')).toHaveDisplayValue('Rhythm 2');
});

it('keeps the first item when a second is given its name', async () => {
  const app = await launchWith([LESSON]);
  await press('Saved');
  await saveCurrent('Lesson');
  expect(savedIn(app)).toMatchObject([{ name: 'Lesson', values: { bpm: 60 } }, LESSON]);
});

it('saves what was being typed', async () => {
  await launch('/ratio');
  await type('Expression', '7/4');
  await press('Saved');
  await saveCurrent('Seventh');
  expect(button('Seventh, 7/4 · from A3, Today')).toBeOnTheScreen();
});

it('refuses an empty name', async () => {
  const app = await launchWith([]);
  await press('Saved');
  await saveCurrent('  ');
  expect(screen.getByText('Type a name.')).toBeOnTheScreen();
  expect(savedIn(app)).toEqual([]);
});

it('renames an item, and changes nothing else', async () => {
  const app = await pick('Rename');
  await type('Name', 'Flute entry');
  await press('Save');
  expect(savedIn(app)).toEqual([{ ...LESSON, name: 'Flute entry' }]);
});

it('puts a duplicate under its original', async () => {
  const app = await pick('Duplicate');
  expect(savedIn(app)).toMatchObject([LESSON, { name: 'Lesson copy', values: LESSON.values }]);
  expect(savedIn(app)[1].id).not.toBe(LESSON.id);
});

it('replaces an item with the current inputs', async () => {
  await pick('Replace with current');
  await press('Replace for good');
  expect(
    button('Lesson, 5:4 inside 3:2 · ♩ = 60 · 2000 ms · quarter, 5:4 (5 × 16th), quarter, Today'),
  ).toBeSelected();
});

it('deletes an item', async () => {
  const app = await pick('Delete');
  await press('Delete for good');
  expect(savedIn(app)).toEqual([]);
});

it.each(['Replace with current', 'Delete'])(
  'loses nothing by a slip onto “%s”',
  async (command) => {
    const app = await pick(command);
    await press('Keep it');
    expect(savedIn(app)).toEqual([LESSON]);
  },
);

it('does not load the item that a double tap on an answer lands on', async () => {
  const { store } = await pick('Delete');
  await doubleTap('Keep it', /^Lesson/);
  expect(store.get(rhythmInputs)).toEqual(rhythmInputs.initial);
});

it('says when part of an item could not be read', async () => {
  await launchWith([{ ...LESSON, values: { ...LESSON.values, bpm: 'fast' } }]);
  await press('Saved');
  expect(button(/^Lesson, Partly damaged · 11:8/)).toBeOnTheScreen();
});

it('acts on a choice from the native menu', async () => {
  const app = await launchWith([LESSON], '/rhythm', { menus: nativeMenus });
  await openSheet('/saved/rhythm');
  const menu = screen.UNSAFE_getByType(MenuView);
  const { id } = menu.props.actions.find(({ title }) => title === 'Duplicate');
  fireEvent(menu, 'pressAction', { nativeEvent: { event: id } });
  await settle();
  expect(savedIn(app)).toHaveLength(2);
});

it('is counted in Settings, and goes with all saved data', async () => {
  const app = await launchWith([LESSON], '/settings');
  expect(screen.getByText(/1 other saved item/)).toBeOnTheScreen();

  await press(/^Delete all saved data/);
  await press('Delete for good');
  expect(savedIn(app)).toEqual([]);
  expect(screen.queryByText(/other saved item/)).toBeNull();
});
