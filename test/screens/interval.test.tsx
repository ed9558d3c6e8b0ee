import { screen } from '@testing-library/react-native';
import { button, edit, press, pressInBar, type } from '../actions';
import { launch } from '../launch';

const selected = (ratio) => screen.getByLabelText(new RegExp(`^Selected: ${ratio},`));
const near = (...tonesHz) => tonesHz.map((hz) => expect.closeTo(hz, 2));

describe.each(['ipad', 'iphone'])('on an %s', (device) => {
  it('opens on the tempered fifth, beating against 3/2', async () => {
    await launch('/interval', { device });

    expect(selected('3/2')).toBeOnTheScreen();
    expect(screen.getByLabelText('0.74 beats per second')).toBeOnTheScreen();
  });

  it('takes a name from the list', async () => {
    await launch('/interval', { device });
    await press('Interval');
    await press('Name', 'radio');
    await press('Harmonic seventh, 7/4');
    await press('Done');

    expect(selected('7/4')).toBeOnTheScreen();
  });

  it('plays a listed ratio and selects it', async () => {
    const { audio } = await launch('/interval?interval=386', { device });
    await press('Play 63/50');

    expect(audio.tonesHz()).toEqual(near(220, 277.2));
    expect(selected('63/50')).toBeOnTheScreen();
  });
});

describe('entry', () => {
  it('reads a bare number as a ratio when entering by ratio', async () => {
    await launch('/interval');
    await press('Ratio', 'radio');
    await type('Interval', '1.25');
    await press('Done');

    expect(button('Interval')).toHaveAccessibilityValue({ text: '5/4' });
  });

  it('keeps the interval when a name is unknown', async () => {
    await launch('/interval');
    await press('Interval');
    await type('Interval', 'majestic third');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Unknown interval name/);

    await press('Done');
    expect(button('Interval')).toHaveAccessibilityValue({ text: '700¢' });
  });

  it.each([
    ['M3', 'Name'],
    ['5/4', 'Ratio'],
    ['386', 'Cents'],
  ])('takes %s from a link as a %s', async (text, form) => {
    await launch(`/interval?interval=${text}`);

    expect(screen.getByRole('radio', { name: form })).toBeChecked();
    expect(selected('5/4')).toBeOnTheScreen();
  });
});

describe('the selected ratio', () => {
  it('is the typed one, even beyond the prime limit', async () => {
    await launch('/interval?interval=11/8');

    expect(button(/^As typed: 11\/8/)).toBeSelected();
  });

  it('is the closest when none is within 20 cents', async () => {
    await launch('/interval?interval=360&primeLimit=3');

    expect(selected('8192/6561')).toBeOnTheScreen();
    expect(screen.getByText(/No 3-limit ratio lies within 20 cents/)).toBeOnTheScreen();
  });

  it('goes back to the simplest when the interval changes', async () => {
    await launch('/interval?interval=386');
    await press(/^Simplest: 56\/45/);
    await edit('Interval', '385');

    expect(selected('5/4')).toBeOnTheScreen();
  });
});

describe('beats', () => {
  it('wait for a root', async () => {
    await launch('/interval');
    await edit('Root', '');

    expect(screen.getByText('Set a root to count the beats.')).toBeOnTheScreen();
  });

  it('are not counted where no low partials coincide', async () => {
    await launch('/interval?interval=16/15');

    expect(screen.getByText(/^No low partials coincide/)).toBeOnTheScreen();
  });
});

describe('sound', () => {
  it('plays the selected ratio with a tone that has harmonics', async () => {
    const { audio } = await launch('/interval');
    await press('Together');

    expect(audio.tonesHz()).toEqual(near(220, 330));
    expect(audio.timbre()).toBe('rich');
  });

  it('plays the just interval and then the tempered one', async () => {
    const { audio } = await launch('/interval?interval=5/4');
    await press('Just, then 12-TET');

    expect(audio.tonesHz()).toEqual(near(220, 275, 220, 277.18));
    expect(audio.tones().map((tone) => tone.startSeconds)).toEqual([0, 0, 3, 3]);
  });

  it('says why an interval beyond hearing does not play', async () => {
    const { audio } = await launch('/interval?interval=9600');
    await press('Together');

    expect(audio.tones()).toEqual([]);
    expect(screen.getByText(/beyond hearing/)).toBeOnTheScreen();
  });
});

it('shows enough decimals to tell the errors apart at limit 31', async () => {
  await launch('/interval?interval=386&primeLimit=31');

  expect(button('Closest: 31713/25375, 386.00 cents, error −0.0002')).toBeOnTheScreen();
});

it('shares the lists and the working of the beats', async () => {
  const { sharing } = await launch('/interval?interval=P5&primeLimit=3');
  await pressInBar('Share as text');

  expect(sharing.sharedText).toContain('P5 (700¢), prime limit 3');
  expect(sharing.sharedText).toContain('Simplest: 3/2 (+1.96¢)');
  expect(sharing.sharedText).toContain('0.74 a second, between the root’s partial 3 (660 Hz)');
});

it('lists Simplest first on a phone', async () => {
  await launch('/interval', { device: 'iphone' });

  const [first] = screen.getAllByRole('button', { name: /^(Closest|Simplest):/ });
  expect(first).toHaveAccessibleName(/^Simplest: 3\/2/);
});
