import { formatCount } from '@/src/theory/format';
import { formatHz } from '@/src/theory/pitch/frequency';
import { seriesPartial, type Family, type SeriesMode } from '@/src/theory/pitch/harmonicSeries';
import { nameAndCents } from '@/src/theory/pitch/names';
import { inSemitones } from '@/src/theory/pitch/spelledNote';
import type { Range } from '@/src/theory/range';
import { choiceField } from '../fields/choiceField';
import type { Option } from '../fields/field';
import { listField } from '../fields/listField';
import { numberField } from '../fields/numberField';
import { frequencyField, playbackField } from '../fields/pitchFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

const PARTIAL_NUMBERS: Range = { min: 1, max: 64 };

export const SERIES_MODES: Option<SeriesMode>[] = [
  { value: 'harmonic', label: 'Harmonic', detail: 'Upward: the fundamental × 1, 2, 3…' },
  { value: 'subharmonic', label: 'Subharmonic', detail: 'Downward: the fundamental ÷ 1, 2, 3…' },
];

export const FAMILIES: Family[] = ['octaves', 'fifths', 'triad', 'seventh'];

export function familyName(family: Family, mode: SeriesMode): string {
  const names = {
    none: 'None',
    octaves: 'Octaves',
    fifths: 'Fifths',
    triad: mode === 'harmonic' ? 'Major triad' : 'Minor triad',
    seventh: '7th family',
  };
  return names[family];
}

export const harmonicSeriesInputs = moduleInputs(
  'harmonic-series',
  {
    fundamental: {
      ...frequencyField('Fundamental', { midi: 28, cents: 0, alteration: 0 }),
      help: 'Partial 1. A subharmonic series falls from it, so start that one high.',
      presets: ['E1', 'C2', 'A2', 'C4', 'C7'],
    },
    mode: choiceField({ label: 'Series', initial: 'harmonic', options: SERIES_MODES }),
    partials: numberField({
      label: 'Partials',
      help: 'How many to list, counting the fundamental.',
      initial: 16,
      ...PARTIAL_NUMBERS,
      integer: true,
      presets: [8, 16, 24, 32, 64],
    }),
    family: choiceField<Family>({
      label: 'Family',
      initial: 'none',
      options: (['none', ...FAMILIES] as const).map((value) => ({
        value,
        label: familyName(value, 'harmonic'),
      })),
    }),
    // Lowering the count leaves this alone, so that raising it again brings the chord back.
    selected: listField(
      numberField({ label: 'Selected partials', initial: 1, ...PARTIAL_NUMBERS, integer: true }),
      [4, 5, 6, 7],
      { min: 0, max: PARTIAL_NUMBERS.max },
    ),
    playback: playbackField,
  },
  {
    // The list grows to take in every partial that is being selected.
    consequences: ({ selected = [] }, { partials }) => ({
      partials: Math.max(partials, ...selected),
    }),
    summary({ mode, partials, family, selected }, shown) {
      const listed = selected.filter((number) => number <= partials);
      return [
        `${formatCount(partials, mode)} of ${shown('fundamental')}`,
        family !== 'none' && familyName(family, mode),
        listed.length > 0 && `selected ${listed.join(', ')}`,
      ];
    },
    result({ fundamental, mode, partials }, reference) {
      const { hz, nearest } = seriesPartial(fundamental, mode, partials, inSemitones(reference));
      return `Partial ${partials} is ${formatHz(hz)} Hz, ${nameAndCents(nearest)}`;
    },
  },
);

export const harmonicSeriesGuide: Guide = {
  answers:
    'Which pitches are a fundamental’s partials, and how far is each from equal temperament?',
  formula: 'harmonic n = fundamental × n\nsubharmonic n = fundamental ÷ n',
  tips: [
    'Tap a note on the staff to hear it. Tap rows to select a chord, and play it exact or as written.',
    'The button over the staff writes the notes in quarter, sixth or eighth tones, or exactly, in Helmholtz–Ellis signs. Type the fundamental as Bb1 or A#1, and its partials are spelled to match.',
    '“Open in…” takes one selected partial to Frequency & Pitch, two to six to Spectral, and up to twelve to the Tuner.',
    'Partials outside 20 to 20,000 Hz stay in the table, dimmed, and do not sound.',
    '“Share as MusicXML” takes the chord and the series to a notation program, with the cents as text.',
  ],
  example: {
    text: 'Partials 7, 9, 11 and 13 of E1 are D4 −31, F♯4 +4, A♯4 −49 and C5 +41.',
    params: {
      fundamental: 'E1',
      mode: 'harmonic',
      partials: '16',
      family: 'none',
      selected: '7,9,11,13',
    },
  },
};
