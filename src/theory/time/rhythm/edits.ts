import { refuse, type Parsed } from '../../parse/parsed';
import {
  checkRhythm,
  DIVISIONS,
  formatTuplet,
  innerTicks,
  isTuplet,
  itemTicks,
  slotTicks,
  surroundingsOf,
  totalTicks,
  WRITTEN_VALUES,
  type Item,
  type ItemPath,
  type Located,
  type Note,
  type Tuplet,
  type TupletShape,
} from './tree';

/** The whole rhythm after an edit, or why the edit can't be made. */
export type Edited = Parsed<Tuplet>;

/** `counts` are the usual values of n in the time of that m. */
const COMMON_TUPLETS = [
  { m: 2, counts: [3] },
  { m: 3, counts: [2, 4, 5] },
  { m: 4, counts: [5, 6, 7] },
  { m: 5, counts: [3, 4, 6, 7] },
  { m: 6, counts: [7, 8, 11] },
  { m: 7, counts: [4, 5, 6, 8] },
  { m: 8, counts: [9, 11] },
];

/** Fills a stretch of a tuplet. A whole slot gets one note, and part of a slot as few as fit it. */
function notesFilling(shape: TupletShape, fromTick: number, toTick: number): Note[] {
  const toNextSlot = slotTicks(shape) - (fromTick % slotTicks(shape));
  const room = Math.min(toNextSlot, toTick - fromTick);
  const note = WRITTEN_VALUES.find((value) => itemTicks(value) <= room);
  return note ? [note, ...notesFilling(shape, fromTick + itemTicks(note), toTick)] : [];
}

/** The items between two ticks. A note that lies partly there is rewritten to that part. */
function itemsBetween(tuplet: Tuplet, fromTick: number, toTick: number): Item[] {
  let endTick = 0;
  return tuplet.items.flatMap((item): Item[] => {
    const startTick = endTick;
    endTick += itemTicks(item);
    if (startTick >= fromTick && endTick <= toTick) return [item];
    if (isTuplet(item)) return [];
    const part = notesFilling(tuplet, Math.max(startTick, fromTick), Math.min(endTick, toTick));
    return part.map((value) => ({ ...value, rest: item.rest }));
  });
}

/** The whole rhythm, with `tuplet` in the place that `path` and `inside` lead to. */
function rebuild(tuplet: Tuplet, path: ItemPath, inside: Tuplet[]): Edited {
  const rhythm = inside.reduceRight((child, parent, level) => {
    const items = parent.items.map((item, index) => (index === path[level] ? child : item));
    return { ...parent, items };
  }, tuplet);
  return checkRhythm(rhythm);
}

function isSilent(item: Item): boolean {
  return isTuplet(item) ? item.items.every(isSilent) : item.rest === true;
}

/** The notes that take an item's place, which are rests if it was silent. */
function inPlaceOf(item: Item, notes: Note[]): Note[] {
  return isSilent(item) ? notes.map((note) => ({ ...note, rest: true })) : notes;
}

/**
 * Overwrites, as a notation program does: something longer takes over the notes after it, and
 * something shorter leaves notes in the gap. It never overwrites another tuplet.
 */
function overwrite(target: Located<Item>, replacement: Item[]): Edited {
  const { parent, before, after, startTick, endTick } = surroundingsOf(target);
  const newEndTick = startTick + totalTicks(replacement);
  const nextTuplet = after.find(isTuplet);
  const notesAfter = nextTuplet ? after.slice(0, after.indexOf(nextTuplet)) : after;
  if (newEndTick > endTick + totalTicks(notesAfter)) {
    return refuse(
      nextTuplet
        ? `That would run into the ${formatTuplet(nextTuplet)} after it.`
        : `That would run past the end of the ${formatTuplet(parent)} around it.`,
    );
  }

  const items = [
    ...before,
    ...replacement,
    ...inPlaceOf(target.item, notesFilling(parent, newEndTick, endTick)),
    ...itemsBetween(parent, Math.max(endTick, newEndTick), Infinity),
  ];
  return rebuild({ ...parent, items }, target.path.slice(0, -1), target.inside.slice(0, -1));
}

export function toggleRest(note: Located<Note>): Edited {
  return overwrite(note, [{ ...note.item, rest: !note.item.rest }]);
}

/** Makes a note one written value longer (1) or shorter (−1): ♪, dotted ♪, ♩. */
export function stepLength(note: Located<Note>, direction: 1 | -1): Edited {
  const index = WRITTEN_VALUES.findIndex((value) => itemTicks(value) === itemTicks(note.item));
  const value: Note | undefined = WRITTEN_VALUES[index - direction];
  if (!value) return refuse(`There is no ${direction > 0 ? 'longer' : 'shorter'} note value.`);
  return overwrite(note, [{ ...value, rest: note.item.rest }]);
}

/** Turns a note into a tuplet of the same length: 3:2, or 4:3 for a dotted note. */
export function nestTuplet(note: Located<Note>): Edited {
  const m = note.item.dotted ? 3 : 2;
  const shape = { n: m + 1, m, division: note.item.division * 2 };
  const items = inPlaceOf(note.item, notesFilling(shape, 0, innerTicks(shape)));
  return overwrite(note, [{ ...shape, items }]);
}

/** Gives a tuplet's slots back to the one around it, as notes. */
export function removeTuplet(tuplet: Located<Tuplet>): Edited {
  if (tuplet.inside.length === 0) return refuse('The outermost tuplet can’t be removed.');
  const { parent, startTick, endTick } = surroundingsOf(tuplet);
  return overwrite(tuplet, inPlaceOf(tuplet.item, notesFilling(parent, startTick, endTick)));
}

/** The same items, written in values `factor` times as short. */
function rescale(items: Item[], factor: number): Item[] {
  return items.map((item) => ({
    ...item,
    division: item.division * factor,
    ...(isTuplet(item) && { items: rescale(item.items, factor) }),
  }));
}

/** Changes n, m or the slots' value. The items keep their slots, and slots come or go at the end. */
export function reshapeTuplet(tuplet: Located<Tuplet>, shape: TupletShape): Edited {
  const oldItems = rescale(tuplet.item.items, shape.division / tuplet.item.division);
  const endTick = innerTicks(shape);
  const kept = itemsBetween({ ...shape, items: oldItems }, 0, endTick);
  const lost = oldItems.filter(isTuplet).find((inner) => !kept.includes(inner));
  if (lost) return refuse(`That would cut off the ${formatTuplet(lost)} inside it.`);

  const reshaped = {
    ...shape,
    items: [...kept, ...notesFilling(shape, totalTicks(kept), endTick)],
  };
  return tuplet.inside.length === 0 ? checkRhythm(reshaped) : overwrite(tuplet, [reshaped]);
}

/** The usual tuplets that take up the same time: 5:4 sixteenths for 3:2 eighths, and so on. */
export function shapesOfSameLength(shape: TupletShape): TupletShape[] {
  return COMMON_TUPLETS.flatMap(({ m, counts }) => {
    const division = (shape.division * m) / shape.m;
    return DIVISIONS.includes(division) ? counts.map((n) => ({ n, m, division })) : [];
  });
}
