import { addTap, tappedBpm } from '../tapTempo';

function temposFrom(timesMs) {
  let taps = [];
  return timesMs.map((timeMs) => {
    taps = addTap(taps, timeMs);
    return tappedBpm(taps);
  });
}

it('gives a tempo from the second tap on', () => {
  expect(temposFrom([0, 500, 1000, 1500])).toEqual([null, 120, 120, 120]);
});

it('averages only the last four taps', () => {
  expect(temposFrom([0, 1000, 1600, 2100, 2600, 3100])).toEqual([
    null,
    60,
    75,
    600 / 7,
    112.5,
    120,
  ]);
});

it('starts afresh after a gap of over two seconds', () => {
  expect(temposFrom([0, 500, 3000, 3750])).toEqual([null, 120, null, 80]);
});
