import { screen } from '@testing-library/react-native';
import { button, edit, press, pressInBar } from '../actions';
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

it('shows a tapped cell’s marking and exact working', async () => {
  await launch('/tempo-modulation?bpm=100');
  await press('quarter to dotted eighth, 133.33');
  expect(screen.getByText('Old dotted ♪ = new ♩')).toBeOnTheScreen();
  expect(screen.getByText('100 × 4/3 = 133 1/3')).toBeOnTheScreen();
});

it('continues from a cell’s exact tempo', async () => {
  await launch('/tempo-modulation?bpm=100&tolerance=0');
  await press('quarter to dotted eighth, 133.33');
  await press('Continue from here');
  expect(button('quarter to triplet quarter, 200, near-integer')).toBeOnTheScreen();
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

it('falls back to the quarter when the selected tuplet leaves the matrix', async () => {
  await launch('/tempo-modulation');
  await edit('Max tuplet', '2');
  expect(button('quarter to quarter, 120, near-integer')).toBeSelected();
});

it('redraws only two of the largest matrix’s cells on a tap', async () => {
  await launch('/tempo-modulation?maxTuplet=13');
  const drawnProps = () => screen.getAllByLabelText(/ to .*, \d/).map((cell) => cell.props);
  const before = drawnProps();
  await press('half to whole, 60, near-integer');
  expect(before).toHaveLength(26 * 26);
  expect(drawnProps().filter((props, index) => props !== before[index])).toHaveLength(2);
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
