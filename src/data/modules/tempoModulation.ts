import {
  describePivot,
  describeTempoChange,
  pivotNotes,
  pivotRatio,
  type Pivot,
} from '@/src/theory/time/pivot';
import { locatePivot } from '@/src/theory/time/tempoMatrix';
import { optionalField } from '../fields/optionalField';
import { pivotField } from '../fields/pivotField';
import { maxTupletField, tempoField, toleranceField } from '../fields/timeFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

const TRIPLET_PIVOT = { row: { division: 4 }, column: { division: 4, tuplet: 3 } };

/** The selected cell's pivot. A note whose tuplet is not in the matrix falls back to the quarter. */
function shownPivot(pivot: Pivot, maxTuplet: number): Pivot {
  const notes = pivotNotes(maxTuplet);
  const { rowIndex, columnIndex } = locatePivot(pivot, maxTuplet);
  return { row: notes[rowIndex], column: notes[columnIndex] };
}

export const tempoModulationInputs = moduleInputs(
  'tempo-modulation',
  {
    bpm: tempoField('Start BPM', 120),
    tolerance: toleranceField(
      0.05,
      'A cell this close to a whole number is filled in, and one this close to the target is ringed.',
    ),
    maxTuplet: maxTupletField,
    targetBpm: {
      ...optionalField(tempoField('Target BPM', 120), null),
      help: 'The tempo that you want to reach. The cells that reach it are ringed and listed.',
    },
    pivot: { ...pivotField(TRIPLET_PIVOT), cursor: true },
  },
  {
    summary: ({ pivot, targetBpm, maxTuplet }, shown) => [
      `♩ = ${shown('bpm')}`,
      describePivot(shownPivot(pivot, maxTuplet)),
      targetBpm !== null && `target ${shown('targetBpm')} ${shown('tolerance')}`,
      `tuplets to ${maxTuplet}`,
    ],
    result({ bpm, pivot, maxTuplet }) {
      const ratio = pivotRatio(shownPivot(pivot, maxTuplet));
      return describeTempoChange(bpm, bpm * ratio.valueOf());
    },
  },
);

export const tempoModulationGuide: Guide = {
  answers: 'Which tempos lie one metric modulation away, and how is each one marked?',
  formula: 'new BPM = old BPM × row ÷ column',
  tips: [
    'Each cell is a pivot: the beat moves from the row’s value to the column’s.',
    '“Write this in the score” shows the selected cell’s marking. Its arrows point to the tempo that each note belongs to.',
    'Tap a cell to copy its BPM. “Continue from here” makes its exact tempo the start.',
  ],
  example: {
    text: 'From ♩ = 90, the triplet ♩ leads to 135, and three quintuplet pivots lead to 144.',
    params: {
      bpm: '90',
      tolerance: '0.01',
      maxTuplet: '5',
      targetBpm: '144',
      pivot: 'triplet-quarter,quarter',
    },
  },
};
