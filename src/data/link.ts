import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import type { PitchReference } from '@/src/theory/pitch/names';
import { currentField, portableValues, type Inputs, type Values } from './inputs';
import { atReceiverA4, usesDefaultA4 } from './senderA4';

/** A module's inputs by name, each written as it would be typed. */
export type LinkParams = Record<string, string>;

/** A name that a link gives twice has a list. */
export type ReceivedParams = Record<string, string | string[]>;

const PATH = /^\/([^?]*?)\/?(?:\?(.*))?$/s;
/** The 7 that ends an escape such as %B7 is no digit. */
const PLUS_BETWEEN_DIGITS = /(?<!%.)(\d)\+(?=\d)/g;

/** A sharp or a plus typed into a value stays one, as in `/frequency-pitch?frequency=F#4+31`. */
export function splitLink(path: string): { screen: string; params: ReceivedParams } {
  const [, screen = '', typedQuery = ''] = PATH.exec(path) ?? [];
  const query = new URLSearchParams(typedQuery.replace(PLUS_BETWEEN_DIGITS, '$1%2B'));
  const params = [...query.keys()].map((name) => {
    const values = query.getAll(name);
    return [name, values.length > 1 ? values : values[0]];
  });
  return { screen: screen.toLowerCase(), params: Object.fromEntries(params) };
}

/** Reads a link's parameters with the module's own parsers. One bad value refuses them all. */
export function readLink(
  inputs: Inputs,
  received: Values,
  reference: PitchReference,
  current: Values,
): Parsed<Values> {
  const { fields, rewriteParams, linkConflict } = inputs;
  const retuned = atReceiverA4(inputs, received, reference);
  if (!retuned.ok) return retuned;
  const params = rewriteParams?.(retuned.value, current) ?? retuned.value;

  const names = Object.keys(fields);
  const unknown = Object.keys(params).find((name) => !names.includes(name));
  if (unknown !== undefined) return refuse(`There is no input named “${unknown}”.`);

  // In the module's own order, so that a frame rate is read before a duration in frames.
  const named: Values = {};
  const implied: Values = {};
  for (const name of names.filter((each) => each in params)) {
    const field = currentField(inputs, name, { ...current, ...named });
    const text = params[name];
    if (typeof text !== 'string') return refuse(`${field.label} is given more than once.`);
    const parsed = field.fromLink?.(text, reference, current[name]) ?? field.parse(text, reference);
    if (!parsed.ok) return refuse(`${field.label}: ${parsed.message}`);
    named[name] = parsed.value;
    Object.assign(implied, field.alsoGives?.(text));
  }
  const change = { ...implied, ...named };
  const conflict = linkConflict?.(change, current);
  return conflict ? refuse(conflict) : accept(change);
}

/** The link that brings these inputs back. @example 'sesqui://spectral?tones=C4,392&a4Hz=440' */
export function writeLink(inputs: Inputs, values: Values, reference: PitchReference): string {
  const params = Object.entries(portableValues(inputs, values)).map(
    ([name, value]) => `${name}=${escapeValue(inputs.fields[name].toLink(value, reference))}`,
  );
  if (usesDefaultA4(inputs)) params.push(`a4Hz=${reference.a4Hz}`);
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
