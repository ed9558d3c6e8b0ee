import * as fc from 'fast-check';
import { clicksBetween, placesPerSecondAt } from '../clickSequence';
import { metronomeSequence } from '../metronomeSequence';
import { setupWith } from './clickSupport';

const SYMBOLS = {
  strong: 'S',
  medium: 'M',
  off: 'o',
  subdivision: '.',
  countInStrong: 'C',
  countInMedium: 'c',
  countIn: '-',
};
const RAMP = { startBpm: 60, endBpm: 120, bars: 4, curve: 'linear' };

function firstClicks(changes, count, sampleRate = 48_000) {
  const clicks = [];
  for (const click of metronomeSequence(setupWith(changes)).clicks(sampleRate, 0)) {
    if (clicks.push(click) === count) break;
  }
  return clicks;
}

const framesOf = (clicks) => clicks.map(({ frame }) => frame);
const patternOf = (clicks) => clicks.map(({ role }) => SYMBOLS[role]).join('');

describe('the metronome’s clicks', () => {
  it.each([
    {
      does: 'accents pulses 1, 3 and 5 of 2+2+3',
      setup: { meterGroups: [2, 2, 3], denominator: 8 },
      frames: [0, 12000, 24000, 36000, 48000, 60000, 72000, 84000],
      pattern: 'SoMoMooS',
    },
    {
      does: 'rounds half a frame up',
      setup: { bpm: 160, meterGroups: [3], subdivision: 3 },
      sampleRate: 44_100,
      frames: [0, 5513, 11025, 16538, 22050, 27563, 33075, 38588, 44100, 49613],
      pattern: 'S..o..o..S',
    },
    {
      does: 'counts in with its own sound and no subdivisions',
      setup: { bpm: 72.5, meterGroups: [3], subdivision: 2, countInBars: 1 },
      frames: [0, 39724, 79448, 119172, 139034, 158897, 178759, 198621, 218483, 238345],
      pattern: 'C--S.o.o.S',
    },
    {
      does: 'counts dotted quarters in 6/8',
      setup: { bpm: 66, beatUnit: 'dotted-quarter', meterGroups: [3, 3], denominator: 8 },
      frames: [0, 14545, 29091, 43636, 58182, 72727, 87273],
      pattern: 'SooMooS',
    },
    {
      does: 'leaves out a muted pulse',
      setup: { bpm: 100, accents: ['mute', 'strong', 'off', 'medium'] },
      frames: [28800, 57600, 86400, 144000, 172800, 201600],
      pattern: 'SoMSoM',
    },
    {
      does: 'keeps the offbeat of a muted pulse',
      setup: { meterGroups: [2], subdivision: 2, accents: ['strong', 'mute'] },
      frames: [0, 12000, 36000, 48000],
      pattern: 'S..S',
    },
  ])('$does', ({ setup, sampleRate, frames, pattern }) => {
    const clicks = firstClicks(setup, frames.length, sampleRate);
    expect(framesOf(clicks)).toEqual(frames);
    expect(patternOf(clicks)).toBe(pattern);
  });

  it.each([
    ['linear', [0, 192000, 336000, 451200, 547200, 643200]],
    ['exp', [0, 192000, 344391, 465343, 561343, 657343]],
  ])('starts each bar of a %s ramp on its frame', (curve, barFrames) => {
    const clicks = firstClicks({ ramp: { ...RAMP, curve } }, 24);
    expect(framesOf(clicks.filter(({ role }) => role === 'strong'))).toEqual(barFrames);
  });

  it.each([
    ['an hour', { bpm: 137 }, 44_100, 8221, 158779314],
    ['three hours', { bpm: 133.333, denominator: 8, subdivision: 3 }, 48_000, 144001, 518404896],
    ['2^32 frames', { bpm: 97.3 }, 48_000, 150001, 4439906269],
    ['three minutes at 560/3 BPM', { bpm: 560 / 3 }, 48_000, 560, 180 * 48_000],
  ])('has not drifted after %s', (_, setup, sampleRate, click, frame) => {
    expect(firstClicks(setup, click + 1, sampleRate)[click].frame).toBe(frame);
  });

  it('has no clicks when silent, not even a count-in', () => {
    expect(firstClicks({ soundSetId: 'silent', countInBars: 1 }, 9)).toEqual([]);
  });

  it('ends after the count-in when every pulse is muted', () => {
    const setup = { meterGroups: [2], accents: ['mute', 'mute'], countInBars: 1 };
    expect(patternOf(firstClicks(setup, 9))).toBe('--');
  });
});

describe('metronomeSequence', () => {
  it('plays 40 eighths in ten seconds at 120 BPM', () => {
    const sequence = metronomeSequence(setupWith({ meterGroups: [2, 2, 3], denominator: 8 }));
    expect(clicksBetween(sequence, 48_000, 0, 480_000)).toHaveLength(40);
  });

  it('counts the bars of a count-in as negative places', () => {
    const sequence = metronomeSequence(setupWith({ countInBars: 2 }));
    expect([0, 3, 4, 9].map(sequence.placeAt)).toEqual([-2, -0.5, 0, 2.5]);
  });

  it('keeps the pulse when the count-in bar being played is taken away', () => {
    expect(metronomeSequence(setupWith({ countInBars: 1 })).secondsAt(-3.75)).toBe(0.5);
  });

  it('starts a ramp from the bar in which it was switched on', () => {
    const sequence = metronomeSequence(setupWith({ ramp: RAMP }), 50);
    const tempos = [50, 51, 52, 53, 54].map((bar) => placesPerSecondAt(sequence, bar) * 4 * 60);
    expect(tempos.map(Math.round)).toEqual([60, 80, 100, 120, 120]);
  });

  it('finds the downbeat a year in', () => {
    const frame = 365 * 24 * 3600 * 48_000;
    const sequence = metronomeSequence(setupWith({ subdivision: 9 }));
    expect(clicksBetween(sequence, 48_000, frame - 9, frame + 9)).toEqual([
      { frame, soundSetId: 'wood', role: 'strong' },
    ]);
  });

  it('gives the same clicks from any frame as from the start', () => {
    const setups = fc.record({
      bpm: fc.double({ min: 20, max: 400, noNaN: true }),
      meterGroups: fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 3 }),
      subdivision: fc.integer({ min: 1, max: 9 }),
      countInBars: fc.nat(2),
      ramp: fc.constantFrom(null, RAMP, { ...RAMP, curve: 'exp' }),
    });
    const seeksAgree = fc.property(setups, fc.nat(98), fc.nat(1), (setup, index, past) => {
      const clicks = firstClicks(setup, 100);
      const sequence = metronomeSequence(setupWith(setup));
      const [found] = sequence.clicks(48_000, clicks[index].frame + past);
      expect(found).toEqual(clicks[index + past]);
    });
    fc.assert(seeksAgree, { seed: 1, numRuns: 300 });
  });
});
