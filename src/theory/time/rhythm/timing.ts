import { Fraction } from 'fraction.js';
import { BEAT_UNITS, type BeatUnit } from '../noteValue';
import type { Located } from './edits';
import { isTuplet, itemTicks, type Item, type ItemPath, type Note, type Tuplet } from './tree';

export interface RhythmSetup {
  bpm: number;
  beatUnit: BeatUnit;
  rhythm: Tuplet;
}

/** Beats count the beat unit. */
interface Timed<T extends Item> extends Located<T> {
  startBeats: Fraction;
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

/** When each note starts and how long it lasts. An n:m scales everything inside it by m/n. */
export function timeRhythm({ bpm, beatUnit, rhythm }: RhythmSetup): TimedRhythm {
  const notes: TimedNote[] = [];
  const tuplets: TimedTuplet[] = [];
  const toMs = (beats: Fraction): number => (beats.valueOf() * 60_000) / bpm;
  let elapsed = new Fraction(0);

  function visit({ item, path, inside }: Located<Item>, beatsPerTick: Fraction): void {
    const beats = beatsPerTick.mul(itemTicks(item));
    const times = { startBeats: elapsed, beats, startMs: toMs(elapsed), durationMs: toMs(beats) };
    if (isTuplet(item)) {
      tuplets.push({ item, path, inside, ...times });
      const scaled = beatsPerTick.mul(item.m, item.n);
      item.items.forEach((inner, index) =>
        visit({ item: inner, path: [...path, index], inside: [...inside, item] }, scaled),
      );
    } else {
      notes.push({ item, path, inside, ...times, number: notes.length + 1 });
      elapsed = elapsed.add(beats);
    }
  }

  visit({ item: rhythm, path: [], inside: [] }, new Fraction(1, itemTicks(BEAT_UNITS[beatUnit])));
  return { bpm, beatUnit, rhythm, notes, tuplets, totalBeats: elapsed, totalMs: toMs(elapsed) };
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
