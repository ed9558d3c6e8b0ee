import { integersFrom } from '../../range';
import { harmonicSeries, isInFamily } from '../harmonicSeries';
import { spelledName } from '../names';

const NOTATION = { a4Hz: 440, spelling: 'sharps', accidentals: 'semitone' };

describe('harmonicSeries', () => {
  it.each([
    ['harmonic', 1, 110, 110, 'A2', 0],
    ['harmonic', 3, 110, 330, 'E4', 1.955],
    ['harmonic', 5, 110, 550, 'C♯5', -13.6863],
    ['harmonic', 7, 110, 770, 'G5', -31.1741],
    ['harmonic', 11, 110, 1210, 'D♯6', -48.6821],
    ['harmonic', 13, 110, 1430, 'F6', 40.5277],
    ['harmonic', 28, 440, 12_320, 'G9', -31.1741],
    ['harmonic', 46, 440, 20_240, 'D♯10', 28.2743],
    ['subharmonic', 3, 880, 293.3333, 'D4', -1.955],
    ['subharmonic', 5, 880, 176, 'F3', 13.6863],
    ['subharmonic', 7, 880, 125.7143, 'B2', 31.1741],
    ['subharmonic', 45, 880, 19.5556, 'E♭0', 9.7763],
  ] as const)(
    'puts %s %d of %d Hz at %d Hz, %s %d¢',
    (mode, number, fundamentalHz, hz, name, cents) => {
      const partial = harmonicSeries(fundamentalHz, mode, 64, NOTATION)[number - 1];
      expect(partial.hz).toBeCloseTo(hz, 3);
      expect(spelledName(partial.nearest)).toBe(name);
      expect(partial.nearest.cents).toBeCloseTo(cents, 3);
    },
  );

  it('measures pitches from the given A4', () => {
    const [{ nearest }] = harmonicSeries(415, 'harmonic', 1, { ...NOTATION, a4Hz: 415 });
    expect(nearest).toMatchObject({ letter: 'A', alteration: 0, octave: 4, cents: 0 });
  });

  it.each([
    ['harmonic', 34, ['B♭3', 'D4', 'F4', 'A♭4']],
    ['subharmonic', 82, ['B♭3', 'G♭3', 'E♭3', 'C3']],
  ])('spells %ss 4 to 7 from a typed B♭', (mode, midi, names) => {
    const series = harmonicSeries({ midi, cents: 0, alteration: -1 }, mode, 7, NOTATION);
    expect(series.slice(3).map(({ written }) => spelledName(written))).toEqual(names);
  });
});

describe('isInFamily', () => {
  it.each([
    ['none', []],
    ['octaves', [1, 2, 4, 8, 16]],
    ['fifths', [3, 6, 12]],
    ['triad', [1, 2, 3, 4, 5, 6, 8, 10, 12, 16]],
    ['seventh', [1, 2, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16]],
  ] as const)('picks for %s the partials %j', (family, numbers) => {
    expect(integersFrom(1, 16).filter((number) => isInFamily(number, family))).toEqual(numbers);
  });
});
