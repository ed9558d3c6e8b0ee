import { Fraction } from 'fraction.js';
import type { SmallFraction } from '../../exact';
import { BEAT_UNITS, type BeatUnit } from '../noteValue';
import { MINUTE_MS } from '../units';
import {
  isTuplet,
  itemTicks,
  type Item,
  type ItemPath,
  type Located,
  type Note,
  type Tuplet,
} from './tree';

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
 * Time is counted in whole steps, which need no rounding. An n:m scales what it holds by m/n, so
 * inside it a beat has n times as many steps, and a written tick m times as many. Even at the deepest
 * nesting a count stays under 2^44.
 */
interface Steps {
  perBeat: number;
  perTick: number;
}

/** When each note and each tuplet starts, and how long it lasts. */
export function timeRhythm({ bpm, beatUnit, rhythm }: RhythmSetup): TimedRhythm {
  const notes: TimedNote[] = [];
  const tuplets: TimedTuplet[] = [];
  const beatTicks = itemTicks(BEAT_UNITS[beatUnit]);
  const beatMs = MINUTE_MS / bpm;

  function visit({ item, path, inside }: Located<Item>, start: number, steps: Steps): void {
    const length = itemTicks(item) * steps.perTick;
    const stepsInRhythm = itemTicks(rhythm) * (steps.perBeat / beatTicks);
    const times = {
      position: { numerator: start, denominator: stepsInRhythm },
      beats: new Fraction(length, steps.perBeat),
      startMs: (start / steps.perBeat) * beatMs,
      durationMs: (length / steps.perBeat) * beatMs,
    };
    if (!isTuplet(item)) {
      notes.push({ item, path, inside, ...times, number: notes.length + 1 });
      return;
    }

    tuplets.push({ item, path, inside, ...times });
    const innerSteps = { perBeat: steps.perBeat * item.n, perTick: steps.perTick * item.m };
    let innerStart = start * item.n;
    item.items.forEach((inner, index) => {
      const located = { item: inner, path: [...path, index], inside: [...inside, item] };
      visit(located, innerStart, innerSteps);
      innerStart += itemTicks(inner) * innerSteps.perTick;
    });
  }

  visit({ item: rhythm, path: [], inside: [] }, 0, { perBeat: beatTicks, perTick: 1 });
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

/** An edit can remove what a path led to. The selection is then the deepest tuplet left on it. */
export function resolveSelection({ notes, tuplets }: TimedRhythm, path: ItemPath): Selection {
  const tuplet = tuplets.findLast((each) => leadsTo(each.path, path)) ?? tuplets[0];
  const own = notes.filter(
    (note) => note.path.length === tuplet.path.length + 1 && leadsTo(tuplet.path, note.path),
  );
  return { tuplet, note: own.find((note) => leadsTo(note.path, path)) ?? own[0] };
}
