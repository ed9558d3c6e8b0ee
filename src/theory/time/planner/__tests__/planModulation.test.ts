import { describeMarking } from '../../pivot';
import { planModulation, planModulationInSlices } from '../planModulation';

const DEFAULTS = { viaBpms: [], maxSteps: 3, maxTuplet: 5, tolerance: 0 };

const query = (startBpm, targetBpm, more = {}) => ({ ...DEFAULTS, startBpm, targetBpm, ...more });
const plan = (...args) => planModulation(query(...args));
const tempos = (path) => path.steps.map((step) => step.toBpm);

describe('the order of paths', () => {
  it('goes from 64 to 125 by 80 and 100', () => {
    const { steps } = plan(64, 125, { tolerance: 0.5 }).paths[0];
    expect(steps.map((step) => [step.fromBpm, step.ratio.toFraction(), step.toBpm])).toEqual([
      [64, '5/4', 80],
      [80, '5/4', 100],
      [100, '5/4', 125],
    ]);
  });

  it('lists the best path for each number of steps, by deviation and then length', () => {
    const { paths } = plan(60, 157, { viaBpms: [90], maxSteps: 4, maxTuplet: 7, tolerance: 0.5 });
    expect(paths.map((path) => [path.steps.length, path.errorBpm, path.matches])).toEqual([
      [3, -0.2, true],
      [4, -0.2, true],
      [2, 0.5, true],
      [1, -67, false],
    ]);
  });

  it('picks the shortest match as the one with the fewest steps', () => {
    const { fewestSteps } = plan(60, 157, { viaBpms: [90], maxTuplet: 7, tolerance: 0.5 });
    expect(tempos(fewestSteps)).toEqual([90, 157.5]);
  });

  it('offers the five closest final tempos when nothing matches', () => {
    const { fewestSteps, paths } = plan(60, 97, { maxSteps: 1, maxTuplet: 3 });
    expect(fewestSteps).toBeNull();
    expect(paths.map((path) => path.finalBpm)).toEqual([90, 320 / 3, 80, 120, 67.5]);
  });

  it('gives an exact tie in deviation to the smaller change', () => {
    // 160/3 and 60 are both 10/3 away, but subtracting doubles puts 160/3 nearer.
    const { paths } = plan(80, 170 / 3, { maxSteps: 1, maxTuplet: 2 });
    expect(paths.slice(0, 2).map((path) => path.finalBpm)).toEqual([60, 160 / 3]);
  });
});

it.each([
  [120, 'Old ♪ = new ♩'],
  [90, 'Old ♩ = new dotted ♩'],
  [80, 'Old dotted ♪ = new ♩'],
  [75, 'Old quintuplet ♩ = new ♩'],
  [64, 'Old dotted ♪ = new quintuplet ♩'],
  [84, 'Old septuplet ♩ = new quintuplet ♩'],
])('spells the step from 60 to %i as "%s"', (targetBpm, marking) => {
  const [step] = plan(60, targetBpm, { maxSteps: 1, maxTuplet: 13 }).paths[0].steps;
  expect(describeMarking(step.pivot)).toBe(marking);
});

describe('edges', () => {
  it('matches a target exactly on the edge of the tolerance', () => {
    expect(plan(90, 135.3, { maxSteps: 1, tolerance: 0.3 }).paths[0].matches).toBe(true);
  });

  it('reads a start of 560/3 as that fraction', () => {
    expect(plan(560 / 3, 140, { maxSteps: 1 }).paths[0].deviation).toBe(0);
  });

  it.each([
    [800 / 3, 400],
    [100 / 3, 20],
  ])('goes from %d to the limit of %i BPM', (startBpm, limitBpm) => {
    expect(tempos(plan(startBpm, limitBpm).paths[0])).toEqual([limitBpm]);
  });

  it('does not step past 400 BPM to come within tolerance', () => {
    expect(plan(200.1, 400, { maxSteps: 1, tolerance: 0.5 }).paths[0].matches).toBe(false);
  });

  it('takes two steps from 20 to 400, as no pivot multiplies by more than 16', () => {
    expect(plan(20, 400).paths[0].steps).toHaveLength(2);
  });

  it('says that the start is on the target', () => {
    expect(plan(120, 120).startsOnTarget).toBe(true);
  });
});

describe('returning to a tempo', () => {
  it.each([
    [60, [90, 120], 90],
    [100, [150], 100],
    [60, [90, 60], 120],
  ])('goes from %i via %j to %i in plain steps', (startBpm, viaBpms, targetBpm) => {
    expect(tempos(plan(startBpm, targetBpm, { viaBpms }).paths[0])).toEqual([
      ...viaBpms,
      targetBpm,
    ]);
  });

  it('leaves the start and comes back to it in two steps', () => {
    expect(tempos(plan(120, 120, { maxTuplet: 2 }).paths[0])).toEqual([90, 120]);
  });

  it('does not offer a round trip as a way to another tempo', () => {
    const { paths } = plan(60, 61, { maxSteps: 2, maxTuplet: 2 });
    expect(paths.map((path) => path.finalBpm)).not.toContain(60);
  });
});

describe('intermediate tempos', () => {
  it('goes on from the exact tempo reached', () => {
    const { paths } = plan(100, 178, { viaBpms: [133], tolerance: 0.5 });
    expect(tempos(paths[0])).toEqual([400 / 3, 1600 / 9]);
  });

  it('visits one exactly on the edge of the tolerance', () => {
    const { paths } = plan(90, 180, { viaBpms: [135.3], maxSteps: 2, tolerance: 0.3 });
    expect(tempos(paths[0])).toEqual([135, 180]);
  });

  it('keeps their order, even away from the target', () => {
    expect(tempos(plan(60, 120, { viaBpms: [100, 80] }).paths[0])).toEqual([100, 80, 120]);
  });

  it('visits one early when that is smoother than ending on it', () => {
    const { paths } = plan(90, 90, { viaBpms: [90], maxSteps: 4, maxTuplet: 2 });
    expect(tempos(paths.at(-1))).toEqual([67.5, 90, 67.5, 90]);
  });

  it('lets the last step visit one that equals the target', () => {
    const { steps } = plan(60, 90, { viaBpms: [90] }).paths[0];
    expect(steps).toMatchObject([{ toBpm: 90, viaIndex: 0 }]);
  });
});

describe('with no path', () => {
  it('counts the steps that too many intermediate tempos need', () => {
    const { paths, obstacle } = plan(60, 140, { viaBpms: [80, 100, 120], maxSteps: 2 });
    expect(paths).toEqual([]);
    expect(obstacle.message).toBe(
      '3 intermediate tempos need at least 3 steps, and the maximum is 2. Allow more steps or remove 1 tempo.',
    );
  });

  it('names the intermediate tempo that is out of reach, and the nearest that is not', () => {
    expect(plan(40, 120, { viaBpms: [60, 97], maxSteps: 2, maxTuplet: 3 }).obstacle).toEqual({
      viaIndex: 1,
      nearestBpm: 90,
      message:
        'Intermediate tempo 2 (97 BPM) can’t be reached after 60 BPM by step 2. ' +
        'Try 90 BPM, the nearest tempo in reach. Allowing more steps or a higher tuplet may also help.',
    });
  });

  it('names the tolerance that would be enough', () => {
    const { obstacle } = plan(100, 178, { viaBpms: [133], maxSteps: 1 });
    expect(obstacle.message).toContain('A tolerance of ±0.34 would reach it.');
  });

  it('blames an intermediate tempo that leaves no step for the next', () => {
    const { obstacle } = plan(64, 250, { viaBpms: [125, 250] });
    expect(obstacle.message).toContain(
      '(125 BPM) can’t be reached by step 2, and each tempo after it needs a step.',
    );
  });
});

it('yields the shorter paths, under their final ids, before a long search is complete', () => {
  const long = { ...query(90, 135), maxSteps: 6 };
  const [early] = [...planModulationInSlices(long)].filter(Boolean);
  const idsOf = ({ paths }) => paths.map(({ id }) => id);
  expect(early.complete).toBe(false);
  expect(idsOf(early)).toEqual(idsOf(planModulation(long)).slice(0, 3));
});
