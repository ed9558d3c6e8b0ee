import { Fraction } from 'fraction.js';
import { exactFraction } from '../exact';
import { integersFrom } from '../range';
import { noteBeats, type NoteValue } from './noteValue';
import { pivotRatio, type Pivot } from './pivot';

export interface ModulationStep {
  fromBpm: number;
  pivot: Pivot;
}

interface BarShape {
  /** In quarter notes. */
  beats: number;
  /** How many pivots fill the bar. None sound in a bar of the beat alone. */
  pivotCount: number;
}

export interface ModulationBar extends BarShape {
  bpm: Fraction;
  /** How many steps have been taken before this bar. */
  tempoIndex: number;
  startSeconds: Fraction;
  lengthSeconds: Fraction;
}

export type ModulationVoice = 'downbeat' | 'beat' | 'pivot';

interface ModulationClick {
  /** A fraction of the bar. */
  position: Fraction;
  voice: ModulationVoice;
}

const BEAT_ALONE: BarShape = { beats: 4, pivotCount: 0 };
const FEWEST_BEATS = 3;
/** One pivot on a downbeat is not heard as a pulse. */
const FEWEST_PIVOTS = 2;

/** The shortest usual bar that whole beats and whole pivots both fill. */
function barFilledWith(note: NoteValue): BarShape {
  const { n, d } = noteBeats(note);
  let shape = { beats: Number(n), pivotCount: Number(d) };
  while (shape.beats < FEWEST_BEATS || shape.pivotCount < FEWEST_PIVOTS) {
    shape = { beats: shape.beats * 2, pivotCount: shape.pivotCount * 2 };
  }
  return shape;
}

/**
 * A chain of modulations as a player would practice it. After a bar of the first beat, each step
 * has three: the pivot over the old beat, the pivot over the new beat, and the new beat alone.
 * Every tempo is worked out exactly from the first.
 */
export function modulationBars(steps: readonly ModulationStep[]): ModulationBar[] {
  if (steps.length === 0) return [];
  const bars: ModulationBar[] = [];
  let bpm = exactFraction(steps[0].fromBpm);
  let startSeconds = new Fraction(0);

  function addBar(shape: BarShape, tempoIndex: number): void {
    const lengthSeconds = new Fraction(60 * shape.beats).div(bpm);
    bars.push({ ...shape, bpm, tempoIndex, startSeconds, lengthSeconds });
    startSeconds = startSeconds.add(lengthSeconds);
  }

  addBar(BEAT_ALONE, 0);
  for (const [index, { pivot }] of steps.entries()) {
    addBar(barFilledWith(pivot.column), index);
    bpm = bpm.mul(pivotRatio(pivot));
    addBar(barFilledWith(pivot.row), index + 1);
    addBar(BEAT_ALONE, index + 1);
  }
  return bars;
}

/** The bar's beats, then its pivots. */
export function modulationClicks({ beats, pivotCount }: ModulationBar): ModulationClick[] {
  return [
    ...integersFrom(0, beats - 1).map((beat): ModulationClick => ({
      position: new Fraction(beat, beats),
      voice: beat === 0 ? 'downbeat' : 'beat',
    })),
    ...integersFrom(0, pivotCount - 1).map((pivot): ModulationClick => ({
      position: new Fraction(pivot, pivotCount),
      voice: 'pivot',
    })),
  ];
}
