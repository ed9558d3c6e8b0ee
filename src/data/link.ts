import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import type { PitchReference } from '@/src/theory/pitch/names';
import { portableValues, type Inputs, type Values } from './inputs';

/** A module's inputs by name, each written as it would be typed. */
export type LinkParams = Record<string, string>;

/** Reads a link's parameters with the module's own parsers. One bad value refuses them all. */
export function readLink(
  { fields, rewriteParams }: Inputs,
  params: Record<string, unknown>,
  reference: PitchReference,
  current: Values,
): Parsed<Values> {
  const change: Values = {};
  for (const [name, text] of Object.entries(rewriteParams?.(params, current) ?? params)) {
    if (!Object.keys(fields).includes(name)) return refuse(`There is no input named “${name}”.`);
    const field = fields[name];
    if (typeof text !== 'string') return refuse(`${field.label} is given more than once.`);
    const parsed = field.fromLink?.(text, reference, current[name]) ?? field.parse(text, reference);
    if (!parsed.ok) return refuse(`${field.label}: ${parsed.message}`);
    Object.assign(change, field.alsoGives?.(text), { [name]: parsed.value });
  }
  return accept(change);
}

/** The link that brings these inputs back. @example 'sesqui://spectral?tones=C4,E4,392.5' */
export function writeLink(inputs: Inputs, values: Values, reference: PitchReference): string {
  const params = Object.entries(portableValues(inputs, values)).map(
    ([name, value]) => `${name}=${escapeValue(inputs.fields[name].toLink(value, reference))}`,
  );
  return `sesqui://${inputs.key}?${params.join('&')}`;
}

/** A comma, a slash and a colon, which are safe in a query and easier to read as they are. */
const NEEDLESS_ESCAPES = /%2C|%2F|%3A/g;
/** Apps that find links in a message take these, and any punctuation at the end, for prose. */
const PROSE_MARKS = /[!'()*_~]|[-.,/:]$/g;

function escapeValue(text: string): string {
  return encodeURIComponent(text)
    .replace(NEEDLESS_ESCAPES, decodeURIComponent)
    .replace(PROSE_MARKS, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);
}
