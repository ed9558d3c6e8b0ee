import { integersFrom } from '../../range';
import { harmonicSeries, isInFamily } from '../harmonicSeries';
import { pitchName } from '../names';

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
    ['subharmonic', 45, 880, 19.5556, 'D♯0', 9.7763],
  ] as const)(
    'puts %s %d of %d Hz at %d Hz, %s %d¢',
    (mode, number, fundamentalHz, hz, name, cents) => {
      const partial = harmonicSeries(fundamentalHz, mode, 64, 440)[number - 1];
      expect(partial.hz).toBeCloseTo(hz, 3);
      expect(pitchName(partial.midi, 'sharps')).toBe(name);
      expect(partial.cents).toBeCloseTo(cents, 3);
    },
  );

  it('measures pitches from the given A4', () => {
    expect(harmonicSeries(415, 'harmonic', 1, 415)).toEqual([
      { number: 1, hz: 415, midi: 69, cents: 0 },
    ]);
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
