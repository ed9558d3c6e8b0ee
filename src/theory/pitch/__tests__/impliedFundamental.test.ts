import * as fc from 'fast-check';
import { fundamentalFromPeaks, impliedFundamentals } from '../impliedFundamental';

const SEEDED = { seed: 3, numRuns: 100 };

const centsApart = (a: number, b: number) => Math.abs(1200 * Math.log2(a / b));
const toPeaks = (pairs: number[][]) => pairs.map(([hz, magnitudeDb]) => ({ hz, magnitudeDb }));

/** Tries the sharp edge of every harmonic of every tone, highest first. */
function harmonicsByBruteForce(tonesHz: number[]) {
  const edgesHz = tonesHz.flatMap((hz) =>
    Array.from({ length: 100 }, (_, index) => (hz * 2 ** (10 / 1200)) / (index + 1)),
  );
  const fundamentalHz = edgesHz
    .filter((hz) => hz >= 20)
    .sort((a, b) => b - a)
    .find((f0) => tonesHz.every((hz) => centsApart(hz, Math.round(hz / f0) * f0) < 10 + 1e-7));
  return fundamentalHz && tonesHz.map((hz) => Math.round(hz / fundamentalHz));
}

describe('impliedFundamentals', () => {
  it.each([
    { tonesHz: [220, 440, 660], hz: 220, harmonics: [1, 2, 3] },
    { tonesHz: [400, 500, 600], hz: 100, harmonics: [4, 5, 6] },
    { tonesHz: [600, 400, 500], hz: 100, harmonics: [6, 4, 5] },
    { tonesHz: [261.63, 329.63, 392], hz: 65.5551, harmonics: [4, 5, 6] },
    { tonesHz: [440, 440], hz: 440, harmonics: [1, 1] },
    { tonesHz: [20, 20_000], hz: 20, harmonics: [1, 1000] },
  ])('hears $tonesHz as partials $harmonics of $hz Hz', ({ tonesHz, hz, harmonics }) => {
    expect(impliedFundamentals(tonesHz)[0]).toEqual({ hz: expect.closeTo(hz, 3), harmonics });
  });

  it('lists the next lower fundamentals after the first', () => {
    const foundHz = impliedFundamentals([440, 550, 660]).map(({ hz }) => hz);
    expect(foundHz).toEqual([110, 55, expect.closeTo(110 / 3, 9), 27.5, 22]);
  });

  it('takes the nearest harmonic where several lie within 10 cents of a tone', () => {
    const [{ hz, harmonics }] = impliedFundamentals([100, 201, 301.5, 19_000]);
    expect(harmonics[3]).toBe(Math.round(19_000 / hz));
  });

  it('finds none where it would lie below 20 Hz', () => {
    expect(impliedFundamentals([100, 106])).toEqual([]);
  });

  it('holds the fit for C4 E4 G4 C5 where E4 is 10 cents off, and no more', () => {
    const [{ hz }] = impliedFundamentals([261.6256, 329.6276, 391.9954, 523.2511]);
    expect(centsApart(329.6276, 5 * hz)).toBeCloseTo(10, 6);
  });

  it('holds a fit that falls just short of hearing at 20 Hz', () => {
    expect(impliedFundamentals([39.9, 59.9])).toEqual([{ hz: 20, harmonics: [2, 3] }]);
  });

  it('keeps every tone of any chord within 10 cents of its harmonic', () => {
    const tone = fc.integer({ min: 2000, max: 800_000 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(fc.array(tone, { minLength: 2, maxLength: 6 }), (tonesHz) => {
        const errors = impliedFundamentals(tonesHz).flatMap(({ hz, harmonics }) =>
          tonesHz.map((toneHz, index) => centsApart(toneHz, harmonics[index] * hz)),
        );
        expect(Math.max(0, ...errors)).toBeLessThan(10.000001);
      }),
      SEEDED,
    );
  });

  it('picks the same harmonic numbers as trying every candidate', () => {
    const tone = fc.integer({ min: 2000, max: 160_000 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(fc.array(tone, { minLength: 2, maxLength: 6 }), (tonesHz) => {
        expect(impliedFundamentals(tonesHz)[0]?.harmonics).toEqual(harmonicsByBruteForce(tonesHz));
      }),
      SEEDED,
    );
  });
});

describe('fundamentalFromPeaks', () => {
  it('reads a sawtooth as its own fundamental', () => {
    const harmonics = [1, 2, 3, 4, 5, 6, 7, 8];
    const peaks = toPeaks(harmonics.map((n) => [220 * n, -6 - 20 * Math.log10(n)]));
    expect(fundamentalFromPeaks(peaks)).toEqual({ hz: 220, harmonics });
  });

  it('leaves out a hum and a stray', () => {
    const peaksHz = [60, 195.98, 392.22, 587.73, 784.09, 980.25, 1176.06, 1501];
    const levelsDb = [-40, -6, -12, -15.5, -18, -20, -21.6, -38];
    const found = fundamentalFromPeaks(toPeaks(peaksHz.map((hz, index) => [hz, levelsDb[index]])));
    expect(found).toMatchObject({
      hz: expect.closeTo(196.01, 1),
      harmonics: [null, 1, 2, 3, 4, 5, 6, null],
    });
  });

  it('keeps a slightly flat partial that only the best fit explains', () => {
    const peaksHz = [110.1, 220.1, 330.2, 440.1, 549.5];
    const levelsDb = [-6, -12, -16, -18, -20];
    const found = fundamentalFromPeaks(toPeaks(peaksHz.map((hz, index) => [hz, levelsDb[index]])));
    expect(found).toMatchObject({ hz: expect.closeTo(110.03, 2), harmonics: [1, 2, 3, 4, 5] });
  });

  it('goes an octave down rather than leave out a loud peak', () => {
    const quiet = [400, 800, 1200, 1600].map((hz) => [hz, -20]);
    expect(fundamentalFromPeaks(toPeaks([...quiet, [600, -6]]))?.hz).toBe(200);
  });

  it('accepts exactly seven peaks in ten', () => {
    const partials = [1, 2, 3, 4, 5, 6, 7].map((n) => [400 * n, -6]);
    const strays = [600, 1000, 1400].map((hz) => [hz, -60]);
    expect(fundamentalFromPeaks(toPeaks([...partials, ...strays]))?.hz).toBe(400);
  });

  it('holds a fit that falls just short of hearing at 20 Hz', () => {
    expect(fundamentalFromPeaks(toPeaks([39.9, 59.9].map((hz) => [hz, -6])))?.hz).toBe(20);
  });

  it('finds none in silence', () => {
    expect(fundamentalFromPeaks([])).toBeNull();
  });

  it('finds none where it would lie below 20 Hz', () => {
    expect(fundamentalFromPeaks(toPeaks([100, 106].map((hz) => [hz, -6])))).toBeNull();
  });
});
