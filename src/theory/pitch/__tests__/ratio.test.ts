import * as fc from 'fast-check';
import { Fraction } from 'fraction.js';
import { centsOf, octaveReduce } from '../ratio';
import { abridgeTerm, formatRatio, formatRatioDecimal } from '../ratioText';

const STACKED_COMMAS = new Fraction(81n ** 288n, 80n ** 288n);

describe('octave reduction', () => {
  const term = fc.oneof(fc.bigInt(1n, 64n), fc.bigInt(1n, 10n ** 40n));
  const anyRatio = fc.tuple(term, term).map(([n, d]) => new Fraction(n, d));

  it.each([
    ['3/4', '3/2'],
    ['21/10', '21/20'],
    ['2/1', '1/1'],
    ['1/3', '4/3'],
    ['531441/524288', '531441/524288'],
  ])('takes %s to %s', (ratio, reduced) => {
    expect(formatRatio(octaveReduce(new Fraction(ratio)))).toBe(reduced);
  });

  it('leaves alone a ratio that is a hair under the octave', () => {
    const ratio = new Fraction(2n ** 101n - 1n, 2n ** 100n);
    expect(octaveReduce(ratio).equals(ratio)).toBe(true);
  });

  it('always lands in [1, 2)', () => {
    const lands = fc.property(
      anyRatio,
      (ratio) => octaveReduce(ratio).gte(1) && octaveReduce(ratio).lt(2),
    );
    fc.assert(lands, { seed: 1, numRuns: 500 });
  });

  it('moves only by whole octaves', () => {
    const byOctaves = fc.property(anyRatio, (ratio) => {
      const { n, d } = octaveReduce(ratio).div(ratio);
      expect((n * d).toString(2)).toMatch(/^10*$/);
    });
    fc.assert(byOctaves, { seed: 2, numRuns: 500 });
  });
});

describe('cents', () => {
  it.each([
    ['531441/524288', 23.46],
    ['3/4', -498.045],
    ['3/2', 701.955],
    ['21/10', 1284.4672],
    ['21/20', 84.4672],
  ])('measures %s as %f', (ratio, cents) => {
    expect(centsOf(new Fraction(ratio))).toBeCloseTo(cents, 3);
  });

  it('stays right where the terms overflow a double', () => {
    expect(centsOf(STACKED_COMMAS)).toBeCloseTo(6193.8114, 3);
    expect(centsOf(octaveReduce(STACKED_COMMAS))).toBeCloseTo(193.8114, 3);
  });
});

describe('decimals', () => {
  it.each([
    ['531441/524288', '1.013643265'],
    ['15/8', '1.875'],
    ['2/3', '0.666666667'],
    ['59049/1', '59049'],
    ['100/1', '100'],
    ['282429536481/1', '2.824295×10¹¹'],
    ['1/1024', '9.765625×10⁻⁴'],
    ['99999999999/1', '1×10¹¹'],
  ])('writes %s as %s', (ratio, decimal) => {
    expect(formatRatioDecimal(new Fraction(ratio), 9)).toBe(decimal);
  });
});

describe('long terms', () => {
  it.each([
    ['999999', { text: '999999', digits: 6 }],
    ['1000000', { text: '10000…', digits: 7 }],
    ['9'.repeat(30), { text: '99999…', digits: 30 }],
  ])('shows %s in six places', (term, abridged) => {
    expect(abridgeTerm(BigInt(term), 6)).toEqual(abridged);
  });

  it('counts the digits of 288 syntonic commas', () => {
    const { n, d } = STACKED_COMMAS;
    expect([n, d].map((term) => abridgeTerm(term, 6).digits)).toEqual([550, 549]);
  });
});
