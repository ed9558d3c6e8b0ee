import { dotted, FIVE_INSIDE_THREE, nestedTriplets, note, rest, tuplet } from '@/test/rhythms';
import { parseRhythm, writeRhythm } from '../rhythm';

describe.each([
  ['3:2/4,4,5:4/16,16x5,4', FIVE_INSIDE_THREE],
  ['5:4/8,4.,r8x2', tuplet(5, 4, 8, [dotted(4), rest(8), rest(8)])],
  ['2:2/4,3:2/8,8x3,3:2/8,8x3', tuplet(2, 2, 4, [tuplet(3, 2, 8), tuplet(3, 2, 8)])],
  ['3:2/8,3:2/8,8x3,8', tuplet(3, 2, 8, [tuplet(3, 2, 8), note(8)])],
])('%s', (text, rhythm) => {
  it('is written', () => expect(writeRhythm(rhythm)).toBe(text));
  it('is read', () => expect(parseRhythm(text).value).toEqual(rhythm));
});

it('reads back a rhythm six deep', () => {
  expect(parseRhythm(writeRhythm(nestedTriplets(6))).value).toEqual(nestedTriplets(6));
});

it('reads spaces and capitals', () => {
  expect(parseRhythm(' 3:2/4  4, 5:4/16 16X5 4').value).toEqual(FIVE_INSIDE_THREE);
});

it.each([
  ['', /each tuplet and then its notes/],
  ['4,4,4', /each tuplet and then its notes/],
  ['3:2/4,4,4', /of the 3:2 don’t add up/],
  ['3:2/4,4x4', /of the 3:2 don’t add up/],
  ['3:2/5,5x3', /to a 256th/],
  ['3:2/0,0x3', /to a 256th/],
  ['3:0/4,4x3', /2 to 32 in the time of 1 to 32/],
  ['3:2/4,4x999,4x999', /at most 128 notes/],
])('refuses “%s” and says why', (text, message) => {
  expect(parseRhythm(text).message).toMatch(message);
});
