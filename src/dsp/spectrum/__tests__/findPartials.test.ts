import { join, mix, noise, tone } from '@/test/signals';
import { fromChannels } from '../../files/audioReader';
import { findPartials } from '../findPartials';

const SPAN = { sampleRate: 44_100, length: 4096 };
const SWEEP_HZ = Array.from({ length: 200 }, (_, step) => 55 * (10_000 / 55) ** (step / 199));

function sine(hz, amplitude, span = SPAN) {
  return tone(hz, span, { partials: [1], amplitude, seed: Math.round(hz) });
}

/** As from a 16-bit file. */
function peaksIn(samples, sampleRate = 44_100, timeMs = 250) {
  return findPartials({ ...fromChannels([samples], sampleRate), silenceDb: -90 }, timeMs);
}

function roundedHz(samples) {
  return peaksIn(samples).map(({ hz }) => Math.round(hz));
}

describe.each([44_100, 48_000])(
  'a full-scale sine from 55 Hz to 10 kHz, at %i Hz',
  (sampleRate) => {
    const readings = SWEEP_HZ.map((hz) =>
      peaksIn(sine(hz, 1, { ...SPAN, sampleRate }), sampleRate),
    );

    it('is one peak', () => {
      expect(readings.filter((peaks) => peaks.length !== 1)).toEqual([]);
    });

    it('reads within 0.1 cent', () => {
      const errors = readings.map(([{ hz }], step) => 1200 * Math.log2(hz / SWEEP_HZ[step]));
      expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.1);
    });

    it('reads within 0.05 dB of 0 dB', () => {
      expect(Math.max(...readings.map(([peak]) => Math.abs(peak.magnitudeDb)))).toBeLessThan(0.05);
    });
  },
);

it('reads a tone midway between two bins as one peak', () => {
  expect(roundedHz(sine((100.5 * 44_100) / 4096, 0.5))).toEqual([1082]);
});

it('lists the 56 harmonics of a sawtooth that lie within 35 dB, and nothing else', () => {
  const partials = Array.from({ length: 90 }, (_, index) => 1 / (index + 1));
  const expected = Array.from({ length: 56 }, (_, index) => 220 * (index + 1));
  expect(roundedHz(tone(220, SPAN, { partials }))).toEqual(expected);
});

it('lists none of a naive sawtooth’s aliases', () => {
  const naive = new Float32Array(4096).map((_, frame) => (((frame * 220) / 44_100) % 1) - 0.5);
  const offHarmonic = (hz) => Math.abs(hz - 220 * Math.round(hz / 220)) > 2;
  expect(roundedHz(naive).filter(offHarmonic)).toEqual([]);
});

it('does not let an inaudible rumble hide a quiet note', () => {
  expect(roundedHz(mix(sine(12, 0.5), sine(880, 0.002)))).toEqual([880]);
});

it('lists only the 64 strongest peaks of noise', () => {
  expect(roundedHz(noise(4096, { rms: 0.1 }))).toHaveLength(64);
});

it.each([
  ['silence', new Float32Array(4096)],
  ['dither', noise(4096, { rms: 1 / 32_768 })],
  ['a constant offset', new Float32Array(4096).fill(0.2)],
])('lists nothing in %s', (_, samples) => {
  expect(roundedHz(samples)).toEqual([]);
});

it('reads a sine in the top octave, with no mirror image lower down', () => {
  expect(peaksIn(sine(17_000, 0.1), 44_100)).toEqual([
    { hz: expect.closeTo(17_000, 1), magnitudeDb: expect.closeTo(-20, 1) },
  ]);
});

it.each([
  [2, -3.01],
  [3, -4.77],
  [6, -7.78],
])('reads a full-scale sine in one of %i channels at their mean power, %f dB', (count, db) => {
  const channels = [...Array(count - 1).fill(new Float32Array(4096)), sine(440, 1)];
  expect(findPartials(fromChannels(channels, 44_100), 0)).toEqual([
    { hz: expect.closeTo(440), magnitudeDb: expect.closeTo(db) },
  ]);
});

describe.each([22_050, 44_100, 48_000])('steady tones that lie close, at %i Hz', (sampleRate) => {
  const span = { sampleRate, length: sampleRate / 2 };

  function expectWithinACent(samples, tonesHz) {
    const peaks = peaksIn(samples, sampleRate);
    const errors = peaks.map(({ hz }, index) => Math.abs(1200 * Math.log2(hz / tonesHz[index])));
    expect(peaks).toHaveLength(tonesHz.length);
    expect(Math.max(...errors)).toBeLessThan(1);
  }

  it.each([
    ['a triad on C2', [65.41, 82.41, 98]],
    ['C3 and D3', [130.81, 146.83]],
    ['two high ones 16 Hz apart', [3000, 3016]],
    ['a low pair under a very high one', [130.81, 146.83, 9800, 9816]],
  ])('are parted in %s', (_, tonesHz) => {
    expectWithinACent(mix(...tonesHz.map((hz) => sine(hz, 0.2, span))), tonesHz);
  });

  it('are parted when one is 20 dB quieter', () => {
    expectWithinACent(mix(sine(200, 0.5, span), sine(216, 0.05, span)), [200, 216]);
  });

  it('are parted in A0’s series', () => {
    expectWithinACent(tone(27.5, span), [27.5, 55, 82.5, 110, 137.5, 165, 192.5, 220]);
  });
});

describe('a moving sound gains no false rows', () => {
  it.each([4.5, 6, 7.5])('from the sidebands of a vibrato at %f Hz', (hz) => {
    const voice = tone(220, { ...SPAN, length: 22_050 }, { vibrato: { hz, cents: 20 } });
    expect(peaksIn(voice)).toHaveLength(8);
  });

  it('from the sidebands of a tremolo, at 14 strokes a second', () => {
    const swell = (frame) => 1 + 0.5 * Math.sin((2 * Math.PI * 14 * frame) / 44_100);
    const steady = sine(440, 0.5, { ...SPAN, length: 22_050 });
    expect(peaksIn(steady.map((sample, frame) => sample * swell(frame)))).toHaveLength(1);
  });

  it.each([11, 12, 13, 14])('from the sidebands of a note struck %i times a second', (strokes) => {
    const fade = (frame) => Math.exp(-(((frame * strokes) / 44_100) % 1));
    const steady = sine(573, 0.5, { ...SPAN, length: 22_050 });
    const struck = steady.map((sample, frame) => sample * fade(frame));
    expect(peaksIn(struck, 44_100, 3500 / strokes)).toHaveLength(1);
  });

  it.each([
    ['a scale', [220, 247, 277, 294, 330]],
    ['a trill', [277, 294, 277, 294, 277]],
    ['a repeated note', [277, 277, 277, 277, 277]],
  ])('from the neighbors in %s, at eight notes a second', (_, notesHz) => {
    const notes = notesHz.map((hz) => sine(hz, 0.5, { ...SPAN, length: 5512 }));
    expect(peaksIn(notes.reduce(join), 44_100, 312)).toMatchObject([{ hz: expect.closeTo(277) }]);
  });
});
