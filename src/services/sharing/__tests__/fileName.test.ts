import { fileName } from '../fileName';

it.each([
  ['Harmonic series of B♭1', 'Harmonic series of B♭1.scl'],
  ['Q&A <1> at 00:00.500', 'Q&A -1- at 00-00.500.scl'],
  ['../5/4 triad', '-.-5-4 triad.scl'],
])('names a file of “%s” %s', (title, name) => {
  expect(fileName(title, 'scl')).toBe(name);
});
