import { Fraction } from 'fraction.js';
import { beatsAgainstTempered, temperedNeighbors } from '../tempered';

it.each([
  ['3/2', 220, 0.7449, 2],
  ['5/4', 261.63, 10.3826, 4],
  ['9/8', 440, 8.9336, 8],
])(
  'finds that %s on %f Hz, tempered, beats at %f Hz on partial %i',
  (ratio, rootHz, beatHz, partial) => {
    const beats = beatsAgainstTempered(rootHz, new Fraction(ratio));
    expect(beats.beatHz).toBeCloseTo(beatHz, 3);
    expect(beats.tempered.partial).toBe(partial);
  },
);

it('finds no beats where no low partials coincide', () => {
  expect(beatsAgainstTempered(220, new Fraction('16/15'))).toBeNull();
});

it('puts 386 cents between the minor and the major third', () => {
  expect(temperedNeighbors(386)).toEqual([
    { name: 'minor third', cents: 300, deviationCents: 86 },
    { name: 'major third', cents: 400, deviationCents: -14 },
  ]);
});

it.each([
  [700, ['perfect fifth', 'minor sixth']],
  [-50, ['minor second down', 'unison']],
  [3650, ['3 octaves', '3 octaves + minor second']],
])('names the neighbors of %i cents', (cents, names) => {
  expect(temperedNeighbors(cents).map(({ name }) => name)).toEqual(names);
});
