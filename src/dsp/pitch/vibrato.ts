import { ratioToCents } from '@/src/theory/pitch/frequency';

/** No vibrato moves further than this from one frame to the next, so more is another note. */
export const LEAP_CENTS = 150;
/** More than a cycle of the slowest vibrato. */
const FRAMES_WATCHED = 7;
/** The swing of a vibrato of about ±10 cents. */
const VIBRATO_SWING_CENTS = 8;

/**
 * The largest step up or the largest step down, whichever is smaller. A vibrato has a swing, and a
 * turned peg, which goes one way, has none.
 */
export function swingOf(cents: number[]): number {
  const steps = cents.slice(1).map((to, index) => to - cents[index]);
  return Math.min(Math.max(0, ...steps), -Math.min(0, ...steps));
}

/** Takes each frame's pitch, and tells whether the note has a vibrato. */
export function createVibratoDetector(): (hz: number, isNewNote: boolean) => boolean {
  let recent: number[] = [];
  return (hz, isNewNote) => {
    if (isNewNote) recent = [];
    recent = [...recent, ratioToCents(hz)].slice(-FRAMES_WATCHED);
    return swingOf(recent) > VIBRATO_SWING_CENTS;
  };
}
