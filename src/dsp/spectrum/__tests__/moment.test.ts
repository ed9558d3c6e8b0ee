import { join, mix, noise, tone } from '@/test/signals';
import { fromChannels } from '../../files/audioReader';
import { readMoment } from '../moment';

const HALF_SECOND = { sampleRate: 48_000, length: 24_000 };
const NOTATION = { a4Hz: 440, spelling: 'sharps', accidentals: 'semitone' };

function momentOf(samples, timeMs, changes = {}) {
  return readMoment(fromChannels([samples], 48_000), timeMs, { ...NOTATION, ...changes });
}

it('reads the note that sounds at the given time', () => {
  const phrase = join(tone(220, HALF_SECOND), tone(330, HALF_SECOND));
  expect(momentOf(phrase, 440).fundamental.hz).toBeCloseTo(220, 1);
  expect(momentOf(phrase, 560).fundamental.hz).toBeCloseTo(330, 1);
});

it.each([0, 500])('adds no false peak at the very edge of a file, %i ms', (timeMs) => {
  const { partials } = momentOf(tone(220, HALF_SECOND), timeMs);
  expect(partials.map(({ harmonic }) => harmonic)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

it('reads a sine shorter than one window as one peak, at its own level', () => {
  const blip = tone(1000, { sampleRate: 48_000, length: 1000 }, { partials: [1], amplitude: 1 });
  expect(momentOf(blip, 5).partials).toMatchObject([
    { hz: expect.closeTo(1000, 0), magnitudeDb: expect.closeTo(0, 1) },
  ]);
});

it('marks a peak that the fundamental leaves out', () => {
  const squeak = tone(1000, HALF_SECOND, { partials: [1], amplitude: 0.02 });
  const { partials } = momentOf(mix(tone(220, HALF_SECOND), squeak), 250);
  expect(partials.filter(({ isStray }) => isStray)).toMatchObject([{ pitchName: 'B5' }]);
});

it('names partials by the user’s A4 and spelling', () => {
  const { partials } = momentOf(tone(440, HALF_SECOND), 250, { a4Hz: 415, spelling: 'flats' });
  expect(partials[0]).toMatchObject({ pitchName: 'B♭4', cents: expect.closeTo(1.27, 1) });
});

it('hears a high note past a room’s rumble', () => {
  const rumble = noise(24_000, { rms: 0.08, pole: 0.99 });
  const note = mix(tone(2093, HALF_SECOND, { partials: [1] }), rumble);
  expect(momentOf(note, 250).fundamental.hz).toBeCloseTo(2093, 0);
});

describe('a stiff string', () => {
  const FORTY = Array.from({ length: 40 }, (_, index) => index + 1);
  const bass = (hz, partials) => tone(hz, HALF_SECOND, { partials, inharmonicity: 0.0004 });

  it('has its first partial for its fundamental, and is called stretched', () => {
    const { fundamental } = momentOf(tone(440, HALF_SECOND, { inharmonicity: 0.001 }), 250);
    expect(fundamental).toMatchObject({ hz: expect.closeTo(440, 1), kind: 'stretched' });
  });

  it('is numbered to its 40th partial, which lies above the 51st harmonic', () => {
    const { partials } = momentOf(
      bass(
        41.2,
        FORTY.map((n) => 1 / n),
      ),
      250,
    );
    expect(partials.map(({ harmonic }) => harmonic)).toEqual(FORTY);
  });

  it('is one note even without its first partial, as a piano’s A0 is', () => {
    const { fundamental } = momentOf(
      bass(
        27.5,
        FORTY.map((n) => (n === 1 ? 0 : 1 / n ** 1.5)),
      ),
      250,
    );
    expect(fundamental).toMatchObject({ hz: expect.closeTo(27.5, 1), kind: 'stretched' });
  });
});

it.each([
  ['a steady tone', {}],
  ['a vibrato', { vibrato: { hz: 6, cents: 30 } }],
])('does not call %s stretched', (_, shape) => {
  expect(momentOf(tone(440, HALF_SECOND, shape), 250).fundamental.kind).toBe('harmonic');
});

it('takes odd harmonics over a faint first one for a played note', () => {
  const hollow = tone(147, HALF_SECOND, { partials: [0.05, 0, 1, 0, 0.6, 0, 0.4, 0, 0.3] });
  expect(momentOf(hollow, 250).fundamental.kind).toBe('harmonic');
});

it('does not stretch a harmonic tone to reach a stray far above it', () => {
  const whine = tone(2750, HALF_SECOND, { partials: [1], amplitude: 0.03 });
  const flute = tone(220, HALF_SECOND, { partials: [1, 0.5, 0.3] });
  expect(momentOf(mix(flute, whine), 250).fundamental).toMatchObject({
    kind: 'harmonic',
    harmonics: [1, 2, 3, null],
  });
});

describe('a chord is not taken for a lower note', () => {
  function fundamentalOf(notesHz, inharmonicity) {
    const notes = notesHz.map((hz, seed) => tone(hz, HALF_SECOND, { inharmonicity, seed }));
    return momentOf(mix(...notes), 250).fundamental;
  }

  it.each([
    ['a piano’s C4 and A4', [261.63, 440], 0.0005],
    ['a guitar’s G3, B3 and E4', [196, 246.94, 329.63], 0.00005],
    ['a piano’s C3 and F♯3', [130.81, 185], 0.0005],
  ])('in %s', (_, notesHz, inharmonicity) => {
    expect(fundamentalOf(notesHz, inharmonicity)?.kind ?? 'none').toMatch(/none|unplayed/);
  });

  it('where a faint resonance lies under a fifth', () => {
    const body = tone(110, HALF_SECOND, { partials: [1], amplitude: 0.01 });
    const fifth = mix(body, tone(220, HALF_SECOND), tone(330, HALF_SECOND));
    expect(momentOf(fifth, 250).fundamental.kind).toBe('unplayed');
  });

  it('where a faint thump lies under a tritone, as the first partial of its 5 and 7', () => {
    const thump = tone(200, HALF_SECOND, { partials: [1], amplitude: 0.01 });
    const tritone = mix(thump, tone(1000, HALF_SECOND), tone(1400, HALF_SECOND));
    expect(momentOf(tritone, 250).fundamental.kind).toBe('unplayed');
  });

  it('where a just triad implies one', () => {
    expect(fundamentalOf([220, 275, 330], 0)).toMatchObject({
      hz: expect.closeTo(55, 1),
      kind: 'unplayed',
    });
  });
});

describe('a fit that chance would give', () => {
  it.each([
    ['white noise', noise(24_000, { rms: 0.1 })],
    ['duller noise', noise(24_000, { rms: 0.1, pole: 0.5 })],
  ])('is no fundamental of %s', (_, samples) => {
    expect(momentOf(samples, 250).fundamental).toBeNull();
  });

  it('is not rescued by one faint peak that happens to lie on it', () => {
    const sine = (hz, amplitude) => tone(hz, HALF_SECOND, { partials: [1], amplitude });
    const note = mix(sine(220, 0.25), sine(440, 0.25), sine(550, 0.01));
    expect(momentOf(note, 250).fundamental.hz).toBeCloseTo(220, 1);
  });

  it.each([[[4, 5, 6]], [[10, 12, 15]], [[7, 9, 11, 13]]])(
    'is not suspected in harmonics %j of a missing 55 Hz',
    (harmonics) => {
      const chord = mix(...harmonics.map((n) => tone(55 * n, HALF_SECOND, { partials: [1] })));
      expect(momentOf(chord, 250).fundamental.hz).toBeCloseTo(55, 1);
    },
  );

  it('is not suspected in a buzz whose strongest harmonics are high ones', () => {
    const buzz = tone(110, HALF_SECOND, { partials: Array(100).fill(1), amplitude: 0.01 });
    expect(momentOf(buzz, 250).fundamental.hz).toBeCloseTo(110, 1);
  });
});
