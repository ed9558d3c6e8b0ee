import { screen } from '@testing-library/react-native';
import { button, choose, edit, press, pressInBar } from '../actions';
import { launch } from '../launch';

it('times each note from the offset', async () => {
  await launch('/duration');
  await edit('BPM', '96');
  await edit('Offset', '01:12,500');
  expect(button('dotted quarter, 937.5 ms, ends at 01:13.438')).toBeOnTheScreen();
});

it('takes and shows timecode once there is a frame rate', async () => {
  await launch('/duration');
  await choose('Frame rate', '29.97 drop');
  await edit('Offset', '01021000');
  expect(button('quarter, 500 ms, ends at 01:02:10;15')).toBeOnTheScreen();
});

it('marks an offset that a new rate does not have', async () => {
  await launch('/duration?frameRate=30&offset=01:02:10:27');
  await choose('Frame rate', '24');
  expect(button('Offset')).toHaveAccessibilityValue({ text: '01:02:10:27' });
  expect(screen.getByRole('alert')).toHaveTextContent(/There is no frame 27 at 24/);
});

it('rounds a duration in frames for its cell and its working', async () => {
  await launch('/duration?frameRate=29.97&count=20');
  await edit('Duration', '298 fr');
  // 298 × 1001 ÷ 30 is 9943.2666… ms.
  expect(button('Duration')).toHaveAccessibilityValue({ text: '9943.27 ms' });
  expect(screen.getByText('60000 × 20 ÷ 9943.267 = 120.685')).toBeOnTheScreen();
});

it('copies the length of the note that was tapped', async () => {
  const { sharing } = await launch('/duration');
  await press(/^triplet eighth/);
  await press('Copy 166.67 ms');
  expect(sharing.clipboard).toBe('166.67');
});

it('copies the table as spreadsheet columns', async () => {
  const { sharing } = await launch('/duration?bpm=97.5&offset=1:12.5');
  await press('Copy table');
  const rows = sharing.clipboard.split('\n').map((row) => row.split('\t'));
  expect(rows).toHaveLength(1 + 7 * 3);
  expect(rows[0]).toEqual(['Note value', 'Beats', 'ms', 'Timecode']);
  expect(rows).toContainEqual(['Quarter', '1', '615.385', '01:13.115']);
});

it('solves for the tempo at which twenty quarters fill 12.4 s', async () => {
  await launch('/duration');
  await edit('Duration', '12.4 s');
  await edit('Count', '20');
  expect(screen.getByLabelText('Tempo that fits: 96.774')).toBeOnTheScreen();
});

it('leaves the solver’s note alone when a cell of the table is tapped', async () => {
  await launch('/duration?duration=12.4s&count=20');
  await press(/^dotted eighth/);
  expect(screen.getByLabelText('Tempo that fits: 96.774')).toBeOnTheScreen();
});

it('uses the solved tempo unrounded', async () => {
  await launch('/duration?duration=350');
  await choose('Note value', 'Dotted eighth');
  await press('Use this tempo');
  await press('BPM');
  expect(screen.getByDisplayValue('128 4/7')).toBeOnTheScreen();
});

it('says when the solved tempo is out of range', async () => {
  await launch('/duration?duration=100');
  expect(screen.getByText(/outside 20–400 BPM/)).toBeOnTheScreen();
});

it('finds the closest note value on a phone’s Solver tab', async () => {
  await launch('/duration?bpm=96&duration=900', { device: 'iphone' });
  await press('Solver', 'radio');
  expect(screen.getByLabelText('Closest: dotted quarter')).toBeOnTheScreen();
  expect(screen.getByLabelText('Difference: −37.5 ms')).toBeOnTheScreen();
});

it('gives the duration in beats', async () => {
  await launch('/duration?bpm=96&duration=900');
  expect(screen.getByText('In quarter-note beats, 900 ms is 1.44.')).toBeOnTheScreen();
});

it('shares the inputs and the working', async () => {
  const { sharing } = await launch('/duration?bpm=96&duration=900&note=dotted-quarter');
  await pressInBar('Share as text');
  expect(sharing.sharedText).toContain('♩ = 96, from 00:00.000');
  expect(sharing.sharedText).toContain('60000 × 3/2 ÷ 900 = 100');
});
