import { Fraction } from 'fraction.js';
import type { SmallFraction } from '../../exact';
import { BEAT_UNITS, type BeatUnit } from '../noteValue';
import { MINUTE_MS } from '../units';
import type { Located } from './edits';
import { isTuplet, itemTicks, type Item, type ItemPath, type Note, type Tuplet } from './tree';

export interface RhythmSetup {
  bpm: number;
  beatUnit: BeatUnit;
  rhythm: Tuplet;
}

/** Beats count the beat unit. */
interface Timed<T extends Item> extends Located<T> {
  /** The fraction of the rhythm that comes before it, not reduced. */
  position: SmallFraction;
  beats: Fraction;
  startMs: number;
  durationMs: number;
}

export type TimedTuplet = Timed<Tuplet>;

export interface TimedNote extends Timed<Note> {
  /** From 1, counting rests too. */
  number: number;
}

export interface TimedRhythm extends RhythmSetup {
  notes: TimedNote[];
  /** Each before those inside it, so the first is the whole rhythm. */
  tuplets: TimedTuplet[];
  totalBeats: Fraction;
  totalMs: number;
}

/**
 * Time in whole steps, n times finer inside each n:m. At the deepest nesting a count stays under
 * 2^44, so plain integers are exact.
 */
interface Grid {
  start: number;
  perWrittenTick: number;
  perTrueTick: number;
}

/** When each note starts and how long it lasts. An n:m scales everything inside it by m/n. */
export function timeRhythm({ bpm, beatUnit, rhythm }: RhythmSetup): TimedRhythm {
  const notes: TimedNote[] = [];
  const tuplets: TimedTuplet[] = [];
  const rhythmTicks = itemTicks(rhythm);
  const beatTicks = itemTicks(BEAT_UNITS[beatUnit]);
  const msPerTick = MINUTE_MS / bpm / beatTicks;

  function visit({ item, path, inside }: Located<Item>, grid: Grid): void {
    const { start, perWrittenTick, perTrueTick } = grid;
    const length = itemTicks(item) * perWrittenTick;
    const times = {
      position: { numerator: start, denominator: rhythmTicks * perTrueTick },
      beats: new Fraction(length, beatTicks * perTrueTick),
      startMs: (start / perTrueTick) * msPerTick,
      durationMs: (length / perTrueTick) * msPerTick,
    };
    if (!isTuplet(item)) {
      notes.push({ item, path, inside, ...times, number: notes.length + 1 });
      return;
    }

    tuplets.push({ item, path, inside, ...times });
    const finer = { perWrittenTick: perWrittenTick * item.m, perTrueTick: perTrueTick * item.n };
    let innerStart = start * item.n;
    item.items.forEach((inner, index) => {
      const located = { item: inner, path: [...path, index], inside: [...inside, item] };
      visit(located, { ...finer, start: innerStart });
      innerStart += itemTicks(inner) * finer.perWrittenTick;
    });
  }

  visit({ item: rhythm, path: [], inside: [] }, { start: 0, perWrittenTick: 1, perTrueTick: 1 });
  const [{ beats: totalBeats, durationMs: totalMs }] = tuplets;
  return { bpm, beatUnit, rhythm, notes, tuplets, totalBeats, totalMs };
}

/** The notes that are not rests. */
export function soundingNotes({ notes }: TimedRhythm): TimedNote[] {
  return notes.filter((note) => !note.item.rest);
}

export interface Selection {
  tuplet: TimedTuplet;
  /** One of that tuplet's own notes. It has none if it holds only tuplets. */
  note: TimedNote | undefined;
}

function leadsTo(path: ItemPath, longer: ItemPath): boolean {
  return path.every((index, level) => index === longer[level]);
}

/** Follows a path as far as the rhythm goes, so that any selection outlives any edit. */
export function resolveSelection({ notes, tuplets }: TimedRhythm, path: ItemPath): Selection {
  const tuplet = tuplets.findLast((each) => leadsTo(each.path, path)) ?? tuplets[0];
  const own = notes.filter(
    (note) => note.path.length === tuplet.path.length + 1 && leadsTo(tuplet.path, note.path),
  );
  return { tuplet, note: own.find((note) => leadsTo(note.path, path)) ?? own[0] };
}
