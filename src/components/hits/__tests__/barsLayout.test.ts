import { array, assert, double, property } from 'fast-check';
import { layOutBars, layOutNames, layOutPins, PIN_RADIUS } from '../barsLayout';

const WIDTH = 720;
const LAYOUT = layOutBars(27, WIDTH, false);
const pinsAt = (places) =>
  layOutPins(
    LAYOUT,
    places.map((place) => ({ place, title: 'Cut to black' })),
  );

it('breaks 27 bars into three lines of nine', () => {
  expect(pinsAt([2.5, 12])).toMatchObject([
    { x: 200, top: 0 },
    { x: 240, top: LAYOUT.lineHeight },
  ]);
});

it('puts a name before its pin at the end of a line', () => {
  expect(layOutNames(pinsAt([26]), WIDTH)[0].textAlign).toBe('right');
});

it('never lets a name or a head cover another', () => {
  const anyPlaces = array(double({ min: 0, max: 8.99, noNaN: true }), { maxLength: 50 });
  assert(
    property(anyPlaces, (places) => {
      const pins = pinsAt(places.sort((a, b) => a - b));
      const heads = pins
        .filter(({ hasHead }) => hasHead)
        .map(({ x }) => ({ left: x - PIN_RADIUS, width: 2 * PIN_RADIUS }));
      const boxes = [...heads, ...layOutNames(pins, WIDTH)].sort((a, b) => a.left - b.left);
      const gaps = boxes
        .slice(1)
        .map(({ left }, index) => left - boxes[index].left - boxes[index].width);
      expect(Math.min(...gaps)).toBeGreaterThan(-1e-9);
    }),
    { seed: 16 },
  );
});
