import { compositePattern } from '@/src/theory/time/polyrhythm';
import { layOutStrip, spreadAttacks } from '../stripLayout';

const spread = (phases, width) => spreadAttacks(phases, width, 10).map(Math.round);

describe('spreadAttacks', () => {
  it('keeps to scale where there is room', () => {
    expect(spread([0, 0.25, 0.5], 200)).toEqual([0, 50, 100, 200]);
  });

  it('opens up a narrow gap at the expense of the wide ones', () => {
    expect(spread([0, 0.01, 0.5], 109)).toEqual([0, 10, 59, 109]);
  });

  it('outgrows the width when the attacks cannot fit', () => {
    expect(spread([0, 0.01, 0.02, 0.5], 25)).toEqual([0, 10, 20, 30, 40]);
  });
});

describe('layOutStrip', () => {
  const onPhone = (pulses) =>
    layOutStrip(compositePattern(pulses).attacks, pulses.length, 358, true);

  it('fits 4:5:6 on a phone without scrolling', () => {
    expect(onPhone([4, 5, 6]).overflow).toBe(0);
  });

  it('scrolls far enough to show the last of 166 attacks', () => {
    const { xs, columnWidth, overflow } = onPhone([27, 28, 29, 30, 31, 32]);
    expect(xs[165] + columnWidth / 2).toBeLessThan(358 + overflow);
  });
});
