import { lowestTerms, type SmallFraction } from '../exact';
import type { StaffPlace } from '../pitch/staff';
import type { Meter } from '../time/meter';
import { inQuarters, smallNoteBeats, type NoteValue } from '../time/noteValue';
import type { Pivot } from '../time/pivot';
import type { Note, TupletShape } from '../time/rhythm/tree';

/** What `writeMusicXml` writes. It works out the durations, brackets and beams. */
export interface Score {
  title: string;
  parts: Part[];
}

export interface Part {
  name: string;
  /** The General MIDI drum that plays a part without pitches. */
  drumKey?: number;
  hidesMeter?: boolean;
  measures: Measure[];
}

export interface Measure {
  meter: Meter;
  /** They stand over its start. */
  directions: Direction[];
  /** From the top down. */
  staves: Staff[];
}

export interface Staff {
  clef: 'treble' | 'bass' | 'percussion';
  /** By how many octaves the clef is raised. */
  ottava?: number;
  /** They fill the measure. With none, it has a whole-bar rest. */
  notes: ScoreNote[];
}

/** A note, a chord or a rest. */
export interface ScoreNote extends Note {
  /** Outermost first. Notes under one bracket share the same object. */
  inside: TupletShape[];
  /** From the lowest up. A drum's note has none. */
  pitches?: StaffPlace[];
  /** Lines of text under it. */
  lyrics?: string[];
}

export type Direction =
  | { kind: 'rehearsal' | 'words'; text: string }
  | { kind: 'equation'; pivot: Pivot }
  | { kind: 'tempo'; quartersPerMinute: number; mark?: MetronomeMark };

export interface MetronomeMark {
  unit: NoteValue;
  bpm: number;
}

/** General MIDI's high wood block. */
export const WOOD_BLOCK = 76;

export function steadyTempo({ unit, bpm }: MetronomeMark): Direction {
  return { kind: 'tempo', quartersPerMinute: inQuarters(bpm, unit), mark: { unit, bpm } };
}

/** What all its tuplets come to. @example 15:8 for 5:4 inside 3:2 */
export function overallTuplet({ inside }: ScoreNote): Pick<TupletShape, 'n' | 'm'> {
  return inside.reduce((all, { n, m }) => ({ n: all.n * n, m: all.m * m }), { n: 1, m: 1 });
}

export function lengthInQuarters(note: ScoreNote): SmallFraction {
  const { numerator, denominator } = smallNoteBeats(note);
  const { n, m } = overallTuplet(note);
  return lowestTerms(numerator * m, denominator * n);
}
