import { screen } from '@testing-library/react-native';
import { plannerInputs } from '@/src/data/modules/planner';
import { tempoModulationInputs } from '@/src/data/modules/tempoModulation';
import { button, doubleTap, edit, press, pressInBar, pressReturn, textBox } from '../actions';
import { launch } from '../launch';

it('opens on the triplet pivot from 120 BPM', async () => {
  await launch('/tempo-modulation');
  expect(button('quarter to triplet quarter, 180, near-integer')).toBeSelected();
});

it('copies a tapped cell’s BPM to three decimals', async () => {
  const { sharing } = await launch('/tempo-modulation?bpm=100');
  await press('quarter to dotted eighth, 133.33');
  expect(sharing.clipboard).toBe('133.333');
});

it('marks a tapped cell between its two tempos', async () => {
  await launch('/tempo-modulation?bpm=100');
  await press('quarter to dotted eighth, 133.33');
  expect(
    screen.getByLabelText('Old dotted ♪ = new ♩, so ♩ = 100 becomes ♩ = 133.333'),
  ).toBeOnTheScreen();
});

it('draws the marking as ← column = row →', async () => {
  await launch('/tempo-modulation?bpm=100');
  await press('half to eighth, 400, near-integer');

  // Code points of the Standard Music Font Layout.
  const [half, quarter, eighth, left, right] = '\uE1D3\uE1D5\uE1D7\uEC63\uEC64';
  expect(screen.getByLabelText(/^Old ♪ = new half/)).toHaveTextContent(
    `${quarter}= 100${left}${eighth}=${half}${right}${quarter}= 400`,
  );
});

it('does not show a tempo as a whole number that only rounds to one', async () => {
  await launch('/tempo-modulation?bpm=89.999&tolerance=0');
  expect(button('quarter to triplet quarter, ≈135')).toBeOnTheScreen();
});

it('modulates once on a double tap', async () => {
  await launch('/tempo-modulation?bpm=40');
  await doubleTap('Continue from here');
  expect(button('quarter to quarter, 60, near-integer')).toBeOnTheScreen();
});

it('continues from a cell’s exact tempo', async () => {
  await launch('/tempo-modulation?bpm=100&tolerance=0');
  await press('quarter to dotted eighth, 133.33');
  await press('Continue from here');
  expect(button('quarter to triplet quarter, 200, near-integer')).toBeOnTheScreen();
});

describe('a tempo too fine for a fraction', () => {
  const FINE = '/tempo-modulation?bpm=65536/675';

  it('stands in its sheet as a decimal', async () => {
    await launch(FINE);
    await press('Start BPM');
    expect(textBox('Start BPM')).toHaveDisplayValue('97.09037');
  });

  it('stays exact when its sheet is opened and closed', async () => {
    const { store } = await launch(FINE);
    await press('Start BPM');
    await pressReturn('Start BPM');
    expect(store.get(tempoModulationInputs).bpm).toBe(65536 / 675);
  });
});

it('does not continue from a tempo that is out of range', async () => {
  await launch('/tempo-modulation');
  await press('whole to 16th, 1920, near-integer, out of range');
  expect(button('Continue from here')).toBeDisabled();
});

it('rings and lists the cells that reach the target', async () => {
  await launch('/tempo-modulation?bpm=90');
  await edit('Target BPM', '144');
  expect(screen.getAllByLabelText(/, target$/)).toHaveLength(3);
  expect(screen.getAllByLabelText(/reaches 144$/)).toHaveLength(3);
});

it('says what would help when no cell reaches the target', async () => {
  await launch('/tempo-modulation?bpm=60&targetBpm=97');
  expect(screen.getByText(/No single pivot gets there/)).toBeOnTheScreen();
});

it('asks the Planner for a target that no cell reaches', async () => {
  const { store } = await launch('/tempo-modulation?bpm=200/3&targetBpm=97&maxTuplet=7');
  await press('Open in the Planner');
  expect(store.get(plannerInputs)).toMatchObject({
    startBpm: 200 / 3,
    targetBpm: 97,
    maxTuplet: 7,
    tolerance: 0.05,
  });
});

it('falls back to the quarter when the selected tuplet leaves the matrix', async () => {
  await launch('/tempo-modulation');
  await edit('Max tuplet', '2');
  expect(button('quarter to quarter, 120, near-integer')).toBeSelected();
});

it('shares the marking and the working', async () => {
  const { sharing } = await launch('/tempo-modulation?bpm=90');
  await pressInBar('Share as text');
  expect(sharing.sharedText.split('\n')).toEqual([
    'Tempo Modulation',
    '♩ = 90 becomes ♩ = 135',
    'Old triplet ♩ = new ♩',
    '♩ becomes two triplet ♪ (×1.5)',
    '90 × 3/2 = 135',
    '',
    expect.stringContaining('sesqui://tempo-modulation?'),
  ]);
});
