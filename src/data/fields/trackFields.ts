import { z } from 'zod';
import { formatGrouped } from '@/src/theory/format';
import { parseBar, parseBarRange } from '@/src/theory/parse/barRange';
import { parseClickTrack } from '@/src/theory/parse/clickTrack';
import { accept } from '@/src/theory/parse/parsed';
import type { ClickChoice } from '@/src/theory/time/track/clicks';
import { MAX_TRACK_BARS } from '@/src/theory/time/track/clickTrack';
import { formatBarRange, type Outline } from '@/src/theory/time/track/outline';
import type { BarRange } from '@/src/theory/time/track/run';
import { clickTrackText } from '@/src/theory/time/track/text';
import { readTrack } from '../trackSetup';
import { choiceField } from './choiceField';
import type { ChoiceField, CustomField, TypedField } from './field';
import { numberField } from './numberField';
import { optionalField } from './optionalField';

const EXAMPLE = [
  '[A] q=90 4/4x8 3/4x4',
  '[B] q=90..120 4/4x8',
  '[C] q3=q 2+2+3/8x4 3+2/8x12',
  'hold 2.5 [D] q.=48 6/8x8 2/10',
].join('\n');

/** For the store and links, which check a bar without the track at hand. */
const ANY_TRACK: Outline = { barCount: MAX_TRACK_BARS, sections: [] };
const MOST_MARKS_OFFERED = 60;

export const trackField: CustomField<string> = {
  kind: 'custom',
  label: 'Track',
  initial: EXAMPLE,
  schema: z.string().refine((text) => readTrack(text).ok),
  parse(text) {
    const rows = parseClickTrack(text);
    return rows.ok ? accept(clickTrackText(rows.value)) : rows;
  },
  // Commas part the words as well as spaces do, and need no escaping.
  toLink: (text) =>
    text.replace(/(\[[^\]]*\])|(hold )|\s/g, (_, mark, hold) => mark ?? (hold ? 'hold' : ',')),
};

/** A mark that is a number keeps its brackets, or it would be read as a bar. */
function markPresets({ sections }: Outline): string[] {
  const marks = sections.map(({ mark }) => (/\d$/.test(mark) ? `[${mark}]` : mark));
  return [...new Set(marks)].slice(0, MOST_MARKS_OFFERED);
}

export function startBarField(outline = ANY_TRACK): TypedField<number> {
  const { barCount } = outline;
  const field = numberField({ label: 'Start', initial: 1, min: 1, max: barCount, integer: true });
  return {
    ...field,
    help: 'A tap on a row of the track starts from there too.',
    hint: `A bar from 1 to ${formatGrouped(barCount)}, or a mark.`,
    cursor: true,
    presets: markPresets(outline),
    slider: barCount > 1 ? field.slider : undefined,
    parse: (text) => parseBar(text, outline),
    format: (bar) => `Bar ${bar}`,
  };
}

export function loopField(outline = ANY_TRACK): TypedField<BarRange | null> {
  const bar = z.int().min(1).max(outline.barCount);
  const range: TypedField<BarRange> = {
    kind: 'typed',
    label: 'Loop',
    help: 'A mark alone loops up to the next mark. B–D loops from B up to where D begins.',
    hint: 'Two bars or marks, such as 21–36.',
    initial: { firstBar: 1, lastBar: 1 },
    unit: '',
    keyboard: 'numbers',
    presets: ['None', ...markPresets(outline)],
    schema: z
      .object({ firstBar: bar, lastBar: bar })
      .refine((loop) => loop.firstBar <= loop.lastBar),
    parse: (text) => parseBarRange(text, outline),
    toLink: ({ firstBar, lastBar }) => `${firstBar}-${lastBar}`,
    toText: formatBarRange,
    format: formatBarRange,
  };
  return optionalField(range, null);
}

export const speedField: TypedField<number> = numberField({
  label: 'Speed',
  help: 'Of the written tempos. Holds stretch with it.',
  initial: 100,
  min: 25,
  max: 200,
  unit: '%',
  presets: [50, 60, 70, 80, 90, 100],
});

export const clicksField: ChoiceField<ClickChoice> = choiceField({
  label: 'Click',
  initial: 'pulses',
  options: [
    { value: 'pulses', label: 'Pulses', detail: 'Every pulse' },
    {
      value: 'groups',
      label: 'Groups',
      detail: 'Each group’s first: three in 2+2+3/8, four in 4/4',
    },
    { value: 'downbeats', label: 'Downbeats', detail: 'One click a bar' },
  ],
});

export const metronomeViewField: ChoiceField<'steady' | 'track'> = {
  ...choiceField({
    label: 'View',
    initial: 'steady',
    options: [
      { value: 'steady', label: 'Steady' },
      { value: 'track', label: 'Track' },
    ],
  }),
  cursor: true,
};
