import { metronomeInputs } from '@/src/data/modules/metronome';
import { clicksBetween } from '../clickSequence';
import { steadyPlaythrough } from '../steadyPlaythrough';

/** Four BPM a bar. */
const RAMP = {
  ...metronomeInputs.initial,
  ramp: true,
  rampStartBpm: 80,
  rampEndBpm: 132,
  rampBars: 14,
};

/** From the length of a bar of 4/4. */
function heardBpm({ sequence }, bar) {
  return 240 / (sequence.secondsAt(bar + 1) - sequence.secondsAt(bar));
}

describe('a ramp that is edited in play', () => {
  it.each([
    ['holds a new end', 30, { rampEndBpm: 133 }, 133],
    ['goes on holding when it is lengthened', 30, { rampBars: 64 }, 132],
    ['goes on holding when it is cut to one bar', 30, { rampBars: 1 }, 132],
    ['goes on holding with another curve', 30, { rampCurve: 'exp' }, 132],
    ['heads for a new end from the bar it is in', 5, { rampEndBpm: 145 }, 105],
    ['keeps its tempo when it is lengthened on the way', 5, { rampBars: 27 }, 100],
    ['takes no notice of another edit', 5, { subdivision: 2 }, 100],
    ['begins again from a new start', 30, { rampStartBpm: 90 }, 90],
  ])('%s', (_, bar, change, bpm) => {
    const edited = steadyPlaythrough(RAMP).afterEdit({ ...RAMP, ...change }, bar + 0.5);
    expect(edited.readoutAt(bar).bpm).toBe(bpm);
    expect(heardBpm(edited, bar)).toBeCloseTo(bpm, 9);
  });
});

it('counts in with the bar’s accents, and counts a muted pulse too', () => {
  const accents = ['strong', 'mute', 'medium', 'off'];
  const { sequence } = steadyPlaythrough({
    ...metronomeInputs.initial,
    bpm: 120,
    countInBars: 1,
    accents,
  });
  expect(clicksBetween(sequence, 48_000, 0, 96_000).map(({ role }) => role)).toEqual([
    'countInStrong',
    'countIn',
    'countInMedium',
    'countIn',
  ]);
});
