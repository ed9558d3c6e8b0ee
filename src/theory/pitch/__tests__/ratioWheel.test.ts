import { ratioResult } from '../ratioResult';
import { ratioWheel, spacedSpokes } from '../ratioWheel';

const NOTATION = { a4Hz: 440, spelling: 'sharps', accidentals: 'semitone' };

function wheelOf(text, root = { midi: 60, cents: 0 }) {
  return ratioWheel(ratioResult(text, 'full', root, NOTATION), 'sharps');
}

const names = (spokes) => spokes.map(({ name }) => name).join(' ');

it.each([
  ['(3/2)^12 ÷ 2^7', 'C G D A E B F♯ C♯ G♯ D♯ A♯ E♯ B♯'],
  ['(5/4)^3', 'C E G♯ B♯'],
  ['((3/2)^-3) × 4', 'C F B♭ E♭'],
])('spells the stack in %s as %s', (text, notes) => {
  expect(names(wheelOf(text).spokes)).toBe(notes);
});

it.each([
  ['(3/2)^12 ÷ 2^7', 'spiral', '+23.46¢', 'past 7 octaves'],
  ['(5/4)^3', 'spiral', '−41.06¢', 'short of 1 octave'],
  ['(3/2)^3 ÷ 2', 'spiral', '+905.87¢', 'past 1 octave'],
  ['(3/2)^4 ÷ 5', 'circle', '+21.51¢', 'above the unison'],
  ['2 ÷ (5/4)^3', 'circle', '+41.06¢', 'above the unison'],
  ['3/2^2', 'circle', '+701.96¢', 'above 1 octave down'],
  ['4/1', 'circle', '0.00¢', 'at 2 octaves'],
])('draws %s as a %s that ends %s %s', (text, shape, gap, caption) => {
  expect(wheelOf(text)).toMatchObject({ shape, gap, caption });
});

it('gives one label to two ends that meet', () => {
  expect(spacedSpokes(wheelOf('(3/2)^12'), 0.03)[0].name).toBe('C · B♯');
});

it('leaves out the labels that would crowd each other', () => {
  expect(names(spacedSpokes(wheelOf('(81/80)^5'), 0.06))).toBe('C C♯');
});

it.each([
  ['(3/2)^3', 'E♭ B♭ F C'],
  ['5/4', 'E♭ F♭ F G♭ G A♭ A B♭ C♭ C D♭ D'],
])('starts the wheel of %s on the root', (text, notes) => {
  expect(names(wheelOf(text, { midi: 63, cents: 0, alteration: -1 }).spokes)).toBe(notes);
});
