import { PULSE_RANGE, type Meter } from '../time/meter';
import { BEAT_UNITS, type NoteValue } from '../time/noteValue';
import type { RhythmSetup } from '../time/rhythm/timing';
import { DIVISIONS, isTuplet, type Item, type Tuplet, type TupletShape } from '../time/rhythm/tree';
import { steadyTempo, WOOD_BLOCK, type Measure, type Score, type ScoreNote } from './score';

/** It counts whole beats if it can, and otherwise the longest value that comes out even. */
function meterFitting({ m, division }: Tuplet, beat: NoteValue): Meter {
  const longestPulse = beat.dotted ? 2 * beat.division : beat.division;
  const pulsesOf = (denominator: number): number => (m * denominator) / division;
  const denominator =
    DIVISIONS.filter((each) => each >= longestPulse).find(
      (each) => Number.isInteger(pulsesOf(each)) && pulsesOf(each) <= PULSE_RANGE.max,
    ) ?? division;
  return { meterGroups: [pulsesOf(denominator)], denominator };
}

/** A 4:4 only holds its notes together, and gets no bracket. */
function notesOf(item: Item, inside: TupletShape[]): ScoreNote[] {
  if (!isTuplet(item)) return [{ ...item, inside }];
  const { items, ...shape } = item;
  return items.flatMap((each) => notesOf(each, shape.n === shape.m ? inside : [...inside, shape]));
}

/** One bar that the rhythm fills. */
export function rhythmScore({ rhythm, bpm, beatUnit }: RhythmSetup): Score {
  const unit = BEAT_UNITS[beatUnit];
  const measure: Measure = {
    meter: meterFitting(rhythm, unit),
    directions: [steadyTempo({ unit, bpm })],
    staves: [{ clef: 'percussion', notes: notesOf(rhythm, []) }],
  };
  return { title: 'Rhythm', parts: [{ name: 'Rhythm', drumKey: WOOD_BLOCK, measures: [measure] }] };
}
