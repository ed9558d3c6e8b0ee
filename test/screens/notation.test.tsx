import { screen } from '@testing-library/react-native';
import {
  button,
  choose,
  edit,
  followLink,
  press,
  pressInBar,
  pressReturn,
  textBox,
  type,
} from '../actions';
import { launch } from '../launch';

const B_FLAT_SERIES = '/harmonic-series?fundamental=Bb1';
const B_FLAT_SEVENTH = 'Chord: B♭3, D4 −14, F4 +2, A♭4 −31';

const chord = () => screen.getAllByRole('image', { name: /^Chord:/ })[0];
const near = (...tonesHz) => tonesHz.map((hz) => expect.closeTo(hz, 2));

describe('a typed spelling', () => {
  it('spells the chord of its partials', async () => {
    await launch('/harmonic-series');
    await edit('Fundamental', 'bb1');

    expect(button('Fundamental')).toHaveAccessibilityValue({ text: 'B♭1' });
    expect(chord()).toHaveAccessibleName(B_FLAT_SEVENTH);
  });

  it('outlasts a change of cents', async () => {
    await launch('/frequency-pitch?frequency=Cb4');
    await type('Cents', '12');
    await pressReturn('Cents');

    expect(textBox('Pitch')).toHaveDisplayValue('C♭4');
  });

  it('travels to Spectral with a chord', async () => {
    await launch(B_FLAT_SERIES);
    await press('Open in…');
    await press(/^Spectral/);

    expect(button('Tone d, 407.89 Hz, A♭4 −31.2¢')).toBeOnTheScreen();
    expect(button(/^Implied fundamental 58.27 Hz, B♭1/)).toBeOnTheScreen();
  });

  it('keeps the letter of a quarter sharp that lies as near the next key', async () => {
    await launch('/spectral?tones=E4%2B50,A4&chord=selected&selected=a');
    await press('Open in…');
    await press(/^Harmonic Series/);

    expect(button('Fundamental')).toHaveAccessibilityValue({ text: 'E4 +50.0' });
  });

  it('travels with its Hz between modules whose A4s differ', async () => {
    await launch('/frequency-pitch?frequency=Bb1&a4Hz=442');
    await press('Open in…');
    await press(/^Harmonic Series/);

    expect(button('Partial 1, 58.54 Hz, B♭1 +7.9¢')).toBeOnTheScreen();
  });
});

describe('accidentals', () => {
  it('add a Written column only for microtones', async () => {
    await launch('/harmonic-series', { device: 'iphone' });
    const header = () => screen.queryByText('Written', { includeHiddenElements: true });
    expect(header()).toBeNull();

    await choose('Accidentals', /^Quarter tones/);
    expect(header()).not.toBeNull();
  });

  it('are named in words in shared text', async () => {
    const { sharing } = await launch('/harmonic-series');
    await choose('Accidentals', /^Quarter tones/);
    await pressInBar('Share as text');

    expect(sharing.sharedText).toContain(
      '11: 453.24 Hz, A♯4 −48.7¢, written A quarter-sharp 4 +1.3',
    );
  });

  it('reach every staff from Settings', async () => {
    await launch('/settings');
    await choose(/^Accidentals/, /^Sixth tones/);
    await followLink('/frequency-pitch?frequency=D4-31');

    expect(button('D4 down 1 sixth tone +2.3 on the staff')).toBeOnTheScreen();
  });
});

describe('the chord', () => {
  it('is drawn on a phone', async () => {
    await launch(B_FLAT_SERIES, { device: 'iphone' });

    expect(chord()).toHaveAccessibleName(B_FLAT_SEVENTH);
  });

  it('changes to its written tuning while it sounds', async () => {
    const { audio } = await launch('/harmonic-series?fundamental=A2&selected=4,5,7');
    await press('Play selected (3)');
    await press('Play as written', 'radio');

    expect(audio.tonesHz()).toEqual(near(440, 554.365, 783.991));
  });

  it('stops when it is cleared', async () => {
    const { audio } = await launch(B_FLAT_SERIES);
    await press('Play selected (4)');
    await press('Clear');

    expect(audio.soundingIds()).toEqual([]);
  });

  it('takes in Spectral’s combination tones on request', async () => {
    await launch('/spectral?tones=440,660');
    await press('All tones', 'radio');

    expect(chord()).toHaveAccessibleName('Chord: A3, A4, E5 +2, A5, C♯6 −14');
  });

  it('holds the tones selected on Spectral’s staff', async () => {
    await launch('/spectral?tones=440,660');
    await press('Selected', 'radio');
    await press(/^Play note a\+b/);
    await press(/^Play note a =/);

    expect(chord()).toHaveAccessibleName('Chord: E5 +2, C♯6 −14');
  });

  it('plays the tones that a link to Spectral selects', async () => {
    const { audio } = await launch('/spectral?tones=500,700&chord=selected&selected=b-a,a+b');
    await press('Play selected');

    expect(audio.tonesHz()).toEqual(near(200, 1200));
  });
});

describe('the note that results', () => {
  it('is shown for an interval and for its just ratio', async () => {
    await launch('/interval?interval=A2&root=C4&primeLimit=5');

    expect(screen.getByLabelText('Your note: D♯4, 311.13 Hz')).toBeOnTheScreen();
    expect(screen.getByLabelText('Just note: E♭4 +15.6, 313.95 Hz')).toBeOnTheScreen();
  });

  it('is shown for a ratio', async () => {
    await launch('/ratio?expression=147/128&root=Eb4');

    expect(screen.getByLabelText('Resulting note: G♭4 −60.4, 357.31 Hz')).toBeOnTheScreen();
  });
});
