import { z } from 'zod';
import { formatCount } from '@/src/theory/format';
import { ADDITIVE_DENOMINATOR, parseMeter } from '@/src/theory/parse/meter';
import { accept, refuse } from '@/src/theory/parse/parsed';
import { tidy } from '@/src/theory/parse/tidy';
import { inRange, integersFrom } from '@/src/theory/range';
import {
  DENOMINATORS,
  PULSE_RANGE,
  pulseCount,
  usualMeter,
  type Meter,
} from '@/src/theory/time/meter';
import { ACCENTS, type Accent } from '@/src/theory/time/metronome';
import { SOUND_SETS, type SoundSetId } from '../soundSets';
import { choiceField } from './choiceField';
import type { ChoiceField, CustomField } from './field';

const meterSchema = z.object({
  meterGroups: z.array(z.int().min(1)).refine((groups) => inRange(pulseCount(groups), PULSE_RANGE)),
  denominator: z.literal(DENOMINATORS),
});

export const meterField: CustomField<Meter> = {
  kind: 'custom',
  label: 'Meter',
  initial: { meterGroups: [4], denominator: 4 },
  schema: meterSchema,
  parse: (text) => parseMeter(text, ADDITIVE_DENOMINATOR),
  toLink({ meterGroups, denominator }) {
    const meter = `${meterGroups.join('-')}/${denominator}`;
    if (meterGroups.length > 1) return meter;
    // 7/8 alone is read with its usual groups, so one group of seven is 7/8:7.
    const [pulses] = meterGroups;
    return usualMeter(pulses, denominator).meterGroups.length > 1 ? `${meter}:${pulses}` : meter;
  },
};

const accentsSchema = z.array(z.literal(ACCENTS)).max(PULSE_RANGE.max);

export const accentsField: CustomField<Accent[]> = {
  kind: 'custom',
  label: 'Accents',
  initial: ['strong', 'off', 'off', 'off'],
  schema: accentsSchema,
  parse(text) {
    const { data } = accentsSchema.safeParse(tidy(text).toLowerCase().split(/[, ]+/));
    return data ? accept(data) : refuse(`Give each pulse one of: ${ACCENTS.join(', ')}.`);
  },
  toLink: (accents) => accents.join(','),
};

export const subdivisionField: ChoiceField<number> = choiceField<number>({
  label: 'Subdivision',
  help: 'Quieter clicks divide each pulse. Mute a pulse to hear its offbeats alone.',
  initial: 1,
  options: integersFrom(1, 9).map((value) => ({
    value,
    label: value === 1 ? 'None' : `${value} clicks`,
  })),
});

export const soundField: ChoiceField<SoundSetId | 'silent'> = choiceField({
  label: 'Sound',
  help: 'Start the metronome first to hear each sound as you pick it.',
  initial: 'wood',
  options: [
    ...SOUND_SETS.map(({ id, name }) => ({ value: id, label: name })),
    { value: 'silent', label: 'Silent', detail: 'The pulses only light up' },
  ],
});

export const countInField: ChoiceField<number> = choiceField<number>({
  label: 'Count-in',
  help: 'Bars before the first, with its tempo and accents and a sound of their own.',
  initial: 0,
  options: integersFrom(0, 4).map((value) => ({
    value,
    label: value === 0 ? 'None' : formatCount(value, 'bar'),
  })),
});
