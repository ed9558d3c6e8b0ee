import type { ValuesOf } from '@/src/data/inputs';
import type { metronomeInputs } from '@/src/data/modules/metronome';
import type { NoteValue } from '@/src/theory/time/noteValue';
import type { ClickSequence } from './clickSequence';

type Values = ValuesOf<typeof metronomeInputs>;

export interface BarReadout {
  /** As a score numbers it. Null in the count-in. */
  barNumber: number | null;
  /** What `bpm` counts. */
  beat: NoteValue;
  bpm: number;
}

/** What one of the Metronome's views plays, from Play to Stop. A place counts the bars played. */
export interface Playthrough {
  sequence: ClickSequence;
  readoutAt(place: number): BarReadout;
  /** How it goes on when the inputs are edited at `place`. Null stops it. */
  afterEdit(values: Values, place: number): Playthrough | null;
}

export type BeginPlaythrough = (values: Values) => Playthrough;
