import { M_RANGE, N_RANGE, type TupletShape } from '../time/rhythm/tree';
import { parseNumber } from './number';
import { accept, refuse, type Parsed } from './parsed';

/** A tuplet's shape, with its two numbers as they stand in their boxes. */
export interface TypedShape {
  n: string;
  m: string;
  division: number;
}

const BOTH_NUMBERS = /^(.+)[:∶](.+)$/;

export function typedShape({ n, m, division }: TupletShape): TypedShape {
  return { n: String(n), m: String(m), division };
}

/** The first box also takes both numbers at once, as in 7:6. */
export function parseShape(typed: TypedShape): Parsed<TupletShape> {
  const [, nText = typed.n, mText = typed.m] = BOTH_NUMBERS.exec(typed.n) ?? [];
  const n = parseNumber(nText, { unit: '', integer: true, ...N_RANGE });
  if (!n.ok) return refuse(`Notes: ${n.message}`);
  const m = parseNumber(mText, { unit: '', integer: true, ...M_RANGE });
  if (!m.ok) return refuse(`In the time of: ${m.message}`);
  return accept({ n: n.value, m: m.value, division: typed.division });
}
