import { parseDegrees } from '@/src/theory/parse/degrees';
import { centsRange, placeHeads, labelStems } from '../stemLayout';

const LETTERING = { textOf: () => '9/8', characterWidth: 8, lineHeight: 16, drawingWidth: 400 };

function labeled(heads) {
  return labelStems(heads, LETTERING).map(({ number }) => number);
}

it('spans degrees below the root and above the period', () => {
  expect(centsRange(parseDegrees('-50 1900 2/1').value)).toEqual({ min: -50, max: 1900 });
});

it('stands a simpler ratio taller, however it is written', () => {
  const plot = { cents: { min: 0, max: 1200 }, left: 0, right: 400, top: 0, bottom: 100 };
  const [, tone, fifth] = placeHeads(parseDegrees('9/8 300/200').value, plot);
  expect(fifth.y).toBeLessThan(tone.y);
});

it('moves a label aside from a taller stem', () => {
  const [, low] = labelStems(
    [
      { x: 110, y: 20 },
      { x: 100, y: 80 },
    ],
    LETTERING,
  );
  expect(low.x).toBeLessThan(100 - 12);
});

it('leaves out the label of a stem between two taller ones', () => {
  expect(
    labeled([
      { x: 80, y: 20 },
      { x: 92, y: 80 },
      { x: 120, y: 20 },
    ]),
  ).toEqual([0, 2]);
});

it('leaves out a label that would sit over the next stem’s head', () => {
  expect(
    labeled([
      { x: 88, y: 20 },
      { x: 100, y: 60 },
      { x: 120, y: 78 },
    ]),
  ).not.toContain(1);
});
