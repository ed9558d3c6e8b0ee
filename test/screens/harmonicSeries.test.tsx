import { screen } from '@testing-library/react-native';
import { button, choose, edit, press, pressInBar, type } from '../actions';
import { launch } from '../launch';

const A2 = '/harmonic-series?fundamental=110';

const row = (number) => new RegExp(`^Partial ${number},`);
const note = (number) => new RegExp(`^Play partial ${number},`);

function numbersOfRows(query) {
  return screen
    .queryAllByRole('button', query)
    .map(({ props }) => Number(props.accessibilityLabel.match(/\d+/)[0]))
    .sort((a, b) => a - b);
}

const selectedNumbers = () => numbersOfRows({ name: /^Partial \d/, selected: true });
const highlightedNumbers = () => numbersOfRows({ name: /^Partial \d.*highlighted/ });

describe('the series', () => {
  it('opens on 16 partials of E1, with 4 to 7 selected', async () => {
    await launch('/harmonic-series');

    expect(button('Partial 16, 659.26 Hz, E5 0.0¢')).toBeOnTheScreen();
    expect(selectedNumbers()).toEqual([4, 5, 6, 7]);
    expect(screen.getByText('Harmonic seventh chord')).toBeOnTheScreen();
  });

  it('follows a typed fundamental', async () => {
    await launch('/harmonic-series');
    await edit('Fundamental', 'a2');

    expect(button(row(7))).toHaveTextContent(/770\.00.*G5.*−31\.2/);
  });

  it('falls from the fundamental in subharmonic mode, on a phone too', async () => {
    await launch('/harmonic-series?fundamental=880', { device: 'iphone' });
    await choose('Series', /^Subharmonic/);

    expect(button('Partial 5, 176 Hz, F3 +13.7¢')).toBeOnTheScreen();
  });

  it('keeps an inaudible partial in the table, but off the staff', async () => {
    await launch('/harmonic-series?fundamental=8000&partials=3');

    expect(button(/^Partial 3, 24000 Hz.*inaudible/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: note(3) })).toBeNull();
  });

  it.each([
    ['mode=subharmonic', '4 selected partials lie under 20 Hz. Raise the fundamental.'],
    ['fundamental=3000', '1 selected partial lies over 20,000 Hz. Lower the fundamental.'],
  ])('says why partials 4 to 7 do not all sound with %s', async (params, reason) => {
    await launch(`/harmonic-series?${params}`);

    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('refuses more than 64 partials', async () => {
    await launch(A2);
    await press('Partials');
    await type('Partials', '65');

    expect(screen.getByRole('alert')).toHaveTextContent('Out of range. Use 1 to 64.');
  });
});

describe('families', () => {
  it('highlights the rows of the chosen family', async () => {
    await launch(A2);
    await press('Fifths');

    expect(highlightedNumbers()).toEqual([3, 6, 12]);
  });

  it('clears the highlight at a second tap', async () => {
    await launch(`${A2}&family=octaves`);
    await press('Octaves');

    expect(highlightedNumbers()).toEqual([]);
  });

  it('calls the triad minor in the subharmonic series', async () => {
    await launch(`${A2}&family=triad`);
    await press('Subharmonic', 'radio');

    expect(button('Minor triad')).toBeSelected();
  });

  it('selects a highlighted family as a chord', async () => {
    await launch(`${A2}&family=octaves`);
    await press('Select highlighted');

    expect(selectedNumbers()).toEqual([1, 2, 4, 8, 16]);
  });
});

describe('selecting', () => {
  it('adds or removes a partial at a tap on its row', async () => {
    await launch(A2);
    await press(row(9));
    await press(row(4));

    expect(selectedNumbers()).toEqual([5, 6, 7, 9]);
  });

  it('survives typing a count of 32 by way of 3', async () => {
    await launch(A2);
    await press('Partials');
    await type('Partials', '3');
    await type('Partials', '32');
    await press('Done');

    expect(selectedNumbers()).toEqual([4, 5, 6, 7]);
  });

  it('does not bring back partials that a lower count has hidden', async () => {
    await launch('/harmonic-series?selected=7,9,11,13');
    await edit('Partials', '8');
    await press(row(4));

    expect(selectedNumbers()).toEqual([4, 7]);
    expect(button('Partials')).toHaveAccessibilityValue({ text: '8' });
  });

  it('lengthens the series to reach a partial that a link selects', async () => {
    await launch('/harmonic-series?selected=19,16');

    expect(selectedNumbers()).toEqual([16, 19]);
  });

  it('leaves nothing to play after Clear', async () => {
    await launch(A2);
    await press('Clear');

    expect(button('Play selected (0)')).toBeDisabled();
  });
});

describe('sound', () => {
  it('plays a note tapped on the staff', async () => {
    const { audio } = await launch(A2);
    await press(note(11));

    expect(audio.tonesHz()).toEqual([1210]);
  });

  it('plays the selected partials together', async () => {
    const { audio } = await launch(A2);
    await press('Play selected (4)');

    expect(audio.tones()).toMatchObject(
      [440, 550, 660, 770].map((hz) => ({ hz, startSeconds: 0 })),
    );
  });

  it('leaves inaudible partials out of the chord', async () => {
    const { audio } = await launch('/harmonic-series?fundamental=8000&partials=4');
    await press('Select all');
    await press('Play selected (2)');

    expect(audio.tonesHz()).toEqual([8000, 16_000]);
  });
});

describe('Open in…', () => {
  it('says why thirteen partials cannot travel', async () => {
    await launch(`${A2}&selected=1,2,3,4,5,6,7,8,9,10,11,12,13`);
    await press('Open in…');

    expect(screen.getByText(/up to 6 tones for Spectral, or 12 for the Tuner/)).toBeOnTheScreen();
  });

  it('names a selected partial that is too high to travel', async () => {
    await launch('/harmonic-series?fundamental=8000&selected=2,3');
    await press('Open in…');

    expect(screen.getByText(/^24000 Hz lies outside 20 to 20,000 Hz/)).toBeOnTheScreen();
  });
});

it('loads the example from its help sheet', async () => {
  await launch(A2);
  await pressInBar('Help');
  await press('Load this example');

  expect(button('Partial 13, 535.64 Hz, C5 +40.5¢')).toBeSelected();
});

it('shares the chord and the table as text', async () => {
  const { sharing } = await launch(`${A2}&partials=3&selected=2,3`);
  await pressInBar('Share as text');

  expect(sharing.sharedText?.split('\n')).toEqual([
    'Harmonic series of A2, at A4 = 440 Hz',
    'Partial n = 110 Hz × n',
    '',
    'Selected: 2:3, just perfect fifth',
    'A3, E4 +2.0',
    'Up 3/2',
    '',
    '1: 110 Hz, A2 0.0¢',
    '2: 220 Hz, A3 0.0¢',
    '3: 330 Hz, E4 +2.0¢',
    '',
    expect.stringContaining('sesqui://harmonic-series?'),
  ]);
});
