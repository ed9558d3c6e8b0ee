import { centsBetween } from '@/src/theory/pitch/frequency';

/** More than a cycle of the slowest vibrato. */
const FRAMES_WATCHED = 7;
/** A vibrato of ±10 cents moves this far in a frame. */
const SWING_CENTS = 8;

/** Whether a note's pitch has both risen and fallen of late. A turned peg goes one way. */
export function createVibratoDetector(): (hz: number, isNewNote: boolean) => boolean {
  let recent: number[] = [];
  return (hz, isNewNote) => {
    recent = isNewNote ? [hz] : [...recent, hz].slice(-FRAMES_WATCHED);
    const moves = recent.slice(1).map((to, index) => centsBetween(recent[index], to));
    return Math.max(...moves) > SWING_CENTS && Math.min(...moves) < -SWING_CENTS;
  };
}
