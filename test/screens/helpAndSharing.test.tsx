import { screen } from 'expo-router/testing-library';
import { MODULES } from '@/src/data/modules';
import { durationInputs } from '@/src/data/modules/duration';
import { goBack, press, pressInBar, settle } from '../actions';
import { launch } from '../launch';
import { stack } from '../navigation';

/** What each module's help says that its example comes to. */
const EXAMPLE_RESULTS = {
  'tempo-modulation': '90 × 3/2 = 135',
  planner: '2 steps: 72 → 96 → 126',
  rhythm: 'lasts 148.1 ms',
  polyrhythm: '12 attacks · 2 coincidences',
  duration: '60000 × 20 ÷ 12400 = 96.774',
  'frequency-pitch': '415 Hz is G♯4 −1.3¢',
  'harmonic-series': 'D4 −31.2, F♯4 +3.9, A♯4 −48.7, C5 +40.5',
  interval: /P5.*0\.74 a second/s,
  ratio: '(3/2)^4 ÷ 5 = 81/80',
  spectral: '65.55 Hz, C2',
  metronome: '♩ = 96 → 132 in 7/8 (2+2+3)',
  tuner: /Cello\nVallotti.*A4 lands on 440\.00 Hz/s,
  spectrogram: 'Implied fundamental: 220 Hz, A3',
};

it.each(MODULES)('$title loads its help example, and shares the result', async ({ id }) => {
  const { sharing } = await launch(`/${id}`, { device: 'iphone' });
  await pressInBar('Help');
  await press('Load this example');
  // The Planner searches, and the Spectrogram makes its example, in the background.
  await settle(500);
  await pressInBar('Share as text');

  expect(stack()).toEqual(['index', id]);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(sharing.sharedText).toMatch(EXAMPLE_RESULTS[id]);
  expect(sharing.sharedText).not.toMatch(/undefined|null|NaN|Infinity|\[object/);
});

it('carries an example from the user guide through the paywall, and Back returns', async () => {
  const { store } = await launch('/settings', { install: 'fresh' });
  await press('User guide');
  await press('Duration');
  await press('Load this example');
  await press('Start 7-day free trial');
  expect(store.get(durationInputs).bpm).toBe(97.5);

  await goBack();
  expect(screen).toHavePathname('/settings/guide');
});

it.each([
  ['tempo-modulation', 'pivot'],
  ['harmonic-series', 'partial'],
  ['tuner', 'cent'],
])('has the help of %s say what a %s is before it uses the word', async (moduleId, word) => {
  await launch(`/${moduleId}`);
  await pressInBar('Help');
  const [firstUse] = screen.getAllByText(new RegExp(`\\b${word}`));
  expect(firstUse).toHaveTextContent(new RegExp(`^A ${word} is`));
});
