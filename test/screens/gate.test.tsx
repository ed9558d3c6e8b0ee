import { act } from 'expo-router/testing-library';
import { durationInputs } from '@/src/data/modules/duration';
import { DAY_MS } from '@/src/theory/time/units';
import { edit, followLink, press, pressInBar, setAppState, settle } from '../actions';
import { launch } from '../launch';
import { receiveLink, stack } from '../navigation';

const TRIAL = 'Start 7-day free trial';
const LAST_SECONDS = { install: { trialDaysUsed: 7 - 5000 / DAY_MS } };

describe('a link into a locked module', () => {
  it('shows the paywall and leaves the saved inputs alone', async () => {
    const { store } = await launch('/duration?bpm=97.5', { install: 'fresh' });

    expect(stack()).toEqual(['index', 'paywall']);
    expect(store.get(durationInputs).bpm).toBe(120);
  });

  it('shows the paywall once the trial is over', async () => {
    await launch('/tuner', { install: { trialDaysUsed: 8 } });

    expect(stack()).toEqual(['index', 'paywall']);
  });

  it('arrives with its values once the trial starts', async () => {
    const { store } = await launch('/frequency-pitch', { install: 'fresh' });
    await receiveLink('sesqui://duration?bpm=97.5');
    await press(TRIAL);

    expect(stack()).toEqual(['index', 'frequency-pitch', 'duration']);
    expect(store.get(durationInputs).bpm).toBe(97.5);
  });

  it('leaves the user where they were if they close the paywall', async () => {
    await launch('/frequency-pitch', { install: 'fresh' });
    await receiveLink('sesqui://duration');
    await press('Close');

    expect(stack()).toEqual(['index', 'frequency-pitch']);
  });

  it.each(['/edit/duration/bpm', '/ratio/digits'])('never opens the sheet %s', async (url) => {
    await launch(url, { install: 'fresh' });

    expect(stack()).toEqual(['index']);
  });

  it('redirects a paywall that is already open', async () => {
    await launch('/ratio', { install: 'fresh' });
    await receiveLink('sesqui://duration');
    await press(TRIAL);

    expect(stack()).toEqual(['index', 'duration']);
  });
});

describe('when the trial ends', () => {
  it('the paywall takes the place of a paid module and its sheet', async () => {
    await launch('/duration', LAST_SECONDS);
    await press('BPM');
    await settle(5000);

    expect(stack()).toEqual(['index', 'paywall']);
  });

  it('a purchase leads back into the module', async () => {
    await launch('/duration', LAST_SECONDS);
    await pressInBar('Help');
    await settle(5000);
    await press(/^Unlock forever/);

    expect(stack()).toEqual(['index', 'duration']);
  });

  it('a purchase keeps what was edited since the link that opened the module', async () => {
    const { store } = await launch('/duration?bpm=97.5', LAST_SECONDS);
    await edit('BPM', '60');
    await settle(5000);
    await press(/^Unlock forever/);

    expect(store.get(durationInputs).bpm).toBe(60);
  });

  it('a paid module’s sound stops', async () => {
    const { audio } = await launch('/ratio', LAST_SECONDS);
    act(() => audio.playTone(440, 'ratio', 'rich'));
    await settle(4000);
    expect(audio.soundingIds()).toEqual(['ratio']);

    await settle(1000);
    expect(audio.soundingIds()).toEqual([]);
  });

  it('a free module plays on, and the paid one behind it closes', async () => {
    const { audio } = await launch('/ratio', LAST_SECONDS);
    await followLink('/frequency-pitch');
    await press('Play');
    await settle(5000);

    expect(stack()).toEqual(['index', 'frequency-pitch']);
    expect(audio.tonesHz()).toEqual([440]);
  });

  it('with the app suspended, it locks on the return', async () => {
    await launch('/ratio', { install: { trialDaysUsed: 2 } });
    jest.setSystemTime(Date.now() + 6 * DAY_MS);
    await setAppState('active');

    expect(stack()).toEqual(['index', 'paywall']);
  });
});

it('locks an open module when the App Store reports a refund', async () => {
  const { billing } = await launch('/ratio');
  act(billing.refund);
  await settle();

  expect(stack()).toEqual(['index', 'paywall']);
});
