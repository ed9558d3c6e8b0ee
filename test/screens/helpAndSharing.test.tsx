import { screen } from 'expo-router/testing-library';
import Toast from 'react-native-toast-message';
import { MODULES } from '@/src/data/modules';
import { durationInputs } from '@/src/data/modules/duration';
import { goBack, press, pressInBar, settle } from '../actions';
import { launch } from '../launch';
import { stack } from '../navigation';

const showToast = jest.spyOn(Toast, 'show');

async function loadExample(id) {
  const app = await launch(`/${id}`, { device: 'iphone' });
  await pressInBar('Help');
  await press('Load this example');
  // The Planner searches, and the Spectrogram makes its example, in the background.
  await settle(500);
  return app;
}

beforeEach(() => showToast.mockClear());

describe.each(MODULES)('$title', ({ id, inputs }) => {
  it('loads its help example without an error', async () => {
    const { store } = await loadExample(id);

    expect(stack()).toEqual(['index', id]);
    expect(store.get(inputs)).not.toEqual(inputs.initial);
    expect(showToast).not.toHaveBeenCalledWith(expect.objectContaining({ type: 'error' }));
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shares its figures as text', async () => {
    const { sharing } = await loadExample(id);
    await pressInBar('Share as text');

    expect(sharing.sharedText).toMatch(/\d/);
    expect(sharing.sharedText).not.toMatch(/undefined|null|NaN|Infinity|\[object/);
  });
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
