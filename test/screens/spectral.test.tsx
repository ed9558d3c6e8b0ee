import { screen } from '@testing-library/react-native';
import { button, doubleTap, press, pressInBar, type } from '../actions';
import { launch } from '../launch';

const PHONE = { device: 'iphone' };

const queryButton = (name) => screen.queryByRole('button', { name });

describe('combination tones', () => {
  it('lists each with where it comes from', async () => {
    await launch('/spectral');

    expect(button('b−a = 110 Hz, A2 0.0¢, reinforced')).toHaveTextContent(/Reinforced/);
    expect(button('a+b = 990 Hz, B5 +3.9¢')).toBeOnTheScreen();
    expect(button('2c−b = 770 Hz, G5 −31.2¢')).toBeOnTheScreen();
  });

  it('counts a pitch that is reinforced twice over only once', async () => {
    await launch('/spectral');

    expect(screen.getByLabelText('Reinforced pitches: 4')).toBeOnTheScreen();
  });

  it('gives each pitch one row on a phone', async () => {
    await launch('/spectral', PHONE);

    expect(button('b−a, c−b = 110 Hz, A2 0.0¢, reinforced, the fundamental')).toBeOnTheScreen();
  });

  it('lists a difference under 20 Hz as a beat, silent and off the staff', async () => {
    await launch('/spectral?tones=100,106');

    expect(button('b−a = 6 Hz, a beat')).toHaveTextContent(/A beat/);
    expect(queryButton(/^Play (note )?b−a/)).toBeNull();
  });

  it('says that a unison has no difference tone', async () => {
    await launch('/spectral?tones=440,A4');

    expect(screen.getByText('None: the inputs are in unison.')).toBeOnTheScreen();
  });
});

describe('implied fundamentals', () => {
  it('shows the highest, then the next lower', async () => {
    await launch('/spectral');

    expect(screen.getByText('The inputs are its partials 4, 5 and 6.')).toBeOnTheScreen();
    expect(button('Fundamental 55 Hz, A1 0.0¢, partials 8:10:12')).toBeOnTheScreen();
  });

  it('unfolds the lower ones on a phone', async () => {
    await launch('/spectral', PHONE);
    await press(/^Implied fundamental 110 Hz/);

    expect(button(/^Fundamental 22 Hz/)).toBeOnTheScreen();
  });

  it('puts one that no tone sounds on the staff', async () => {
    await launch('/spectral?tones=500,700');

    expect(button('Play note 100 Hz, G2 +35.0¢, the fundamental')).toBeOnTheScreen();
  });

  it('ends the staff with the lower ones', async () => {
    await launch('/spectral?tones=110,165');

    expect(screen.getAllByRole('button', { name: /^Play note/ }).at(-1)).toHaveAccessibleName(
      'Play note 27.5 Hz, A0 0.0¢, a lower fundamental',
    );
  });

  it('says so where there is none', async () => {
    await launch('/spectral?tones=100,106');

    expect(screen.getByText(/^None: no fundamental from 20 Hz up/)).toBeOnTheScreen();
  });
});

describe('input tones', () => {
  it('takes a pitch name', async () => {
    await launch('/spectral');
    await press(/^Tone b/);
    await type('Tone', 'a5');
    await press('Done');

    expect(button('Implied fundamental 220 Hz, A3 0.0¢, partials 2:4:3')).toBeOnTheScreen();
  });

  it('opens an added tone for editing', async () => {
    await launch('/spectral');
    await press('Add a tone');
    await type('Tone', '880');
    await press('Done');

    expect(button('Tone d, 880 Hz, A5 0.0¢')).toBeOnTheScreen();
  });

  it('letters the rest afresh when one is removed', async () => {
    await launch('/spectral');
    await press('Remove tone a');

    expect(button(/^Tone a, 550 Hz/)).toBeOnTheScreen();
  });

  it('keeps the same notes selected when one is removed', async () => {
    const { audio } = await launch('/spectral?tones=400,500,700&chord=selected&selected=b,c-b,a+b');
    await press('Remove tone a');
    await press('Play selected');

    expect(audio.tonesHz()).toEqual([200, 500]);
  });

  it('keeps a difference tone selected when its inputs cross', async () => {
    const { audio } = await launch('/spectral?tones=400,500&chord=selected&selected=b-a');
    await press(/^Tone a/);
    await type('Tone', '700');
    await press('Done');
    await press('Play selected');

    expect(audio.tonesHz()).toEqual([200]);
  });

  it('removes a tone from its sheet on a phone', async () => {
    await launch('/spectral', PHONE);
    await press('Tone b');
    await press('Remove');

    expect(button('Tone b')).toHaveAccessibilityValue({ text: '660' });
  });

  it('keeps at least two', async () => {
    await launch('/spectral?tones=440,660');
    expect(button('Remove tone a')).toBeDisabled();

    await press(/^Tone a/);
    expect(queryButton('Remove')).toBeNull();
  });

  it('offers no seventh', async () => {
    await launch('/spectral?tones=100,200,300,400,500,600');

    expect(queryButton('Add a tone')).toBeNull();
  });
});

describe('sound', () => {
  it.each([
    ['Play inputs', [440, 550, 660]],
    ['Play all tones', [110, 220, 330, 440, 550, 660, 770, 880, 990, 1100, 1210]],
    ['Play 2a−b', [330]],
    ['Play note a+c = 1100 Hz, C♯6 −13.7¢', [1100]],
    ['Play the implied fundamental', [110]],
    ['Play fundamental 55 Hz', [55]],
    ['Play note 55 Hz, A1 0.0¢, a lower fundamental', [55]],
  ])('“%s” sounds %j', async (name, tonesHz) => {
    const { audio } = await launch('/spectral');
    await press(name);

    expect(audio.tonesHz()).toEqual(tonesHz);
  });
});

describe('Open in…', () => {
  it('takes the implied fundamental to Harmonic Series', async () => {
    await launch('/spectral');
    await press(/^Implied fundamental/);
    await press(/^Harmonic Series/);

    expect(button(/^Partial 5, 550 Hz/)).toBeOnTheScreen();
  });

  it('says why an inaudible tone cannot travel', async () => {
    await launch('/spectral?tones=100,106');
    await press(/^b−a/);

    expect(screen.getByText('6 Hz lies outside 20 to 20,000 Hz.')).toBeOnTheScreen();
  });
});

it('loads the example from its help sheet', async () => {
  await launch('/spectral');
  await pressInBar('Help');
  await press('Load this example');

  expect(button(/^Implied fundamental 65.55 Hz, C2/)).toBeOnTheScreen();
});

it('shares the inputs and every result as text', async () => {
  const { sharing } = await launch('/spectral?tones=110,165');
  await pressInBar('Share as text');

  expect(sharing.sharedText?.split('\n\n')).toEqual([
    'Spectral, at A4 = 440 Hz\na = 110 Hz, A2 0.0¢\nb = 165 Hz, E3 +2.0¢',
    'Implied fundamentals, within 10 cents\n55 Hz, A1 0.0¢, partials 2:3\n27.5 Hz, A0 0.0¢, partials 4:6',
    'Difference (Tartini)\nb−a = 55 Hz, A1 0.0¢, reinforced',
    'Sum\na+b = 275 Hz, C♯4 −13.7¢',
    'Second order\n2a−b = 55 Hz, A1 0.0¢, reinforced\n2b−a = 220 Hz, A3 0.0¢',
    expect.stringContaining('sesqui://spectral?'),
  ]);
});

it('lists the selection in shared text', async () => {
  const { sharing } = await launch('/spectral?tones=110,165&chord=selected&selected=a,a+b');
  await pressInBar('Share as text');

  expect(sharing.sharedText?.split('\n\n')).toContain(
    'Selected\na = 110 Hz, A2 0.0¢\na+b = 275 Hz, C♯4 −13.7¢',
  );
});

it('leaves a tone playing after a double tap on its button', async () => {
  await launch('/spectral?tones=400,500');
  await doubleTap('Play a+b', 'Stop a+b');

  expect(button('Stop a+b')).toBeOnTheScreen();
});
