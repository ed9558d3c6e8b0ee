import { timeClickTrack } from '@/src/theory/time/track/timing';
import { trackOf } from '@/test/tracks';
import { tempoCurves, withoutCollisions } from '../tempoCurve';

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

it('leaves out labels that collide or overhang', () => {
  const labels = [0, 10, 20, 90].map((left) => ({ left, width: 20 }));
  expect(withoutCollisions(labels, 100).map(({ left }) => left)).toEqual([0, 20]);
});
