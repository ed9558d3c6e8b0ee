import { Fraction } from 'fraction.js';
import { parseSteps } from '../parse/steps';
import type { Temperament } from '../pitch/temperament';
import { integersFrom } from '../range';
import { centsDegree, ratioDegree, type Degree } from './scale';

const OCTAVE = ratioDegree('2', '1');

/** In steps where the period is a ratio that they can name, and otherwise in cents. */
export function equalDivision(count: number, period: Degree): Degree[] {
  const division = period.text === OCTAVE.text ? `\\${count}` : `\\${count}<${period.text}>`;
  const inner = integersFrom(1, count - 1).map((steps): Degree => {
    const written = parseSteps(steps + division);
    return written.ok
      ? { form: 'steps', ...written.value }
      : centsDegree((period.cents * steps) / count);
  });
  return [...inner, period];
}

/** The first harmonic is the root. @example chordDegrees([4, 5, 7, 8]) // 5/4, 7/4, 2/1 */
export function chordDegrees([root, ...harmonics]: number[]): Degree[] {
  return harmonics.map((harmonic) => {
    const { n, d } = new Fraction(harmonic, root);
    return ratioDegree(String(n), String(d));
  });
}

export function harmonicRun(first: number, last: number): Degree[] {
  return chordDegrees(integersFrom(first, last));
}

export function temperamentDegrees({ centsOffsets }: Temperament): Degree[] {
  const inner = integersFrom(1, 11).map((step) => centsDegree(100 * step + centsOffsets[step]));
  return [...inner, OCTAVE];
}
