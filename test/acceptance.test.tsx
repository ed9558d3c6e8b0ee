import { act, screen } from '@testing-library/react-native';
import { button, choose, edit, press, settle, textBox, type } from './actions';
import { launch } from './launch';
import { playNote } from './microphone';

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

describe('8. Tuner, guitar, Drop D', () => {
  async function tuneDropD() {
    const app = await launch('/tuner');
    await choose('Instrument', 'Guitar');
    await choose('Tuning', /^Drop D/);
    await press('Start listening');
    return app;
  }

  test('a 73.42 Hz tone reads as D2, in tune', async () => {
    const { audio } = await tuneDropD();
    playNote(audio, 73.42);

    expect(screen.getByLabelText('Note: D2')).toBeOnTheScreen();
    expect(screen.getByText('In tune')).toBeOnTheScreen();
  });

  test('with transpose −1, the low string’s target becomes C♯2', async () => {
    await tuneDropD();
    await edit('Transpose', '−1');

    expect(button('String 6, C♯2, 69.30 Hz')).toBeOnTheScreen();
  });
});

test('9. An interruption stops the tuner’s microphone until its button is tapped', async () => {
  const { audio } = await launch('/tuner');
  await press('Start listening');

  act(audio.interrupt);
  await settle(60_000);
  expect(audio.micStatus()).toBe('off');

  await press('Start listening');
  expect(audio.micStatus()).toBe('on');
});
