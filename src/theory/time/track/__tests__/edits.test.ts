import { trackOf } from '@/test/tracks';
import { duplicateRow, removeRow, swapWithNextRow } from '../edits';
import { clickTrackText } from '../text';

const edited = (edit, text, index) => clickTrackText(edit(trackOf(text), index));

it('leaves the tempo to the next row when the first is removed', () => {
  expect(edited(removeRow, 'q=90..120 4/4 3/4', 0)).toBe('q=120 3/4');
});

it('turns a modulation that comes to the top into the tempo that it gave', () => {
  expect(edited(swapWithNextRow, 'q=100 4/4 e.=q 3/4', 0)).toBe('q=400/3 3/4 q=100 4/4');
});

it('moves a row together with its hold and its tempo', () => {
  expect(edited(swapWithNextRow, 'q=90 4/4 hold 2 q=60 3/4 2/4', 1)).toBe(
    'q=90 4/4 2/4 hold 2 q=60 3/4',
  );
});

it('duplicates a row without its mark', () => {
  expect(edited(duplicateRow, '[A] q=90 4/4x2', 0)).toBe('[A] q=90 4/4x2 q=90 4/4x2');
});

it('duplicates a row at the tempo that its modulation gave', () => {
  expect(edited(duplicateRow, 'q=90 4/4 q3=q 3/4', 1)).toBe('q=90 4/4 q3=q 3/4 3/4');
});
