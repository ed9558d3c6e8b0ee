import { assert, integer, property } from 'fast-check';
import { Fraction } from 'fraction.js';
import { exactFraction } from '../exact';

it.each([
  [0, '0'],
  [0.01, '1/100'],
  [72.1, '721/10'],
  [133.333, '133333/1000'],
  [560 / 3, '560/3'],
  [137 + 1 / 45927, '6292000/45927'],
])('takes the double %d for %s', (value, fraction) => {
  expect(exactFraction(value).toFraction()).toBe(fraction);
});

it('gets back any tempo whose denominator is under a million', () => {
  assert(
    property(
      integer({ min: 20, max: 399 }),
      integer({ min: 0, max: 1e6 }),
      integer({ min: 1, max: 1e6 }),
      (whole, part, denominator) => {
        const tempo = new Fraction(part % denominator, denominator).add(whole);
        expect(exactFraction(tempo.valueOf()).toFraction()).toBe(tempo.toFraction());
      },
    ),
    { seed: 32, numRuns: 500 },
  );
});
