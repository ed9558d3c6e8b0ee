import { accept, refuse, type Parsed } from '../../parse/parsed';
import { integersFrom, type Range } from '../../range';
import { sum } from '../../sum';
import { sameNote } from '../noteValue';

/** A note or a rest, by its written value. */
export interface Note {
  /** How many fill a whole note: 4 for a quarter. */
  division: number;
  dotted?: boolean;
  rest?: boolean;
}

/** `n` slots in the time of `m`. A slot is one `division`: 5:4 sixteenths has five, each a 16th. */
export interface TupletShape {
  n: number;
  m: number;
  division: number;
}

/**
 * A rhythm is one tuplet, whose items fill its n slots exactly. An item may be longer or shorter than
 * a slot, and a tuplet among them takes up m of its own slots. So a 3:2 of quarters can hold a
 * quarter, a 5:4 of sixteenths and two eighths.
 */
export interface Tuplet extends TupletShape {
  items: Item[];
}

export type Item = Note | Tuplet;

/** The index of an item in each tuplet on the way down to it. The outermost tuplet is `[]`. */
export type ItemPath = number[];

/** An item of a rhythm, and where it is. */
export interface Located<T extends Item> {
  item: T;
  path: ItemPath;
  /** The tuplets around it, outermost first. */
  inside: Tuplet[];
}

export const MAX_LEVELS = 6;
export const MAX_NOTES = 128;
export const N_RANGE: Range = { min: 2, max: 32 };
export const M_RANGE: Range = { min: 1, max: 32 };

/** Written lengths are counted in ticks, and a tick is the shortest value: a 256th. */
export const TICKS_PER_WHOLE = 256;
export const DIVISIONS = integersFrom(0, Math.log2(TICKS_PER_WHOLE)).map((power) => 2 ** power);

/** Every value that a note can have, longest first. */
export const WRITTEN_VALUES: Note[] = DIVISIONS.flatMap((division) =>
  division === TICKS_PER_WHOLE ? [{ division }] : [{ division, dotted: true }, { division }],
);

export function isTuplet(item: Item): item is Tuplet {
  return 'items' in item;
}

export function slotTicks({ division }: Pick<Item, 'division'>): number {
  return TICKS_PER_WHOLE / division;
}

/** The written length that an item takes up in the tuplet around it. */
export function itemTicks(item: Item): number {
  if (isTuplet(item)) return item.m * slotTicks(item);
  return slotTicks(item) * (item.dotted ? 1.5 : 1);
}

/** The written length that a tuplet's own items must fill. */
export function innerTicks(shape: TupletShape): number {
  return shape.n * slotTicks(shape);
}

export function totalTicks(items: Item[]): number {
  return sum(items.map(itemTicks));
}

interface Surroundings {
  parent: Tuplet;
  before: Item[];
  after: Item[];
  /** Both count from the start of the parent. */
  startTick: number;
  endTick: number;
}

/** Where an item lies in the tuplet directly around it. Not for the outermost tuplet. */
export function surroundingsOf({ item, path, inside }: Located<Item>): Surroundings {
  const parent = inside[inside.length - 1];
  const index = path[path.length - 1];
  const before = parent.items.slice(0, index);
  const after = parent.items.slice(index + 1);
  const startTick = totalTicks(before);
  return { parent, before, after, startTick, endTick: startTick + itemTicks(item) };
}

/** @example formatTuplet({ n: 5, m: 4 }) // '5:4' */
export function formatTuplet({ n, m }: Pick<Tuplet, 'n' | 'm'>): string {
  return `${n}:${m}`;
}

interface Run {
  item: Item;
  count: number;
}

function isRepeat(a: Item, b: Item): boolean {
  return !isTuplet(a) && !isTuplet(b) && sameNote(a, b) && !a.rest === !b.rest;
}

/** Gathers like notes, or like rests, that follow each other. A tuplet is a run by itself. */
export function runsOf(items: Item[]): Run[] {
  const runs: Run[] = [];
  for (const item of items) {
    const last = runs.at(-1);
    if (last && isRepeat(last.item, item)) last.count += 1;
    else runs.push({ item, count: 1 });
  }
  return runs;
}

function withDescendants(item: Item): Item[] {
  return isTuplet(item) ? [item, ...item.items.flatMap(withDescendants)] : [item];
}

export function countLevels(item: Item): number {
  return isTuplet(item) ? 1 + Math.max(0, ...item.items.map(countLevels)) : 0;
}

/** Accepts a rhythm that is valid notation and within the limits. */
export function checkRhythm(rhythm: Tuplet): Parsed<Tuplet> {
  const items = withDescendants(rhythm);
  const tuplets = items.filter(isTuplet);
  if (items.length - tuplets.length > MAX_NOTES) {
    return refuse(`A rhythm holds at most ${MAX_NOTES} notes and rests.`);
  }
  if (countLevels(rhythm) > MAX_LEVELS) return refuse(`Tuplets nest at most ${MAX_LEVELS} deep.`);
  if (!items.every((item) => WRITTEN_VALUES.some((value) => sameNote(value, item)))) {
    return refuse(`Note values run from a dotted whole to a ${TICKS_PER_WHOLE}th.`);
  }
  const uneven = tuplets.find((each) => totalTicks(each.items) !== innerTicks(each));
  if (uneven) return refuse(`The notes of the ${formatTuplet(uneven)} don’t add up to its slots.`);
  return accept(rhythm);
}
