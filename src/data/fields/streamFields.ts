import { z } from 'zod';
import { formatRange } from '@/src/theory/format';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import { tidy } from '@/src/theory/parse/tidy';
import type { PitchReference } from '@/src/theory/pitch/names';
import { inRange } from '@/src/theory/range';
import { SOUND_SETS } from '../soundSets';
import {
  pulsesOf,
  STREAM_COUNT_RANGE,
  STREAM_PULSE_RANGE,
  withPulses,
  type Stream,
} from '../streams';
import type { TypedField } from './field';
import { listField } from './listField';
import { numberField } from './numberField';

const INITIAL_PULSES = [4, 3];
const SEPARATORS = /against|over|vs\.?|[:∶,;/x× ]/i;
const TIMBRE_IDS = SOUND_SETS.map(({ id }) => id);
/** A stream with its timbre, as a link gives it: 3-bell, or 3-bell-muted-solo. */
const WHOLE_STREAM = /^(\d+)-([a-z-]+?)(-muted)?(-solo)?$/;

export const pulseCountField: TypedField<number> = numberField({
  label: 'Pulses',
  initial: INITIAL_PULSES[0],
  ...STREAM_PULSE_RANGE,
  unit: 'pulses',
  integer: true,
});

const countsField = listField(pulseCountField, INITIAL_PULSES, STREAM_COUNT_RANGE);

const streamSchema = z.object({
  pulses: pulseCountField.schema,
  muted: z.boolean(),
  solo: z.boolean(),
  timbreId: z.literal(TIMBRE_IDS),
});

export function formatPulses(streams: Stream[]): string {
  return pulsesOf(streams).join(':');
}

function splitStreams(text: string): string[] {
  return tidy(text).toLowerCase().split(SEPARATORS).filter(Boolean);
}

function writeStream({ pulses, timbreId, muted, solo }: Stream): string {
  return [pulses, timbreId, muted && 'muted', solo && 'solo'].filter(Boolean).join('-');
}

/** A stream that is given as a count alone keeps its timbre, mute and solo. */
function fromLink(text: string, reference: PitchReference, current: Stream[]): Parsed<Stream[]> {
  const parts = splitStreams(text);
  const counts = parts.map((part) => part.replace(WHOLE_STREAM, '$1'));
  const counted = streamsField(current).parse(counts.join(':'), reference);
  if (!counted.ok) return counted;

  const streams = counted.value.map((stream, index) => {
    const [, , timbreId, muted, solo] = WHOLE_STREAM.exec(parts[index]) ?? [];
    return timbreId ? { ...stream, timbreId, muted: Boolean(muted), solo: Boolean(solo) } : stream;
  });
  const { data } = z.array(streamSchema).safeParse(streams);
  return data ? accept(data) : refuse(`A timbre is one of: ${TIMBRE_IDS.join(', ')}.`);
}

/** All the streams, typed as their counts: 4:5:6. The rest of each stream is taken from `base`. */
export function streamsField(base: Stream[]): TypedField<Stream[]> {
  const hint = `${formatRange(STREAM_COUNT_RANGE)} counts from ${formatRange(STREAM_PULSE_RANGE)}, such as 4:5:6.`;
  return {
    kind: 'typed',
    label: 'Pulses',
    help: 'The first count is the beat: a cycle lasts that many beats of the base tempo.',
    initial: withPulses(base, INITIAL_PULSES),
    unit: '',
    hint,
    keyboard: 'numbers',
    presets: ['3:2', '4:3', '5:4', '7:4', '4:5:6'],
    schema: z.array(streamSchema).min(STREAM_COUNT_RANGE.min).max(STREAM_COUNT_RANGE.max),
    parse(text, reference) {
      const parts = splitStreams(text);
      if (!inRange(parts.length, STREAM_COUNT_RANGE)) return refuse(`Give ${hint}`);
      const counts = countsField.parse(parts.join(','), reference);
      return counts.ok ? accept(withPulses(base, counts.value)) : counts;
    },
    toLink: (streams) => streams.map(writeStream).join(':'),
    fromLink,
    toText: formatPulses,
    format: formatPulses,
  };
}
