import { Fraction } from 'fraction.js';
import {
  formatTuplet,
  itemTicks,
  TICKS_PER_WHOLE,
  type Located,
  type Note,
  type Tuplet,
} from './tree';

/** `written` within the tuplets of `inside` lasts as long as `value` within a single n:m. */
export interface Grouping {
  written: Note;
  inside: Tuplet[];
  /** Both are 1 where the tuplets cancel out. */
  n: number;
  m: number;
  value: Note;
}

function groupingOf({ item, inside }: Located<Note>): Grouping {
  const written = { division: item.division, dotted: item.dotted };
  let ratio = inside.reduce((product, { n, m }) => product.mul(n, m), new Fraction(1));
  let { division } = written;

  // A tuplet is usually written with m ≤ n < 2m, so 45:16 eighths become 45:32 sixteenths.
  while (ratio.gte(2) && division < TICKS_PER_WHOLE) {
    ratio = ratio.div(2);
    division *= 2;
  }
  while (ratio.lt(1) && division > 1) {
    ratio = ratio.mul(2);
    division /= 2;
  }
  const value = { ...written, division };
  return { written, inside, n: Number(ratio.n), m: Number(ratio.d), value };
}

/** One for each different value in each different nesting, in the order that they first come. */
export function equivalentGroupings(notes: Located<Note>[]): Grouping[] {
  const kinds = new Map(
    notes.map((note) => [`${itemTicks(note.item)} ${note.inside.map(formatTuplet)}`, note]),
  );
  return [...kinds.values()].map(groupingOf);
}
