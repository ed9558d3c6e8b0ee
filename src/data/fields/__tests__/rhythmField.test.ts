import { dotted, FIVE_INSIDE_THREE, nestedTriplets, notes, tuplet } from '@/test/rhythms';
import { rhythmField } from '../rhythmField';

const field = rhythmField(FIVE_INSIDE_THREE);

describe('rhythmField', () => {
  it('reads a tree six deep', () => {
    expect(field.parse(JSON.stringify(nestedTriplets(6))).value).toEqual(nestedTriplets(6));
  });

  it.each([
    ['seven levels', nestedTriplets(7), /at most 6 deep/],
    ['a thousand levels', nestedTriplets(1000), /at most 6 deep/],
    ['160 notes', tuplet(5, 4, 4, Array(5).fill(tuplet(32, 16, 64))), /at most 128 notes/],
    ['200,000 notes', tuplet(3, 2, 4, notes(200_000, 4)), /128 notes/],
    ['a slot left empty', tuplet(3, 2, 4, notes(2, 4)), /of the 3:2 don’t add up/],
    ['a dotted 256th', tuplet(3, 2, 256, [dotted(256), dotted(256)]), /to a 256th/],
    ['a value that notation lacks', tuplet(3, 2, 5), /tree of tuplets/],
    ['3:0', tuplet(3, 0, 4), /tree of tuplets/],
    ['nothing', null, /tree of tuplets/],
  ])('refuses %s, stored or linked', (_, rhythm, message) => {
    expect(field.schema.safeParse(rhythm).success).toBe(false);
    expect(field.parse(JSON.stringify(rhythm)).message).toMatch(message);
  });
});
