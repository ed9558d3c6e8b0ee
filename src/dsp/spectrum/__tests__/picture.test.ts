import { columnAt, firstPicture, lastPicture, pictureSource } from '@/test/pictures';
import { join, tone } from '@/test/signals';
import { createColumnMaker } from '../column';
import { createPainter, gridFor, shownMs } from '../picture';

const RATE = 48_000;
const SECOND = { sampleRate: RATE, length: RATE };
const SINE = { partials: [1], amplitude: 1 };

/** Rows are 10 cents apart, from 20 Hz. Several in a row can be equally bright. */
function brightestHz(levels) {
  const top = Math.max(...levels);
  const row = (levels.indexOf(top) + levels.lastIndexOf(top) + 1) / 2;
  return 20 * 2 ** (row / 120);
}

/** Half an hour of silence that counts the windows read from it. */
function countingPainter() {
  const silence = [new Float32Array(4096)];
  let reads = 0;
  function read() {
    reads += 1;
    return silence;
  }
  const source = pictureSource(silence, RATE);
  const paint = createPainter({ ...source, samples: { ...source.samples, read } });
  return (min, max, take = lastPicture) => {
    reads = 0;
    take(paint(gridFor({ min, max }, 320, RATE)));
    return reads;
  };
}

describe('a column', () => {
  it.each([110, 1000, 7040])('is brightest within a bin or a row of a sine at %i Hz', (hz) => {
    const levels = createColumnMaker(RATE, 0)([tone(hz, { ...SECOND, length: 4096 }, SINE)]);
    expect(Math.abs(brightestHz(levels) - hz)).toBeLessThan(Math.max(RATE / 4096, 0.006 * hz));
  });

  it('is as bright with one channel inverted as in mono', () => {
    const left = tone(1000, { ...SECOND, length: 4096 });
    const makeColumn = createColumnMaker(RATE, 0);
    expect(makeColumn([left, left.map((sample) => -sample)])).toEqual(makeColumn([left]));
  });

  it.each([12, -85])('is 20 levels down for a sine 10 dB under a brightest of %i dB', (db) => {
    const sine = tone(
      750,
      { ...SECOND, length: 4096 },
      { ...SINE, amplitude: 10 ** ((db - 10) / 20) },
    );
    expect(Math.max(...createColumnMaker(RATE, db)([sine]))).toBeCloseTo(235, -1);
  });

  it('is black in silence', () => {
    expect(Math.max(...createColumnMaker(RATE, 0)([new Float32Array(4096)]))).toBe(0);
  });
});

describe('a picture', () => {
  const twoNotes = pictureSource([join(tone(1000, SECOND, SINE), tone(2000, SECOND, SINE))], RATE);

  it('shows each note at its own time', () => {
    const picture = lastPicture(
      createPainter(twoNotes)(gridFor({ min: 700, max: 1900 }, 60, RATE)),
    );
    expect(brightestHz(columnAt(picture, 975))).toBeCloseTo(1000, -2);
    expect(brightestHz(columnAt(picture, 1025))).toBeCloseTo(2000, -2);
  });

  it('keeps the detail that it had while a closer view is computed', () => {
    const paint = createPainter(twoNotes);
    lastPicture(paint(gridFor({ min: 0, max: 2000 }, 60, RATE)));
    const coarse = firstPicture(paint(gridFor({ min: 700, max: 1300 }, 60, RATE)));
    expect(brightestHz(columnAt(coarse, 950))).toBeCloseTo(1000, -2);
    expect(brightestHz(columnAt(coarse, 1050))).toBeCloseTo(2000, -2);
  });

  it.each([30_000, 1_800_000])('of %i ms costs about one window for each point of width', (ms) => {
    expect(countingPainter()(0, ms) / 320).toBeCloseTo(1, 1);
  });

  it('shows first after less than a sixteenth of its windows', () => {
    expect(countingPainter()(0, 1_800_000, firstPicture)).toBeLessThan(320 / 16);
  });

  it('computes only what a pan brings into view', () => {
    const readsFor = countingPainter();
    readsFor(0, 100_000);
    expect(readsFor(10_000, 110_000) / 320).toBeCloseTo(0.1, 1);
  });

  it('forgets the views longest past, and keeps the recent ones', () => {
    const readsFor = countingPainter();
    const readsForMinute = (minute) => readsFor(minute * 60_000, (minute + 1) * 60_000);
    for (let minute = 0; minute < 15; minute += 1) readsForMinute(minute);
    expect(readsForMinute(10)).toBe(0);
    expect(readsForMinute(0)).toBeGreaterThan(300);
  });
});

describe('notes of 100 ms, zoomed out to a second a column', () => {
  const STARTS_MS = [1300, 4750, 8100, 12_600, 17_250];
  const samples = new Float32Array(20 * RATE);
  const note = tone(1000, { ...SECOND, length: RATE / 10 }, SINE);
  STARTS_MS.forEach((ms) => samples.set(note, (ms * RATE) / 1000));
  const source = pictureSource([samples], RATE);
  const grid = gridFor({ min: 0, max: 20_000 }, 20, RATE);

  it('are all drawn', () => {
    const picture = lastPicture(createPainter(source)(grid));
    expect(STARTS_MS.filter((ms) => Math.max(...columnAt(picture, ms)) > 245)).toEqual(STARTS_MS);
  });

  it('are what a tap on their column means', () => {
    expect(Math.abs(shownMs(source, grid, 5200) - 4800)).toBeLessThan(50);
  });
});
