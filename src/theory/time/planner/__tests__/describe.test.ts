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

const oneStepFrom90 = (targetBpm) => ({ ...QUERY, startBpm: 90, targetBpm, maxSteps: 1 });

it.each([
  [135, '0'],
  [134.5, '+0.500'],
  [135.00002, '−0.00002'],
  [135.0104, '−0.0104'],
])('writes 135 against a target of %d ±0.01 as %s', (targetBpm, text) => {
  expect(formatDeviation(planModulation(oneStepFrom90(targetBpm)).paths[0])).toBe(text);
});

it('marks working that is rounded', () => {
  const { steps } = planModulation({ ...oneStepFrom90(135), startBpm: 90.000001 }).paths[0];
  expect(stepWorking(steps[0])).toBe('90.000001 × 3/2 ≈ 135.000002');
});

describe('previewPlan', () => {
  it('gives the match with the fewest steps', () => {
    expect(previewPlan({ ...QUERY, maxSteps: 6 })).toBe('3 steps: 64 → 80 → 100 → 125');
  });

  it('says where the closest path ends when none matches', () => {
    expect(previewPlan({ ...QUERY, maxSteps: 1 })).toBe('No match. The closest path ends on 128');
  });

  it('does not round a miss onto the target', () => {
    const query = { ...QUERY, startBpm: 50.4999, targetBpm: 101, maxSteps: 1, tolerance: 0 };

    expect(previewPlan(query)).toBe('No match. The closest path ends on 100.9998');
  });

  it('neither promises nor rules out a match that is longer than it has searched', () => {
    const query = { ...QUERY, viaBpms: [70, 80, 90, 100], maxSteps: 6 };

    expect(previewPlan(query)).toBe('No match in up to 3 steps. Longer paths aren’t previewed');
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
