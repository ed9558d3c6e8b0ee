import { array, assert, constantFrom, integer, property, record } from 'fast-check';
import { RATE_IDS } from '../../timecode';
import { findTempos, findTemposInSlices } from '../findTempos';
import { rankEveryTempo } from './everyTempo';

const FIVE_HITS = {
  rateId: '23.976',
  hitFrames: [108, 317, 522, 818, 1135],
  minBpm: 80,
  maxBpm: 140,
  gridBeats: 1,
  toleranceFrames: 2,
  startPlayFrames: 0,
};
/** A beat is 12 frames. */
const AT_120 = { ...FIVE_HITS, rateId: '24', minBpm: 120, maxBpm: 120 };

const outline = ({ bpm, startShiftFrames, caught }) => `${bpm} from ${startShiftFrames}: ${caught}`;

it.each([
  [{}, ['131.89 from 0: 5', '135.5 from 0: 5', '118.05 from 0: 5']],
  [{ startPlayFrames: 4 }, ['131.73 from -1: 5', '117.66 from -2: 5', '135.72 from 1: 5']],
  [
    {
      rateId: '25',
      hitFrames: [83, 301, 412, 777],
      minBpm: 60,
      maxBpm: 72,
      gridBeats: 0.5,
      toleranceFrames: 1,
    },
    ['63.78 from 0: 3', '67.49 from 0: 3', '61.85 from 0: 2'],
  ],
])('finds the three best tempos with %j', (change, best) => {
  expect(
    findTempos({ ...FIVE_HITS, ...change })
      .slice(0, 3)
      .map(outline),
  ).toEqual(best);
});

it('gives a hit after its line a positive error', () => {
  const errors = [-1.073, 0.689, -1.55, -0.046, 0.643];
  expect(findTempos(FIVE_HITS)[0].errorsFrames).toEqual(
    errors.map((error) => expect.closeTo(error, 3)),
  );
});

it('catches a hit right at the tolerance, on either side', () => {
  expect(findTempos({ ...AT_120, hitFrames: [10, 14, 15] })[0].caught).toBe(2);
});

it('calls a hit halfway between two lines early', () => {
  expect(findTempos({ ...AT_120, hitFrames: [18] })[0].errorsFrames).toEqual([-6]);
});

it('lists the slower of two perfect tempos first', () => {
  const answers = findTempos({ ...AT_120, hitFrames: [24, 72], minBpm: 60, maxBpm: 180 });
  expect(answers.slice(0, 3).map(({ bpm }) => bpm)).toEqual([60, 120, 180]);
});

it('leaves the start alone where moving it gains nothing', () => {
  const [best] = findTempos({ ...AT_120, hitFrames: [48], minBpm: 100, startPlayFrames: 12 });
  expect(outline(best)).toBe('120 from 0: 1');
});

it('gives one answer for tempos that put the hits on the same lines', () => {
  const answers = findTempos({ ...AT_120, hitFrames: [12, 24], minBpm: 118, maxBpm: 122 });
  expect(answers.map(outline)).toEqual(['120 from 0: 2']);
});

it('has no answer for no hits', () => {
  expect(findTempos({ ...FIVE_HITS, hitFrames: [] })).toEqual([]);
});

it('reports its progress in twentieths', () => {
  const shares = [...findTemposInSlices({ ...FIVE_HITS, maxBpm: 99.99 })].filter(Boolean);
  expect(shares).toEqual(Array.from({ length: 20 }, (_, index) => (index + 1) / 20));
});

describe('agrees with a ranking of every candidate', () => {
  function check(parts) {
    const queries = record({
      gridBeats: constantFrom(1, 1 / 2, 1 / 3, 3, 3.5, 4),
      toleranceFrames: constantFrom(0, 0.5, 1, 1.2, 2, 3),
      ...parts,
    }).map(({ middle, reach, ...query }) => ({
      ...query,
      minBpm: (middle - reach) / 100,
      maxBpm: (middle + reach) / 100,
    }));
    assert(
      property(queries, (query) => {
        expect(findTempos(query)).toEqual(rankEveryTempo(query));
      }),
      { seed: 16, numRuns: 100 },
    );
  }

  it('for any cue', () => {
    check({
      rateId: constantFrom(...RATE_IDS),
      hitFrames: array(integer({ min: 0, max: 20_000 }), { minLength: 1, maxLength: 8 }),
      middle: integer({ min: 2200, max: 39_800 }),
      reach: integer({ min: 0, max: 150 }),
      startPlayFrames: integer({ min: 0, max: 2 }),
    });
  });

  it('where round tempos give ties, and errors right at the tolerance', () => {
    check({
      rateId: constantFrom('24', '25', '30', '48'),
      hitFrames: array(integer({ min: 0, max: 100 }), { minLength: 1, maxLength: 4 }),
      middle: constantFrom(6000, 7200, 9000, 10_000, 12_000, 14_400, 15_000, 36_000),
      reach: constantFrom(0, 1, 20),
      startPlayFrames: constantFrom(0, 3, 12),
    });
  });
});
