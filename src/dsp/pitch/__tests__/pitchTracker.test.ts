import { join, mix, noise, tone, windows } from '@/test/signals';
import { createPitchTracker } from '../pitchTracker';

const HZ = {
  A0: 27.5,
  E1: 41.203,
  A1: 55,
  E2: 82.407,
  G2: 97.999,
  A2: 110,
  E4: 329.628,
  A4: 440,
  A6: 1760,
  C8: 4186.009,
};
const A0_TO_C8_HZ = Array.from({ length: 88 }, (_, key) => 27.5 * 2 ** (key / 12));
const RATE = 48_000;

const frames = (count, sampleRate = RATE) => ({ sampleRate, length: 2048 * (count + 1) });
const track = (samples, sampleRate = RATE) => windows(samples).map(createPitchTracker(sampleRate));

/** A frame with no reading counts as infinitely far off. */
function worstCents(readings, hz) {
  expect(readings).not.toHaveLength(0);
  return Math.max(
    ...readings.map((reading) => Math.abs(1200 * Math.log2((reading?.hz ?? 0) / hz))),
  );
}

describe('a steady tone', () => {
  it.each([16_000, 44_100, 48_000])('reads within 0.1 cent from A0 to C8 at %i Hz', (rate) => {
    const minorThirds = A0_TO_C8_HZ.filter((_, key) => key % 3 === 0);
    const misread = minorThirds
      .map((hz) => hz * 0.99)
      .filter((hz, seed) => worstCents(track(tone(hz, frames(2, rate), { seed }), rate), hz) > 0.1);
    expect(misread).toEqual([]);
  });

  it.each(['E1', 'A4', 'C8'])('reads %s from only 4,096 samples at 96 kHz', (note) => {
    const readings = track(tone(HZ[note], frames(3, 96_000)), 96_000);
    expect(worstCents(readings, HZ[note])).toBeLessThan(0.1);
  });
});

describe.each(['A0', 'E2', 'A4'])('%s', (note) => {
  const hz = HZ[note];

  it.each([
    ['no partial but the fundamental', [1]],
    ['a weak fundamental', [0.1, 1, 0.15, 0.3]],
    ['no fundamental', [0, 1, 0.7, 0.5, 0.4]],
    ['a third harmonic far above the rest', [0.15, 0.1, 1, 0.1]],
    ['the odd harmonics of a clarinet', [1, 0, 0.8, 0, 0.5, 0, 0.2]],
    ['odd harmonics and no fundamental', [0, 0, 0.8, 0, 0.5, 0, 0.2]],
  ])('is read with %s', (_, partials) => {
    expect(worstCents(track(tone(hz, frames(4), { partials })), hz)).toBeLessThan(0.5);
  });

  it('keeps its octave while the fundamental fades to 30 dB below the second harmonic', () => {
    const fading = tone(hz, frames(24), { partials: [1, 0.5], decaysDbPerSecond: [40, 6] });
    expect(worstCents(track(fading), hz)).toBeLessThan(3);
  });

  it.each([0.0001, 0.0004, 0.001])(
    'is read at its fundamental on a string of stiffness %f',
    (inharmonicity) => {
      expect(worstCents(track(tone(hz, frames(6), { inharmonicity })), hz)).toBeLessThan(3);
    },
  );

  it('is read when it clips', () => {
    const loud = tone(hz, frames(3), { amplitude: 4 });
    const clipped = loud.map((sample) => Math.max(-1, Math.min(1, sample)));
    expect(worstCents(track(clipped), hz)).toBeLessThan(0.5);
  });

  it('is read on a DC offset fifty times its size', () => {
    const offset = tone(hz, frames(3), { amplitude: 0.01 }).map((sample) => sample + 0.5);
    expect(worstCents(track(offset), hz)).toBeLessThan(0.1);
  });

  it('is read 66 dB below full scale', () => {
    expect(worstCents(track(tone(hz, frames(3), { amplitude: 0.0005 })), hz)).toBeLessThan(0.1);
  });

  it('is read within 10 cents in noise half its size', () => {
    const span = frames(8);
    const readings = track(mix(tone(hz, span), noise(span.length, { rms: 0.11 })));
    expect(worstCents(readings.slice(2), hz)).toBeLessThan(10);
  });

  it('is followed through a singer’s wide vibrato, and never beyond it', () => {
    const readings = track(tone(hz, frames(10), { vibrato: { hz: 6, cents: 80 } }));
    expect(worstCents(readings.slice(2), hz)).toBeLessThan(80);
  });
});

describe.each([50, 60])('mains hum at %i Hz', (mainsHz) => {
  const span = frames(12);
  const hum = (amplitude) => tone(mainsHz, span, { amplitude, partials: [1, 0.5, 0.3], seed: 2 });

  it.each(['E2', 'G2', 'A2', 'E4'])(
    'pulls a settled %s by under 3 cents from 20 dB below',
    (note) => {
      const readings = track(mix(tone(HZ[note], span), hum(0.025)));
      expect(worstCents(readings.slice(2), HZ[note])).toBeLessThan(3);
    },
  );

  it.each(['E1', 'A1'])('pulls %s, its neighbor, by under 3 cents from 30 dB below', (note) => {
    const readings = track(mix(tone(HZ[note], span), hum(0.008)));
    expect(worstCents(readings, HZ[note])).toBeLessThan(3);
  });

  it.each(['A2', 'E4', 'A6'])('does not turn %s into a lower note from 10 dB below', (note) => {
    const readings = track(mix(tone(HZ[note], span), hum(0.08)));
    expect(worstCents(readings.slice(2), HZ[note])).toBeLessThan(10);
  });

  it('gives no reading when it is faint and alone', () => {
    expect(track(hum(0.005)).filter(Boolean)).toEqual([]);
  });

  it('gives no reading when the microphone opens with zeros', () => {
    expect(track(join(new Float32Array(6000), hum(0.005))).filter(Boolean)).toEqual([]);
  });

  it('does not hide a soft note at its very pitch that rises out of a quiet room', () => {
    const room = noise(frames(5).length, { rms: 0.0003 });
    const readings = track(join(room, tone(mainsHz, span, { amplitude: 0.005 })));
    expect(worstCents(readings.slice(7), mainsHz)).toBeLessThan(0.1);
  });

  it('does not hide a loud note at its very pitch', () => {
    expect(worstCents(track(tone(mainsHz, span)), mainsHz)).toBeLessThan(0.1);
  });
});

describe('with no note', () => {
  it.each([0, 0.9, 0.99])('gives no reading on noise low-passed with a pole at %f', (pole) => {
    expect(track(noise(frames(100).length, { rms: 0.1, pole })).filter(Boolean)).toEqual([]);
  });

  it.each([0, 0.3])('gives no reading on a constant %f', (value) => {
    expect(track(new Float32Array(frames(2).length).fill(value))).toEqual([null, null]);
  });

  it('gives no reading on a whine as small as the last bit of a 16-bit sample', () => {
    expect(track(tone(1000, frames(2), { amplitude: 2 ** -15 }))).toEqual([null, null]);
  });
});

describe('a change of note', () => {
  const span = frames(3);
  /** From the third frame that holds any of `next`. */
  const readingsAfter = (first, next, tracker = createPitchTracker(RATE)) =>
    windows(join(first, next)).map(tracker).slice(5);

  it.each([
    ['an octave down', (hz) => hz / 2],
    ['20 cents up', (hz) => hz * 2 ** (20 / 1200)],
    ['an octave up', (hz) => hz * 2],
    ['a twelfth up', (hz) => hz * 3],
    ['to C8', () => HZ.C8],
  ])('is followed %s within three frames, from every note', (_, move) => {
    const shape = { partials: [1, 0.5, 0.3] };
    const tracker = createPitchTracker(RATE);
    const missed = A0_TO_C8_HZ.filter((hz) => move(hz) > 27 && move(hz) < 4200).filter((hz) => {
      const readings = readingsAfter(
        tone(hz, span, shape),
        tone(move(hz), frames(2), shape),
        tracker,
      );
      return worstCents(readings, move(hz)) > 5;
    });
    expect(missed).toEqual([]);
  });

  it.each([110, 155.563, 587.33])('is followed from %f Hz to its own loudest harmonic', (hz) => {
    const shape = { partials: [0, 1, 0.5, 0.3] };
    const readings = readingsAfter(tone(hz, span, shape), tone(2 * hz, span, shape));
    expect(worstCents(readings, 2 * hz)).toBeLessThan(1);
  });

  it('is followed an octave up while the last string rings on', () => {
    const ringing = tone(HZ.A2, span, { amplitude: 0.04 });
    const readings = readingsAfter(tone(HZ.A2, span), mix(tone(220, span), ringing));
    expect(worstCents(readings, 220)).toBeLessThan(1);
  });

  it('is followed when the octave of a faded string is plucked', () => {
    const faded = tone(HZ.A2, span, { amplitude: 0.03, partials: [0.3, 1] });
    const readings = readingsAfter(faded, mix(tone(220, span), faded));
    expect(worstCents(readings, 220)).toBeLessThan(1);
  });

  it('does not carry the stiffness of one string over to the next', () => {
    const stiff = tone(HZ.E2, span, { inharmonicity: 0.001 });
    const readings = readingsAfter(stiff, tone(HZ.A2, span, { partials: [0, 1, 0.7] }));
    expect(worstCents(readings, HZ.A2)).toBeLessThan(0.5);
  });

  it('falls silent within three frames of the end', () => {
    expect(readingsAfter(tone(HZ.A2, span), new Float32Array(span.length))).toEqual([null, null]);
  });

  it('recovers from samples that are not numbers', () => {
    const broken = tone(HZ.A2, span).fill(NaN, 7000, 7010);
    expect(worstCents(readingsAfter(broken, tone(HZ.A2, span)), HZ.A2)).toBeLessThan(0.1);
  });
});
