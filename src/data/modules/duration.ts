import { capitalize, formatCount, formatDecimal } from '@/src/theory/format';
import { parseTimecode } from '@/src/theory/parse/timecode';
import { solveTempo, STANDARD_NOTES, timeNote } from '@/src/theory/time/duration';
import { formatSignature } from '@/src/theory/time/meter';
import { noteBeats, noteName, noteText, type NoteValue } from '@/src/theory/time/noteValue';
import { formatBpm } from '@/src/theory/time/tempo';
import type { RateId } from '@/src/theory/time/timecode';
import { DAY_MS } from '@/src/theory/time/units';
import { checkCue, cueOf, cueResult, type CueValues } from '../cueSetup';
import { choiceField } from '../fields/choiceField';
import {
  bpmRangeField,
  chosenTempoField,
  cueStartField,
  gridField,
  hitsField,
  moveStartField,
  toleranceFramesField,
  type TempoChoice,
} from '../fields/cueFields';
import { meterField } from '../fields/metronomeFields';
import { numberField } from '../fields/numberField';
import {
  durationField,
  frameRateField,
  NEEDS_RATE,
  offsetField,
  offsetMs,
  type Offset,
} from '../fields/timecodeFields';
import { tempoField } from '../fields/timeFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';
import type { LinkParams } from '../link';

export type DurationValues = CueValues & {
  view: 'table' | 'solver' | 'hits';
  bpm: number;
  offset: Offset;
  duration: number;
  note: string;
  cell: string;
  count: number;
  chosenTempo: TempoChoice | null;
};

type Change = Partial<DurationValues>;

/** By the name that is stored and linked: 'dotted-quarter'. */
export const NOTES_BY_ID: Record<string, NoteValue> = Object.fromEntries(
  STANDARD_NOTES.map((note) => [noteId(note), note]),
);

export function noteId(note: NoteValue): string {
  return noteName(note).replace(' ', '-');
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

export const durationViewField = choiceField({
  label: 'View',
  initial: 'table',
  options: [
    { value: 'table', label: 'Table' },
    { value: 'solver', label: 'Solver' },
    { value: 'hits', label: 'Hits' },
  ],
});

const tableFields = {
  bpm: { ...tempoField('BPM', 120), format: (bpm: number) => `♩ = ${formatBpm(bpm)}` },
  offset: offsetField(),
  duration: durationField(),
  note: noteField,
  cell: { ...noteField, label: 'Selected cell', cursor: true },
  count: numberField({
    label: 'Count',
    help: 'How many of the note value fill the duration.',
    initial: 1,
    min: 1,
    max: 999,
    unit: '×',
    integer: true,
    presets: [1, 4, 8, 16, 32],
    format: (count) => `${count} ×`,
  }),
};

const cueFields = {
  start: cueStartField(),
  meter: meterField,
  bpmRange: bpmRangeField,
  grid: gridField,
  tolerance: toleranceFramesField,
  moveStart: moveStartField,
  chosenTempo: chosenTempoField,
  hits: hitsField,
};

export function rateOf({ frameRate }: DurationValues): RateId | undefined {
  return frameRate === 'none' ? undefined : frameRate;
}

/** Why the offset names no frame, as can happen when the rate changes. */
export function offsetProblem({ offset, frameRate }: DurationValues): string | null {
  if (typeof offset === 'number') return null;
  if (frameRate === 'none') return `Offset: ${NEEDS_RATE}`;
  const frames = parseTimecode(offset, frameRate);
  return frames.ok ? null : `Offset: ${frames.message}`;
}

/** As the rate is taken away, a timecode becomes the real time that it stood for. */
function rateConsequences({ frameRate }: Change, current: DurationValues): Change {
  if (frameRate !== 'none' || typeof current.offset === 'number') return {};
  const ms = Math.min(DAY_MS, offsetMs(current.offset, rateOf(current)));
  return { offset: Number(ms.toFixed(6)) };
}

function tableResult(values: DurationValues): string {
  const { bpm, offset, duration, count, note } = values;
  const cell = NOTES_BY_ID[values.cell];
  const rateId = rateOf(values);
  const { ms, timecode } = timeNote(cell, bpm, offsetMs(offset, rateId), rateId);
  const end = offsetProblem(values) ? '' : `, ${timecode}`;
  const fittingBpm = solveTempo(duration, noteBeats(NOTES_BY_ID[note]).mul(count));
  return `${noteText(cell)}: ${formatDecimal(ms, 2)} ms${end}\nTempo that fits: ${formatBpm(fittingBpm)}`;
}

export const durationInputs = moduleInputs<DurationValues>(
  'duration',
  {
    view: { ...durationViewField, cursor: true },
    frameRate: frameRateField,
    ...tableFields,
    ...cueFields,
  },
  {
    views: { hits: cueFields, table: tableFields, solver: tableFields },
    fieldsGiven: ({ frameRate }) =>
      frameRate === 'none'
        ? {}
        : {
            offset: offsetField(frameRate),
            duration: durationField(frameRate),
            start: cueStartField(frameRate),
          },
    consequences: (change, current) => ({
      // The table shows the solver's note, but the solver does not follow the table.
      ...(change.note && { cell: change.note }),
      ...rateConsequences(change, current),
      ...(change.hits?.length === 0 && { chosenTempo: null }),
    }),
    // A cue starts on its best tempo, unless its link chooses another.
    rewriteParams: (params) => ('hits' in params ? { chosenTempo: 'none', ...params } : params),
    linkConflict(change, current) {
      const values = { ...current, ...change };
      const cue = (change.start || change.hits) && cueOf(values);
      const checked = cue && checkCue(cue);
      if (checked && !checked.ok) return checked.message;
      return change.offset ? offsetProblem(values) : null;
    },
    portable(values) {
      const ofOtherView = values.view === 'hits' ? tableFields : cueFields;
      return Object.fromEntries(Object.entries(values).filter(([name]) => !(name in ofOtherView)));
    },
    incidental: ['bpmRange', 'grid', 'tolerance', 'moveStart', 'chosenTempo'],
    summary({ view, frameRate, hits, meter, offset, duration, count, note }, shown) {
      const rate = frameRate !== 'none' && `${shown('frameRate')} fps`;
      if (view === 'hits') {
        const length = `${formatCount(hits.length, 'hit')} from ${shown('start')}`;
        return [length, rate, formatSignature(meter), `${shown('bpmRange')} BPM`];
      }
      return [
        shown('bpm'),
        offset !== 0 && `from ${shown('offset')}`,
        rate,
        `${count} × ${noteText(NOTES_BY_ID[note])} in ${formatDecimal(duration, 3)} ms`,
      ];
    },
    suggestedName: ({ view, start }) => (view === 'hits' ? `Cue at ${start}` : 'Duration'),
    result: (values) => (values.view === 'hits' ? cueResult(values) : tableResult(values)),
  },
);

/** What the Hits view offers while it is empty. */
export const EXAMPLE_CUE: LinkParams = {
  frameRate: '23.976',
  start: '01:02:10:00',
  meter: '4/4',
  bpmRange: '80-140',
  grid: 'quarter',
  tolerance: '2',
  moveStart: '0',
  chosenTempo: 'none',
  hits: [
    '01:02:14:12,Door opens',
    '01:02:23:05,She turns',
    '01:02:31:18,Gunshot',
    '01:02:44:02,Car starts',
    '01:02:57:07,Cut to black',
  ].join(','),
};

export const durationGuide: Guide = {
  answers: 'How long does a note last, where does it end, and which tempo catches a cue’s hits?',
  formula: 'ms = 60000 ÷ BPM × quarter-note beats',
  tips: [
    'Type a time as 1:12.5, 72.5 s or 900 ms. Choose a frame rate to work in timecode, such as 01:02:10:00.',
    'In Hits, “New cue” takes the cue’s start and your spotting list. The ten best tempos are listed, and a tap on one shows each hit’s bar and beat.',
    'A hit that is “late” comes after its beat. If no tempo catches them all, use a finer grid, widen the range or let the start move.',
    '“Copy table” and “Copy” paste into a spreadsheet as columns. “Share as MIDI”, in the top bar, takes a cue to a DAW, with a marker at each hit.',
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
