import { sameMeter, type Meter } from '../meter';
import type { NoteValue } from '../noteValue';
import type { Pivot } from '../pivot';

export const MAX_TRACK_BARS = 5000;
export const MAX_TRACK_SECONDS = 2 * 60 * 60;
export const MAX_MARK_LENGTH = 40;

/** A ramp is spread evenly over the written length of its row, and its end tempo then holds. */
export type TempoChange =
  | { kind: 'set'; unit: NoteValue; bpm: number }
  | { kind: 'ramp'; unit: NoteValue; bpm: number; endBpm: number }
  | { kind: 'modulation'; pivot: Pivot };

/** Some bars of one meter. The mark, the tempo and the hold belong to the first of them. */
export interface TrackRow {
  meter: Meter;
  barCount: number;
  mark?: string;
  /** The first row sets one. A row without one keeps the tempo before it. */
  tempo?: TempoChange;
  /** Silence before the row. */
  holdSeconds?: number;
}

export type ClickTrack = TrackRow[];

/** Folds each row that changes nothing into the row before it. */
export function mergeRows(rows: readonly TrackRow[]): ClickTrack {
  const merged: ClickTrack = [];
  for (const row of rows) {
    const last: TrackRow | undefined = merged[merged.length - 1];
    const isPlain = !row.mark && !row.tempo && !row.holdSeconds;
    if (last && isPlain && sameMeter(last.meter, row.meter)) last.barCount += row.barCount;
    else merged.push({ ...row });
  }
  return merged;
}
