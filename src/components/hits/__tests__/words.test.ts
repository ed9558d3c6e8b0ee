import { bestFit } from '@/test/cues';
import { describeCatch, worstFigure } from '../words';

it('never rounds a missed hit into the tolerance', () => {
  // At 120.01 bar 2 starts at 47.996 frames.
  const fit = bestFit({ '01:00:02:02': '' }, { bpmRange: { min: 120.01, max: 120.01 } });
  expect(worstFigure(fit)).toBe('2.01');
});

describe('missed hits', () => {
  const fit = bestFit({ '01:00:01:05': 'Door', '01:00:02:00': 'Shot', '01:00:03:05': '' });

  it('are named', () => {
    expect(describeCatch(fit)).toBe('Misses “Door” and “Hit 3”');
  });

  it('are numbered where their names would not fit', () => {
    expect(describeCatch(fit, 12)).toBe('Misses hits 1 and 3');
  });

  it('are counted where their numbers would not fit', () => {
    expect(describeCatch(fit, 11)).toBe('Misses 2 hits');
  });
});
