import { formatRange } from '../format';
import { inRange } from '../range';
import {
  checkRhythm,
  formatTuplet,
  innerTicks,
  isTuplet,
  M_RANGE,
  MAX_NOTES,
  N_RANGE,
  runsOf,
  totalTicks,
  type Item,
  type Tuplet,
} from '../time/rhythm/tree';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './tidy';

const TUPLET = /^(\d+):(\d+)\/(\d+)$/;
const NOTES = /^(r?)(\d+)(\.?)(?:x(\d{1,3}))?$/;
/** Far more than any valid rhythm has. */
const MAX_ITEMS = 1000;

const HOW_TO_WRITE = 'Write each tuplet and then its notes, such as 3:2/4,4,5:4/16,16x5,r4.';

/**
 * A rhythm from left to right. `3:2/4` opens a 3:2 of quarters, which ends when it is full.
 * `8` is an eighth, `8.` a dotted one, `r8` a rest, and `8x3` three eighths.
 *
 * @example '3:2/4,4,5:4/16,16x5,r4'
 */
export function writeRhythm(item: Item): string {
  if (!isTuplet(item)) return `${item.rest ? 'r' : ''}${item.division}${item.dotted ? '.' : ''}`;

  const contents = runsOf(item.items).map(
    (run) => writeRhythm(run.item) + (run.count > 1 ? `x${run.count}` : ''),
  );
  return [`${formatTuplet(item)}/${item.division}`, ...contents].join(',');
}

/** Reads what `writeRhythm` writes. */
export function parseRhythm(text: string): Parsed<Tuplet> {
  const queue: Item[] = [];
  for (const word of tidy(text).toLowerCase().split(/[, ]+/)) {
    const items = parseWord(word);
    if (!items.ok) return items;
    queue.push(...items.value);
    if (queue.length > MAX_ITEMS) {
      return refuse(`A rhythm holds at most ${MAX_NOTES} notes and rests.`);
    }
  }

  const outermost = queue.shift();
  if (!outermost || !isTuplet(outermost)) return refuse(HOW_TO_WRITE);
  fill(outermost, queue);
  // Whatever is left over makes it too long, which the check reports.
  outermost.items.push(...queue);
  return checkRhythm(outermost);
}

/** An empty tuplet, or a run of notes. */
function parseWord(word: string): Parsed<Item[]> {
  const tuplet = TUPLET.exec(word);
  if (tuplet) {
    const [n, m, division] = tuplet.slice(1).map(Number);
    return inRange(n, N_RANGE) && inRange(m, M_RANGE)
      ? accept([{ n, m, division, items: [] }])
      : refuse(`A tuplet is ${formatRange(N_RANGE)} in the time of ${formatRange(M_RANGE)}.`);
  }

  const notes = NOTES.exec(word);
  if (!notes) return refuse(HOW_TO_WRITE);
  const [, rest, division, dot, count = 1] = notes;
  const flags = { ...(dot && { dotted: true }), ...(rest && { rest: true }) };
  return accept(
    Array.from({ length: Number(count) }, () => ({ division: Number(division), ...flags })),
  );
}

/** Moves items from the head of the queue into the tuplet until it is full. */
function fill(tuplet: Tuplet, queue: Item[]): void {
  while (totalTicks(tuplet.items) < innerTicks(tuplet)) {
    const item = queue.shift();
    if (!item) return;
    if (isTuplet(item)) fill(item, queue);
    tuplet.items.push(item);
  }
}
