import { colorRangeDb, peaksOf } from '../overview';

describe('the overview', () => {
  it('keeps the peak of each stretch, whatever its sign', () => {
    expect(peaksOf(Float32Array.of(0.25, -0.5, 0, 0.125, 0.75), 2)).toEqual([0.5, 0.125, 0.75]);
  });

  it('ends the color scale at the file’s peak', () => {
    expect(colorRangeDb(Float32Array.of(0.01, 0.1), -90).max).toBe(-20);
  });

  it('gives silence a finite color scale', () => {
    expect(colorRangeDb(new Float32Array(4), -90)).toEqual({ min: -116, max: -50 });
  });
});
