import * as fc from 'fast-check';
import { JUST_INTERVALS, temperedInterval } from '../../pitch/namedIntervals';
import { integersFrom } from '../../range';
import { formOf, parseInterval } from '../interval';

function read(text, expected = 'cents') {
  const parsed = parseInterval({ form: formOf(text, expected), text });
  if (!parsed.ok) return parsed.message;
  const { ratio, cents } = parsed.value;
  return ratio ? `${ratio.n}/${ratio.d}` : cents;
}

it.each([
  ['M3', 400],
  ['m3', 300],
  ['major third', 400],
  ['MINOR THIRD', 300],
  ['Maj. 3rd', 400],
  ['Min7', 1000],
  ['p5', 700],
  ['5th', 700],
  ['aug4', 600],
  ['D7', 900],
  ['half-step', 100],
  ['quarter tone', 50],
  ['quartertone', 50],
  ['semitone', 100],
  ['semi-tone', 100],
  ['Wholetone', 200],
  ['tritone', 600],
  ['equal-tempered major sixth', 900],
])('reads the name %j as a tempered %i cents', (name, cents) => {
  expect(read(name)).toBe(cents);
});

it.each([
  ['just major third', '5/4'],
  ['pure m3', '6/5'],
  ['just semitone', '16/15'],
  ['just whole step', '9/8'],
  ['Just Fifth', '3/2'],
  [' pythagorean  comma\n', '531441/524288'],
  ['harmonic 7th', '7/4'],
])('reads the name %j as %s', (name, ratio) => {
  expect(read(name)).toBe(ratio);
});

it('reads back every just name that it shows, in lowest terms', () => {
  for (const [ratio, names] of Object.entries(JUST_INTERVALS)) {
    expect(names.map((name) => read(name))).toEqual(names.map(() => ratio));
  }
});

it('reads back the short name of every tempered interval up to two octaves', () => {
  for (const semitones of integersFrom(0, 24)) {
    const parsed = parseInterval({ form: 'name', text: temperedInterval(semitones).short });
    expect(parsed).toMatchObject({ value: { cents: 100 * semitones } });
  }
});

it.each([
  ['386', 386],
  ['386,3¢', 386.3],
  ['−700 cents', -700],
  ['5:4', '5/4'],
  ['3/2 x 5/4', '15/8'],
  ['3²', '9/1'],
])('tells from its look that %j is %s', (text, value) => {
  expect(read(text)).toBe(value);
});

it('reads a bare number as a ratio where a ratio was asked for', () => {
  expect(read('1.5', 'ratio')).toBe('3/2');
});

it.each([
  ['majestic third', /^Unknown interval name/],
  ['constructor', /^Unknown interval name/],
  ['-M3', /^Unknown interval name/],
  ['♭3', /^Unknown interval name/],
  ['third', /can be major, minor, augmented or diminished/],
  ['M5', /can be perfect, augmented or diminished/],
  ['5/0', /^Invalid ratio$/],
  ['12001', /Use −12,000 to 12,000¢/],
  ['2^11', /that is 13,200¢/],
])('refuses %j and says why', (text, cause) => {
  expect(read(text)).toMatch(cause);
});

it('never throws, whatever the text', () => {
  const words = fc.string({
    unit: fc.constantFrom('M', 'm', 'just', 'th', ' ', '3', '0', '/', '-', '¢'),
  });
  const forms = fc.constantFrom('name', 'ratio', 'cents');
  const survives = fc.property(
    fc.oneof(words, fc.string({ unit: 'binary' })),
    forms,
    (text, form) => {
      expect(read(text, form)).not.toBeNaN();
    },
  );
  fc.assert(survives, { seed: 1, numRuns: 2000 });
});

it('reads steps of an equal division, whichever form was asked for', () => {
  const text = '18\\31';
  expect(parseInterval({ form: formOf(text, 'ratio'), text }).value).toEqual({
    cents: expect.closeTo(696.774194, 6),
    ratio: null,
    label: text,
  });
});
