import * as fc from 'fast-check';
import { placeLabels, roundTicks } from '../rulerLayout';

const WIDTH = 288;
const anyPins = fc.array(
  fc.record({ x: fc.integer({ min: 0, max: WIDTH }), width: fc.integer({ min: 20, max: 120 }) }),
  { maxLength: 6 },
);

it('centers labels in the lowest row where there is room', () => {
  const pins = [
    { x: 50, width: 40 },
    { x: 200, width: 40 },
  ];
  expect(placeLabels(pins, [], WIDTH)).toMatchObject([
    { left: 30, row: 0 },
    { left: 180, row: 0 },
  ]);
});

it('moves a label aside from a line that would run through it', () => {
  const [{ left, width }] = placeLabels([{ x: 100, width: 40 }], [110], WIDTH);
  expect(left + width).toBeLessThan(110);
});

it('never lets two labels overlap', () => {
  const apart = (a, b) =>
    a === b || a.row !== b.row || a.left + a.width < b.left || b.left + b.width < a.left;
  const neverOverlap = fc.property(anyPins, (pins) => {
    const placed = placeLabels(pins, [WIDTH / 2], WIDTH);
    return placed.every((a) => placed.every((b) => apart(a, b)));
  });
  fc.assert(neverOverlap, { seed: 1, numRuns: 500 });
});

it('keeps every label inside the ruler', () => {
  const inside = fc.property(anyPins, (pins) =>
    placeLabels(pins, [], WIDTH).every(({ left, width }) => left >= 0 && left + width <= WIDTH),
  );
  fc.assert(inside, { seed: 2, numRuns: 500 });
});

it.each([
  [3.1, 5, 0],
  [0.7, 1, 0],
  [0.0013, 0.002, 3],
])('rounds a step of %f up to %f, with %i decimals', (leastStep, step, decimals) => {
  const ticks = roundTicks(leastStep);
  expect(ticks.tickSize * ticks.ticksPerLabel).toBeCloseTo(step, 9);
  expect(ticks.decimals).toBe(decimals);
});
