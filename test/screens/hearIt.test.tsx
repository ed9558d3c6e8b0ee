import { act } from '@testing-library/react-native';
import { button, edit, press, settle } from '../actions';
import { launch } from '../launch';
import { lights } from '../lights';

const SAMPLE_RATE = 48_000;
/** Its paths have two, three and four steps. The first of them, 60 to 90 to 157.5, is selected. */
const PLAN = '/planner?startBpm=60&targetBpm=157&viaBpms=90&maxSteps=4&maxTuplet=7';

function secondsOf(audio, sound, withinSeconds = 60) {
  const clicks = audio.clicksIn(withinSeconds).filter(({ soundSetId }) => soundSetId === sound);
  return clicks.map(({ frame }) => frame / SAMPLE_RATE);
}

describe('a Tempo Modulation cell', () => {
  // The old triplet quarter, of half a second, becomes the quarter at 120. A bar at 80 lasts 3 s.
  const CELL = '/tempo-modulation?bpm=80';

  it('plays two bars of the old beat and two of the new', async () => {
    const { audio } = await launch(CELL);
    await press('Hear it');

    const oldBeats = [0, 0.75, 1.5, 2.25, 3, 3.75, 4.5, 5.25];
    const newBeats = [6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5];
    expect(secondsOf(audio, 'wood')).toEqual([...oldBeats, ...newBeats]);
  });

  it('sounds the pivot evenly through the bars on each side of the change', async () => {
    const { audio } = await launch(CELL);
    await press('Hear it');

    expect(secondsOf(audio, 'bell')).toEqual([3, 3.5, 4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5]);
  });

  it('lights the pivot that is sounding in the strip', async () => {
    await launch(CELL);
    await press('Hear it');
    await settle(6600);

    expect(lights('Before light')).toEqual([0, 0, 0]);
    expect(lights('After light')).toEqual([0, 1, 0]);
  });

  it('can be heard again once it has ended', async () => {
    await launch(CELL);
    await press('Hear it');
    await settle(10_000);

    expect(button('Hear it')).toBeEnabled();
  });

  it('falls silent when another cell is selected', async () => {
    const { audio } = await launch(CELL);
    await press('Hear it');
    await press(/^quarter to eighth, 160/);

    expect(audio.soundingIds()).toEqual([]);
  });

  it('falls silent when the start tempo changes', async () => {
    const { audio } = await launch(CELL);
    await press('Hear it');
    await edit('Start BPM', '90');

    expect(audio.soundingIds()).toEqual([]);
  });

  it('cannot be heard outside 20 to 400 BPM', async () => {
    await launch('/tempo-modulation?bpm=300');

    expect(button('Hear it')).toBeDisabled();
  });
});

describe('a planner path', () => {
  it('carries each step’s pivot across its change of tempo', async () => {
    const { audio } = await launch(PLAN);
    await press('Hear path');

    // The quarter at 60 becomes the dotted quarter at 90 after 8 s.
    expect(secondsOf(audio, 'bell', 12)).toEqual([4, 5, 6, 7, 8, 9]);
  });

  it('lights the marking of the pivot that is sounding, on the stage and on its card', async () => {
    await launch(PLAN);
    await press('Hear path');
    await settle(5000);

    expect(lights('marking light')).toEqual([1, 0, 1, 0]);
  });

  it('is selected and played from the top by its own button, while another is sounding', async () => {
    const { audio } = await launch(PLAN);
    await press('Hear path');
    await settle(5000);
    await press('Hear 3 steps to 156.8');

    expect(button(/^3 steps/)).toBeSelected();
    expect(button('Stop 3 steps to 156.8')).toBeOnTheScreen();
    expect(audio.clickPosition().place).toBeLessThan(1);
  });

  it('falls silent when another path is selected', async () => {
    const { audio } = await launch(PLAN);
    await press('Hear path');
    await press(/^3 steps/);

    expect(audio.soundingIds()).toEqual([]);
  });

  it('falls silent when an input changes', async () => {
    const { audio } = await launch(PLAN);
    await press('Hear path');
    await edit('Target BPM', '140');

    expect(audio.soundingIds()).toEqual([]);
  });

  it('leaves nothing lit after an interruption', async () => {
    const { audio } = await launch(PLAN);
    await press('Hear path');
    await settle(5000);
    act(() => audio.interrupt());
    await settle(100);

    expect(lights('marking light')).toEqual([0, 0, 0, 0]);
  });
});
