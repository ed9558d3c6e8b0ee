import { screen } from 'expo-router/testing-library';
import { frequencyPitchInputs } from '@/src/data/modules/frequencyPitch';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { tempoModulationInputs } from '@/src/data/modules/tempoModulation';
import { edit, press, pressInBar, textBox, type } from '../actions';
import { launch } from '../launch';
import { receiveLink, stack } from '../navigation';

it('opens a module with a link’s values', async () => {
  const { store } = await launch('/', { install: 'fresh' });
  await receiveLink('sesqui://metronome?bpm=560/3');

  expect(stack()).toEqual(['index', 'metronome']);
  expect(store.get(metronomeInputs).bpm).toBe(560 / 3);
});

it('gets a link from the system with its sharp and its plus', async () => {
  const { store } = await launch('/');
  await receiveLink('sesqui://frequency-pitch?frequency=F#4+31&a4Hz=415');

  expect(store.get(frequencyPitchInputs)).toMatchObject({
    frequency: { midi: 66, cents: 31 },
    a4Hz: 415,
  });
});

it('brings the inputs to another device by the link that ends the shared text', async () => {
  const sender = await launch('/ratio');
  await type('Expression', '5/4 * (3/2)^-2 ÷ (7/4)');
  await pressInBar('Share as text');
  screen.unmount();

  await launch('/');
  await receiveLink(sender.sharing.sharedText.split(/\s/).at(-1));

  expect(textBox('Expression')).toHaveDisplayValue('5/4 * (3/2)^-2 ÷ (7/4)');
});

it('says why a link is refused, and takes none of its values', async () => {
  const { store } = await launch('/tempo-modulation?bpm=72');
  await receiveLink('sesqui://tempo-modulation?maxTuplet=7&bpm=401');

  expect(
    screen.getByText('Nothing was changed. Start BPM: Out of range. Use 20 to 400 BPM.'),
  ).toBeOnTheScreen();
  expect(store.get(tempoModulationInputs)).toMatchObject({ bpm: 72, maxTuplet: 5 });
});

it('takes the same link again after an edit', async () => {
  const { store } = await launch('/');
  await receiveLink('sesqui://tempo-modulation?bpm=72');
  await edit('Start BPM', '90');
  await receiveLink('sesqui://tempo-modulation?bpm=72');

  expect(store.get(tempoModulationInputs).bpm).toBe(72);
});

it.each(['nonsense', 'delete-data', 'saved/rhythm'])(
  'says that sesqui://%s leads nowhere',
  async (path) => {
    await launch('/');
    await receiveLink(`sesqui://${path}`);
    expect(screen.getByText('That link doesn’t lead to anything in Sesqui.')).toBeOnTheScreen();
    expect(stack()).toEqual(['index']);
  },
);

it('reaches no sheet through the bundle id’s scheme', async () => {
  await launch('/', { install: 'fresh' });
  await receiveLink('app.sesqui://ratio/digits');
  expect(stack()).toEqual(['index']);
});

describe('a link that arrives while a sheet is open', () => {
  it('closes the sheet and opens its screen', async () => {
    await launch('/ratio', { install: 'fresh' });
    await receiveLink('sesqui://frequency-pitch');

    expect(stack()).toEqual(['index', 'frequency-pitch']);
  });

  it('closes the sheet of a stream that it takes away', async () => {
    await launch('/polyrhythm?streams=4:5:6');
    await press(/^Stream 3/);
    await receiveLink('sesqui://polyrhythm?streams=3:2');

    expect(stack()).toEqual(['index', 'polyrhythm']);
  });

  it('changes the screen under the sheet if it is for that screen', async () => {
    const { store } = await launch('/tempo-modulation');
    await press('Start BPM');
    await receiveLink('sesqui://tempo-modulation?bpm=72');

    expect(stack()).toEqual(['index', 'tempo-modulation']);
    expect(store.get(tempoModulationInputs).bpm).toBe(72);
  });
});

it.each(['sesqui://', 'sesqui:///'])('returns to Home on %s', async (url) => {
  await launch('/frequency-pitch');
  await receiveLink(url);

  expect(stack()).toEqual(['index']);
});

it('says so when a link names an analysis that this device lacks', async () => {
  await launch('/');
  await receiveLink('sesqui://spectrogram?analysis=3f0c1d52-7a4e-4b7b-9c55-0d2f6e8a1b34');
  expect(screen.getByText('That analysis isn’t on this device')).toBeOnTheScreen();
});
