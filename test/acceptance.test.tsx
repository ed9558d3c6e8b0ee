import { screen } from '@testing-library/react-native';
import { button, edit, press, textBox, type } from './actions';
import { launch } from './launch';

test('3. At 90 BPM, the quarter against the triplet quarter shows 135, highlighted', async () => {
  await launch('/');
  await press('Tempo Modulation');
  await edit('Start BPM', '90');
  await edit('Tolerance', '0.01');

  expect(button('quarter to triplet quarter, 135, near-integer')).toHaveTextContent('135');
  expect(screen.getByText('♩ becomes two triplet ♪ (×1.5)')).toBeOnTheScreen();
});

test('4. Typing 261.63 Hz shows C4, MIDI 60 and about 0 cents', async () => {
  await launch('/');
  await press('Frequency & Pitch');
  await type('Hz', '261.63');

  expect(textBox('Pitch')).toHaveDisplayValue('C4');
  expect(textBox('MIDI')).toHaveDisplayValue('60');
  expect(textBox('Cents')).toHaveDisplayValue('0.0');
});
