import { Fraction } from 'fraction.js';
import { primePowersOf } from '../pitch/factors';
import type { Frequency } from '../pitch/frequency';
import { noteFrom, type Notation, type SpelledNote } from '../pitch/spelledNote';
import type { Degree } from './scale';

export function degreeNote(root: Frequency, degree: Degree, notation: Notation): SpelledNote {
  const factors = degree.form === 'ratio' ? primePowersOf(new Fraction(degree.text)) : null;
  return noteFrom(root, { cents: degree.cents, factors }, notation);
}
