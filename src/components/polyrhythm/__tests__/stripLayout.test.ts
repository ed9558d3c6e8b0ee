import { spreadAttacks } from '../stripLayout';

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
