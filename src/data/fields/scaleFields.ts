import { z } from 'zod';
import { parseDegree } from '@/src/theory/parse/degrees';
import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import { tidyName } from '@/src/theory/parse/tidy';
import { degreeLabel, degreesText, ROOT, type Degree } from '@/src/theory/scale/scale';
import { JUST_SCALES } from '../knownScales';
import { MAX_SCALE_NAME_LENGTH, readDegrees } from '../scaleSetup';
import type { CustomField, TypedField } from './field';
import { frequencyField } from './pitchFields';

function parseScaleName(text: string): Parsed<string> {
  const name = tidyName(text);
  return Array.from(name).length > MAX_SCALE_NAME_LENGTH
    ? refuse(`Use at most ${MAX_SCALE_NAME_LENGTH} characters.`)
    : accept(name);
}

const nameField: TypedField<string> = {
  kind: 'typed',
  label: 'Name',
  initial: '',
  unit: '',
  hint: 'Optional. It is the description in a Scala file.',
  keyboard: 'letters',
  presets: [],
  schema: z.string().refine((name) => parseScaleName(name).ok),
  parse: parseScaleName,
  toLink: String,
  toText: String,
  format: String,
};

const degreesField: CustomField<string> = {
  kind: 'custom',
  label: 'Scale',
  initial: JUST_SCALES[0].value,
  schema: z.string().refine((text) => readDegrees(text).ok),
  parse(text) {
    const degrees = readDegrees(text);
    return degrees.ok ? accept(degreesText(degrees.value)) : degrees;
  },
  toLink: String,
};

export const scaleFields = {
  scaleName: nameField,
  degrees: degreesField,
  scaleRoot: {
    ...frequencyField('Root', { midi: 63, cents: 0, alteration: -1 }),
    help: 'The scale’s 1/1. Every degree is measured from it.',
  },
};

/** One of a scale's degrees, in the edit sheet. */
export const degreeField: TypedField<Degree> = {
  kind: 'typed',
  label: 'Degree',
  initial: ROOT,
  unit: '',
  hint: 'A ratio, cents or steps: 7/4, 968.8 or 25\\31.',
  keyboard: 'numbers',
  presets: [],
  schema: z.custom<Degree>(),
  parse: parseDegree,
  toLink: ({ text }) => text,
  toText: ({ text }) => text,
  format: degreeLabel,
};

/** A link that gives degrees but no name clears the old name. */
export function withOwnName(params: Record<string, unknown>): Record<string, unknown> {
  return 'degrees' in params ? { scaleName: '', ...params } : params;
}
