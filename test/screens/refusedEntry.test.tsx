import { screen } from '@testing-library/react-native';
import { intervalInputs } from '@/src/data/modules/interval';
import { polyrhythmInputs } from '@/src/data/modules/polyrhythm';
import { tunerInputs } from '@/src/data/modules/tuner';
import { button, followLink, press, textBox, type } from '../actions';
import { launch } from '../launch';

async function typeKeyByKey(label, text) {
  for (let length = 1; length <= text.length; length += 1) await type(label, text.slice(0, length));
}

async function refuseInSheet(cell, text, label = cell) {
  await press(cell);
  await typeKeyByKey(label, text);
  expect(screen.getByRole('alert')).toBeOnTheScreen();
}

it('does not keep the 40 that a refused 401 passed through', async () => {
  await launch('/duration?bpm=90');
  await refuseInSheet('BPM', '401');
  await press('Done');
  expect(button('BPM')).toHaveAccessibilityValue({ text: '♩ = 90' });
});

it('steps from the value that stood before the refused one', async () => {
  await launch('/duration?bpm=90');
  await refuseInSheet('BPM', '401');
  await press('Increase BPM');
  expect(textBox('BPM')).toHaveDisplayValue('91');
});

it('leaves the ramp off when its end is refused', async () => {
  await launch('/metronome');
  await refuseInSheet('End', '401', 'Ramp end');
  await press('Done');
  expect(screen.getByRole('switch', { name: 'Tempo ramp' })).not.toBeChecked();
});

it('leaves the tuner its own A4 when the default A4 is refused', async () => {
  const { store } = await launch('/tuner?a4Hz=415');
  await followLink('/settings');
  await refuseInSheet('Default A4', '4421');
  await press('Done');
  expect(store.get(tunerInputs).a4Hz).toBe(415);
});

it.each([
  ['Done', 'button'],
  ['Ratio', 'radio'],
])('keeps the chosen ratio when a refused interval is left by %s', async (name, role) => {
  const { store } = await launch('/interval?interval=400&chosenRatio="81/64"');
  await refuseInSheet('Interval', '7?');
  await press(name, role);
  expect(store.get(intervalInputs).chosenRatio).toBe('81/64');
});

it('keeps a timbre that was picked while the pulses stood refused', async () => {
  const { store } = await launch('/polyrhythm');
  await followLink('/polyrhythm/stream?index=0');
  await typeKeyByKey('Pulses', '99');
  await press('Cowbell');
  await press('Done');
  expect(store.get(polyrhythmInputs).streams[0]).toMatchObject({ pulses: 4, timbreId: 'cowbell' });
});
