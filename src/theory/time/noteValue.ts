import { Fraction } from 'fraction.js';
import type { SmallFraction } from '../exact';

export interface NoteValue {
  /** How many fill a whole note: 4 for a quarter. */
  division: number;
  dotted?: boolean;
  /** The n of an n:m tuplet, where m is the largest power of two below n. */
  tuplet?: number;
}

/** What a BPM can count. */
export const BEAT_UNITS = {
  eighth: { division: 8 },
  quarter: { division: 4 },
  'dotted-quarter': { division: 4, dotted: true },
  half: { division: 2 },
} satisfies Record<string, NoteValue>;

export type BeatUnit = keyof typeof BEAT_UNITS;

const DIVISION_NAMES: Record<number, string | undefined> = {
  1: 'whole',
  2: 'half',
  4: 'quarter',
  8: 'eighth',
  32: '32nd',
};

const TUPLET_NAMES: Record<number, string | undefined> = {
  3: 'triplet',
  5: 'quintuplet',
  7: 'septuplet',
};

/** The only two notes that every system font has. */
const DIVISION_SYMBOLS: Record<number, string | undefined> = { 4: '♩', 8: '♪' };

/** The m that n:m usually means. @example usualTupletSpan(7) // 4 */
function usualTupletSpan(tuplet: number): number {
  return 2 ** (Math.ceil(Math.log2(tuplet)) - 1);
}

/** The length in quarter-note beats, not reduced. */
export function smallNoteBeats({ division, dotted, tuplet }: NoteValue): SmallFraction {
  return {
    numerator: 4 * (dotted ? 3 : 1) * (tuplet ? usualTupletSpan(tuplet) : 1),
    denominator: division * (dotted ? 2 : 1) * (tuplet ?? 1),
  };
}

/** The length in quarter-note beats. @example noteBeats({ division: 4, tuplet: 3 }) // 2/3 */
export function noteBeats(note: NoteValue): Fraction {
  const { numerator, denominator } = smallNoteBeats(note);
  return new Fraction(numerator, denominator);
}

/** @example inQuarters(60, { division: 4, dotted: true }) // 90 */
export function inQuarters(count: number, note: NoteValue): number {
  const { numerator, denominator } = smallNoteBeats(note);
  return (count * numerator) / denominator;
}

export function sameNote(a: NoteValue, b: NoteValue): boolean {
  return a.division === b.division && !a.dotted === !b.dotted && a.tuplet === b.tuplet;
}

function divisionName(division: number): string {
  return DIVISION_NAMES[division] ?? `${division}th`;
}

function qualified({ dotted, tuplet }: NoteValue, base: string): string {
  const tupletName = tuplet && (TUPLET_NAMES[tuplet] ?? `${tuplet}-tuplet`);
  return [dotted && 'dotted', tupletName, base].filter(Boolean).join(' ');
}

/** In words, for VoiceOver and tables. @example 'triplet quarter' */
export function noteName(note: NoteValue): string {
  return qualified(note, divisionName(note.division));
}

/** For sentences and shared text. @example 'triplet ♩', 'dotted half note' */
export function noteText(note: NoteValue): string {
  return qualified(note, DIVISION_SYMBOLS[note.division] ?? `${divisionName(note.division)} note`);
}

/** @example '1 beat', '5/2 beats' */
export function describeBeats(beats: Fraction): string {
  return `${beats.toFraction()} ${beats.lte(1) ? 'beat' : 'beats'}`;
}
