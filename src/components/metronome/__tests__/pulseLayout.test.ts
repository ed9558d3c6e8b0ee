import * as fc from 'fast-check';
import { layOutPulses } from '../pulseLayout';

const PHONE = { width: 366, groupGap: 8 };

const runLengths = ({ rows }) => rows.map((runs) => runs.map(({ pulses }) => pulses.length));

describe('layOutPulses', () => {
  it('fits 7/8 on one row of a phone', () => {
    expect(runLengths(layOutPulses([2, 2, 3], PHONE))).toEqual([[2, 2, 3]]);
  });

  it('breaks rows between groups', () => {
    expect(runLengths(layOutPulses([5, 7, 3], PHONE))).toEqual([[5], [7], [3]]);
  });

  it('cuts a group that is too long into even rows', () => {
    expect(runLengths(layOutPulses([18], PHONE))).toEqual([[6], [6], [6]]);
  });

  it('keeps every pulse 44 points wide and inside the window', () => {
    const groups = fc.array(fc.integer({ min: 1, max: 16 }), { minLength: 1, maxLength: 8 });
    const fits = fc.property(groups, fc.integer({ min: 296, max: 960 }), (meterGroups, width) => {
      const layout = layOutPulses(meterGroups, { width, groupGap: 8 });
      const rowWidths = runLengths(layout).map((lengths) =>
        lengths.reduce((sum, length) => sum + length * layout.pulseWidth + 8, -8),
      );
      expect(layout.pulseWidth).toBeGreaterThanOrEqual(44);
      expect(Math.max(...rowWidths)).toBeLessThanOrEqual(width);
    });
    fc.assert(fits, { seed: 1 });
  });
});
