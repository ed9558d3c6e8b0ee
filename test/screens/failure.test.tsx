import { screen } from 'expo-router/testing-library';
import * as trialBanner from '@/src/components/home/TrialBanner';
import * as sheet from '@/src/components/ui/Sheet';
import * as toasts from '@/src/components/ui/Toasts';
import { button, press, pressInBar } from '../actions';
import { launch } from '../launch';
import { stack } from '../navigation';

/** Makes a component throw as it renders. Returns the function that mends it. */
function breakComponent(file, name) {
  const spy = jest.spyOn(file, name).mockImplementation(() => {
    throw new Error(`${name} is broken.`);
  });
  return () => spy.mockRestore();
}

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

describe('a screen that fails', () => {
  async function failWhileSounding() {
    const app = await launch('/frequency-pitch');
    await press('Play');
    const mend = breakComponent(sheet, 'Sheet');
    await pressInBar('Help');
    mend();
    return app;
  }

  it('says so, and leads back to Home', async () => {
    await failWhileSounding();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await press('Back to Home');
    expect(stack()).toEqual(['index']);
  });

  it('stops the sound', async () => {
    const { audio } = await failWhileSounding();

    expect(audio.soundingIds()).toEqual([]);
  });
});

it.each([
  ['on Home', trialBanner, 'TrialBanner'],
  ['above the stack', toasts, 'Toasts'],
])('recovers from a failure %s with “Try again”', async (_, file, name) => {
  const mend = breakComponent(file, name);
  await launch('/');
  mend();
  await press('Try again');

  expect(button('Metronome')).toBeOnTheScreen();
});
