import { Fraction } from 'fraction.js';
import { formatFineBpm, tempoEquation } from '../tempo';

it.each([
  [400 / 3, '133 1/3'],
  [8000 / 81, '98 62/81'],
  [112.5, '112.5'],
  [133.3333333, '133.333333'],
  [65536 / 675, '97.09037'],
  [4_800_000 / 47_339, '101.396312'],
])('writes a tempo of %d as %s', (bpm, text) => {
  expect(formatFineBpm(bpm)).toBe(text);
});

it.each([
  ['100', '4/3', '100 × 4/3 = 133 1/3'],
  ['400/3', '8/39', '133 1/3 × 8/39 ≈ 27.350427'],
])('works out %s × %s as %s', (bpm, ratio, text) => {
  expect(tempoEquation(new Fraction(bpm), new Fraction(ratio))).toBe(text);
});
