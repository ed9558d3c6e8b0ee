import * as fc from 'fast-check';
import { Fraction } from 'fraction.js';
import { pivotRatio } from '../../pivot';
import { planModulation } from '../planModulation';
import { exhaustiveRanks, rankOf } from './exhaustiveSearch';

// Related tempos make the ties, repeats and exact edges that unrelated ones almost never do.
const relatedTempo = fc
  .constantFrom(20, 30, 60, 64, 80, 81, 90, 100, 120, 135, 160, 300, 400)
  .map((bpm) => [bpm, 1]);
const anyTempo = fc
  .constantFrom(1, 2, 3, 7, 10)
  .chain((parts) =>
    fc.tuple(fc.integer({ min: 20 * parts, max: 400 * parts }), fc.constant(parts)),
  );
const tempo = fc.oneof({ arbitrary: relatedTempo, weight: 2 }, { arbitrary: anyTempo, weight: 1 });
// Down here the tolerance spans many tempos, and neighboring windows overlap.
const slowTempo = fc.integer({ min: 40, max: 50 }).map((halves) => [halves, 2]);

function problems(sizes, viaCount, tempos = tempo) {
  return fc.constantFrom(...sizes).chain(({ maxSteps, maxTuplet }) =>
    fc.record({
      start: tempos,
      target: tempos,
      vias: fc.array(tempos, viaCount),
      tolerance: fc.constantFrom([0, 1], [1, 100], [1, 5], [1, 2]),
      maxSteps: fc.constant(maxSteps),
      maxTuplet: fc.constant(maxTuplet),
    }),
  );
}

const decimal = ([numerator, denominator]) => numerator / denominator;

function solve({ start, target, vias, tolerance, maxSteps, maxTuplet }) {
  return planModulation({
    startBpm: decimal(start),
    targetBpm: decimal(target),
    viaBpms: vias.map(decimal),
    tolerance: decimal(tolerance),
    maxSteps,
    maxTuplet,
  });
}

function forAll(arbitrary, numRuns, check) {
  fc.assert(fc.property(arbitrary, check), { seed: 125, numRuns });
}

describe('against an exhaustive search', () => {
  const SMALL = [
    { maxSteps: 1, maxTuplet: 13 },
    { maxSteps: 2, maxTuplet: 3 },
    { maxSteps: 2, maxTuplet: 7 },
    { maxSteps: 3, maxTuplet: 2 },
    { maxSteps: 3, maxTuplet: 3 },
  ];

  function listsTheSamePaths(problem) {
    const ranks = solve(problem).paths.map((path) => rankOf(problem, path));
    expect(ranks).toEqual(exhaustiveRanks(problem));
  }

  it('lists equally good paths in the same order', () => {
    forAll(problems(SMALL, { maxLength: 0 }), 30, listsTheSamePaths);
  });

  it('agrees on paths through intermediate tempos', () => {
    forAll(problems(SMALL, { minLength: 1, maxLength: 2 }), 60, listsTheSamePaths);
  });

  it('agrees when the intermediate tempos crowd each other and the target', () => {
    const sizes = [{ maxSteps: 4, maxTuplet: 3 }];
    forAll(problems(sizes, { minLength: 2, maxLength: 3 }, slowTempo), 20, listsTheSamePaths);
  });
});

describe('every path of a long search', () => {
  const LONG = [
    { maxSteps: 4, maxTuplet: 13 },
    { maxSteps: 5, maxTuplet: 7 },
    { maxSteps: 6, maxTuplet: 3 },
    { maxSteps: 6, maxTuplet: 5 },
  ];

  const solved = fc
    .sample(problems(LONG, { maxLength: 2 }), { seed: 125, numRuns: 20 })
    .flatMap((problem) => solve(problem).paths.map((path) => ({ path, problem })));

  function forAllPaths(check) {
    solved.forEach(({ path, problem }) => check(path, problem));
  }

  it('has pivots that multiply to its final tempo', () => {
    forAllPaths(({ steps, finalBpm }, { start }) => {
      const product = steps.reduce(
        (bpm, step) => bpm.mul(pivotRatio(step.pivot)),
        new Fraction(...start),
      );
      expect(finalBpm).toBe(product.valueOf());
    });
  });

  it('stays between 20 and 400 BPM', () => {
    forAllPaths(({ steps }) => {
      expect(steps.filter(({ toBpm }) => toBpm < 20 || toBpm > 400)).toEqual([]);
    });
  });

  it('passes no tempo twice between two stops', () => {
    forAllPaths(({ steps }) => {
      const stopsBefore = (index) => steps.slice(0, index).filter((step) => step.viaIndex !== null);
      const tempos = steps.map((step, index) => `${stopsBefore(index).length}: ${step.fromBpm}`);
      expect([...new Set(tempos)]).toEqual(tempos);
    });
  });

  it('visits each intermediate tempo in order', () => {
    forAllPaths(({ steps }, { vias }) => {
      expect(steps.flatMap((step) => step.viaIndex ?? [])).toEqual([...vias.keys()]);
    });
  });
});

it('names an obstacle exactly when it has no path', () => {
  const sizes = [{ maxSteps: 3, maxTuplet: 5 }];
  forAll(problems(sizes, { minLength: 1, maxLength: 4 }), 60, (problem) => {
    const { paths, obstacle } = solve(problem);
    expect(obstacle !== null).toBe(paths.length === 0);
  });
});
