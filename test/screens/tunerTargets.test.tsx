import { screen } from '@testing-library/react-native';
import { button, choose, press, pressInBar, type } from '../actions';
import { launch } from '../launch';
import { playNote } from '../microphone';

/** 567/512 over E♭4. */
const FIRST_DEGREE_HZ = (440 / Math.SQRT2) * (567 / 512);

describe('a scale', () => {
  it('arrives at its own Hz, and names a degree an octave down', async () => {
    const { audio } = await launch('/interval?view=scale');
    await press('Open in…');
    await press('Tuner');
    await press('Start listening');
    playNote(audio, FIRST_DEGREE_HZ / 2);
    expect(screen.getByText('Well-Tuned Piano on E♭4')).toBeOnTheScreen();
    expect(screen.getByText('Degree 1, near F3 · In tune')).toBeOnTheScreen();
    expect(button('Nearest, 567/512, 172.27 Hz')).toBeSelected();
  });

  it('plays the degree above the root', async () => {
    const { audio } = await launch('/tuner?instrumentId=scale');
    await press(/^Above/);
    expect(audio.tonesHz()).toEqual([expect.closeTo(FIRST_DEGREE_HZ, 6)]);
  });

  it('gives way to Chromatic in one tap, and comes back with Undo', async () => {
    await launch('/tuner?instrumentId=scale');
    await press('Return to Chromatic');
    expect(screen.queryByText('Aiming at')).toBeNull();
    await pressInBar('Undo');
    expect(screen.getByText('Aiming at')).toBeOnTheScreen();
  });
});

describe('an interval', () => {
  it('is in tune at its own pitch', async () => {
    const { audio } = await launch('/interval?interval=567/512&root=Eb4');
    await press('Open in…');
    await press('Tuner');
    await press('Start listening');
    playNote(audio, FIRST_DEGREE_HZ);
    expect(screen.getByText('E♭4, F4 −23.4')).toBeOnTheScreen();
    expect(screen.getByText('In tune')).toBeOnTheScreen();
  });

  it('arrives as it was typed, beside its just ratio', async () => {
    await launch('/interval?interval=18%5C31&root=A3');
    await press('Open in…');
    await press('Tuner');
    expect(button('String 2, E4 +2, 330.00 Hz')).toBeOnTheScreen();
    expect(button('String 1, E4 −3, 329.01 Hz')).toBeOnTheScreen();
  });
});

it('returns from an instrument to Chromatic in one tap', async () => {
  await launch('/tuner?tuningId=guitar-drop-d');
  await press('Return to Chromatic');
  expect(screen.queryByRole('button', { name: /^String/ })).toBeNull();
});

describe('custom strings', () => {
  it('take a pitch with cents', async () => {
    await launch('/tuner');
    await choose('Instrument', /^Custom/);
    await press('Add a string');
    await type('String', 'Bb4 -31');
    await press('Done');
    expect(button('String 1, B♭4 −31, 457.89 Hz')).toBeOnTheScreen();
  });

  it('are shared with their Hz and a link', async () => {
    const { sharing } = await launch('/tuner?strings=D3,220.5');
    await pressInBar('Share as text');
    expect(sharing.sharedText).toContain('D3 146.83 Hz\nA3 +4 220.50 Hz');
    expect(sharing.sharedText).toContain('sesqui://tuner?strings=D3,220.5&');
  });
});
