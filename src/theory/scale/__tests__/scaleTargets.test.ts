import { parseDegrees } from '../../parse/degrees';
import { nearestScaleTarget, scaleTarget, scaleTargets } from '../scaleTargets';

function targetsOn200(list) {
  return scaleTargets(parseDegrees(list).value, 200);
}

it.each([
  ['above the root', '5/4 3/2 2/1', 255, '5/4', 1, 250],
  ['two octaves up', '5/4 3/2 2/1', 1190, '3/2', 2, 1200],
  ['below the root', '5/4 3/2 2/1', 63, '5/4', 1, 62.5],
  ['just under a period', '5/4 3/2 2/1', 399, '1/1', 0, 400],
  ['in a scale that repeats at the twelfth', '7/5 3/1', 830, '7/5', 1, 840],
  ['in a scale that does not ascend', '3/2 5/4 2/1', 255, '5/4', 2, 250],
  ['for a degree beyond the period', '9/4 2/1', 226, '9/4', 1, 225],
  ['in a scale that descends', '3/4 1/2', 301, '3/4', 1, 300],
  ['in a scale with no period', '2/1 3/1 1/1', 1200, '3/1', 2, 600],
])('finds the nearest degree %s', (_, list, heardHz, name, degreeNumber, hz) => {
  expect(nearestScaleTarget(targetsOn200(list), heardHz)).toMatchObject({
    name,
    degreeNumber,
    hz: expect.closeTo(hz, 9),
  });
});

it('has one target for a pitch that is given twice', () => {
  const targets = targetsOn200('3/2 3/2 3/1 2/1');
  expect([-1, 0, 1, 2].map((index) => Math.round(scaleTarget(targets, index).hz))).toEqual([
    150, 200, 300, 400,
  ]);
});

describe('with degrees 20 cents apart', () => {
  const targets = targetsOn200('100 120 140 2/1');
  const hzAt = (cents) => 200 * 2 ** (cents / 1200);
  const held = nearestScaleTarget(targets, hzAt(109));

  it('holds a degree while the note wavers around halfway', () => {
    expect(nearestScaleTarget(targets, hzAt(114), held.hz).name).toBe('100¢');
  });

  it('lets go once the note is clearly nearer the next', () => {
    expect(nearestScaleTarget(targets, hzAt(116), held.hz).name).toBe('120¢');
  });
});
