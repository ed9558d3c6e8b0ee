import { integersFrom, type Range } from '../range';
import { isNatural } from './accidental';
import { stepOf, STEPS_PER_OCTAVE, type SpelledPitch } from './spelledPitch';

/** Where a pitch stands on a grand staff. */
export interface StaffPlace {
  pitch: SpelledPitch;
  step: number;
  /** By how many octaves it sounds above where it is written. */
  ottava: number;
  showsSign: boolean;
}

const MAX_OTTAVA = 3;

/** From the bass staff's bottom line to the treble staff's top line. */
export const STAFF_STEPS: Range = { min: -10, max: 10 };
/** As far as four ledger lines reach, either way. */
const LAST_READABLE_STEP = STAFF_STEPS.max + 9;

function ottavaFor(step: number): number {
  const octaves = Math.ceil((Math.abs(step) - LAST_READABLE_STEP) / STEPS_PER_OCTAVE);
  return octaves > 0 ? Math.sign(step) * Math.min(MAX_OTTAVA, octaves) : 0;
}

/** Notes in a row. One gets a natural if the last note on its line or space was altered. */
export function placeInRow(pitches: SpelledPitch[]): StaffPlace[] {
  const alteredSteps = new Set<number>();
  return pitches.map((pitch) => {
    const ottava = ottavaFor(stepOf(pitch));
    const step = stepOf(pitch) - ottava * STEPS_PER_OCTAVE;
    const followsAltered = alteredSteps.delete(step);
    if (!isNatural(pitch)) alteredSteps.add(step);
    return { pitch, step, ottava, showsSign: followsAltered || !isNatural(pitch) };
  });
}

/** One sign moves all of a chord's notes on a staff, and must leave them on its side of middle C. */
function sharedOttava(steps: number[]): number {
  const distances = steps.map(Math.abs);
  const spareOctaves = Math.floor((Math.min(...distances) - 1) / STEPS_PER_OCTAVE);
  const octaves = Math.min(ottavaFor(Math.max(0, ...distances)), spareOctaves);
  return octaves > 0 ? Math.sign(steps[0]) * octaves : 0;
}

/** Notes at once. One gets a natural if another of its letter is altered, in any octave. */
export function placeInChord(pitches: SpelledPitch[]): StaffPlace[] {
  const steps = pitches.map(stepOf);
  const altered = new Set(pitches.filter((pitch) => !isNatural(pitch)).map(({ letter }) => letter));
  const trebleOttava = sharedOttava(steps.filter((step) => step >= 0));
  const bassOttava = sharedOttava(steps.filter((step) => step < 0));
  return steps.map((step, index) => {
    const ottava = step >= 0 ? trebleOttava : bassOttava;
    return {
      pitch: pitches[index],
      step: step - ottava * STEPS_PER_OCTAVE,
      ottava,
      showsSign: altered.has(pitches[index].letter),
    };
  });
}

/** The steps of the ledger lines that a note needs. */
export function ledgerSteps(step: number): number[] {
  if (step === 0) return [0];
  const count = Math.floor((Math.abs(step) - STAFF_STEPS.max) / 2);
  return integersFrom(1, count).map((line) => Math.sign(step) * (STAFF_STEPS.max + 2 * line));
}
