import { act } from '@testing-library/react-native';
import { savedAnalyses } from '@/src/data/analyses';
import { MODULES } from '@/src/data/modules';
import { savedWork } from '@/src/data/savedWork';
import { appSettings } from '@/src/data/settings';
import { button, doubleTap, goBack, press } from '../actions';
import { launch } from '../launch';
import { createFakeStorage } from '../storage.fake';

describe.each(MODULES.map(({ id }) => id))('%s', (id) => {
  it('opens when everything stored is corrupt', async () => {
    const keys = [id, appSettings.key, savedWork(id).key, savedAnalyses.key];
    const storage = createFakeStorage(
      Object.fromEntries(
        keys.map((key) => [`sesqui.${key}`, '{"version":1,"data":[{"params":7}]}']),
      ),
    );
    await launch(`/${id}`, { storage, device: 'iphone' });
    expect(button('Saved')).toBeOnTheScreen();
  });
});

describe.each([
  ['tempo-modulation', 'Hear it'],
  ['planner', 'Hear path'],
  ['rhythm', 'Play loop'],
  ['polyrhythm', 'Play'],
  ['frequency-pitch', 'Play'],
  ['harmonic-series', 'Play selected (4)'],
  ['interval', 'Together'],
  ['ratio', 'In sequence'],
  ['spectral', 'Play all tones'],
  ['metronome', 'Play'],
  ['tuner', 'Play A4'],
])('the sound of %s', (id, playLabel) => {
  it('stops on an interruption, and its button shows that', async () => {
    const { audio } = await launch(`/${id}`);
    await press(playLabel);
    expect(button('Stop')).toBeOnTheScreen();
    act(audio.interrupt);
    expect(button(playLabel)).toBeOnTheScreen();
  });

  it('stops on leaving any module but the Metronome', async () => {
    const { audio } = await launch(`/${id}`);
    await press(playLabel);
    await goBack();
    expect(audio.soundingIds()).toEqual(id === 'metronome' ? ['metronome'] : []);
  });

  it('starts once at a double tap', async () => {
    const { audio } = await launch(`/${id}`);
    await doubleTap(playLabel, 'Stop');
    expect(audio.soundingIds()).toHaveLength(1);
  });
});
