import { act, fireEvent, screen } from '@testing-library/react-native';
import { durationInputs } from '@/src/data/modules/duration';
import { frequencyPitchInputs } from '@/src/data/modules/frequencyPitch';
import { intervalInputs } from '@/src/data/modules/interval';
import { polyrhythmInputs } from '@/src/data/modules/polyrhythm';
import { tunerInputs } from '@/src/data/modules/tuner';
import {
  button,
  edit,
  followLink,
  goBack,
  keyIn,
  leaveApp,
  openSheet,
  press,
  pressReturn,
  textBox,
  type,
} from '../actions';
import { launch } from '../launch';
import { stack } from '../navigation';

async function refuseInSheet(cell, text, label = cell) {
  await press(cell);
  await keyIn(label, text);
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
  await openSheet('/polyrhythm/stream?index=0');
  await keyIn('Pulses', '99');
  await press('Cowbell');
  await press('Done');
  expect(store.get(polyrhythmInputs).streams[0]).toMatchObject({ pulses: 4, timbreId: 'cowbell' });
});

it('keeps typed pulses along with a timbre picked after them', async () => {
  const { store } = await launch('/polyrhythm');
  await openSheet('/polyrhythm/stream?index=0');
  await type('Pulses', '9');
  await press('Cowbell');
  expect(store.get(polyrhythmInputs).streams[0]).toMatchObject({ pulses: 9, timbreId: 'cowbell' });
});

describe('a sheet', () => {
  async function keyInTempo(text) {
    const services = await launch('/duration?bpm=90');
    await press('BPM');
    await keyIn('BPM', text);
    return services;
  }

  it('opens with its text selected', async () => {
    await keyInTempo('');
    expect(textBox('BPM')).toHaveProp('autoFocus', true);
    fireEvent(textBox('BPM'), 'focus');
    expect(textBox('BPM')).toHaveProp('selection', { start: 0, end: 2 });
  });

  it('commits nothing while it is typed in', async () => {
    const { store } = await keyInTempo('200');
    expect(store.get(durationInputs).bpm).toBe(90);
  });

  it.each([
    ['Return', () => pressReturn('BPM')],
    ['Done', () => press('Done')],
    ['a swipe down', goBack],
    ['leaving the box', () => fireEvent(textBox('BPM'), 'blur')],
    ['leaving the app', leaveApp],
  ])('commits a valid draft on %s', async (_, leave) => {
    const { store } = await keyInTempo('200');
    await leave();
    expect(store.get(durationInputs).bpm).toBe(200);
  });

  it('closes on Return', async () => {
    await keyInTempo('200');
    await pressReturn('BPM');
    expect(stack()).toEqual(['index', 'duration']);
  });

  it('stays open on Return while its text is refused', async () => {
    await keyInTempo('401');
    await pressReturn('BPM');
    expect(textBox('BPM')).toHaveDisplayValue('401');
  });

  it('has no result while its text is refused', async () => {
    await keyInTempo('401');
    expect(screen.queryByText(/♩: [\d.]+ ms/)).toBeNull();
  });

  it('reopens at the committed value if the app closes on a refused one', async () => {
    const { storage } = await keyInTempo('401');
    await leaveApp();
    screen.unmount();
    const { store } = await launch('/duration', { storage });
    expect(store.get(durationInputs).bpm).toBe(90);
  });

  it('still holds half-typed text after a look at another app', async () => {
    await keyInTempo('560/');
    await leaveApp();
    expect(textBox('BPM')).toHaveDisplayValue('560/');
  });

  it('marks the preset that is typed, and not the one that it replaces', async () => {
    await keyInTempo('120');
    expect(button('120')).toBeSelected();
    expect(button('90')).not.toBeSelected();
  });

  it('resets to the user’s own default', async () => {
    const { store } = await launch('/settings');
    await press('Default A4');
    await press('442');
    await followLink('/tuner?a4Hz=415');
    await press('Reference A4');
    await press('Reset');
    expect(store.get(tunerInputs).a4Hz).toBe(442);
  });
});

it.each([
  ['Tempo', '200'],
  ['Meter', '7/16'],
])('changes the playing click once, when %s %s is committed', async (label, text) => {
  const { audio } = await launch('/metronome');
  await press('Play');
  const schedule = jest.spyOn(audio, 'schedule');
  await press(label);
  await keyIn(label, text);
  expect(schedule).not.toHaveBeenCalled();
  await pressReturn(label);
  expect(schedule).toHaveBeenCalledTimes(1);
});

describe('a box on Frequency & Pitch', () => {
  it('previews its draft in the others, uncommitted', async () => {
    const { store } = await launch('/frequency-pitch?frequency=452');
    await keyIn('Hz', '261.63');
    expect(textBox('Pitch')).toHaveDisplayValue('C4');
    expect(store.get(frequencyPitchInputs).frequency).toBe(452);
  });

  it.each(['Copy', 'Play', 'Open in…'])('commits on %s', async (action) => {
    const { store } = await launch('/frequency-pitch?frequency=452');
    await keyIn('Hz', '261.63');
    await press(action);
    expect(store.get(frequencyPitchInputs).frequency).toBe(261.63);
  });

  it('selects its text again when it is tapped a second time', async () => {
    await launch('/frequency-pitch?frequency=452');
    fireEvent(textBox('Hz'), 'focus');
    fireEvent(textBox('Hz'), 'blur');
    // iOS reports the focus and the tap's caret together.
    const box = textBox('Hz');
    act(() => ['focus', 'selectionChange'].forEach((event) => fireEvent(box, event)));
    expect(textBox('Hz')).toHaveProp('selection', { start: 0, end: 3 });
  });

  it('keeps refused text on Return', async () => {
    await launch('/frequency-pitch?frequency=452');
    await keyIn('Hz', '25000');
    await pressReturn('Hz');
    expect(textBox('Hz')).toHaveDisplayValue('25000');
  });

  it('offers no result for a refused 25000', async () => {
    await launch('/frequency-pitch?frequency=452');
    await keyIn('Hz', '25000');
    expect(screen.queryByLabelText(/on the staff/)).toBeNull();
    expect(textBox('Pitch')).toHaveDisplayValue('A4');
    expect(button('Copy')).toBeDisabled();
  });
});

it('sets the beat unit along with a tempo that names it', async () => {
  await launch('/metronome');
  await edit('Tempo', '♪ = 126');
  expect(button('Beat unit')).toHaveAccessibilityValue({ text: 'Eighth' });
});

it('does not call a ratio cents', async () => {
  await launch('/interval');
  await press('Interval');
  await type('Interval', '7/4');
  expect(screen.queryByText('¢')).toBeNull();
});

it('shows the unit of a bare number, and of no other', async () => {
  await launch('/duration');
  await press('Offset');
  await type('Offset', '12');
  expect(screen.getByText('s')).toBeOnTheScreen();
  await type('Offset', '12 ms');
  expect(screen.queryByText('s')).toBeNull();
});
