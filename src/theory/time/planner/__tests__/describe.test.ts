import { formatDeviation, previewPlan, stepWorking } from '../describe';
import { planModulation } from '../planModulation';

const QUERY = {
  startBpm: 64,
  targetBpm: 125,
  viaBpms: [],
  maxSteps: 3,
  maxTuplet: 5,
  tolerance: 0.01,
};

it.each([
  [0, '0'],
  [0.5, '+0.500'],
  [-2 / 9, '−0.222'],
  [1 / 45927, '+0.00002'],
])('writes a deviation of %d as %s', (errorBpm, text) => {
  expect(formatDeviation({ errorBpm, deviation: Math.abs(errorBpm) })).toBe(text);
});

it('keeps the working exact where a tempo is too fine for a double', () => {
  const query = { ...QUERY, startBpm: 97.531246, targetBpm: 119.6974, maxSteps: 2, maxTuplet: 11 };
  const { steps } = planModulation(query).paths[0];

  // 97,531,246 × 27 over 1,000,000 × 22.
  expect(stepWorking(steps[1])).toMatch(/= 119 7671821\/11000000$/);
});

describe('previewPlan', () => {
  it('gives the match with the fewest steps', () => {
    expect(previewPlan({ ...QUERY, maxSteps: 6 })).toBe('3 steps: 64 → 80 → 100 → 125');
  });

  it('says where the closest path ends when none matches', () => {
    expect(previewPlan({ ...QUERY, maxSteps: 1 })).toBe('No match. The closest path ends on 128');
  });

  it('does not rule out a match that is longer than it has searched', () => {
    const query = { ...QUERY, viaBpms: [70, 80, 90, 100], maxSteps: 6 };

    expect(previewPlan(query)).toBe('Any match takes more than 3 steps');
  });

  it('names an intermediate tempo that is out of reach', () => {
    const query = { ...QUERY, viaBpms: [96, 97], maxTuplet: 3 };

    expect(previewPlan(query)).toBe('Intermediate tempo 2 is out of reach');
  });

  it('says when the intermediate tempos outnumber the steps', () => {
    const query = { ...QUERY, viaBpms: [80, 100], maxSteps: 1 };

    expect(previewPlan(query)).toBe('More intermediate tempos than steps');
  });
});
