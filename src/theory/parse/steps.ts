import { ratioToCents } from '../pitch/frequency';
import { accept, refuse, type Parsed } from './parsed';

/** Steps, the division, and perhaps a ratio that is divided in place of the octave. */
const STEPS = /^([-+]?\d{1,6}) ?\\ ?([1-9]\d{0,5})(?: ?<([1-9]\d{0,5})(?:\/([1-9]\d{0,5}))?>)?$/;

export function isInSteps(text: string): boolean {
  return text.includes('\\');
}

/**
 * Reads steps of an equal division, from tidied text. 18\31 is 18 steps of 31 to the octave, and
 * 7\13<3/1> is 7 steps of 13 to the twelfth.
 */
export function parseSteps(text: string): Parsed<{ text: string; cents: number }> {
  const match = STEPS.exec(text);
  if (!match) return refuse('Write steps as 18\\31, or as 7\\13<3/1> to divide another ratio.');
  const [, steps, division, numerator = '2', denominator = '1'] = match;
  const periodCents = ratioToCents(Number(numerator) / Number(denominator));
  const cents = (periodCents * Number(steps)) / Number(division);
  return accept({ text: text.replace(/ /g, ''), cents });
}
