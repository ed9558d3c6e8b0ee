import { formatDecimal, formatFixed } from '../../format';
import { BEAT_UNITS, describeBeats, noteName } from '../noteValue';
import { tempoText } from '../tempo';
import type { Grouping } from './groupings';
import type { TimedNote, TimedRhythm, TimedTuplet } from './timing';
import {
  formatTuplet,
  isTuplet,
  runsOf,
  slotTicks,
  surroundingsOf,
  type Item,
  type Located,
  type Note,
  type Tuplet,
} from './tree';

/** @example 'Total 1666.7 ms · 2 beats' */
export function describeTotal({ totalMs, totalBeats }: TimedRhythm): string {
  return `Total ${formatDecimal(totalMs, 1)} ms · ${describeBeats(totalBeats)}`;
}

/** The slots that an item touches in the tuplet around it. @example 'slots 2–3' */
export function describeSlots(located: Located<Item>): string {
  const { parent, startTick, endTick } = surroundingsOf(located);
  const first = Math.floor(startTick / slotTicks(parent)) + 1;
  const last = Math.ceil(endTick / slotTicks(parent));
  return first === last ? `slot ${first}` : `slots ${first}–${last}`;
}

/** A tuplet's value and place. @example 'eighths, in slots 2–3' */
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
export function describeValue(note: Note): string {
  return noteName(note) + (note.rest ? ' rest' : '');
}

/** @example '2. eighth of 5:4 inside 3:2: 4/15 beat, starts at 555.6 ms, lasts 222.2 ms' */
export function describeNote(note: TimedNote): string {
  const what = `${note.number}. ${describeValue(note.item)} of ${describeNesting(note.inside)}`;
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
    return (count > 1 ? `${count} × ` : '') + describeValue(item);
  });
  return phrases.join(', ');
}

/**
 * For a saved rhythm's row. The notes come last, since a narrow row cuts off the end.
 *
 * @example ['5:4 inside 3:2', '♩ = 60', '2000 ms', 'quarter, 5:4 (5 × 16th), quarter']
 */
export function summarizeRhythm(timed: TimedRhythm): string[] {
  const { rhythm, tuplets, notes, bpm, beatUnit, totalMs } = timed;
  const [deepest] = notes.map(({ inside }) => inside).sort((a, b) => b.length - a.length);
  const others = tuplets.length - deepest.length;
  return [
    describeNesting(deepest) + (others > 0 ? ` and ${others} more` : ''),
    tempoText(BEAT_UNITS[beatUnit], bpm),
    `${formatDecimal(totalMs, 1)} ms`,
    describeContents(rhythm),
  ];
}
