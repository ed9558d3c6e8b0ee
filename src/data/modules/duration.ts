import { capitalize, formatDecimal } from '@/src/theory/format';
import { parseTime, type TimeRule } from '@/src/theory/parse/time';
import { solveTempo, STANDARD_NOTES, timeNote } from '@/src/theory/time/duration';
import { noteBeats, noteName, noteText, type NoteValue } from '@/src/theory/time/noteValue';
import { formatBpm } from '@/src/theory/time/tempo';
import { formatTime } from '@/src/theory/time/clock';
import { DAY_MS, HOUR_MS } from '@/src/theory/time/units';
import { choiceField } from '../fields/choiceField';
import type { TypedField } from '../fields/field';
import { numberField } from '../fields/numberField';
import { tempoField } from '../fields/timeFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

/** By the name that is stored and linked: 'dotted-quarter'. */
export const NOTES_BY_ID: Record<string, NoteValue> = Object.fromEntries(
  STANDARD_NOTES.map((note) => [noteId(note), note]),
);

export function noteId(note: NoteValue): string {
  return noteName(note).replace(' ', '-');
}

/** Holds milliseconds. Its range is too long for a slider. */
function timeField(
  label: string,
  initial: number,
  stepSize: number,
  rule: TimeRule,
): TypedField<number> {
  return {
    ...numberField({ label, initial, stepSize, ...rule, unit: 'ms' }),
    parse: (text) => parseTime(text, rule),
    toLink: (ms) => `${ms}ms`,
    scale: undefined,
  };
}

const noteField = choiceField({
  label: 'Note value',
  initial: 'quarter',
  options: STANDARD_NOTES.map((note) => ({
    value: noteId(note),
    label: capitalize(noteName(note)),
    note,
  })),
});

/** A narrow window shows one of the two. */
export const durationViewField = choiceField({
  label: 'View',
  initial: 'table',
  options: [
    { value: 'table', label: 'Table' },
    { value: 'solver', label: 'Solver' },
  ],
});

export const durationInputs = moduleInputs(
  'duration',
  {
    bpm: { ...tempoField('BPM', 120), format: (bpm: number) => `♩ = ${formatBpm(bpm)}` },
    offset: {
      ...timeField('Offset', 0, 1000, { bareUnit: 's', min: 0, max: DAY_MS }),
      help: 'Where the note starts, such as a cue’s time. Each timecode is this plus the duration.',
      unit: 's',
      hint: 'Such as 1:12.5, 72.5 s or 1:02:03.250.',
      presets: ['0:00', '0:30', '1:00', '1:00:00'],
      toText: formatTime,
      format: formatTime,
    },
    duration: {
      ...timeField('Duration', 500, 10, { bareUnit: 'ms', min: 1, max: HOUR_MS }),
      help: 'The time that the notes must fill.',
      hint: 'Such as 900, 12.4 s or 1:12.5.',
      presets: ['250', '500', '1 s', '2 s', '10 s'],
    },
    note: noteField,
    cell: { ...noteField, label: 'Selected cell', cursor: true },
    count: numberField({
      label: 'Count',
      help: 'How many of the note value fill the duration.',
      initial: 1,
      min: 1,
      max: 999,
      integer: true,
      presets: [1, 4, 8, 16, 32],
      format: (count) => `${count} ×`,
    }),
    view: { ...durationViewField, cursor: true },
  },
  {
    // The table shows the solver's note, but the solver does not follow the table.
    consequences: ({ note }) => (note ? { cell: note } : {}),
    summary: ({ offset, duration, count, note }, shown) => [
      shown('bpm'),
      offset > 0 && `from ${shown('offset')}`,
      `${count} × ${noteText(NOTES_BY_ID[note])} in ${formatDecimal(duration, 3)} ms`,
    ],
    result({ bpm, offset, duration, count, note, cell }) {
      const { ms, timecode } = timeNote(NOTES_BY_ID[cell], bpm, offset);
      const fittingBpm = solveTempo(duration, noteBeats(NOTES_BY_ID[note]).mul(count));
      return `${noteText(NOTES_BY_ID[cell])}: ${formatDecimal(ms, 2)} ms, ${timecode}\nTempo that fits: ${formatBpm(fittingBpm)}`;
    },
  },
);

export const durationGuide: Guide = {
  answers: 'How long does a note last, where does it end, and which tempo makes it fit a cue?',
  formula: 'ms = 60000 ÷ BPM × quarter-note beats',
  tips: [
    'Type a time as 1:12.5, 72.5 s or 900 ms. Give seconds, not frames.',
    '“Copy table” pastes into a spreadsheet as columns.',
  ],
  example: {
    text: 'A cue starts at 01:12.500, and twenty quarter notes must fill 12.4 s. The solver gives ♩ = 96.774.',
    params: {
      bpm: '97.5',
      offset: '1:12.5',
      duration: '12.4 s',
      note: 'quarter',
      count: '20',
      view: 'solver',
    },
  },
};
