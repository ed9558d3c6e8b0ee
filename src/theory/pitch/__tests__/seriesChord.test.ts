import { seriesChord } from '../seriesChord';

describe('seriesChord', () => {
  it.each([
    [[4, 5, 6], 'just major triad'],
    [[3, 9, 15, 24], 'just major triad'],
    [[10, 12, 15], 'just minor triad'],
    [[6, 7, 9], 'septimal minor triad'],
    [[4, 5, 6, 7], 'harmonic seventh chord'],
    [[8, 10, 12, 15], 'just major seventh chord'],
    [[8, 14], 'harmonic seventh'],
    [[7, 9, 11, 13], null],
    [[5], null],
  ])('names partials %j %p', (numbers, name) => {
    expect(seriesChord(numbers, 'harmonic').name).toBe(name);
  });

  it('gives the steps between partials in lowest terms', () => {
    expect(seriesChord([8, 10, 12], 'harmonic').steps).toEqual(['5/4', '6/5']);
  });

  it('turns a major triad into a minor one in the subharmonic series', () => {
    expect(seriesChord([4, 5, 6], 'subharmonic')).toMatchObject({
      proportion: '1/(4:5:6)',
      name: 'just minor triad',
    });
  });
});
