import type { Spelling } from './names';
import { spellPitch, stepOf, STEPS_PER_OCTAVE } from './spelledPitch';
import { integersFrom, type Range } from '../range';

/** A note on a grand staff. A step is one line or space: middle C is 0, and D above it is 1. */
export interface WrittenNote {
  step: number;
  accidental: 'sharp' | 'flat' | 'natural' | null;
  /** By how many octaves it sounds above where it is written. */
  ottava: number;
}

const MAX_OTTAVA = 3;

/** From the bass staff's bottom line to the treble staff's top line. */
export const STAFF_STEPS: Range = { min: -10, max: 10 };
/** As far as four ledger lines reach, either way. */
const LAST_READABLE_STEP = STAFF_STEPS.max + 9;

function writeNote(midi: number, spelling: Spelling): WrittenNote {
  const pitch = spellPitch({ midi, cents: 0 }, spelling);
  const sounding = stepOf(pitch);
  const stepsTooFar = Math.abs(sounding) - LAST_READABLE_STEP;
  const ottava =
    stepsTooFar > 0
      ? Math.sign(sounding) * Math.min(MAX_OTTAVA, Math.ceil(stepsTooFar / STEPS_PER_OCTAVE))
      : 0;
  const alteration = spelling === 'sharps' ? 'sharp' : 'flat';
  return {
    step: sounding - ottava * STEPS_PER_OCTAVE,
    accidental: pitch.alteration ? alteration : null,
    ottava,
  };
}

/** Notes in a row. One gets a natural if the last note on its line or space was altered. */
export function writeNotes(midis: number[], spelling: Spelling): WrittenNote[] {
  const alteredSteps = new Set<number>();
  return midis.map((midi) => {
    const note = writeNote(midi, spelling);
    if (note.accidental) {
      alteredSteps.add(note.step);
      return note;
    }
    const wasAltered = alteredSteps.delete(note.step);
    return wasAltered ? { ...note, accidental: 'natural' } : note;
  });
}

/** The steps of the ledger lines that a note needs. */
export function ledgerSteps(step: number): number[] {
  if (step === 0) return [0];
  const count = Math.floor((Math.abs(step) - STAFF_STEPS.max) / 2);
  return integersFrom(1, count).map((line) => Math.sign(step) * (STAFF_STEPS.max + 2 * line));
}
