import { fireEvent, screen } from '@testing-library/react-native';
import { intervalInputs } from '@/src/data/modules/interval';
import { button, edit, press, pressInBar, settle, type } from '../actions';
import { launch } from '../launch';

const TRIAD = '/interval?degrees=5/4,3/2,2/1&scaleRoot=200';
const near = (hz) => [expect.closeTo(hz, 6)];

it('gives a degree its cents, step, note and Hz', async () => {
  await launch('/interval?view=scale');
  expect(
    button('Degree 5: 1323/1024, 443.5 cents, step −27.3, A♭4 −56.5, 401.97 Hz'),
  ).toBeOnTheScreen();
});

it('draws only the first rows of a long scale', async () => {
  await launch(TRIAD, { device: 'iphone' });
  await press('Edit');
  await press('Start from…');
  await type('Steps', '1200');
  await press('Use the equal division');
  await press('Done');
  expect(screen.getByText('1200 equal steps')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Degree \d+:/ }).length).toBeLessThan(50);
});

describe('sound', () => {
  it('plays the scale from its root, and then stops', async () => {
    const { audio } = await launch(TRIAD);
    await press('Play scale');
    const heard = [];
    for (let note = 0; note < 6; note += 1) {
      heard.push(audio.tonesHz());
      await settle(500);
    }
    expect(heard).toEqual([near(200), near(250), near(300), near(400), near(400), []]);
  });

  it('plays a tapped degree over the drone, which follows the root', async () => {
    const { audio } = await launch(TRIAD, { device: 'iphone' });
    await press('Drone');
    await edit('Root', '300');
    await press(/^Degree 2:/);
    expect([audio.droneHz(), audio.tonesHz()]).toEqual([300, near(450)]);
  });

  it('stops the drone on leaving the Scale view', async () => {
    const { audio } = await launch(TRIAD);
    fireEvent(screen.getByRole('switch', { name: 'Drone' }), 'valueChange', true);
    await press('Interval', 'radio');
    expect(audio.soundingIds()).toEqual([]);
  });
});

describe('editing', () => {
  it('changes one degree', async () => {
    const { store } = await launch(TRIAD);
    await press(/^Degree 2:/);
    await press('Edit degree 2');
    await type('Degree', '18\\31');
    await press('Done');
    expect(store.get(intervalInputs).degrees).toBe('5/4,18\\31,2/1');
  });

  it('keeps the last degree', async () => {
    await launch('/interval?degrees=3/2,2/1&selectedDegree=2');
    await press('Remove degree 2');
    expect(button(/^Degree 1: 3\/2/)).toBeSelected();
    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });

  it('adds the Interval view’s ratio', async () => {
    await launch('/interval?interval=5/4');
    await press('Open in…');
    await press('Scale');
    expect(button(/^Degree 4: 5\/4/)).toBeSelected();
  });

  it('takes a pasted list', async () => {
    const { store } = await launch(TRIAD);
    await press('Edit the list');
    await type('Degrees', '1/1, 7/6, 702, 3/1');
    await press('Done');
    expect(store.get(intervalInputs).degrees).toBe('7/6,702.0,3/1');
  });
});

describe('Scala files', () => {
  it('imports one that is in Latin-1', async () => {
    const { sharing, store } = await launch(TRIAD);
    sharing.fileToPick = Buffer.from('! a.scl\r\nTempéré\r\n2\r\n1.200\r\n2\r\n', 'latin1');
    await press('Import');
    expect(store.get(intervalInputs).degrees).toBe('1.2,2/1');
  });

  it('keeps the scale when a file is bad, and says where', async () => {
    const { sharing, store } = await launch(TRIAD);
    sharing.fileToPick = Buffer.from('Bad\n2\n3//2\n2/1\n');
    await press('Import');
    expect(screen.getByText(/Nothing was changed. Line 3:/)).toBeOnTheScreen();
    expect(store.get(intervalInputs).degrees).toBe('5/4,3/2,2/1');
  });

  it.each([
    ['Scala scale', '5-4 triad.scl', '5/4 triad\n 3\n!\n 5/4\n 3/2\n 2/1\n'],
    ['Scala keyboard map', '5-4 triad.kbm', '\n200.000000000\n'],
  ])('shares a %s', async (format, name, content) => {
    const { sharing } = await launch(`${TRIAD}&scaleName=5/4%20triad`);
    await pressInBar(`Share as ${format}`);
    expect(sharing.sharedFile.name).toBe(name);
    expect(Buffer.from(sharing.sharedFile.bytes).toString()).toContain(content);
  });
});
