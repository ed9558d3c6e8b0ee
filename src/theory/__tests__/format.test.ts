import { formatDecimal, formatFixed, formatSigned } from '../format';

it('rounds a half up even where the double falls just short of it', () => {
  expect(formatFixed(1.005, 2)).toBe('1.01');
});

it('drops trailing zeros', () => {
  expect(formatDecimal(112.5, 3)).toBe('112.5');
});

it.each([
  [9.36, '+9.4'],
  [-13.686, '−13.7'],
  [-0.014, '0.0'],
  [0.029, '0.0'],
])('signs %d as %s', (value, text) => {
  expect(formatSigned(value, 1)).toBe(text);
});
