import { screen } from 'expo-router/testing-library';
import { frequencyPitchInputs } from '@/src/data/modules/frequencyPitch';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { tempoModulationInputs } from '@/src/data/modules/tempoModulation';
import { edit, press } from '../actions';
import { launch } from '../launch';
import { receiveLink, stack } from '../navigation';

it.each([
  ['135', 135],
  ['560/3', 560 / 3],
  ['186%202/3', 560 / 3],
  ['186+2/3', 560 / 3],
])('sets the Metronome from sesqui://metronome?bpm=%s', async (text, bpm) => {
  const { store } = await launch('/', { install: 'fresh' });
  await receiveLink(`sesqui://metronome?bpm=${text}`);

  expect(stack()).toEqual(['index', 'metronome']);
  expect(store.get(metronomeInputs).bpm).toBe(bpm);
});

it.each([
  ['F#4', { midi: 66, cents: 0 }],
  ['F%234', { midi: 66, cents: 0 }],
  ['F%E2%99%AF4', { midi: 66, cents: 0 }],
  ['D4+31', { midi: 62, cents: 31 }],
  ['D4%2B31', { midi: 62, cents: 31 }],
])('reads the pitch %s in a link, and what follows it', async (text, frequency) => {
  const { store } = await launch('/');
  await receiveLink(`sesqui://frequency-pitch?frequency=${text}&a4Hz=415`);

  expect(store.get(frequencyPitchInputs)).toMatchObject({ frequency, a4Hz: 415 });
});

it('reads a meter’s groups in a link', async () => {
  const { store } = await launch('/');
  await receiveLink('sesqui://metronome?meter=3+2+2/8');

  expect(store.get(metronomeInputs).meter).toEqual({ meterGroups: [3, 2, 2], denominator: 8 });
});

it('takes the same link again after an edit', async () => {
  const { store } = await launch('/');
  await receiveLink('sesqui://tempo-modulation?bpm=72');
  await edit('Start BPM', '90');
  await receiveLink('sesqui://tempo-modulation?bpm=72');

  expect(store.get(tempoModulationInputs).bpm).toBe(72);
});

it.each([
  ['bpm=fast', 'Start BPM: Type a number from 20 to 400 BPM.'],
  ['maxTuplet=7&bpm=401', 'Start BPM: Out of range. Use 20 to 400 BPM.'],
  ['bpm=60&bpm=90', 'Start BPM is given more than once.'],
  ['bpm=60&speed=2', 'There is no input named “speed”.'],
])('refuses a link with %s, and leaves the saved inputs alone', async (query, reason) => {
  const { store } = await launch('/tempo-modulation?bpm=72');
  await receiveLink(`sesqui://tempo-modulation?${query}`);

  expect(screen.getByText(`Nothing was changed. ${reason}`)).toBeOnTheScreen();
  expect(store.get(tempoModulationInputs)).toMatchObject({ bpm: 72, maxTuplet: 5 });
});

it.each(['nonsense', 'delete-data', 'saved/rhythm'])('says that sesqui://%s leads nowhere', async (path) => {
  await launch('/');
  await receiveLink(`sesqui://${path}`);
  expect(screen.getByText('That link doesn’t lead to anything in Sesqui.')).toBeOnTheScreen();
  expect(stack()).toEqual(['index']);
});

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
