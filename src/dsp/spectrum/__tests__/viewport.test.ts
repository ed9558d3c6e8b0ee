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
