import { A4_MIDI, midiToHz, ratioToCents } from './frequency';
import { spelledName, type PitchReference } from './names';
import { pitchClass, spellPitch, STEPS_PER_OCTAVE } from './spelledPitch';

export interface Temperament {
  id: string;
  name: string;
  /** From equal temperament, by semitone up from the root. */
  centsOffsets: number[];
  /** Its fifths do not close, so E♭ cannot stand in for D♯. */
  hasWolf?: boolean;
}

/** Everything that decides where a note is in tune. */
export interface Intonation extends PitchReference {
  temperament: Temperament;
  /** A pitch class. */
  root: number;
  /** Shifts every note so that A4 is the reference, whatever its offset. */
  holdA4: boolean;
}

export interface TemperedNote {
  midi: number;
  name: string;
  hz: number;
}

const FIFTH_SEMITONES = 7;

/** The offsets that follow from how many cents narrow each fifth is, going up from the root. */
export function offsetsFromFifths(narrowingsCents: number[]): number[] {
  const pureFifthExcess = ratioToCents(3 / 2) - FIFTH_SEMITONES * 100;
  const offsets = new Array<number>(12).fill(0);
  narrowingsCents.forEach((narrowing, fifth) => {
    const lower = pitchClass(fifth * FIFTH_SEMITONES);
    offsets[pitchClass(lower + FIFTH_SEMITONES)] = offsets[lower] + pureFifthExcess - narrowing;
  });
  return offsets;
}

export function temperedNote(midi: number, intonation: Intonation): TemperedNote {
  const { temperament, root, holdA4, a4Hz, spelling } = intonation;
  const offsetOf = (note: number): number => temperament.centsOffsets[pitchClass(note - root)];
  const alteration = temperament.hasWolf ? alterationInChain(midi, root) : undefined;
  return {
    midi,
    name: spelledName(spellPitch({ midi, cents: 0, alteration }, spelling)),
    hz: midiToHz(midi, a4Hz, offsetOf(midi) - (holdA4 ? offsetOf(A4_MIDI) : 0)),
  };
}

/** How many fifths span `semitones`, out of the twelve counts that start at `fewest`. */
function inFifths(semitones: number, fewest: number): number {
  return fewest + pitchClass(semitones * FIFTH_SEMITONES - fewest);
}

/** The chain starts three fifths below its root: on C it runs from E♭ to G♯. Roots run from D♭ to F♯. */
function alterationInChain(midi: number, root: number): number {
  const fifthsFromF = 1 + inFifths(root, -5) + inFifths(midi - root, -3);
  return Math.floor(fifthsFromF / STEPS_PER_OCTAVE);
}
