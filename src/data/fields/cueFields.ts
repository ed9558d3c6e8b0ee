import { z } from 'zod';
import { formatDecimal } from '@/src/theory/format';
import { parseTempoRange } from '@/src/theory/parse/tempoRange';
import { tidyName } from '@/src/theory/parse/tidy';
import { readTimecode } from '@/src/theory/parse/timecode';
import { BPM_RANGE, type Range } from '@/src/theory/range';
import { MAX_HIT_NAME_LENGTH, MAX_HITS, orderedHits, type Hit } from '@/src/theory/time/cue/cue';
import type { TempoAnswer } from '@/src/theory/time/cue/findTempos';
import type { NoteValue } from '@/src/theory/time/noteValue';
import type { RateId, Timecode } from '@/src/theory/time/timecode';
import { choiceField } from './choiceField';
import { customField } from './customField';
import type { ChoiceField, CustomField, TypedField } from './field';
import { numberField } from './numberField';
import { timecodeField, timecodeSchema } from './timecodeFields';

export function cueStartField(rateId?: RateId): TypedField<Timecode> {
  return {
    ...timecodeField('Start, bar 1', '01:00:00:00', rateId),
    help: 'The frame of the cue’s first downbeat.',
  };
}

const hitsSchema = z
  .array(
    z.object({
      timecode: timecodeSchema,
      name: z.string().max(MAX_HIT_NAME_LENGTH).transform(tidyName),
    }),
  )
  .max(MAX_HITS)
  .transform(orderedHits);

const BETWEEN_HITS = /,(?=\d)/;

/** A link gives each timecode and then its name: 01:02:14:12,Door opens,01:02:23:05,She turns. */
export const hitsField: CustomField<Hit[]> = customField<Hit[]>('Hits', hitsSchema, [], {
  write(hits) {
    const entries = hits.map(({ timecode, name }) => (name ? `${timecode},${name}` : timecode));
    // A name such as 2 shots, or 1,000 birds, would be read as the next hit.
    if (entries.some((entry) => BETWEEN_HITS.test(entry))) return JSON.stringify(hits);
    return entries.join(',') || 'none';
  },
  read(text) {
    if (text === 'none') return [];
    return text.split(BETWEEN_HITS).map((entry) => {
      const [typed, ...name] = entry.split(',');
      const timecode = readTimecode(typed);
      return timecode.ok && { timecode: timecode.value, name: name.join(',').trim() };
    });
  },
});

const bpmSchema = z.number().min(BPM_RANGE.min).max(BPM_RANGE.max);

function rangeText({ min, max }: Range): string {
  return min === max ? String(min) : `${min}–${max}`;
}

export const bpmRangeField: TypedField<Range> = {
  kind: 'typed',
  label: 'BPM range',
  help: 'The quarter note’s slowest and fastest tempo. Every hundredth of a BPM between them is tried.',
  initial: { min: 80, max: 140 },
  unit: 'BPM',
  hint: 'Two tempos from 20 to 400, such as 80-140.',
  keyboard: 'numbers',
  presets: ['50–80', '80–140', '110–130', '140–200'],
  schema: z.object({ min: bpmSchema, max: bpmSchema }).refine(({ min, max }) => min <= max),
  parse: parseTempoRange,
  toLink: ({ min, max }) => `${min}-${max}`,
  toText: rangeText,
  format: rangeText,
};

export const GRID_NOTES = {
  quarter: { division: 4 },
  eighth: { division: 8 },
  'triplet-eighth': { division: 8, tuplet: 3 },
} satisfies Record<string, NoteValue>;

export type GridId = keyof typeof GRID_NOTES | 'downbeat';

export const gridField: ChoiceField<GridId> = choiceField({
  label: 'Grid',
  help: 'What a hit may land on, counted from bar 1.',
  initial: 'quarter',
  options: [
    { value: 'quarter', label: 'Quarter', note: GRID_NOTES.quarter },
    { value: 'eighth', label: 'Eighth', note: GRID_NOTES.eighth },
    { value: 'triplet-eighth', label: 'Triplet eighth', note: GRID_NOTES['triplet-eighth'] },
    { value: 'downbeat', label: 'Downbeat' },
  ],
});

export const toleranceFramesField: TypedField<number> = numberField({
  label: 'Tolerance',
  help: 'A hit this close to a grid line, early or late, is caught.',
  initial: 2,
  min: 0,
  max: 12,
  unit: 'frames',
  stepSize: 0.5,
  presets: [0.5, 1, 2, 3, 4],
  format: (frames) => `±${formatDecimal(frames, 3)} fr`,
});

export const moveStartField: TypedField<number> = numberField({
  label: 'Move start',
  help: 'How far bar 1 may move, earlier or later, to catch the hits better.',
  initial: 0,
  min: 0,
  max: 12,
  unit: 'frames',
  integer: true,
  presets: [0, 2, 4, 8, 12],
  format: (frames) => `${frames > 0 ? '±' : ''}${frames} fr`,
});

export type TempoChoice = Pick<TempoAnswer, 'bpm' | 'startShiftFrames'>;

/** A link gives the tempo and then the start's shift: 131.73,-1. */
export const chosenTempoField: CustomField<TempoChoice | null> = {
  ...customField(
    'Chosen tempo',
    z.object({ bpm: bpmSchema, startShiftFrames: z.int() }).nullable(),
    null,
    {
      write: (choice) => (choice ? `${choice.bpm},${choice.startShiftFrames}` : 'none'),
      read(text) {
        const [bpm, startShiftFrames = 0, ...more] = text.split(',').map(Number);
        return text === 'none' ? null : more.length === 0 && { bpm, startShiftFrames };
      },
    },
  ),
  cursor: true,
};
