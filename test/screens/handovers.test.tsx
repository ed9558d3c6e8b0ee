import { screen } from 'expo-router/testing-library';
import { HANDOVERS } from '@/src/data/handovers';
import { moduleById } from '@/src/data/modules';
import { durationInputs } from '@/src/data/modules/duration';
import { harmonicSeriesInputs } from '@/src/data/modules/harmonicSeries';
import { intervalInputs } from '@/src/data/modules/interval';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { tunerInputs } from '@/src/data/modules/tuner';
import { followLink, goBack, press } from '../actions';
import { launch } from '../launch';

/** Each opens on a result that no decimal spells out. */
const MATRIX = '/tempo-modulation?bpm=800/9';
const DOTTED_BEAT = '/metronome?meter=6/8&bpm=800/9';
const MIDDLE_C = '/frequency-pitch?frequency=C4';
const SUBHARMONICS = '/harmonic-series?fundamental=1000&mode=subharmonic&selected=';

const ROUTES = [
  { from: MATRIX, to: 'metronome', arrives: { bpm: 400 / 3 } },
  {
    from: MATRIX,
    to: 'metronome',
    row: 'Click track',
    arrives: { track: 'q=800/9 4/4x2 q3=q 4/4x2' },
  },
  { from: MATRIX, to: 'duration', arrives: { bpm: 400 / 3 } },
  { from: DOTTED_BEAT, to: 'tempo-modulation', arrives: { bpm: 400 / 3 } },
  { from: MATRIX, to: 'planner', arrives: { startBpm: 400 / 3 } },
  { from: DOTTED_BEAT, to: 'rhythm', arrives: { bpm: 400 / 3, beatUnit: 'quarter' } },
  { from: MATRIX, to: 'polyrhythm', arrives: { baseBpm: 400 / 3 } },
  { from: `${SUBHARMONICS}7`, to: 'frequency-pitch', arrives: { frequency: 1000 / 7 } },
  { from: MIDDLE_C, to: 'harmonic-series', arrives: { fundamental: 440 * 2 ** (-9 / 12) } },
  {
    from: '/ratio?expression=(81/80)^12',
    to: 'interval',
    arrives: { interval: { form: 'ratio', text: `${81n ** 12n}/${80n ** 12n}` } },
  },
  { from: '/interval?interval=969', to: 'ratio', arrives: { expression: '7/4' } },
  { from: `${SUBHARMONICS}3,7`, to: 'spectral', arrives: { tones: [1000 / 3, 1000 / 7] } },
  {
    from: '/ratio?expression=16/15',
    to: 'interval',
    row: 'Scale',
    arrives: { view: 'scale', degrees: expect.stringMatching(/^16\/15,567\/512,/) },
  },
  { from: MIDDLE_C, to: 'tuner', arrives: { strings: [440 * 2 ** (-9 / 12)] } },
  { from: `${SUBHARMONICS}3,7`, to: 'tuner', arrives: { strings: [1000 / 3, 1000 / 7] } },
  {
    from: '/ratio?expression=9/7&root=200',
    to: 'tuner',
    arrives: { strings: [200, expect.closeTo(1800 / 7, 9)] },
  },
  {
    from: '/interval?degrees=7/6,2/1&scaleRoot=C4',
    to: 'tuner',
    arrives: { instrumentId: 'scale', degrees: '7/6,2/1', scaleRoot: 440 * 2 ** (-9 / 12) },
  },
];

async function openIn(title) {
  await press('Open in…');
  await press(title);
}

it('has a case here for every hand-over', () => {
  expect(ROUTES.map(({ to }) => to)).toEqual(HANDOVERS.map(({ to }) => to));
});

it.each(ROUTES)(
  'takes a result to $to unrounded, and Back returns',
  async ({ from, to, row, arrives }) => {
    const { title, inputs } = moduleById(to);
    const { store } = await launch(from);
    await openIn(row ?? title);
    expect(screen).toHavePathname(`/${to}`);
    expect(store.get(inputs)).toMatchObject(arrives);

    await goBack();
    expect(screen).toHavePathname(from.split('?')[0]);
  },
);

it('takes a result through the paywall unrounded, and Back returns', async () => {
  const { store } = await launch(MATRIX, { install: 'fresh' });
  await openIn('Duration, locked');
  await press('Start 7-day free trial');
  expect(screen).toHavePathname('/duration');
  expect(store.get(durationInputs).bpm).toBe(400 / 3);

  await goBack();
  expect(screen).toHavePathname('/tempo-modulation');
});

it('has the Metronome play a tempo as quarter notes, whatever it counted or ramped', async () => {
  const { store } = await launch('/metronome?meter=6/8&rampEndBpm=160');
  await followLink(MATRIX);
  await openIn('Metronome');

  expect(store.get(metronomeInputs)).toMatchObject({ beatUnit: 'quarter', ramp: false });
});

it('says why a result does not fit, before leaving', async () => {
  const { store } = await launch('/ratio?expression=2^11');
  await openIn('Interval & Tuning');

  expect(screen.getByText(/can’t take that.*that is 13,200¢/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/open-in');
  expect(store.get(intervalInputs)).toEqual(intervalInputs.initial);
});

it('opens a fundamental’s harmonic series, whichever mode was used last', async () => {
  const { store } = await launch('/harmonic-series?mode=subharmonic');
  await followLink('/frequency-pitch');
  await openIn('Harmonic Series');

  expect(store.get(harmonicSeriesInputs).mode).toBe('harmonic');
});

it('takes Spectral’s chord to the Tuner', async () => {
  const { store } = await launch('/spectral?tones=400,700&chord=all');
  await openIn('Tuner');

  expect(store.get(tunerInputs).strings).toEqual([100, 300, 400, 700, 1000, 1100]);
});
