import type { Fraction } from 'fraction.js';
import { formatDecimal, formatFixed } from '../../format';
import { BEAT_UNITS, noteName, noteText } from '../noteValue';
import { formatBpm } from '../tempo';
import { seatOf, type Located } from './edits';
import type { Grouping } from './groupings';
import type { TimedNote, TimedRhythm, TimedTuplet } from './timing';
import {
  formatTuplet,
  isTuplet,
  runsOf,
  slotTicks,
  type Item,
  type Note,
  type Tuplet,
} from './tree';

/** @example '1 beat', '5/2 beats' */
function describeBeats(beats: Fraction): string {
  return `${beats.toFraction()} ${beats.lte(1) ? 'beat' : 'beats'}`;
}

/** @example 'Total 1666.7 ms · 2 beats' */
export function describeTotal({ totalMs, totalBeats }: TimedRhythm): string {
  return `Total ${formatDecimal(totalMs, 1)} ms · ${describeBeats(totalBeats)}`;
}

/** The slots that an item touches in the tuplet around it. @example 'slots 2–3' */
export function describeSlots(located: Located<Item>): string {
  const { parent, startTick, endTick } = seatOf(located);
  const first = Math.floor(startTick / slotTicks(parent)) + 1;
  const last = Math.ceil(endTick / slotTicks(parent));
  return first === last ? `slot ${first}` : `slots ${first}–${last}`;
}

/** What follows its n:m. @example 'eighths, in slots 2–3' */
export function describeExtent(tuplet: TimedTuplet): string {
  const { division } = tuplet.item;
  const values = division === 2 ? 'halves' : `${noteName({ division })}s`;
  return tuplet.inside.length === 0
    ? `${values}, over ${describeBeats(tuplet.beats)}`
    : `${values}, in ${describeSlots(tuplet)}`;
}

/** @example '5:4 eighths, in slots 2–3' */
export function describeTuplet(tuplet: TimedTuplet): string {
  return `${formatTuplet(tuplet.item)} ${describeExtent(tuplet)}`;
}

/** @example '5:4 inside 3:2' */
export function describeNesting(inside: Tuplet[]): string {
  return inside.map(formatTuplet).reverse().join(' inside ');
}

/** @example 'eighth rest' */
export function describeValue({ item }: { item: Note }): string {
  return noteName(item) + (item.rest ? ' rest' : '');
}

/** @example '2. eighth of 5:4 inside 3:2: 4/15 beat, starts at 555.6 ms, lasts 222.2 ms' */
export function describeNote(note: TimedNote): string {
  const what = `${note.number}. ${describeValue(note)} of ${describeNesting(note.inside)}`;
  const when = `starts at ${formatFixed(note.startMs, 1)} ms`;
  return `${what}: ${describeBeats(note.beats)}, ${when}, lasts ${formatFixed(note.durationMs, 1)} ms`;
}

/** @example 'eighth of 5:4 inside 3:2 = eighth of 15:8' */
export function describeGrouping(grouping: Grouping): string {
  const { written, inside, n, m, value } = grouping;
  const equivalent =
    n === m ? `plain ${noteName(value)}` : `${noteName(value)} of ${formatTuplet(grouping)}`;
  return `${noteName(written)} of ${describeNesting(inside)} = ${equivalent}`;
}

/** @example 'quarter, 5:4 (5 × 16th), quarter rest' */
function describeContents({ items }: Tuplet): string {
  const phrases = runsOf(items).map(({ item, count }) => {
    if (isTuplet(item)) return `${formatTuplet(item)} (${describeContents(item)})`;
    return (count > 1 ? `${count} × ` : '') + describeValue({ item });
  });
  return phrases.join(', ');
}

/**
 * Its deepest nesting first, and every note last, where a row that is short of room cuts it off.
 *
 * @example ['5:4 inside 3:2', '♩ = 60', '2000 ms', 'quarter, 5:4 (5 × 16th), quarter']
 */
export function summarizeRhythm({ tuplets, notes, bpm, beatUnit, totalMs }: TimedRhythm): string[] {
  const [deepest] = notes.map(({ inside }) => inside).sort((a, b) => b.length - a.length);
  const [outermost] = deepest;
  const others = tuplets.length - deepest.length;
  return [
    describeNesting(deepest) + (others > 0 ? ` and ${others} more` : ''),
    `${noteText(BEAT_UNITS[beatUnit])} = ${formatBpm(bpm)}`,
    `${formatDecimal(totalMs, 1)} ms`,
    describeContents(outermost),
  ];
}
