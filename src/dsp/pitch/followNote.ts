import type { Choice } from './choosePeriod';
import { bestNear, isSameNote, SOUNDING_MISFIT, type Period } from './periods';
import type { ShareProbe } from './powerShare';
import { findLouderString } from './twoStrings';

/** What one frame offers. */
interface Evidence {
  periods: Period[];
  choice: Choice | undefined;
  levelDb: number;
}

interface PastFrame extends Evidence {
  held: Period | undefined;
}

interface Note {
  period: Period;
  isNew: boolean;
}

export type NoteFollower = (evidence: Evidence, shareAt: ShareProbe) => Note | null;

/** A note this clean is believed at once. Any other must show in two frames running. */
const CERTAIN_MISFIT = 0.05;

/** A shorter period replaces the held one if its misfit is at most this many times as large… */
const RISE_RATIO = 1.2;
/** …give or take the error of interpolation. */
const RISE_MARGIN = 0.0001;
/** A longer period replaces the held one only with this share of its misfit. */
const FALL_RATIO = 1 / 3;
/** A second string 20 dB down adds this much misfit. Less may be the last of a fading fundamental. */
const SECOND_STRING_MISFIT = 0.01;

/** A rise in level that only a new note makes. */
const ATTACK_DB = 6;
/** No fundamental fades fast enough to shrink its harmonic's misfit this much in `CHANGE_FRAMES`. */
const SUDDEN_RATIO = 1 / 100;
/** Windows overlap, so this many frames part the last before a change from the first after it. */
const CHANGE_FRAMES = 3;

function fitsBetter(rival: Period, held: Period): boolean {
  return rival.lag < held.lag
    ? rival.misfit <= held.misfit * RISE_RATIO + RISE_MARGIN
    : rival.misfit <= held.misfit * FALL_RATIO;
}

function findSounding(periods: Period[], { lag }: Period): Period | undefined {
  const period = bestNear(periods, lag);
  return period && period.misfit <= SOUNDING_MISFIT ? period : undefined;
}

function isSudden(rival: Period, now: Evidence, earlier: Evidence): boolean {
  if (now.levelDb > earlier.levelDb + ATTACK_DB) return true;
  const before = findSounding(earlier.periods, rival);
  return !before || rival.misfit < before.misfit * SUDDEN_RATIO;
}

/** For a frame with none before or after it. */
export const believeAtOnce: NoteFollower = ({ choice }) =>
  choice ? { period: choice.weakFundamental ?? choice.shortest, isNew: true } : null;

/**
 * Settles each frame's period, favoring the note that is already sounding. A string's fundamental
 * often fades first, and a frame judged alone would then jump an octave. That harmonic takes over
 * by degrees, whereas a new note arrives all at once.
 */
export function createNoteFollower(): NoteFollower {
  let past: PastFrame[] = [];
  let held: Period | undefined;
  let awaited: Period | undefined;
  let ringing: Period | undefined;

  /** The last string, ringing on under a note an octave or a twelfth up, is not its fundamental. */
  function propose({ shortest, weakFundamental }: Choice, earlier?: PastFrame): Period {
    if (earlier && !findSounding(earlier.periods, shortest)) ringing = earlier.held;
    if (!weakFundamental) return shortest;
    return ringing && isSameNote(weakFundamental.lag, ringing.lag) ? shortest : weakFundamental;
  }

  function findRival(
    now: Evidence,
    kept: Period | undefined,
    shareAt: ShareProbe,
  ): Period | undefined {
    const [earlier] = past;
    const rival = now.choice && propose(now.choice, earlier);
    if (!rival || !kept) return rival;
    if (isSameNote(rival.lag, kept.lag)) return undefined;
    if (isSudden(rival, now, earlier) || fitsBetter(rival, kept)) return rival;
    // Two strings' shared period fits better than either's own, but it is no note.
    const mayBeShared = rival.misfit - kept.misfit > SECOND_STRING_MISFIT;
    return mayBeShared && findLouderString(kept, now.periods, shareAt) ? rival : undefined;
  }

  function isConfirmed({ lag, misfit }: Period): boolean {
    return misfit <= CERTAIN_MISFIT || (awaited !== undefined && isSameNote(lag, awaited.lag));
  }

  return (now, shareAt) => {
    const kept = held && findSounding(now.periods, held);
    const rival = findRival(now, kept, shareAt);
    const isNew = rival !== undefined && isConfirmed(rival);

    held = isNew ? rival : kept;
    awaited = rival;
    past = [...past, { ...now, held }].slice(-CHANGE_FRAMES);
    return held ? { period: held, isNew } : null;
  };
}
