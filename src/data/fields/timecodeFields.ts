import { z } from 'zod';
import { formatDecimal } from '@/src/theory/format';
import { parseNumber } from '@/src/theory/parse/number';
import { refuse, type Parsed } from '@/src/theory/parse/parsed';
import { parseTime, type TimeRule } from '@/src/theory/parse/time';
import {
  looksLikeTimecode,
  parseTimecode,
  parseTimecodeLabel,
  readTimecode,
} from '@/src/theory/parse/timecode';
import { formatTime } from '@/src/theory/time/clock';
import {
  formatTimecode,
  frameCount,
  framesToMs,
  msToFrames,
  nearestTimecode,
  RATE_IDS,
  rateName,
  timecodeAt,
  type RateId,
  type Timecode,
} from '@/src/theory/time/timecode';
import { DAY_MS, HOUR_MS } from '@/src/theory/time/units';
import { choiceField } from './choiceField';
import type { ChoiceField, TypedField } from './field';
import { numberField } from './numberField';

/** As it was given: milliseconds, or a frame's label. */
export type Offset = number | Timecode;

export const NEEDS_RATE = 'Timecode needs a frame rate. Choose one in Frame rate first.';

const OFFSET_RULE: TimeRule = { bareUnit: 's', min: 0, max: DAY_MS };
const DURATION_RULE: TimeRule = { bareUnit: 'ms', min: 1, max: HOUR_MS };
const IN_FRAMES = /\d\s*(f|fr|frames?)\s*$/i;

export const frameRateField: ChoiceField<RateId | 'none'> = choiceField({
  label: 'Frame rate',
  help: 'Ask the picture editor. Changing the rate keeps each timecode as it is written.',
  initial: 'none',
  options: [
    { value: 'none', label: 'None' },
    ...RATE_IDS.map((value) => ({ value, label: rateName(value) })),
  ],
});

export const timecodeSchema: z.ZodType<Timecode> = z
  .string()
  .regex(/^([01]\d|2[0-3])(:[0-5]\d){2}:\d\d$/);

/** Until the rate is known, it takes any number of frames. */
export function timecodeField(
  label: string,
  initial: Timecode,
  rateId?: RateId,
): TypedField<Timecode> {
  const toText = (timecode: Timecode): string =>
    rateId ? formatTimecode(timecode, rateId) : timecode;
  return {
    kind: 'typed',
    label,
    initial,
    unit: '',
    hint: 'Such as 01:02:10:00, or just 01021000.',
    keyboard: 'numbers',
    presets: ['00:00:00:00', '01:00:00:00', '10:00:00:00'].map(toText),
    schema: timecodeSchema,
    parse: (text) => (rateId ? parseTimecodeLabel(text, rateId) : readTimecode(text)),
    toLink: String,
    toText,
    format: toText,
    step:
      rateId &&
      ((timecode, direction) =>
        timecodeAt(Math.max(0, frameCount(timecode, rateId) + direction), rateId)),
  };
}

function countsFrames(text: string): boolean {
  return looksLikeTimecode(text) || IN_FRAMES.test(text);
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
    unit: rule.bareUnit,
    parse: (text) => (countsFrames(text) ? refuse(NEEDS_RATE) : parseTime(text, rule)),
    toLink: (ms) => `${ms}ms`,
    slider: undefined,
  };
}

const offsetAsTime: TypedField<number> = {
  ...timeField('Offset', 0, 1000, OFFSET_RULE),
  hint: 'Such as 1:12.5, 72.5 s or 1:02:03.250.',
  presets: ['0:00', '0:30', '1:00', '1:00:00'],
  toText: formatTime,
};

/** Lets a field for one kind of offset hold both. `convert` gives either as its own kind. */
function holdingAnyOffset<T extends Offset>(
  field: TypedField<T>,
  convert: (offset: Offset) => T,
): TypedField<Offset> {
  const { step, toText } = field;
  return {
    ...field,
    help: 'Where the note starts, such as a cue’s time. Each note ends at this plus its length.',
    initial: 0,
    schema: z.union([offsetAsTime.schema, timecodeSchema]),
    toLink: (offset) => (typeof offset === 'number' ? `${offset}ms` : offset),
    fromLink: (text) =>
      looksLikeTimecode(text) ? readTimecode(text) : parseTime(text, OFFSET_RULE),
    toText: (offset, reference) => toText(convert(offset), reference),
    format: (offset, reference) => toText(convert(offset), reference),
    step: step && ((offset, direction, reference) => step(convert(offset), direction, reference)),
  };
}

function offsetTimecode(offset: Offset, rateId: RateId): Timecode {
  return typeof offset === 'number' ? nearestTimecode(offset, rateId) : offset;
}

/** With no rate an offset is always a time: taking the rate away converts it. */
export function offsetMs(offset: Offset, rateId?: RateId): number {
  if (rateId) return framesToMs(frameCount(offsetTimecode(offset, rateId), rateId), rateId);
  return typeof offset === 'number' ? offset : 0;
}

export function offsetField(rateId?: RateId): TypedField<Offset> {
  return rateId
    ? holdingAnyOffset(timecodeField('Offset', '00:00:00:00', rateId), (offset) =>
        offsetTimecode(offset, rateId),
      )
    : holdingAnyOffset(offsetAsTime, offsetMs);
}

function parseLength(text: string, rateId: RateId): Parsed<number> {
  if (!countsFrames(text)) return parseTime(text, DURATION_RULE);
  const frames = IN_FRAMES.test(text)
    ? parseNumber(text, { unit: 'frames', min: 1, max: Math.floor(msToFrames(HOUR_MS, rateId)) })
    : parseTimecode(text, rateId);
  return frames.ok ? parseTime(`${framesToMs(frames.value, rateId)} ms`, DURATION_RULE) : frames;
}

export function durationField(rateId?: RateId): TypedField<number> {
  const field: TypedField<number> = {
    ...timeField('Duration', 500, 10, DURATION_RULE),
    help: 'The time that the notes must fill.',
    hint: 'Such as 900, 12.4 s or 1:12.5.',
    presets: ['250', '500', '1 s', '2 s', '10 s'],
    format: (ms) => `${formatDecimal(ms, 2)} ms`,
  };
  if (!rateId) return field;
  return {
    ...field,
    hint: 'Such as 900, 12.4 s, 298 fr or 00:00:12:10.',
    parse: (text) => parseLength(text, rateId),
  };
}
