import type { Fraction } from 'fraction.js';
import { exactFraction } from '../exact';
import { noteBeats, type NoteValue } from './noteValue';
import { formatMoment, type RateId } from './timecode';
import { MINUTE_MS } from './units';

export const STANDARD_DIVISIONS = [1, 2, 4, 8, 16, 32, 64];

/** Each division plain, dotted and as a triplet. */
export const STANDARD_NOTES: NoteValue[] = STANDARD_DIVISIONS.flatMap((division) => [
  { division },
  { division, dotted: true },
  { division, tuplet: 3 },
]);

export interface NoteLength {
  note: NoteValue;
  ms: number;
  /** Where it ends: the offset plus its length. */
  timecode: string;
}

function lengthMs(beats: Fraction, bpm: number): Fraction {
  return beats.mul(MINUTE_MS).div(exactFraction(bpm));
}

/** With a frame rate it ends at the nearest frame, and without one at the nearest millisecond. */
export function timeNote(
  note: NoteValue,
  bpm: number,
  offsetMs: number,
  rateId?: RateId,
): NoteLength {
  const ms = lengthMs(noteBeats(note), bpm);
  return {
    note,
    ms: ms.valueOf(),
    timecode: formatMoment(ms.add(exactFraction(offsetMs)).valueOf(), rateId),
  };
}

export function durationTable(bpm: number, offsetMs: number, rateId?: RateId): NoteLength[] {
  return STANDARD_NOTES.map((note) => timeNote(note, bpm, offsetMs, rateId));
}

/** The quarter-note tempo at which `beats` quarter notes last `durationMs`. */
export function solveTempo(durationMs: number, beats: Fraction): number {
  return beats.mul(MINUTE_MS).div(exactFraction(durationMs)).valueOf();
}

export function beatsIn(durationMs: number, bpm: number): number {
  return (durationMs * bpm) / MINUTE_MS;
}

/** The table's notes, nearest to `durationMs` first. */
export function byCloseness(table: NoteLength[], durationMs: number): NoteLength[] {
  return [...table].sort((a, b) => Math.abs(a.ms - durationMs) - Math.abs(b.ms - durationMs));
}
