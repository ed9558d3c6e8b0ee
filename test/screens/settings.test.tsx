import { selectionAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { savedAnalyses } from '@/src/data/analyses';
import { tempoModulationGuide } from '@/src/data/modules/tempoModulation';
import {
  button,
  choose,
  edit,
  followLink,
  goBack,
  press,
  settle,
  slide,
  tapAtOnce,
  textBox,
} from '../actions';
import { launch } from '../launch';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const ANALYSIS = {
  id: '6f1c1b1e-8a0e-4a53-9d5c-0d2f6f1f7a10',
  name: 'Cello',
  sourceType: 'mic',
  audioUri: 'cello/audio.wav',
  sampleRate: 48_000,
  durationMs: 1000,
  fftSize: 4096,
  hopSize: 512,
  createdAt: '2027-01-05T09:00:00.000Z',
};

async function launchWithAnalysis(options = {}) {
  const services = await launch('/settings', options);
  services.audioFiles.append(ANALYSIS.audioUri, new Uint8Array(8));
  await act(() => services.store.set(savedAnalyses, [ANALYSIS]));
  return services;
}

async function deleteAll() {
  await press('Delete all saved data');
  await press('Delete for good');
}

it('tunes Frequency & Pitch to a new default A4', async () => {
  await launch('/');
  await press('Settings');
  await edit('Default A4', '415');
  await followLink('/frequency-pitch?frequency=A4');

  expect(textBox('Hz')).toHaveDisplayValue(/^415/);
});

it('shows the default temperament that was chosen', async () => {
  await launch('/settings', { device: 'iphone' });
  await choose('Default temperament', /^Vallotti/);

  expect(button('Default temperament')).toHaveAccessibilityValue({ text: 'Vallotti' });
});

it('spells with flats once they are chosen', async () => {
  await launch('/settings');
  await press('Flats', 'radio');
  await followLink('/frequency-pitch?frequency=466.16');

  expect(textBox('Pitch')).toHaveDisplayValue(/^B[b♭]4$/);
});

it('sets the sound level as the slider moves', async () => {
  const { audio } = await launch('/settings');
  slide('Sound level', 7);

  expect(audio.volume()).toBe(0.35);
});

it('stops ticking once haptics are off', async () => {
  await launch('/settings');
  fireEvent(screen.getByRole('switch', { name: 'Haptics' }), 'valueChange', false);
  await press('Default A4');
  await press(/^Increase/);

  expect(selectionAsync).not.toHaveBeenCalled();
});

it('opens a module’s help sheet from the user guide', async () => {
  await launch('/settings');
  await press('User guide');
  await press('Tempo Modulation');

  expect(screen.getByText(tempoModulationGuide.formula)).toBeOnTheScreen();
});

it('gives the text of a license in the acknowledgements', async () => {
  await launch('/settings');
  await press('Acknowledgements');
  tapAtOnce(screen.getAllByRole('button', { name: 'Read the license' })[0]);

  expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});

describe('your access', () => {
  it('shows the days left and the date that the trial ends', async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
    await launch('/settings', { install: { trialDaysUsed: 2 } });

    expect(screen.getByText('5 days left')).toBeOnTheScreen();
    expect(screen.getByText(/open until January 12\./)).toBeOnTheScreen();
  });

  it('sells the unlock', async () => {
    await launch('/settings', { install: { trialDaysUsed: 8 } });
    await press('Unlock forever · $14.99');

    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  });

  it('restores a purchase', async () => {
    const { billing } = await launch('/settings', { install: 'fresh' });
    billing.unlocked = true;
    await press('Restore purchases');

    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  });

  it('says that the App Store is unavailable on an offline restore', async () => {
    const { billing } = await launch('/settings', { install: 'fresh' });
    billing.mode = 'offline';
    await press('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent('Store unavailable, try again');
  });

  it.each(['offline', 'cancel'])(
    'drops what the App Store in mode %s said once it unlocks',
    async (mode) => {
      const { access, billing } = await launch('/settings', { install: 'fresh' });
      Object.assign(billing, { mode, unlocked: true });
      await press('Restore purchases');
      billing.mode = 'ok';
      await act(access.refresh);

      expect(screen.getByText('Unlocked')).toBeOnTheScreen();
      expect(screen.queryByText(/Store unavailable|Canceled/)).toBeNull();
    },
  );

  it('does not warn an owner who restores offline', async () => {
    const { billing } = await launch('/settings');
    billing.mode = 'offline';
    await press('Restore purchases');

    expect(screen.queryByText(/Store unavailable/)).toBeNull();
  });

  it('tells of a refund, and no longer of the approval before it', async () => {
    const { billing } = await launch('/settings', { install: { trialDaysUsed: 8 } });
    billing.mode = 'pending';
    await press(/^Unlock forever/);
    await act(async () => billing.approve());
    await act(async () => billing.refund());

    expect(screen.getByText(/Your purchase was refunded/)).toBeOnTheScreen();
    expect(screen.queryByText(/Approval pending/)).toBeNull();
  });
});

it('has a privacy policy, on a free install too', async () => {
  await launch('/settings', { install: 'fresh' });
  await press('Privacy policy');

  expect(screen.getByRole('header', { name: 'Nothing is collected' })).toBeOnTheScreen();
});

describe('deleting all saved data', () => {
  it('does nothing until it is confirmed', async () => {
    await launchWithAnalysis();
    await press('Delete all saved data');
    await press('Cancel');

    expect(screen.getByText('0 presets · 1 analysis')).toBeOnTheScreen();
  });

  it('removes the records and their audio', async () => {
    const { audioFiles, storage } = await launchWithAnalysis();
    await deleteAll();

    expect(screen.getByText('0 presets · 0 analyses')).toBeOnTheScreen();
    expect(storage.items.size).toBe(0);
    expect(audioFiles.contents.size).toBe(0);
  });

  it('keeps the audio if the records can’t be deleted', async () => {
    const { audioFiles, storage } = await launchWithAnalysis();
    storage.multiRemove = () => Promise.reject(new Error('The disk failed'));
    await deleteAll();

    expect(screen.getByText(/Couldn’t delete the saved data/)).toBeOnTheScreen();
    expect(audioFiles.contents.size).toBe(1);
  });

  it('leaves the trial as it was', async () => {
    const { keychain } = await launchWithAnalysis({ install: { trialDaysUsed: 2 } });
    const { text } = keychain;
    await deleteAll();

    expect(keychain.text).toBe(text);
  });

  it('is not undone by a module left open underneath', async () => {
    const { storage } = await launch('/tempo-modulation?bpm=72');
    await followLink('/settings');
    await deleteAll();
    await goBack();
    await settle(1000);

    expect(storage.items.size).toBe(0);
  });
});
