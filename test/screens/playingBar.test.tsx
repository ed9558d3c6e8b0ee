import { act, screen } from '@testing-library/react-native';
import { button, followLink, goBack, leaveApp, openSheet, press, settle } from '../actions';
import { launch } from '../launch';
import { stack } from '../navigation';

const BAR = 'Click is playing';
const playingBar = () => screen.queryByRole('button', { name: BAR });

async function playAndOpen(url, metronomeUrl = '/metronome?bpm=120') {
  const app = await launch(metronomeUrl);
  await press('Play');
  await goBack();
  if (url !== '/') await followLink(url);
  return app;
}

describe('the playing bar', () => {
  it('gives the tempo and the bar that a ramp has reached', async () => {
    await playAndOpen('/', '/metronome?meter=2/4&rampStartBpm=60&rampEndBpm=120&rampBars=4');
    await settle(2200);
    expect(playingBar()).toHaveAccessibilityValue({ text: '80 quarter notes per minute, bar 2' });
  });

  it('is not shown on the Metronome, even under a sheet', async () => {
    await launch('/metronome');
    await press('Play');
    await press('Sound');
    expect(screen.queryByLabelText(BAR, { includeHiddenElements: true })).toBeNull();
  });

  it('stops the click, and goes with it', async () => {
    const { audio } = await playAndOpen('/');
    await press('Stop the click');
    expect(audio.soundingIds()).toEqual([]);
    expect(playingBar()).toBeNull();
  });

  it('opens the Metronome, which is still playing', async () => {
    await playAndOpen('/');
    await press(BAR);
    expect(stack()).toEqual(['index', 'metronome']);
    expect(button('Stop')).toBeOnTheScreen();
  });

  it('follows a track round its loop, and opens it where it has got to', async () => {
    await playAndOpen('/', '/metronome?track=q=60,2/4,q=120,2/4,3/4x2&loop=2-3');
    await settle(4000);
    expect(playingBar()).toHaveAccessibilityValue({ text: '120 quarter notes per minute, bar 3' });
    await press(BAR);
    expect(screen.getByLabelText('Next, bar 2, 2/4')).toBeOnTheScreen();
  });

  it('goes back to a Metronome that is already open', async () => {
    await launch('/metronome');
    await press('Play');
    await followLink('/duration');
    await press(BAR);
    expect(stack()).toEqual(['index', 'metronome']);
  });
});

describe('the click, away from its screen,', () => {
  it('goes on under a tone', async () => {
    const { audio } = await playAndOpen('/frequency-pitch');
    await press('Play');
    expect(audio.tonesHz()).toEqual([440]);
    expect(audio.clicksIn(2)).toHaveLength(4);
  });

  it('outlasts the tone of a module that is left', async () => {
    const { audio } = await playAndOpen('/frequency-pitch');
    await press('Play');
    await goBack();
    expect(audio.soundingIds()).toEqual(['metronome']);
  });

  it('goes on when the app is left', async () => {
    const { audio } = await playAndOpen('/', '/metronome?view=track');
    await leaveApp();
    expect(audio.soundingIds()).toEqual(['metronome']);
  });

  it('follows a link', async () => {
    const { audio } = await playAndOpen('/metronome?bpm=60');
    expect(audio.clicksIn(2)).toHaveLength(2);
  });

  it.each([
    ['/polyrhythm', 'Play'],
    ['/rhythm', 'Play loop'],
    ['/planner', 'Hear path'],
    ['/spectrogram', 'Record'],
  ])('gives way in %s to %s', async (url, label) => {
    const { audio } = await playAndOpen(url);
    await press(label);
    expect(audio.soundingIds()).not.toContain('metronome');
    expect(playingBar()).toBeNull();
  });

  it('stops on an interruption', async () => {
    const { audio } = await playAndOpen('/');
    act(audio.interrupt);
    expect(playingBar()).toBeNull();
  });

  it('stops when all saved data is deleted', async () => {
    const { audio } = await playAndOpen('/settings');
    await openSheet('/delete-data');
    await press('Delete for good');
    expect(audio.soundingIds()).toEqual([]);
  });
});
