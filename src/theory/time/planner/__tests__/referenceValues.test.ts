import { Fraction } from 'fraction.js';
import { integersFrom } from '../../../range';
import { runToEnd } from '../../../sliced';
import { allMoves, effortOf } from '../moves';
import { PLAN_LIMITS } from '../plan';
import { planModulation } from '../planModulation';
import { createReach } from '../reach';
import { closestPaths } from '../search';

describe.each`
  startBpm | targetBpm | viaBpms      | maxSteps | maxTuplet | tolerance | matched  | deviation     | steps        | bySteps
  ${90}    | ${135}    | ${[]}        | ${3}     | ${3}      | ${0.01}   | ${true}  | ${0}          | ${1}         | ${'0 0 0'}
  ${64}    | ${125}    | ${[]}        | ${4}     | ${5}      | ${0.01}   | ${true}  | ${0}          | ${3}         | ${'3 53/25 0 0'}
  ${60}    | ${97}     | ${[]}        | ${2}     | ${3}      | ${0.01}   | ${false} | ${59 / 27}    | ${2}         | ${'7 59/27'}
  ${60}    | ${140}    | ${[80, 100]} | ${4}     | ${7}      | ${0.01}   | ${true}  | ${0}          | ${3}         | ${'none 40 0 0'}
  ${100}   | ${178}    | ${[133]}     | ${3}     | ${5}      | ${0.5}    | ${true}  | ${2 / 9}      | ${2}         | ${'134/3 2/9 2/9'}
  ${60}    | ${120}    | ${[97]}      | ${3}     | ${3}      | ${0.01}   | ${false} | ${undefined}  | ${undefined} | ${'none none none'}
  ${90}    | ${137}    | ${[]}        | ${6}     | ${13}     | ${0.01}   | ${true}  | ${1 / 45927}  | ${6}         | ${'1/7 1/13 1/338 1/882 1/882 1/45927'}
  ${72.5}  | ${193}    | ${[]}        | ${6}     | ${13}     | ${0}      | ${false} | ${11 / 53248} | ${5}         | ${'1/3 18/91 1/200 47/28561 11/53248 11/53248'}
`(
  '$startBpm to $targetBpm via $viaBpms in $maxSteps steps at tuplet $maxTuplet',
  ({ matched, deviation, steps, bySteps, ...query }) => {
    it('puts the closest, shortest path first', () => {
      const plan = planModulation(query);
      expect(plan.fewestSteps !== null).toBe(matched);
      expect(plan.paths[0]?.deviation).toBe(deviation);
      expect(plan.paths[0]?.steps.length).toBe(steps);
    });

    it('finds the smallest deviation for each number of steps', () => {
      const start = new Fraction(String(query.startBpm));
      const deviations = integersFrom(1, query.maxSteps).map((stepCount) => {
        const [path] = runToEnd(closestPaths(query, { stepCount, pathCount: 1 }));
        return path ? start.mul(path.ratio).sub(query.targetBpm).abs().toFraction() : 'none';
      });
      expect(deviations.join(' ')).toBe(bySteps);
    });
  },
);

it.each([
  [32, 3],
  [66, 6],
  [282, 13],
])('can step by %i different ratios at tuplet %i', (ratioCount, maxTuplet) => {
  expect(allMoves(maxTuplet)).toHaveLength(ratioCount);
});

it('never lets simpler pivots outweigh a smaller change of tempo', () => {
  const { maxSteps, maxTuplet } = PLAN_LIMITS;
  const moves = allMoves(maxTuplet);
  const reach = runToEnd(createReach(moves, maxSteps));
  const rises = runToEnd(reach.risesIn(maxSteps, { min: 0, max: 0.5 })).sort((a, b) => a - b);
  const hardest = effortOf(0, maxSteps * Math.max(...moves.map(({ difficulty }) => difficulty)));

  expect(rises.filter((rise, index) => rise - rises[index - 1] <= hardest)).toEqual([]);
});
