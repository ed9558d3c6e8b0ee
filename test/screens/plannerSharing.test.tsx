import { screen } from '@testing-library/react-native';
import { press, pressInBar } from '../actions';
import { launch } from '../launch';
import { readMidi } from '../midi';

const DEEP = '/planner?startBpm=90&targetBpm=137&maxSteps=6&maxTuplet=13&tolerance=0.01';
const COMPOSER = '/planner?startBpm=72&viaBpms=96&targetBpm=126&maxSteps=2&maxTuplet=7';
const STEPS_TEXT = [
  '2 steps: 72 → 96 → 126',
  '1. New ♩ = dotted ♪ of the old tempo: 72 × 4/3 = 96',
  '2. New dotted ♪ = septuplet ♩ of the old tempo: 96 × 21/16 = 126',
  'Overall × 7/4, deviation 0 BPM',
];

it('copies the selected path with its working', async () => {
  const { sharing } = await launch(COMPOSER);
  await press('Copy');

  expect(sharing.clipboard.split('\n')).toEqual(STEPS_TEXT);
});

it('shares the inputs, the selected path and the others', async () => {
  const { sharing } = await launch(COMPOSER);
  await pressInBar('Share as text');

  expect(sharing.sharedText.split('\n')).toEqual([
    'Modulation Planner',
    '♩ = 72 to ♩ = 126, via 96',
    'Up to 2 steps, tuplets up to 7, ±0.5 BPM',
    '',
    ...STEPS_TEXT,
    '',
    'Other paths',
    '1 step: 72 → 96, deviation −30.000 BPM (off target)',
    '',
    expect.stringContaining('sesqui://planner?'),
  ]);
});

it('shares each tempo as MIDI, with a marker at each change', async () => {
  const { sharing } = await launch(COMPOSER);
  await pressInBar('Share as MIDI');
  const events = readMidi(sharing.sharedFile.bytes);

  expect(events('setTempo').map((tempo) => tempo.microsecondsPerBeat)).toEqual(
    [72, 96, 126].map((bpm) => Math.round(60e6 / bpm)),
  );
  expect(events('marker').map(({ text }) => text)).toEqual([
    'Old dotted eighth = new quarter',
    'Old septuplet quarter = new dotted eighth',
  ]);
});

it('shares the clicks that are heard, each within a millisecond', async () => {
  const { audio, sharing } = await launch(DEEP);
  await press('Hear 6 steps to 137.00002');
  await pressInBar('Share as MIDI');
  const exported = readMidi(sharing.sharedFile.bytes)('noteOn').map(({ seconds }) => seconds);

  expect(exported).toEqual(
    audio.clicksIn(600).map(({ frame }) => expect.closeTo(frame / 48_000, 3)),
  );
});

it('opens the final tempo in another module, unrounded', async () => {
  await launch('/planner?startBpm=100&targetBpm=133&maxSteps=1');
  await press('Open in…');
  await press(/^Tempo Modulation/);

  expect(screen.getByLabelText('quarter to triplet quarter, 200, near-integer')).toBeOnTheScreen();
});
