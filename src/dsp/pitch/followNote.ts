import type { Choice } from './choosePeriod';
import type { Evidence } from './evidence';
import { bestNear, isSameNote, SOUNDING_MISFIT, type Period } from './periods';
import { findLouderString } from './twoStrings';

export interface HeardNote {
  period: Period;
  isNew: boolean;
}

export type NoteFollower = (choice: Choice | undefined, evidence: Evidence) => HeardNote | null;

interface PastFrame extends Pick<Evidence, 'periods' | 'levelDb'> {
  held: Period | undefined;
}

/** A note this clean is believed at once. Any other must show in two frames running. */
const CERTAIN_MISFIT = 0.05;

/** A higher note replaces the held one if its misfit is at most this many times as large. */
const HIGHER_MISFIT_RATIO = 1.2;
/** Two perfect periods can differ in misfit by this much, from interpolation alone. */
const MISFIT_ERROR = 0.0001;
/** Every multiple of the held period fits too, so a lower note needs this share of its misfit. */
const LOWER_MISFIT_RATIO = 1 / 3;
/** A second string 20 dB down adds this much misfit. Less may be the last of a fading fundamental. */
const SECOND_STRING_MISFIT = 0.01;

/** Frames overlap, so the last one before a change is this many behind the first one after it. */
const CHANGE_FRAMES = 3;
/** A rise in level over those frames that only a new note makes. */
const ATTACK_DB = 6;
/** No fundamental fades fast enough to shrink its harmonic's misfit this much in that time. */
const SUDDEN_MISFIT_RATIO = 1 / 100;

/** The same note among another frame's periods, if it sounds there. */
function findSounding({ lag }: Period, periods: Period[]): Period | undefined {
  const period = bestNear(periods, lag);
  return period && period.misfit <= SOUNDING_MISFIT ? period : undefined;
}

function matches(period: Period, other: Period | undefined): boolean {
  return other !== undefined && isSameNote(period.lag, other.lag);
}

function cameSuddenly(rival: Period, now: Evidence, earlier: PastFrame): boolean {
  if (now.levelDb > earlier.levelDb + ATTACK_DB) return true;
  const before = findSounding(rival, earlier.periods);
  return !before || rival.misfit < before.misfit * SUDDEN_MISFIT_RATIO;
}

function fitsBetter(rival: Period, held: Period): boolean {
  return rival.lag < held.lag
    ? rival.misfit <= held.misfit * HIGHER_MISFIT_RATIO + MISFIT_ERROR
    : rival.misfit <= held.misfit * LOWER_MISFIT_RATIO;
}

/** Whether a rival should take over from a held note that still sounds. */
function displaces(rival: Period, held: Period, now: Evidence, earlier: PastFrame): boolean {
  if (matches(rival, held)) return false;
  if (cameSuddenly(rival, now, earlier) || fitsBetter(rival, held)) return true;
  // The period that two strings share fits better than either's own, but it is no note.
  const mayBeShared = rival.misfit - held.misfit > SECOND_STRING_MISFIT;
  return mayBeShared && findLouderString(held, now) !== undefined;
}

/** The last string, ringing on under a note an octave or a twelfth up, is not its fundamental. */
function periodOf({ period, weakFundamental }: Choice, ringing?: Period): Period {
  return weakFundamental && !matches(weakFundamental, ringing) ? weakFundamental : period;
}

/** For a frame with none before or after it. */
export const believeAtOnce: NoteFollower = (choice) =>
  choice ? { period: periodOf(choice), isNew: true } : null;

/**
 * Settles each frame's period, favoring the note that is already sounding. A string's fundamental
 * often fades first, and a frame judged alone would then jump an octave. That harmonic takes over
 * by degrees, whereas a new note arrives all at once.
 */
export function createNoteFollower(): NoteFollower {
  let past: PastFrame[] = [];
  let held: Period | undefined;
  let lastRival: Period | undefined;
  /** The note that was held when the latest one began. */
  let ringing: Period | undefined;

  return (choice, now) => {
    const [earlier] = past;
    const hasJustBegun = choice && earlier && !findSounding(choice.period, earlier.periods);
    if (hasJustBegun) ringing = earlier.held;
    held = held && findSounding(held, now.periods);

    const chosen = choice && periodOf(choice, ringing);
    const rival = chosen && (!held || displaces(chosen, held, now, earlier)) ? chosen : undefined;
    const isNew =
      rival !== undefined && (rival.misfit <= CERTAIN_MISFIT || matches(rival, lastRival));
    if (isNew) held = rival;

    lastRival = rival;
    past = [...past, { periods: now.periods, levelDb: now.levelDb, held }].slice(-CHANGE_FRAMES);
    return held ? { period: held, isNew } : null;
  };
}
