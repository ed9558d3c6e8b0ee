import { lowestTerms } from '../../exact';
import type { Located } from './edits';
import { formatTuplet, itemTicks, TICKS_PER_WHOLE, type Note, type Tuplet } from './tree';

/** A written value in nested tuplets, and the value in a single n:m that is as long. */
export interface Grouping {
  written: Note;
  inside: Tuplet[];
  /** Both are 1 where the tuplets cancel out. */
  n: number;
  m: number;
  value: Note;
}

function groupingOf({ item: { division, dotted }, inside }: Located<Note>): Grouping {
  const count = inside.reduce((product, { n }) => product * n, 1);
  const span = inside.reduce((product, { m }) => product * m, 1);

  // A tuplet is usually written with m ≤ n < 2m, so 45:16 eighths become 45:32 sixteenths.
  let shortening = 1;
  while (count >= 2 * span * shortening && division * shortening < TICKS_PER_WHOLE) shortening *= 2;
  while (count < span * shortening && division * shortening > 1) shortening /= 2;

  const { numerator: n, denominator: m } = lowestTerms(
    count / Math.min(shortening, 1),
    span * Math.max(shortening, 1),
  );
  return {
    written: { division, dotted },
    inside,
    n,
    m,
    value: { division: division * shortening, dotted },
  };
}

/** One for each different value in each different nesting, in the order that they first come. */
export function equivalentGroupings(notes: Located<Note>[]): Grouping[] {
  const kinds = new Map(
    notes.map((note) => [`${itemTicks(note.item)} ${note.inside.map(formatTuplet)}`, note]),
  );
  return [...kinds.values()].map(groupingOf);
}
