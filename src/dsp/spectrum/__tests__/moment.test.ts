import { join, mix, noise, tone } from '@/test/signals';
import { fromChannels } from '../../files/monoAudio';
import { readMoment } from '../moment';

const HALF_SECOND = { sampleRate: 48_000, length: 24_000 };
const REFERENCE = { a4Hz: 440, spelling: 'sharps' };

function momentOf(samples, timeMs, reference = REFERENCE) {
  return readMoment(fromChannels([samples], 48_000), timeMs, reference);
}

it('reads the note that sounds at the given time', () => {
  const phrase = join(tone(220, HALF_SECOND), tone(330, HALF_SECOND));
  expect(momentOf(phrase, 440).fundamentalHz).toBeCloseTo(220, 1);
  expect(momentOf(phrase, 560).fundamentalHz).toBeCloseTo(330, 1);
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

it('gives the sounding note of a string too stiff to fit its own series', () => {
  const pianoLike = tone(440, HALF_SECOND, { inharmonicity: 0.001 });
  expect(Math.abs(momentOf(pianoLike, 250).soundingHz - 440)).toBeLessThan(3);
});

it('gives no second note where the fundamental is the one that sounds', () => {
  expect(momentOf(tone(440, HALF_SECOND), 250).soundingHz).toBeNull();
});

describe('a fit that chance would give', () => {
  it.each([
    ['white noise', noise(24_000, { rms: 0.1 })],
    ['duller noise', noise(24_000, { rms: 0.1, pole: 0.5 })],
    ['a piano’s stretched A4', tone(440, HALF_SECOND, { inharmonicity: 0.001 })],
  ])('is no fundamental of %s', (_, samples) => {
    expect(momentOf(samples, 250).fundamentalHz).toBeNull();
  });

  it('is not rescued by one faint peak that happens to lie on it', () => {
    const sine = (hz, amplitude) => tone(hz, HALF_SECOND, { partials: [1], amplitude });
    const note = mix(sine(220, 0.25), sine(440, 0.25), sine(550, 0.01));
    expect(momentOf(note, 250).fundamentalHz).toBeNull();
  });

  it.each([[[4, 5, 6]], [[10, 12, 15]], [[7, 9, 11, 13]]])(
    'is not suspected in harmonics %j of a missing 55 Hz',
    (harmonics) => {
      const chord = mix(...harmonics.map((n) => tone(55 * n, HALF_SECOND, { partials: [1] })));
      expect(momentOf(chord, 250).fundamentalHz).toBeCloseTo(55, 1);
    },
  );

  it('is not suspected in a buzz whose strongest harmonics are high ones', () => {
    const buzz = tone(110, HALF_SECOND, { partials: Array(100).fill(1), amplitude: 0.01 });
    expect(momentOf(buzz, 250).fundamentalHz).toBeCloseTo(110, 1);
  });
});
