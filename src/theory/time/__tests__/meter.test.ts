import {
  formatGroups,
  likelyGroupings,
  summarizeGroups,
  usualBeatUnit,
  usualMeter,
  withDenominator,
} from '../meter';

describe('usualMeter', () => {
  it.each([
    [4, 4, '4', 'quarter'],
    [6, 4, '6', 'quarter'],
    [3, 2, '3', 'half'],
    [3, 8, '3', 'quarter'],
    [5, 8, '2+3', 'quarter'],
    [6, 8, '3+3', 'dotted-quarter'],
    [7, 8, '2+2+3', 'quarter'],
    [8, 8, '3+3+2', 'quarter'],
    [9, 8, '3+3+3', 'dotted-quarter'],
    [12, 8, '3+3+3+3', 'dotted-quarter'],
    [11, 16, '2+2+2+2+3', 'quarter'],
  ])('groups %i/%i as %s and counts the %s', (pulses, denominator, groups, beatUnit) => {
    const meter = usualMeter(pulses, denominator);
    expect([formatGroups(meter.meterGroups), usualBeatUnit(meter)]).toEqual([groups, beatUnit]);
  });
});

it('counts quarters in a 9/8 that is not in threes', () => {
  expect(usualBeatUnit({ meterGroups: [2, 2, 2, 3], denominator: 8 })).toBe('quarter');
});

it('keeps the groups under a new denominator', () => {
  expect(withDenominator({ meterGroups: [3, 2], denominator: 8 }, 4).meterGroups).toEqual([3, 2]);
});

it.each([
  [1, '1'],
  [4, '4, 2+2'],
  [7, '7, 2+2+3, 2+3+2, 3+2+2'],
  [15, '15, 3+3+3+3+3, 5+5+5'],
])('offers to group %i pulses as %s', (pulses, groupings) => {
  expect(likelyGroupings(pulses).map(formatGroups).join(', ')).toBe(groupings);
});

it.each([
  [[4], 'None'],
  [[2, 2, 2, 3], '2+2+2+3'],
  [[2, 2, 2, 2, 2, 3], '5×2+3'],
  [[1, 1, 1, 1, 1, 12], '5×1+12'],
  [[2, 3, 2, 3, 2, 3], '6 groups'],
])('summarizes the groups %j as %s', (groups, summary) => {
  expect(summarizeGroups(groups)).toBe(summary);
});
