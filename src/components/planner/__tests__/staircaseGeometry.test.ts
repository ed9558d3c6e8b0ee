import { tempoAxis, treadLabel } from '../staircaseGeometry';

it('draws equal ratios as equal rises', () => {
  const tempos = [50, 100, 200];

  expect(tempos.map(tempoAxis(tempos, 0, 80))).toEqual([80, 40, 0]);
});

it('centers a scale that has only one tempo', () => {
  expect(tempoAxis([90, 90], 0, 80)(90)).toBe(40);
});

it('does not round a tempo to fit its tread', () => {
  expect(treadLabel('136.998', 46, 11)).toBe('136.9…');
});
