import type { Fraction } from 'fraction.js';
import { firstIndexWhere } from '../../bisect';
import { exactFraction } from '../../exact';
import { runningTotals } from '../../sum';
import { quartersIn, usualBeatUnit, type Meter } from '../meter';
import { BEAT_UNITS, inQuarters, noteBeats, type NoteValue } from '../noteValue';
import { pivotRatio } from '../pivot';
import type { ClickTrack, TrackRow } from './clickTrack';

/** A bar's place in time. Its hold is the silence just before `startSeconds`. */
export interface BarSpan {
  holdSeconds: number;
  startSeconds: number;
  lengthSeconds: number;
}

export interface TimedBar extends BarSpan {
  /** From 1. */
  number: number;
  rowIndex: number;
  meter: Meter;
  mark: string | undefined;
  /** What `bpm` and `endBpm` count. */
  unit: NoteValue;
  bpm: number;
  /** At the closing barline. It differs from `bpm` only in a ramp. */
  endBpm: number;
}

export interface TimedTrack {
  rows: ClickTrack;
  bars: TimedBar[];
  durationSeconds: number;
}

interface RowTempo {
  unit: NoteValue;
  bpm: number;
  endBpm: number;
  /** What a modulation gave, of which `bpm` is only the nearest double. */
  exactBpm?: Fraction;
}

/** Modulations that never cancel would grow a fraction to thousands of digits. */
const LARGEST_EXACT_DENOMINATOR = BigInt(1e30);

/** After a modulation, the tempo counts the usual beat of the row's meter. */
function tempoOf({ tempo, meter }: TrackRow, before: RowTempo | undefined): RowTempo {
  if (tempo?.kind === 'set') return { unit: tempo.unit, bpm: tempo.bpm, endBpm: tempo.bpm };
  if (tempo?.kind === 'ramp') return tempo;
  if (!before) throw new Error('A click track starts with a tempo.');
  if (!tempo) return before.bpm === before.endBpm ? before : { ...before, bpm: before.endBpm };

  const unit = BEAT_UNITS[usualBeatUnit(meter)];
  const factor = pivotRatio(tempo.pivot).mul(noteBeats(before.unit)).div(noteBeats(unit));
  const exactBpm = (before.exactBpm ?? exactFraction(before.endBpm)).mul(factor);
  const bpm = exactBpm.valueOf();
  const staysExact = exactBpm.d <= LARGEST_EXACT_DENOMINATOR;
  return { unit, bpm, endBpm: bpm, exactBpm: staysExact ? exactBpm : undefined };
}

/** The steady tempo that takes as long as an even change between two: their logarithmic mean. */
function meanBpm(bpm: number, endBpm: number): number {
  return bpm === endBpm ? bpm : (endBpm - bpm) / Math.log1p((endBpm - bpm) / bpm);
}

function secondsOfBar(meter: Meter, unit: NoteValue, bpm: number, endBpm: number): number {
  return (60 * quartersIn(meter)) / inQuarters(meanBpm(bpm, endBpm), unit);
}

/** A bar of a ramp, as it would be if its opening tempo held. */
export function atOpeningTempo(bar: TimedBar): TimedBar {
  const { meter, unit, bpm } = bar;
  return { ...bar, endBpm: bpm, lengthSeconds: secondsOfBar(meter, unit, bpm, bpm) };
}

/** How long each row's bars last, one row at a time, so that a caller can stop at an absurd one. */
export function* rowLengthsSeconds(track: ClickTrack): Generator<number> {
  let tempo: RowTempo | undefined;
  for (const row of track) {
    tempo = tempoOf(row, tempo);
    yield row.barCount * secondsOfBar(row.meter, tempo.unit, tempo.bpm, tempo.endBpm);
  }
}

/** Sets each bar's `startSeconds` so that they follow one another from 0. Gives the total. */
export function layEndToEnd(bars: BarSpan[]): number {
  const totals = runningTotals(bars.map((bar) => bar.holdSeconds + bar.lengthSeconds));
  bars.forEach((bar, index) => {
    bar.startSeconds = totals[index] + bar.holdSeconds;
  });
  return totals[bars.length];
}

export function timeClickTrack(track: ClickTrack): TimedTrack {
  const bars: TimedBar[] = [];
  let tempo: RowTempo | undefined;
  track.forEach((row, rowIndex) => {
    tempo = tempoOf(row, tempo);
    const { meter, barCount, mark, holdSeconds = 0 } = row;
    const change = tempo.endBpm - tempo.bpm;
    for (let index = 0; index < barCount; index += 1) {
      const bpm = tempo.bpm + (change * index) / barCount;
      const endBpm = tempo.bpm + (change * (index + 1)) / barCount;
      bars.push({
        number: bars.length + 1,
        rowIndex,
        meter,
        mark: index === 0 ? mark : undefined,
        unit: tempo.unit,
        bpm,
        endBpm,
        holdSeconds: index === 0 ? holdSeconds : 0,
        startSeconds: 0,
        lengthSeconds: secondsOfBar(meter, tempo.unit, bpm, endBpm),
      });
    }
  });
  return { rows: track, bars, durationSeconds: layEndToEnd(bars) };
}

/** The share of a bar's time that has passed at `position`, a share of its written length. */
export function timeShareAt({ bpm, endBpm }: TimedBar, position: number): number {
  const growth = (endBpm - bpm) / bpm;
  return growth === 0 ? position : Math.log1p(growth * position) / Math.log1p(growth);
}

/** The inverse of `timeShareAt`. */
export function positionAt({ bpm, endBpm }: TimedBar, timeShare: number): number {
  'worklet';
  const growth = (endBpm - bpm) / bpm;
  return growth === 0 ? timeShare : Math.expm1(timeShare * Math.log1p(growth)) / growth;
}

export function barsOfRow({ rows, bars }: TimedTrack, rowIndex: number): TimedBar[] {
  const first = firstIndexWhere(bars, (bar) => bar.rowIndex >= rowIndex);
  return bars.slice(first, first + rows[rowIndex].barCount);
}

/** The time of a bar's closing barline. */
export function endSecondsOf({ startSeconds, lengthSeconds }: BarSpan): number {
  return startSeconds + lengthSeconds;
}
