import { keepSpelling } from '../keepSpelling';

const RECEIVER = { a4Hz: 440, spelling: 'sharps' };
const aboveA4 = (cents) => String(440 * 2 ** (cents / 1200));

it.each([
  ['a flat', 100, 'Bb4', 'Bb4'],
  ['a quarter sharp', 50, 'A4', 'A4+50'],
  ['a quarter sharp below a white key', 750, 'E5', 'E5+50'],
])('sends %s by name', (_, cents, name, sent) => {
  expect(keepSpelling(aboveA4(cents), name, RECEIVER)).toBe(sent);
});

it('sends Hz where the receiver spells them alike', () => {
  expect(keepSpelling('440,550', 'A4,C#5', RECEIVER)).toBe('440,550');
});

it('sends Hz where the name would lie a semitone off', () => {
  expect(keepSpelling('415', 'A4', RECEIVER)).toBe('415');
});
