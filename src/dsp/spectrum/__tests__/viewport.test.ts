import { colorRangeDb, peaksOf } from '../overview';
import { pitchTicks, timeTicks } from '../ticks';
import { centered, panned, zoomed } from '../viewport';

const LIMITS = { min: 0, max: 1000, minSpan: 10 };
const VIEW = { min: 200, max: 600 };

describe('the view', () => {
  it('keeps what is under the fingers in place as it zooms', () => {
    expect(zoomed(VIEW, 2, 0.25, LIMITS)).toEqual({ min: 250, max: 450 });
  });

  it('zooms out no further than the whole file', () => {
    expect(zoomed(VIEW, 0.01, 0.9, LIMITS)).toEqual({ min: 0, max: 1000 });
  });

  it('zooms in no further than its shortest span', () => {
    expect(zoomed(VIEW, 1e6, 0.5, LIMITS)).toEqual({ min: 395, max: 405 });
  });

  it('stops panning at the end, at the same zoom', () => {
    expect(panned(VIEW, 5, LIMITS)).toEqual({ min: 600, max: 1000 });
  });

  it('centers on a moment', () => {
    expect(centered(VIEW, 700, LIMITS)).toEqual({ min: 500, max: 900 });
  });
});

describe('the axes', () => {
  function labelsInView(min, max, width) {
    const ticks = timeTicks({ min, max }, width);
    return ticks.filter(({ timeMs }) => timeMs >= min && timeMs <= max).map(({ label }) => label);
  }

  it('label half an hour in round minutes', () => {
    expect(labelsInView(0, 1_800_000, 270)).toEqual(['0:00', '10:00', '20:00', '30:00']);
  });

  it('label a close view with just enough decimals', () => {
    expect(labelsInView(754_000, 754_250, 270)).toEqual(['12:34.0', '12:34.1', '12:34.2']);
  });

  it.each([
    [30, ['C4']],
    [70, ['C4', 'G4']],
    [300, ['C4', 'D4', 'E4', 'F4', 'G4', 'A4', 'B4']],
  ])('name as many notes as fit an octave %i points tall', (height, names) => {
    const ticks = pitchTicks({ min: 445, max: 565 }, height, 440);
    expect(ticks.map(({ name }) => name).filter((name) => name.endsWith('4'))).toEqual(names);
  });
});

describe('the overview', () => {
  it('keeps the peak of each stretch, whatever its sign', () => {
    expect(peaksOf(Float32Array.of(0.25, -0.5, 0, 0.125, 0.75), 2)).toEqual([0.5, 0.125, 0.75]);
  });

  it('ends the color scale at the file’s peak', () => {
    expect(colorRangeDb(Float32Array.of(0.01, 0.1)).max).toBe(-20);
  });

  it('gives silence a finite color scale', () => {
    expect(colorRangeDb(new Float32Array(4))).toEqual({ min: -116, max: -50 });
  });
});
