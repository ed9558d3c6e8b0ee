import { degreesText } from '../../scale/scale';
import { parsePastedDegrees } from '../pastedDegrees';

const read = (text) => degreesText(parsePastedDegrees(text).value);

it.each([
  ['numbered rows', '1. 9/8\n2. 5/4\n3. 2/1'],
  ['rows numbered from the root', '0:\t1/1\r\n1:\t9/8\r\n2:\t5/4\r\n3:\t2/1\r\n'],
  ['a column of cents', '9/8\t203.9\n5/4\t386.3\n2/1\t1200'],
  ['cents in brackets', '9/8 (204¢)\n5/4 (386¢)\n2/1 (1200¢)'],
  ['cents first', '203.91 9/8\n386.31 5/4\n1200 2/1'],
  ['names after the cents', '1: 9/8 203.910 tone\n2: 5/4 386.314 third\n3: 2/1 1200.000 octave'],
  ['dashes between', '1/1 – 9/8 – 5/4 – 2/1'],
  ['bullets', '- 9/8\n- 5/4\n- 2/1'],
])('finds the degrees in a list with %s', (_, text) => {
  expect(read(text)).toBe('9/8,5/4,2/1');
});

it('takes a dash for a minus sign only where it touches its number', () => {
  expect(read('0 - 204 - 386 -31 - 1200')).toBe('204.0,386.0,-31.0,1200.0');
});

it('keeps cents beside a ratio of another size', () => {
  expect(read('9/8 386.3\n3/2 1200')).toBe('9/8,386.3,3/2,1200.0');
});

it('measures a chord of harmonics from the first', () => {
  expect(read('4:5:6:7:8')).toBe('5/4,3/2,7/4,2/1');
});

it('refuses a first row that could be the count of the others', () => {
  expect(parsePastedDegrees(`19\n${'63.2\n'.repeat(19)}`).message).toBe(
    'The 19 could count the degrees. Remove it, or type 19c for cents.',
  );
});
