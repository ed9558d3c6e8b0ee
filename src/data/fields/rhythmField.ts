import { z } from 'zod';
import { parseJson } from '@/src/theory/parse/json';
import { refuse } from '@/src/theory/parse/parsed';
import { parseRhythm, writeRhythm } from '@/src/theory/parse/rhythm';
import {
  checkRhythm,
  DIVISIONS,
  M_RANGE,
  MAX_LEVELS,
  N_RANGE,
  type Tuplet,
} from '@/src/theory/time/rhythm/tree';
import type { CustomField } from './field';

const division = z.literal(DIVISIONS);
const n = z.int().min(N_RANGE.min).max(N_RANGE.max);
const m = z.int().min(M_RANGE.min).max(M_RANGE.max);
const flag = z.boolean().optional();
const note = z.strictObject({ division, dotted: flag, rest: flag });

/** Built level by level: a schema that refers to itself would follow a corrupt tree without end. */
function tupletSchema(levels: number): z.ZodType<Tuplet> {
  const item = levels > 1 ? z.union([note, tupletSchema(levels - 1)]) : note;
  return z.strictObject({ n, m, division, items: z.array(item) });
}

/** A tuplet tree. A link gives it as `writeRhythm` does, or as JSON. */
export function rhythmField(initial: Tuplet): CustomField<Tuplet> {
  const tree = z.lazy(() => tupletSchema(MAX_LEVELS));
  return {
    kind: 'custom',
    label: 'Rhythm',
    initial,
    schema: tree.refine((rhythm) => checkRhythm(rhythm).ok),
    parse(text) {
      const json = parseJson(text);
      if (typeof json !== 'object') return parseRhythm(text);
      const rhythm = tree.safeParse(json).data;
      if (rhythm) return checkRhythm(rhythm);
      return refuse(`Give a tree of tuplets up to ${N_RANGE.max}, at most ${MAX_LEVELS} deep.`);
    },
    toLink: writeRhythm,
  };
}
