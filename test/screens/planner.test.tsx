import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { button, doubleTap, edit, followLink, press, settle, type } from '../actions';
import { launch } from '../launch';

const THREE_LENGTHS = '/planner?startBpm=60&targetBpm=157&viaBpms=90&maxSteps=4&maxTuplet=7';
const DEEP = '/planner?startBpm=90&targetBpm=137&maxSteps=6&maxTuplet=13&tolerance=0.01';

function labelsOf(name) {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

const paths = () => labelsOf(/^\d steps?:/);
const vias = () => labelsOf(/^Intermediate tempo/).map((label) => label.split(', ')[1]);

describe('paths', () => {
  it('opens on the way from 64 to 125', async () => {
    await launch('/planner');

    expect(button('3 steps: 64 to 80 to 100 to 125, deviation 0, fewest steps')).toBeSelected();
  });

  it('sorts the paths by deviation', async () => {
    await launch('/planner');

    expect(paths().map((label) => label.match(/deviation ([^,]+)/)[1])).toEqual([
      '0',
      '−2.120',
      '+3.000',
    ]);
  });

  it('preselects the match with the fewest steps, though another comes closer', async () => {
    await launch(THREE_LENGTHS);

    expect(button('2 steps: 60 to 90 to 157.5, deviation +0.500, fewest steps')).toBeSelected();
  });

  it('gives each step’s pivot and working', async () => {
    await launch('/planner?startBpm=90&targetBpm=120');

    expect(
      screen.getByLabelText(
        'Step 1. New quarter = dotted eighth of the old tempo. 90 × 4/3 = 120. Target',
      ),
    ).toBeOnTheScreen();
  });

  it('works out the path that is tapped', async () => {
    await launch(THREE_LENGTHS);
    await press(/^3 steps/);

    expect(screen.getByLabelText('Overall: × 196/75')).toBeOnTheScreen();
  });

  it('keeps the chosen path through an edit that still lists it', async () => {
    await launch(THREE_LENGTHS);
    await press(/^3 steps/);
    await edit('Max steps', '3');

    expect(button(/^3 steps/)).toBeSelected();
  });

  it('keeps the chosen path after a restart', async () => {
    const { storage } = await launch(THREE_LENGTHS);
    await press(/^3 steps/);
    await settle(1000);
    screen.unmount();
    await launch('/planner', { storage, device: 'iphone' });

    expect(button(/^3 steps/)).toBeSelected();
  });

  it('drops a chosen path that was meant for another target', async () => {
    await launch('/planner');
    await press(/^1 step: 64 to 128/);
    await edit('Target BPM', '125.1');

    expect(button(/fewest steps$/)).toBeSelected();
  });

  it('does not say that a miss ends on the target', async () => {
    await launch('/planner?startBpm=50.4999&targetBpm=101&maxSteps=1&tolerance=0');

    expect(screen.getByText('ends on 100.9998')).toBeOnTheScreen();
  });

  it('lists five closest alternatives when nothing matches', async () => {
    await launch('/planner?startBpm=60&targetBpm=97&maxSteps=2&maxTuplet=3&tolerance=0.01');

    expect(screen.getByRole('header', { name: 'Closest alternatives' })).toBeOnTheScreen();
    expect(paths()).toHaveLength(5);
  });

  it('says when the start is already on target', async () => {
    await launch('/planner?startBpm=125');

    expect(screen.getByText(/The start is already within tolerance/)).toBeOnTheScreen();
  });
});

describe('a search that outlasts a frame', () => {
  /** Each reading of the clock moves it on, as work on a slow device would. */
  function slowTheDevice(msPerReading) {
    let nowMs = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += msPerReading));
  }

  afterEach(() => jest.restoreAllMocks());

  it('offers nothing from the previous inputs while it has no path', async () => {
    await launch('/planner');
    slowTheDevice(10);
    await followLink(DEEP);

    expect(paths()).toEqual([]);
    expect(button('Hear path')).toBeDisabled();
    expect(button('Share as text')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Share as MIDI' })).toBeNull();
  });

  it('shows its short paths first', async () => {
    await launch('/planner');
    slowTheDevice(0.02);
    await followLink(DEEP);

    expect(screen.getByText(/^Searching/)).toBeOnTheScreen();
    expect(button(/^1 step: 90 to 137.143/)).toBeOnTheScreen();
  });

  it('ends with the closest path of all', async () => {
    await launch('/planner');
    slowTheDevice(0.02);
    await followLink(DEEP);
    await settle(1000);

    expect(paths()[0]).toMatch(/^6 steps.*deviation .0.00002/);
  });
});

describe('intermediate tempos', () => {
  it('takes the path through a tempo that is added', async () => {
    await launch('/planner?startBpm=72&targetBpm=126&maxTuplet=7');
    await press('Add a tempo');
    await type('Via BPM', '96');
    await press('Done');

    expect(paths()[0]).toMatch(/^2 steps: 72 to 96 to 126/);
  });

  it('raises Max steps for one that needs it', async () => {
    await launch('/planner?viaBpms=80,100&maxSteps=3');
    await press('Add a tempo');
    await type('Via BPM', '150');
    await press('Done');

    expect(paths()[0]).toMatch(/^4 steps: 64 to 80 to 100 to 150 to 125/);
  });

  it('removes only one on a double tap', async () => {
    await launch('/planner?viaBpms=80,100');
    await doubleTap('Remove tempo 1, 80 BPM', 'Remove tempo 1, 100 BPM');

    expect(vias()).toEqual(['100 BPM']);
  });

  it('removes one, from their sheet on a phone', async () => {
    await launch('/planner?viaBpms=80,100', { device: 'iphone' });
    await press('Via');
    await press('Remove tempo 1, 80 BPM');

    expect(vias()).toEqual(['100 BPM']);
  });

  it('moves one to the row that it is dragged to', async () => {
    await launch('/planner?viaBpms=80,100,120');
    const twoRowsDown = [
      { translationY: 0 },
      { translationY: 10 },
      { translationY: 90 },
      { translationY: 90 },
    ];
    act(() => fireGestureHandler(getByGestureTestId('drag tempo 1, 80 BPM'), twoRowsDown));
    await settle();

    expect(vias()).toEqual(['100 BPM', '120 BPM', '80 BPM']);
  });

  it('moves one by a VoiceOver action', async () => {
    await launch('/planner?viaBpms=80,100');
    const moveEarlier = { nativeEvent: { actionName: 'earlier' } };
    fireEvent(button('Intermediate tempo 2, 100 BPM'), 'accessibilityAction', moveEarlier);

    expect(vias()).toEqual(['100 BPM', '80 BPM']);
  });

  it('offers no seventh', async () => {
    await launch('/planner?viaBpms=70,80,90,100,110,120');

    expect(screen.queryByRole('button', { name: 'Add a tempo' })).toBeNull();
  });

  it('names one that cannot be reached', async () => {
    await launch('/planner?startBpm=60&targetBpm=120&viaBpms=97&maxTuplet=3&tolerance=0.01');

    expect(screen.getByText(/^Intermediate tempo 1 \(97 BPM\) can’t be reached/)).toBeOnTheScreen();
  });

  it('offers the nearest tempo in reach in its place', async () => {
    await launch('/planner?startBpm=60&viaBpms=92&maxSteps=1&maxTuplet=3');
    await press('Use 90 BPM');

    expect(paths()[0]).toMatch(/^1 step: 60 to 90/);
  });

  it('offers more steps when they outnumber the steps', async () => {
    await launch('/planner?viaBpms=80,100,125&maxSteps=2');
    await press('Allow 3 steps');

    expect(paths()[0]).toMatch(/^3 steps: 64 to 80 to 100 to 125/);
  });
});
