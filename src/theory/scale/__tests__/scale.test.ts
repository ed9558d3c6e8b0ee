import { TEMPERAMENTS } from '@/src/data/temperaments';
import { parseDegree, parseDegrees } from '../../parse/degrees';
import { nameAndCents } from '../../pitch/names';
import { degreeNote, spellRepeat } from '../degreeNote';
import { equalDivision, harmonicRun, temperamentDegrees } from '../generate';
import { degreeLabel, degreesText, withDegree } from '../scale';

const E_FLAT = { midi: 63, cents: 0, alteration: -1 };
const degree = (text) => parseDegree(text).value;

it.each([
  [3, '2/1', '1\\3,2\\3,2/1'],
  [3, '3/1', '1\\3<3/1>,2\\3<3/1>,3/1'],
  [4, '702', '175.5,351.0,526.5,702.0'],
])('divides into %d equal steps the period %s', (count, period, list) => {
  expect(degreesText(equalDivision(count, degree(period)))).toBe(list);
});

it('measures a run of harmonics from the first', () => {
  expect(degreesText(harmonicRun(6, 12))).toBe('7/6,4/3,3/2,5/3,11/6,2/1');
});

it('gives quarter-comma meantone its pure major third', () => {
  const meantone = TEMPERAMENTS.find(({ id }) => id === 'meantone-quarter');
  expect(temperamentDegrees(meantone)[3].cents).toBeCloseTo(386.313714, 6);
});

it.each([
  ['before the first that is higher', '4/3', '5/4,4/3,3/2,2/1'],
  ['before the period, even if it is higher', '9/4', '5/4,3/2,9/4,2/1'],
  ['only once', '6/4', '5/4,3/2,2/1'],
])('adds a pitch %s', (_, added, list) => {
  expect(degreesText(withDegree(parseDegrees('5/4 3/2 2/1').value, degree(added)))).toBe(list);
});

it.each([
  ['386.313714', '386.314¢'],
  ['531441/524288', '531441/524288'],
  ['134217728/119574225', '13421…/11957…'],
])('labels %s as %s', (text, label) => {
  expect(degreeLabel(degree(text))).toBe(label);
});

it.each([
  ['567/512', 'semitone', 'F4 −23.4'],
  ['7/4', 'semitone', 'D♭5 −31.2'],
  ['7\\24', 'quarter', 'G quarter-flat 4'],
])('writes %s over E♭4 in %s accidentals as %s', (text, accidentals, name) => {
  const note = degreeNote(E_FLAT, degree(text), { a4Hz: 440, spelling: 'sharps', accidentals });
  expect(nameAndCents(note.written, 1)).toBe(name);
});

it.each([
  ['21/16', 1, 'A♭4 −29.2'],
  ['7/4', 1 / 4, 'D♭3 −31.2'],
  ['5/3', 3, 'G6 −13.7'],
])('spells %s over E♭4, repeated at %d times its Hz, as %s', (text, times, name) => {
  const hz = (440 / Math.SQRT2) * 2 ** (degree(text).cents / 1200) * times;
  const notation = { a4Hz: 440, spelling: 'sharps', accidentals: 'semitone' };
  expect(nameAndCents(spellRepeat(E_FLAT, degree(text), hz, notation), 1)).toBe(name);
});
