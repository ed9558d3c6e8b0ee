import { array, assert, constantFrom, double, integer, oneof, property, tuple } from 'fast-check';
import { degreesText } from '../../scale/scale';
import { parseDegree, parseDegrees } from '../degrees';

function textsIn(list) {
  return parseDegrees(list).value.map(({ text }) => text);
}

it.each([
  ['567/512', '567/512', 176.64591],
  ['7:4', '7/4', 968.825906],
  ['(3/2)^2 ÷ 2', '9/8', 203.910002],
  ['700', '700.0', 700],
  ['−31,2 ¢', '-31.2', -31.2],
  ['2c', '2.0', 2],
  ['100.000', '100.0', 100],
  ['18\\31', '18\\31', 696.774194],
  ['7 \\ 13 <3>', '7\\13<3>', 1024.129616],
  ['minor third', '300.0', 300],
])('reads the degree %s as %s', (typed, text, cents) => {
  expect(parseDegree(typed).value).toMatchObject({ text, cents: expect.closeTo(cents, 5) });
});

it.each([
  ['2', 'That could be 2/1 or 2¢. Type 2/1 or 2c.'],
  ['1.200', 'That could be 1.2 or 1200. Type one of those.'],
  ['3\\0', 'Write steps as 18\\31, or as 7\\13<3/1> to divide another ratio.'],
  ['21\\1', 'Out of range: that is 25,200¢. Use −24,000 to 24,000¢.'],
  [`${'9'.repeat(400)}/${'8'.repeat(400)}`, 'A degree’s terms have at most 300 digits.'],
])('refuses a degree that is unclear or too large (%#)', (typed, message) => {
  expect(parseDegree(typed).message).toBe(message);
});

it.each([
  '9/8\n386.3\n18\\31\n2/1',
  '9/8,386.3,18\\31,2/1',
  '9/8, 386.3,\r\n18\\31, 2/1,',
  ' 9/8  386.3 ¢ 18\\31\t2/1 ',
  '9/8; 386,3; 18\\31; 2:1',
  '3/2 × 3/4 386.3 cents 18 \\ 31 2 / 1',
  '1/1 9/8 386.3 18\\31 2/1',
])('reads the list %j', (list) => {
  expect(textsIn(list)).toEqual(['9/8', '386.3', '18\\31', '2/1']);
});

it('does not take the last two values of a wrapped list for one decimal', () => {
  expect(textsIn('200,400,500\n700,1200')).toEqual(['200.0', '400.0', '500.0', '700.0', '1200.0']);
});

it.each([
  ['9/8 5//4 2/1', /^Degree 2, “5\/\/4”: /],
  ['1/1', /^Give at least one degree/],
  ['3/2 '.repeat(1201), /at most 1,200 degrees/],
])('says what is wrong with a list (%#)', (list, message) => {
  expect(parseDegrees(list).message).toMatch(message);
});

it('reads back any list that it writes', () => {
  const term = integer({ min: 1, max: 99_999 });
  const typed = oneof(
    tuple(term, term).map((terms) => terms.join('/')),
    double({ min: -12_000, max: 12_000, noNaN: true }).map((cents) => cents.toFixed(12)),
    constantFrom('1/1', '0', '2c', '1.2', '-5\\12', '4\\9<3/2>'),
  );
  const degree = typed.map((text) => parseDegree(text).value);
  assert(
    property(array(degree, { minLength: 1 }), constantFrom(',', '\n'), (degrees, separator) => {
      expect(parseDegrees(degreesText(degrees, separator)).value).toEqual(degrees);
    }),
    { seed: 18 },
  );
});
