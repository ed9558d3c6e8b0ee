import { act, screen } from '@testing-library/react-native';
import { button, choose, edit, goBack, press, settle, textBox, type } from './actions';
import { startNativeServices } from './ios/nativeServices';
import { beginCall, endCall, ios } from './ios/system';
import { launch } from './launch';
import { playNote } from './microphone';
import {
  importFile,
  partialRows,
  pictureInWords,
  SAWTOOTH_WAV,
  tapPicture,
} from './screens/spectrogramActions';

const TRIAL = 'Start 7-day free trial';

const lockedTiles = () => screen.queryAllByRole('button', { name: /, locked$/ });

test('1. On a fresh install Ratio shows the paywall, and the trial opens it and every tile', async () => {
  await launch('/', { install: 'fresh' });
  expect(lockedTiles()).toHaveLength(10);

  await press('Ratio, locked');
  await press(TRIAL);
  expect(screen).toHavePathname('/ratio');

  await goBack();
  expect(screen).toHavePathname('/');
  expect(lockedTiles()).toHaveLength(0);
});

test('2. Eight days into the trial, Spectral shows the paywall without the trial button', async () => {
  await launch('/', { install: { trialDaysUsed: 8 } });
  await press('Spectral, locked');

  expect(button(/^Unlock forever/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: TRIAL })).toBeNull();
});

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

test('5. "Twelve fifths" gives 531441/524288, about 23.46 cents', async () => {
  await launch('/');
  await press('Ratio');
  await press('Twelve fifths');

  expect(screen.getByLabelText('Result: 531441/524288, Pythagorean comma')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cents: 23.46')).toBeOnTheScreen();
});

test('6. At limit 5, the first candidate for 386 cents is 5/4, under 0.4 cents off', async () => {
  await launch('/');
  await press('Interval');
  await choose('Prime limit', '5');
  await edit('Interval', '386');

  const [first] = screen.getAllByRole('button', { name: /^Closest:/ });
  expect(first).toHaveAccessibleName('Closest: 5/4, 386.31 cents, error +0.31');
});

test('7. At 120 BPM, 7/8 as 2+2+3 accents pulses 1, 3 and 5, and does not drift in 10 s', async () => {
  const { audio } = await launch('/');
  await press('Metronome');
  await edit('Tempo', '120');
  await edit('Meter', '7/8');
  await edit('Groups', '2+2+3');
  await press('Play');

  const firstBar = audio.clicksIn(1.75).map(({ role }) => role);
  expect(firstBar.join(' ')).toBe('strong off medium off medium off off');
  const fortyEighthsMs = Array.from({ length: 40 }, (_, eighth) => eighth * 250);
  expect(audio.clicksIn(10).map(({ frame }) => frame / 48)).toEqual(fortyEighthsMs);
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
  const { audio } = await startNativeServices();
  await launch('/tuner', { audio });
  await press('Start listening');
  expect(ios.micUsers.size).toBe(1);

  act(beginCall);
  await settle(60_000);
  act(endCall);
  await settle(1000);
  expect(ios.micUsers.size).toBe(0);

  await press('Start listening');
  expect(ios.micUsers.size).toBe(1);
});

test('10. With the microphone refused, Record shows the notice and Import still works', async () => {
  const app = await launch('/spectrogram');
  app.tapeDeck.denyMic();
  await press('Record');
  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();

  await importFile(app, 'Sawtooth.wav', SAWTOOTH_WAV);
  expect(pictureInWords()).toBe('Spectrogram from 00:00.000 to 00:01.000, 27.5 to 8,000 Hz');
});

test('11. Saving “Etude”, renaming it and deleting it leaves the list empty', async () => {
  await launch('/metronome');
  await press('Save');
  await type('Name', 'Etude');
  await press('Save');
  expect(screen.queryByText(/No presets yet/)).toBeNull();

  await press('More for Etude');
  await press('Rename');
  await type('Name', 'Study');
  await press('Save');
  await press('More for Study');
  await press('Delete');
  await press('Delete for good');
  expect(screen.getByText(/No presets yet/)).toBeOnTheScreen();
});

test('12. A 220 Hz sawtooth lists 220, 440, 660 Hz… and implies 220 Hz (A3)', async () => {
  await importFile(await launch('/spectrogram'), 'Sawtooth.wav', SAWTOOTH_WAV);
  await tapPicture(0.4);

  expect(partialRows().slice(0, 5).map(parseFloat)).toEqual([220, 440, 660, 880, 1100]);
  expect(screen.getByLabelText('Implied fundamental: 220 Hz (A3)')).toBeOnTheScreen();
});
