import { integersFrom } from '../range';
import { defaultAccents } from './metronome';
import { BEAT_UNITS, noteBeats, noteName, type NoteValue } from './noteValue';
import { describeMarking, type Pivot } from './pivot';
import { slotClicks, type BarClick } from './track/clicks';
import { mergeRows, type ClickTrack, type TrackRow } from './track/clickTrack';
import { trackRun, type TrackRun } from './track/run';
import { timeClickTrack } from './track/timing';

export interface ModulationStep {
  fromBpm: number;
  pivot: Pivot;
}

/** One bar, and how many pivots fill it. None sound in a bar of the beat alone. */
interface PivotRow extends TrackRow {
  pivotCount: number;
}

const FEWEST_BEATS = 3;
/** One pivot on a downbeat is not heard as a pulse. */
const FEWEST_PIVOTS = 2;

function barOf(beats: number, pivotCount: number): PivotRow {
  return { meter: { meterGroups: [beats], denominator: 4 }, barCount: 1, pivotCount };
}

/** The shortest usual bar that whole beats and whole pivots both fill. */
function barFilledWith(note: NoteValue): PivotRow {
  const { n, d } = noteBeats(note);
  let times = 1;
  while (times * Number(n) < FEWEST_BEATS || times * Number(d) < FEWEST_PIVOTS) times *= 2;
  return barOf(times * Number(n), times * Number(d));
}

/**
 * One or more modulations, as a player would practice them. After a bar of the first beat, each
 * step has three: the pivot over the old beat, the pivot over the new beat, and the new beat alone.
 */
function pivotRows(steps: readonly ModulationStep[]): PivotRow[] {
  const beatAlone = barOf(4, 0);
  return [
    { ...beatAlone, tempo: { kind: 'set', unit: BEAT_UNITS.quarter, bpm: steps[0].fromBpm } },
    ...steps.flatMap(({ pivot }): PivotRow[] => [
      barFilledWith(pivot.column),
      { ...barFilledWith(pivot.row), tempo: { kind: 'modulation', pivot } },
      beatAlone,
    ]),
  ];
}

/** There must be at least one step. */
export function modulationTrack(steps: readonly ModulationStep[]): ClickTrack {
  return mergeRows(pivotRows(steps));
}

function beatsAndPivots({ meter, pivotCount }: PivotRow): BarClick[] {
  const beats = slotClicks(defaultAccents(meter.meterGroups));
  const pivots = integersFrom(0, pivotCount - 1).map((index): BarClick => ({
    position: index / pivotCount,
    role: 'pivot',
  }));
  return [...beats, ...pivots].sort((a, b) => a.position - b.position);
}

/** In words, since a DAW's timeline has no note symbols. */
function markOf({ tempo }: TrackRow): string | undefined {
  return tempo?.kind === 'modulation' ? describeMarking(tempo.pivot, noteName) : undefined;
}

/** The track with its pivots sounding over the beat, and a mark at each change of tempo. */
export function modulationRun(steps: readonly ModulationStep[]): TrackRun {
  const rows = pivotRows(steps).map((row) => ({ ...row, mark: markOf(row) }));
  return trackRun(timeClickTrack(rows), { clicksOf: (bar) => beatsAndPivots(rows[bar.rowIndex]) });
}
