import { accept, refuse, type Parsed } from '@/src/theory/parse/parsed';
import type { PitchReference } from '@/src/theory/pitch/names';
import type { Inputs, Values } from './inputs';

/** A module's inputs by name, each written as it would be typed. */
export type LinkParams = Record<string, string>;

/** Reads a link's parameters with the module's own parsers. One bad value refuses them all. */
export function readLink(
  { fields, rewriteParams }: Inputs,
  params: Record<string, unknown>,
  reference: PitchReference,
): Parsed<Values> {
  const change: Values = {};
  for (const [name, text] of Object.entries(rewriteParams?.(params) ?? params)) {
    if (!Object.keys(fields).includes(name)) return refuse(`There is no input named “${name}”.`);
    const field = fields[name];
    if (typeof text !== 'string') return refuse(`${field.label} is given more than once.`);
    const parsed = field.parse(text, reference);
    if (!parsed.ok) return refuse(`${field.label}: ${parsed.message}`);
    change[name] = parsed.value;
  }
  return accept(change);
}
