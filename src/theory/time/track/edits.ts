import { BPM_RANGE, clamp } from '../../range';
import type { ClickTrack, TrackRow } from './clickTrack';
import { barsOfRow, timeClickTrack } from './timing';

/** A row that comes to the top has no tempo to follow on from, so it states the one that it had. */
function asOpening(track: ClickTrack, index: number): TrackRow {
  const row = track[index];
  if (row.tempo && row.tempo.kind !== 'modulation') return row;
  const [{ unit, bpm }] = barsOfRow(timeClickTrack(track), index);
  return { ...row, tempo: { kind: 'set', unit, bpm: clamp(bpm, BPM_RANGE) } };
}

/** Puts any number of rows in one's place. An index just past the end adds them. */
export function replaceRow(track: ClickTrack, index: number, ...rows: TrackRow[]): ClickTrack {
  return [...track.slice(0, index), ...rows, ...track.slice(index + 1)];
}

/** The track must have another row. */
export function removeRow(track: ClickTrack, index: number): ClickTrack {
  return index === 0 ? [asOpening(track, 1), ...track.slice(2)] : replaceRow(track, index);
}

/** The copy sounds like the row, so it does not modulate again. A mark still names one place. */
export function duplicateRow(track: ClickTrack, index: number): ClickTrack {
  const row = track[index];
  const tempo = row.tempo?.kind === 'modulation' ? undefined : row.tempo;
  return replaceRow(track, index, row, { ...row, tempo, mark: undefined });
}

export function swapWithNextRow(track: ClickTrack, index: number): ClickTrack {
  const next = index === 0 ? asOpening(track, 1) : track[index + 1];
  return [...track.slice(0, index), next, track[index], ...track.slice(index + 2)];
}
