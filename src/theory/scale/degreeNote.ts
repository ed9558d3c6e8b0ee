import { Fraction } from 'fraction.js';
import { primePowersOf } from '../pitch/factors';
import { centsBetween, type Frequency } from '../pitch/frequency';
import { noteFrom, type Notation, type SpelledNote } from '../pitch/spelledNote';
import type { SpelledPitch } from '../pitch/spelledPitch';
import { SAME_PITCH_CENTS, type Degree } from './scale';

export function degreeNote(root: Frequency, degree: Degree, notation: Notation): SpelledNote {
  const factors = degree.form === 'ratio' ? primePowersOf(new Fraction(degree.text)) : null;
  return noteFrom(root, { cents: degree.cents, factors }, notation);
}

/** The semitone nearest a degree's repeat at `hz`. Octaves away, it is spelled as the degree is. */
export function spellRepeat(
  root: Frequency,
  degree: Degree,
  hz: number,
  notation: Notation,
): SpelledPitch {
  const note = degreeNote(root, degree, notation);
  const centsAway = centsBetween(note.hz, hz);
  const octaves = Math.round(centsAway / 1200);
  return Math.abs(centsAway - 1200 * octaves) < SAME_PITCH_CENTS
    ? { ...note.nearest, octave: note.nearest.octave + octaves }
    : noteFrom(root, { cents: degree.cents + centsAway, factors: null }, notation).nearest;
}
