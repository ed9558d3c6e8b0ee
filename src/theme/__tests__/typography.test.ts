import { typography } from '../typography';

it('has no text style under 11 points', () => {
  const sizes = Object.values(typography).map(({ fontSize }) => fontSize);
  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(11);
});
