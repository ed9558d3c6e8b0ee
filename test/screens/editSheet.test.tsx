import { fireEvent, screen } from '@testing-library/react-native';
import { button, edit, press, settle, slide, textBox, type } from '../actions';
import { launch } from '../launch';
import { createFakeStorage } from '../storage.fake';

async function openTempoSheet(bpm = '90') {
  await launch(`/duration?bpm=${bpm}`);
  await press('BPM');
}

it('steps from a decimal to the next whole tempo', async () => {
  await openTempoSheet('97.5');
  await press('Increase BPM');
  expect(textBox('BPM')).toHaveDisplayValue('98');
});

it('repeats a step while the button is held', async () => {
  await openTempoSheet();
  fireEvent(button('Decrease BPM'), 'longPress');
  await settle(90);
  await settle(90);
  expect(textBox('BPM')).toHaveDisplayValue('88');
});

it('slides over the field’s range', async () => {
  await openTempoSheet();
  slide('BPM slider', 380);
  expect(textBox('BPM')).toHaveDisplayValue('400');
});

it.each([
  ['90', 'increment', '91'],
  ['90', 'decrement', '89'],
  ['400', 'increment', '400'],
])('takes the slider from %s by VoiceOver’s %s to %s', async (from, actionName, to) => {
  await openTempoSheet(from);
  const slider = screen.getByRole('adjustable', { name: 'BPM slider' });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  expect(textBox('BPM')).toHaveDisplayValue(to);
});

it('takes a preset in place of refused text', async () => {
  await openTempoSheet();
  await type('BPM', 'fast');
  await press('72');
  expect(textBox('BPM')).toHaveDisplayValue('72');
});

it('takes a tapped tempo', async () => {
  await openTempoSheet();
  for (const timestamp of [0, 750, 1500])
    fireEvent(button('Tap tempo'), 'pressIn', { nativeEvent: { timestamp } });
  expect(textBox('BPM')).toHaveDisplayValue('80');
});

it('resets to the module’s first value', async () => {
  await openTempoSheet();
  await press('Reset');
  expect(textBox('BPM')).toHaveDisplayValue('120');
});

it('shows the result while typing', async () => {
  await openTempoSheet();
  await type('BPM', '96');
  expect(screen.getByText(/♩: 625 ms/)).toBeOnTheScreen();
});

it('keeps an edit for the next launch', async () => {
  const { storage } = await launch('/duration');
  await edit('BPM', '72,5');
  screen.unmount();
  await launch('/duration', { storage });
  expect(button('BPM')).toHaveAccessibilityValue({ text: '♩ = 72.5' });
});

it('says so when an edit cannot be saved, and keeps it on screen', async () => {
  const storage = { ...createFakeStorage(), setItem: () => Promise.reject(new Error('Disk full')) };
  await launch('/duration', { storage });
  await edit('BPM', '72');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(button('BPM')).toHaveAccessibilityValue({ text: '♩ = 72' });
});
