import { formatSigned } from '../format';
import { formatHz, isAudible } from '../pitch/frequency';
import type { Accidentals, Notation, SpelledNote } from '../pitch/spelledNote';
import { midiOf, stepOf, type SpelledPitch } from '../pitch/spelledPitch';
import { placeInChord } from '../pitch/staff';
import { clamp, MIDI_RANGE, type Range } from '../range';
import type { Meter } from '../time/meter';
import type { Measure, Score, Staff } from './score';

export interface LabeledNote extends SpelledNote {
  /** What the note is, such as a partial's number. */
  labels: string[];
}

interface Pitches {
  /** The notes that sound together. */
  chord: LabeledNote[];
  /** The notes that follow the chord, one by one. */
  row: LabeledNote[];
}

const ONE_WHOLE_NOTE: Meter = { meterGroups: [4], denominator: 4 };
/** A clef carries an 8 or a 15. */
const CLEF_OCTAVES: Range = { min: -2, max: 2 };
/** MuseScore would put a tenth line before the second. */
const MOST_LYRICS = 9;

/** An arrow has no fixed size, and MusicXML has no signs for commas. */
const LEGENDS: Record<Accidentals, string> = {
  semitone: 'Cents count from the written note.',
  quarter: 'Cents count from the written note.',
  sixth: 'An arrow is a sixth tone. Cents count from the written note.',
  eighth: 'An arrow is an eighth tone. Cents count from the written note.',
  just: 'Ratios are to the fundamental. Cents count from the tempered note.',
};

/** Notation programs end at G9. A higher note is written an octave down, with 1,200 cents more. */
function writable(pitch: SpelledPitch): SpelledPitch {
  if (midiOf(pitch) <= MIDI_RANGE.max) return pitch;
  return { ...pitch, octave: pitch.octave - 1, cents: pitch.cents + 1200 };
}

function centsText({ written }: LabeledNote): string {
  return `${formatSigned(written.cents, 1)}¢`;
}

/** A chord's notes are listed from the top down. In a large chord, several share a line. */
function lyricsOf(notes: LabeledNote[]): string[] {
  if (notes.length === 1) return [centsText(notes[0]), ...notes[0].labels];

  const texts = notes.map((note) => [...note.labels, centsText(note)].join(': ')).reverse();
  const perLine = Math.ceil(texts.length / MOST_LYRICS);
  const lines: string[] = [];
  while (texts.length > 0) lines.push(texts.splice(0, perLine).join(', '));
  return lines;
}

function staffOf(clef: Staff['clef'], notes: LabeledNote[]): Staff {
  if (notes.length === 0) return { clef, ottava: 0, notes: [] };
  const pitches = placeInChord(notes.map(({ written }) => written));
  return {
    clef,
    ottava: clamp(pitches[0].ottava, CLEF_OCTAVES),
    notes: [{ division: 1, inside: [], pitches, lyrics: lyricsOf(notes) }],
  };
}

function measureOf(chord: LabeledNote[]): Measure {
  const notes = chord
    .map((note) => ({ ...note, written: writable(note.written) }))
    .sort((a, b) => stepOf(a.written) - stepOf(b.written) || a.hz - b.hz);
  const treble = notes.filter(({ written }) => stepOf(written) >= 0);
  const bass = notes.filter(({ written }) => stepOf(written) < 0);
  return {
    meter: ONE_WHOLE_NOTE,
    directions: [],
    staves: [staffOf('treble', treble), staffOf('bass', bass)],
  };
}

/** The audible notes, on a grand staff. Each has a bar to itself, so that no sign carries over. */
export function pitchScore(title: string, { chord, row }: Pitches, notation: Notation): Score {
  const [first = [], ...others] = [chord, ...row.map((note) => [note])]
    .map((notes) => notes.filter(({ hz }) => isAudible(hz)))
    .filter((notes) => notes.length > 0);
  const legend = `A4 = ${formatHz(notation.a4Hz)} Hz. ${LEGENDS[notation.accidentals]}`;
  const measures: Measure[] = [
    { ...measureOf(first), directions: [{ kind: 'words', text: legend }] },
    ...others.map(measureOf),
  ];
  return { title, parts: [{ name: '', hidesMeter: true, measures }] };
}
