import { parseEqualDivision, parseHarmonicRun } from '../generators';

it.each([
  ['1201', '2/1', 'Steps: Out of range. Use 1 to 1,200.'],
  ['13', '3', 'Period: That could be 3/1 or 3¢. Type 3/1 or 3c.'],
  ['13', '1/1', 'Period: A unison can’t be divided. Try 2/1.'],
])('refuses %s equal steps to %s', (steps, period, message) => {
  expect(parseEqualDivision(steps, period).message).toBe(message);
});

it('refuses a run of harmonics that does not rise', () => {
  expect(parseHarmonicRun('8', '8').message).toBe('To: Out of range. Use 9 to 1,208.');
});
