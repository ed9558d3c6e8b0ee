import { timeClickTrack } from '@/src/theory/time/track/timing';
import { trackOf } from '@/test/tracks';
import { barsToDraw, quarterBpmRange, tempoCurves, withoutCollisions } from '../tempoCurve';

function curvesOf(text) {
  const { bars } = timeClickTrack(trackOf(text));
  return tempoCurves(bars).map((curve) =>
    curve.map(({ seconds, quarterBpm }) => `${seconds}:${quarterBpm}`),
  );
}

it('plots the quarter’s tempo, whatever a row counts', () => {
  expect(curvesOf('e=120 4/4x3 q.=80 6/8x2')).toEqual([['0:60', '12:60', '12:120', '15:120']]);
});

it('breaks the line for a hold', () => {
  expect(curvesOf('q=60 4/4 hold 2 4/4')).toEqual([
    ['0:60', '4:60'],
    ['6:60', '10:60'],
  ]);
});

it('draws one bar for each point of a crowded graph', () => {
  const { bars } = timeClickTrack(trackOf('q=60 1/4x12'));
  expect(barsToDraw(bars, 1 / 4).map(({ number }) => number)).toEqual([4, 8, 12]);
});

it('draws the bar after a long hold, however short it is', () => {
  const { bars } = timeClickTrack(trackOf('q=60 1/4x4 hold 8 1/4x4'));
  expect(barsToDraw(bars, 1 / 4).map(({ number }) => number)).toEqual([4, 5, 8]);
});

it('takes the end of a ramp into the range of tempos', () => {
  const { bars } = timeClickTrack(trackOf('e=120 4/4 q.=60..100 6/8x2'));
  expect(quarterBpmRange(bars)).toEqual({ min: 60, max: 150 });
});

it('leaves out labels that collide or overhang', () => {
  const labels = [0, 10, 20, 90].map((left) => ({ left, width: 20 }));
  expect(withoutCollisions(labels, 100).map(({ left }) => left)).toEqual([0, 20]);
});
