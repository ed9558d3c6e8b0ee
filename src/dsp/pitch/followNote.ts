import { centsBetween } from '@/src/theory/pitch/frequency';
import type { Period } from './periods';

/** A note this clean is believed at once. Any other must show in two frames running. */
const CERTAIN_MISFIT = 0.05;
const START_MISFIT = 0.2;
/** A note that has started is followed further into the noise. */
const KEEP_MISFIT = 0.4;

/** How much worse than the best a shorter period may fit, and still be taken for the note. */
const SHORTER_MARGIN = 0.1;
/** A shorter period replaces the held one if its misfit is at most this many times as large… */
const RISE_RATIO = 1.2;
/** …give or take the error of interpolation. */
const RISE_MARGIN = 0.002;
/** A longer period replaces the held one only with this share of its misfit. */
const FALL_RATIO = 1 / 3;

const SAME_NOTE_CENTS = 80;

function isSameNote(a: Period, b: Period): boolean {
  return Math.abs(centsBetween(a.lag, b.lag)) < SAME_NOTE_CENTS;
}

function bestFit(periods: Period[]): Period | undefined {
  return periods.reduce((best, next) => (next.misfit < best.misfit ? next : best), periods[0]);
}

/**
 * Every multiple of a period is a period too, so the note is the shortest that fits nearly as
 * well as the best: McLeod and Wyvill, "A Smarter Way to Find Pitch" (2005).
 */
function shortestGoodFit(periods: Period[]): Period | undefined {
  const best = bestFit(periods);
  const first = best && periods.find(({ misfit }) => misfit <= best.misfit + SHORTER_MARGIN);
  // A high partial puts ripples on the flanks of the true peak.
  return first && bestFit(periods.filter((period) => isSameNote(period, first)));
}

function replaces(rival: Period, held: Period): boolean {
  if (isSameNote(rival, held)) return false;
  return rival.lag < held.lag
    ? rival.misfit <= held.misfit * RISE_RATIO + RISE_MARGIN
    : rival.misfit <= held.misfit * FALL_RATIO;
}

export interface Note {
  period: Period;
  isNew: boolean;
}

/**
 * Picks each frame's period, favoring the note that is already sounding. A string's fundamental
 * often fades first, and a frame judged alone would then jump an octave.
 */
export function createNoteFollower(): (periods: Period[], isAttack: boolean) => Note | null {
  let held: Period | undefined;
  let awaited: Period | undefined;

  return (periods, isAttack) => {
    const previous = held;
    const kept =
      previous &&
      bestFit(periods.filter((next) => next.misfit <= KEEP_MISFIT && isSameNote(next, previous)));
    const rival = shortestGoodFit(periods);
    const challenges =
      rival !== undefined &&
      rival.misfit <= START_MISFIT &&
      (!kept || (isAttack && !isSameNote(rival, kept)) || replaces(rival, kept));
    const wins =
      challenges &&
      (rival.misfit <= CERTAIN_MISFIT || (awaited !== undefined && isSameNote(rival, awaited)));

    awaited = challenges ? rival : undefined;
    held = wins ? rival : kept;
    return held ? { period: held, isNew: wins } : null;
  };
}
