import type { SoundSetId } from '@/src/data/soundSets';
import type { BarSlot } from '@/src/theory/time/metronome';

export type ClickRole = Exclude<BarSlot, 'mute'>;

export interface Click {
  /** Its exact time since the start × the sample rate, rounded once. */
  frame: number;
  soundSetId: SoundSetId;
  role: ClickRole;
}

/**
 * Anything that the scheduler can play. A "place" is a position in the sequence's own musical unit
 * (bars, loops, cycles), so that an edited sequence can carry on from where the old one was.
 */
export interface ClickSequence {
  /** The clicks at or after `fromFrame`, in order. It may be endless. */
  clicks(sampleRate: number, fromFrame: number): Iterable<Click>;
  placeAt(seconds: number): number;
  secondsAt(place: number): number;
  /** Infinity for a loop. */
  durationSeconds: number;
}

/** The clicks from `fromFrame` up to, but not including, `toFrame`. */
export function clicksBetween(
  sequence: ClickSequence,
  sampleRate: number,
  fromFrame: number,
  toFrame: number,
): Click[] {
  const clicks: Click[] = [];
  for (const click of sequence.clicks(sampleRate, fromFrame)) {
    if (click.frame >= toFrame) break;
    clicks.push(click);
  }
  return clicks;
}

/** The speed through the bar, loop or cycle that `place` is in. */
export function placesPerSecondAt(sequence: ClickSequence, place: number): number {
  const start = Math.floor(place);
  return 1 / (sequence.secondsAt(start + 1) - sequence.secondsAt(start));
}
