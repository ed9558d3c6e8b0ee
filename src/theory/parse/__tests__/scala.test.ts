import { parseScala } from '../scala';

const FIFTH = 701.955001;

function fileOf(...pitches) {
  return ['! test.scl', '!', 'A test', ` ${pitches.length}`, '!', ...pitches, ''].join('\n');
}

function centsIn(text) {
  return parseScala(text).value.degrees.map(({ cents }) => Number(cents.toFixed(6)));
}

it.each([
  ['a ratio', ' 3/2', FIFTH],
  ['a ratio with spaces', '3 / 2', FIFTH],
  ['a whole number', '2', 1200],
  ['a ratio below 1', '2/3', -FIFTH],
  ['terms too long for 64 bits', `3${'0'.repeat(30)}/2${'0'.repeat(30)}`, FIFTH],
  ['cents', '\t386.3', 386.3],
  ['cents that end at their point', '67.', 67],
  ['cents that look like thousands', '1.200', 1.2],
  ['negative cents', '-30.5', -30.5],
  ['a ratio before text with a point', '3/2 G. approx. 702.0', FIFTH],
  ['cents before text with a slash', '700.0 near 3/2', 700],
  ['a value that text touches', '3/2!G', FIFTH],
])('reads %s', (_, line, cents) => {
  expect(centsIn(fileOf(line))).toEqual([cents]);
});

it.each([
  ['Windows line ends', fileOf('3/2', '2/1').replaceAll('\n', '\r\n')],
  ['old Mac line ends', fileOf('3/2', '2/1').replaceAll('\n', '\r')],
  ['a byte order mark', `\uFEFF${fileOf('3/2', '2/1')}`],
  ['no last line end', 'A test\n2\n3/2\n2/1'],
  ['an empty description', '! test.scl\n\n2\n3/2\n2/1\n'],
  ['a number for a description', '12\n2\n3/2\n2/1\n'],
  ['text after the count', 'A test\n2 notes\n3/2\n2/1\n'],
  ['comments and blank lines among the pitches', 'A test\n2\n3/2\n\n ! 7/4\n2/1\n'],
  ['notes at the end', `${fileOf('3/2', '2/1')}! 5/4\n1999, revised\n`],
])('reads a file with %s', (_, text) => {
  expect(centsIn(text)).toEqual([FIFTH, 1200]);
});

it('keeps the order of the pitches', () => {
  expect(centsIn(fileOf('500.0', '200.0', '200.0'))).toEqual([500, 200, 200]);
});

it('reads a scale of no pitches', () => {
  expect(parseScala(' Empty  \n0\n').value).toEqual({ description: 'Empty', degrees: [] });
});

it.each(['3//2', '3/', '0/1', '3/0', '-3/2', '3/-2', '701,955', '3/2.5', '1.2.3', '7\\12', 'G'])(
  'refuses the pitch %s with its line number',
  (line) => {
    expect(parseScala(fileOf('9/8', line)).message).toMatch(/^Line 7: A pitch is/);
  },
);

it.each([
  ['missing pitches', 'A test\n3\n3/2\n2/1\n', 'Line 5: The file ends with 2 of its 3 pitches.'],
  ['no count', 'A test\n3/2\n2/1\n', 'Line 2: A Scala file has its number of pitches here.'],
  ['nothing in it', '', 'Line 2: A Scala file has its number of pitches here.'],
  ['1,201 degrees', 'A test\n1201\n', 'Line 2: A scale has at most 1,200 degrees.'],
  ['over a megabyte', fileOf('2/1') + '!'.repeat(1e6), 'That file is over 1 MB.'],
])('refuses a file with %s', (_, text, message) => {
  expect(parseScala(text)).toEqual({ ok: false, message });
});
