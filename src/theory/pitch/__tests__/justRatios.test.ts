import * as fc from 'fast-check';
import { closestRatios, simplestRatios } from '../justRatios';
import { termsByTrialDivision, tryEveryPair } from './everyPair';

const written = (candidates) => candidates.map(({ ratio }) => `${ratio.n}/${ratio.d}`);

describe.each([
  {
    cents: 386,
    limit: 5,
    closest: '5/4 8192/6561 3888/3125 19683/15625 10125/8192',
    firstError: 0.313714,
    simplest: '5/4 512/405 3888/3125 8192/6561 10125/8192',
  },
  {
    cents: 386,
    limit: 31,
    closest: '31713/25375 37352/29887 10933/8748 9802/7843 50531/40432',
    firstError: -0.000154,
    simplest: '5/4 24/19 26/21 29/23 31/25',
  },
  {
    cents: 700,
    limit: 3,
    closest: '3/2 729/512 128/81 1024/729 6561/4096',
    firstError: 1.955001,
    simplest: '3/2',
  },
  {
    cents: 969,
    limit: 7,
    closest: '7/4 30625/17496 62500/35721 16807/9600 2187/1250',
    firstError: -0.174094,
    simplest: '7/4 125/72 225/128 243/140 256/147',
  },
])('$cents cents at limit $limit', ({ cents, limit, closest, firstError, simplest }) => {
  it('lists the closest ratios by their error', () => {
    expect(written(closestRatios(cents, limit)).join(' ')).toBe(closest);
  });

  it('gives the error as the ratio minus the interval', () => {
    expect(closestRatios(cents, limit)[0].errorCents).toBeCloseTo(firstError, 5);
  });

  it('lists the simplest ratios within 20 cents', () => {
    expect(written(simplestRatios(cents, limit)).join(' ')).toBe(simplest);
  });
});

it('puts the simpler of two equally close ratios first', () => {
  expect(written(closestRatios(600, 3)).slice(0, 2)).toEqual(['729/512', '1024/729']);
});

it('finds no simplest ratio where none lies within 20 cents', () => {
  expect(simplestRatios(350, 3)).toEqual([]);
});

it('counts a ratio exactly 20 cents away as within 20 cents', () => {
  expect(written(simplestRatios(20, 3))).toEqual(['1/1']);
});

it.each([
  [3, 100],
  [5, 15],
  [7, 3],
])('agrees with trying every pair at limit %i', (limit, numRuns) => {
  const terms = termsByTrialDivision(limit);
  const agrees = fc.property(fc.integer({ min: -12_000, max: 12_000 }), (cents) => {
    expect({
      closest: written(closestRatios(cents, limit)),
      simplest: written(simplestRatios(cents, limit)),
    }).toEqual(tryEveryPair(cents, terms));
  });
  fc.assert(agrees, { seed: limit, numRuns });
});
