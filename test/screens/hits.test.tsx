import { act, screen } from '@testing-library/react-native';
import { durationInputs, EXAMPLE_CUE } from '@/src/data/modules/duration';
import { changeInputs } from '@/src/services/storage/changeInputs';
import {
  button,
  choose,
  edit,
  followLink,
  leaveApp,
  press,
  pressInBar,
  settle,
  type,
} from '../actions';
import { launch } from '../launch';
import { readMidi } from '../midi';

const CUE = `/duration?${new URLSearchParams(EXAMPLE_CUE)}`;

it('finds the tempo for a list pasted on a phone, asking for the frame rate first', async () => {
  await launch('/duration?view=hits', { device: 'iphone' });
  await press('Add hit');
  await press('23.976');
  await type('Start, bar 1', '01021000');
  await type('Spotting list', 'TC\tName\n01021412\tDoor\n01022305\n01023118\n01024402\n01025707');
  await press('Done');
  expect(screen.getByLabelText('Best tempo: 131.89')).toBeOnTheScreen();
  expect(button('Door, 01:02:14:12, bar 3, beat 3, 1.1 frames early')).toBeOnTheScreen();
});

it('takes a list from another reel once the new cue’s start is typed beside it', async () => {
  await launch('/duration?frameRate=24&bpmRange=120');
  await press('New cue');
  await type('Spotting list', '03:14:09:00 Flare');
  expect(screen.getByRole('alert')).toHaveTextContent(/over an hour after the cue’s start/);
  await type('Start, bar 1', '03:14:05:00');
  await press('Done');
  expect(button('Flare, 03:14:09:00, bar 3, beat 1, on it')).toBeOnTheScreen();
});

it('names a bad line, and adds nothing', async () => {
  await launch(CUE);
  await press('Paste a list');
  await type('Spotting list', '01:03:00:00 Good\n01:00:00:00 Early');
  expect(screen.getByRole('alert')).toHaveTextContent(/Line 2.*before the cue’s start/);
  await press('Cancel');
  expect(screen.getByText('5 hits in 27 bars')).toBeOnTheScreen();
});

it('goes on editing the same hit after a look at another app has moved it down the list', async () => {
  await launch(CUE);
  await press('Edit Door opens');
  await type('Timecode', '01:02:50:00');
  await leaveApp();
  await type('Name', 'Door shuts');
  await press('Done');
  const names = screen
    .getAllByRole('button', { name: /^Edit / })
    .map(({ props }) => props.accessibilityLabel.slice(5));
  expect(names).toEqual(['She turns', 'Gunshot', 'Car starts', 'Door shuts', 'Cut to black']);
});

it('says which hit is missed when no tempo catches all', async () => {
  await launch(CUE);
  await edit('BPM range', '120-125');
  expect(
    screen.getByText('No tempo in the range catches every hit. Misses “She turns”.'),
  ).toBeOnTheScreen();
});

it('marks a hit that a new rate does not have', async () => {
  await launch('/duration?frameRate=30&hits=01:00:04:27,Door');
  await choose('Frame rate', '25');
  expect(button(/^Door, 01:00:04:27, There is no frame 27 at 25/)).toBeOnTheScreen();
  expect(button('Hear it')).toBeDisabled();
});

it('moves the start in a longer search', async () => {
  await launch(CUE);
  await edit('Move start', '4 fr');
  await settle(1000);
  expect(screen.getByLabelText('Best tempo: 131.73')).toBeOnTheScreen();
  expect(screen.getByText('Bar 1 at 01:02:09:23, 1 frame earlier.')).toBeOnTheScreen();
});

it('shows the progress of a long search, and drops it for the next edit', async () => {
  const { store } = await launch(CUE);
  // With the clock stopped, the first slice would never end.
  let nowMs = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 4));
  act(() =>
    changeInputs(store, durationInputs, { bpmRange: { min: 20, max: 400 }, moveStart: 12 }),
  );
  clock.mockRestore();
  expect(screen.getByRole('progressbar', { name: 'Trying every tempo' })).toBeOnTheScreen();

  act(() =>
    changeInputs(store, durationInputs, { bpmRange: { min: 133, max: 140 }, moveStart: 0 }),
  );
  await settle(1000);
  expect(screen.getByLabelText('Best tempo: 135.50')).toBeOnTheScreen();
});

it('falls silent when another tempo is chosen', async () => {
  const { audio } = await launch(CUE);
  await press('Hear it');
  expect(audio.soundingIds()).toHaveLength(1);
  await press(/^135.50 BPM/);
  expect(audio.soundingIds()).toEqual([]);
});

it('stays by the chosen tempo when a hit moves a frame', async () => {
  await launch(CUE);
  await press(/^135.50 BPM/);
  await press('Edit Cut to black');
  await type('Timecode', '01:02:57:08');
  await press('Done');
  expect(screen.getByLabelText('Tempo ranked 2: 135.44')).toBeOnTheScreen();
});

describe('the next cue, after a tempo was chosen,', () => {
  it('starts on its best tempo when it is typed', async () => {
    await launch(CUE);
    await press(/^135.50 BPM/);
    await press('Remove all');
    await press('New cue');
    await type('Spotting list', '01021412\n01022305\n01023118\n01024402\n01025708');
    await press('Done');
    expect(screen.getByLabelText('Best tempo: 131.83')).toBeOnTheScreen();
  });

  it('starts on its best tempo when it comes by a link', async () => {
    await launch(CUE);
    await press(/^135.50 BPM/);
    await followLink('/duration?hits=01021412,01022305,01023118,01024402,01025708');
    expect(screen.getByLabelText('Best tempo: 131.83')).toBeOnTheScreen();
  });
});

it('copies columns in which a name stays text', async () => {
  const { sharing } = await launch('/duration?frameRate=24&bpmRange=120&hits=01:00:04:23,%3DA1');
  await press('Copy');
  expect(sharing.clipboard.split('\n')[1]).toBe("'=A1\t01:00:04:23\t3\t3\t-1\t120\t0");
});

it('exports the chosen tempo as MIDI', async () => {
  const { sharing } = await launch(CUE);
  await press(/^135.50 BPM/);
  await pressInBar('Share as MIDI');
  const [{ microsecondsPerBeat }] = readMidi(sharing.sharedFile.bytes)('setTempo');
  expect(60e6 / microsecondsPerBeat).toBeCloseTo(135.5, 3);
});

it('opens the Metronome at the cue’s tempo and meter', async () => {
  await launch(CUE);
  await edit('Meter', '3/4');
  await press('Open in…');
  await press(/^Metronome/);
  expect(button('Meter')).toHaveAccessibilityValue({ text: '3/4' });
  expect(screen.getAllByText(/131\.89/)).not.toEqual([]);
});

it('opens as a click track marked with the start and the hits', async () => {
  const { sharing } = await launch(CUE);
  await press('Open in…');
  await press(/^Click track/);
  await pressInBar('Share as text');
  expect(sharing.sharedText).toContain(
    '[01:02:10:00] q=131.89 4/4x2\n[Door opens] 4/4x5\n[She turns] 4/4x5',
  );
});
