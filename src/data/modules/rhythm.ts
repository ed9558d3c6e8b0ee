import { z } from 'zod';
import { timeRhythm } from '@/src/theory/time/rhythm/timing';
import { MAX_LEVELS, MAX_NOTES, type Tuplet } from '@/src/theory/time/rhythm/tree';
import { describeTotal, summarizeRhythm } from '@/src/theory/time/rhythm/words';
import { switchField } from '../fields/choiceField';
import { customField } from '../fields/customField';
import { rhythmField } from '../fields/rhythmField';
import { beatTempoField, beatUnitField } from '../fields/timeFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

const QUARTER = { division: 4 };

function evenTuplet(n: number, m: number, division: number): Tuplet {
  return { n, m, division, items: Array.from({ length: n }, () => ({ division })) };
}

const FIVE_INSIDE_THREE: Tuplet = {
  n: 3,
  m: 2,
  division: 4,
  items: [QUARTER, evenTuplet(5, 4, 16), QUARTER],
};

export const rhythmInputs = moduleInputs(
  'rhythm',
  {
    bpm: beatTempoField('BPM', 60),
    beatUnit: beatUnitField,
    referenceClick: {
      ...switchField('Reference click', true),
      help: 'A click on every beat under the loop. It stays steady even if the loop ends between beats.',
    },
    rhythm: rhythmField(FIVE_INSIDE_THREE),
    selected: {
      ...customField('Selected note', z.array(z.int().min(0)).max(MAX_LEVELS), [1, 0]),
      cursor: true,
    },
  },
  {
    portable: ({ selected, ...setup }) => setup,
    summary: (setup) => summarizeRhythm(timeRhythm(setup)),
    result: (setup) => describeTotal(timeRhythm(setup)),
  },
);

export const rhythmGuide: Guide = {
  answers: 'When does each note of a nested tuplet start, and how long does it last?',
  formula: 'ms = 60000 ÷ BPM × written beats × m ÷ n, for each n:m around the note',
  tips: [
    'Select a note, then nest a tuplet in it, make it a rest or change its length. A longer note or tuplet takes over the notes after it.',
    'For a tuplet over several slots, make a note that long and nest it. For a whole bar of 4/4, set the outermost tuplet to 4:4 quarters.',
    `An equivalent grouping is the single tuplet whose note is just as long. A rhythm holds up to ${MAX_NOTES} notes, ${MAX_LEVELS} tuplets deep.`,
    '“Share as MusicXML” takes the rhythm to a notation program, as one bar. MuseScore keeps its timing, but splits nested brackets.',
  ],
  example: {
    text: 'At ♩ = 72, an eighth of 3:2 inside 5:4 inside 3:2 lasts 148.1 ms, like a 16th of 45:32.',
    params: {
      bpm: '72',
      beatUnit: 'quarter',
      rhythm: '3:2/4,4,5:4/8,8,r8,8,3:2/8,8x3',
      selected: '[1,2]',
    },
  },
};
