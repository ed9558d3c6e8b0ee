import { nearestTarget } from '../nearestTarget';

const hzAt = (cents) => 440 * 2 ** (cents / 1200);
const targetsAt = (...places) => places.map((cents) => ({ cents, hz: hzAt(cents) }));

it('is the nearest in cents when none is held', () => {
  expect(nearestTarget(targetsAt(1200, 0), hzAt(601)).cents).toBe(1200);
});

describe.each([
  [500, 258],
  [100, 58],
  [20, 15],
  [4, 3],
])('with targets %i cents apart', (gap, reach) => {
  const chosen = (cents) => nearestTarget(targetsAt(-gap, 0, gap), hzAt(cents), 440).cents;

  it(`keeps the held one up to ${reach} cents away`, () => {
    expect([chosen(0.1 - reach), chosen(reach - 0.1)]).toEqual([0, 0]);
  });

  it('lets go beyond that', () => {
    expect([chosen(-0.1 - reach), chosen(reach + 0.1)]).toEqual([-gap, gap]);
  });
});

it('does not hold a pitch that is no longer a target', () => {
  expect(nearestTarget(targetsAt(-8, 92), hzAt(45), 440).cents).toBe(92);
});
