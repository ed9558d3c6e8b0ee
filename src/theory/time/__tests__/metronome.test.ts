import { barBpm, defaultAccents, litPulseAt } from '../metronome';

describe('defaultAccents', () => {
  it('accents the first pulse of each group in 2+2+3', () => {
    expect(defaultAccents([2, 2, 3]).join(' ')).toBe('strong off medium off medium off off');
  });

  it('accents only the downbeat of an ungrouped bar', () => {
    expect(defaultAccents([4])).toEqual(['strong', 'off', 'off', 'off']);
  });
});

describe('barBpm', () => {
  const ramped = (ramp) => ({
    bpm: 100,
    ramp: { startBpm: 60, endBpm: 120, bars: 4, curve: 'linear', ...ramp },
  });

  it('is the set tempo without a ramp', () => {
    expect(barBpm({ bpm: 100, ramp: null }, 7)).toBe(100);
  });

  it.each([
    ['linear', [60, 80, 100, 120, 120, 120]],
    ['exp', [60, 75.5953, 95.2441, 120, 120, 120]],
  ])('reaches the end tempo in the last bar of a %s ramp, then holds', (curve, expected) => {
    const tempos = expected.map((_, bar) => barBpm(ramped({ curve }), bar));
    expect(tempos).toEqual(expected.map((bpm) => expect.closeTo(bpm, 3)));
  });

  it('counts in at the start tempo', () => {
    expect(barBpm(ramped({}), -2)).toBe(60);
  });

  it('changes tempo after the only bar of a one-bar ramp', () => {
    expect([0, 1].map((bar) => barBpm(ramped({ bars: 1 }), bar))).toEqual([60, 120]);
  });
});

describe('litPulseAt', () => {
  it('counts through a count-in bar as through any other', () => {
    expect([-1, -0.25, 0, 2.5].map((place) => litPulseAt(place, 4))).toEqual([0, 3, 0, 2]);
  });

  it('blinks in a bar of one pulse', () => {
    expect([0.25, 0.75, 1.25].map((place) => litPulseAt(place, 1))).toEqual([0, null, 0]);
  });
});
