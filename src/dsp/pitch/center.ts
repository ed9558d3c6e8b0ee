import { centsToRatio, ratioToCents } from '@/src/theory/pitch/frequency';
import { clamp } from '@/src/theory/range';
import type { PitchReading } from './pitchTracker';
import { swingOf } from './vibrato';

export interface CenteredReading extends PitchReading {
  /** The pitch that `hz` wavers around, which is the one that a listener hears. */
  centerHz: number;
}

/** A cycle of vibrato lasts about this many readings, which come some 22 times a second. */
const CYCLE_READINGS = 4;
/** Two cycles of a slow vibrato. */
const AVERAGED_READINGS = 9;
/** Further than any vibrato moves from one reading to the next. */
const LEAP_CENTS = 150;
/** A vibrato turns back before this many readings. A turned peg or a new note does not. */
const MOVE_READINGS = 3;
/** A smaller move is left to the average. */
const MOVE_CENTS = 3;
/** The average of an uneven vibrato still ripples by up to this share of its swing. */
const RIPPLE_SHARE = 1 / 10;
/** How far the center goes toward the average at each reading, while only a ripple parts them. */
const EASING = 1 / AVERAGED_READINGS;

/** Whether the latest pitches have left the range of those before them. */
function hasMoved(cents: number[]): boolean {
  const before = cents.slice(0, -MOVE_READINGS);
  const latest = cents.slice(-MOVE_READINGS);
  const [lowest, highest] = [Math.min(...latest), Math.max(...latest)];
  // It takes a whole cycle to learn a vibrato's range, but a pitch that holds still has none.
  const needed = highest - lowest < MOVE_CENTS ? 1 : CYCLE_READINGS;
  if (before.length < needed) return false;
  return lowest > Math.max(...before) + MOVE_CENTS || highest < Math.min(...before) - MOVE_CENTS;
}

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** The mean over one cycle cancels most of a vibrato, and the mean of such means cancels the rest. */
function averageOf(cents: number[]): number {
  const span = Math.max(CYCLE_READINGS, Math.ceil(cents.length / 2));
  if (cents.length <= span) return mean(cents);
  return mean(cents.slice(span - 1).map((_, start) => mean(cents.slice(start, start + span))));
}

/** Keeps up with the average but not with its ripple, which would flip a borderline verdict. */
function nextCenter(center: number, cents: number[]): number {
  const average = averageOf(cents);
  const ripple = RIPPLE_SHARE * swingOf(cents);
  const eased = center + EASING * (average - center);
  return clamp(eased, { min: average - ripple, max: average + ripple });
}

/**
 * Finds the center of a vibrato, or of a beat with mains hum, by averaging successive frames. It
 * starts afresh after silence and when the pitch moves, and so follows a peg quickly.
 */
export function createCenterFinder(): (reading: PitchReading | null) => CenteredReading | null {
  /** In cents above 1 Hz. */
  let recent: number[] = [];
  let center = 0;
  let readingsSinceMove = 0;

  return (reading) => {
    if (!reading) {
      recent = [];
      return null;
    }
    const cents = ratioToCents(reading.hz);
    if (recent.length > 0 && Math.abs(cents - recent[recent.length - 1]) > LEAP_CENTS) {
      // This frame holds some of both notes, so the new average starts with the next.
      recent = [];
      return { ...reading, centerHz: reading.hz };
    }
    recent = [...recent, cents].slice(-AVERAGED_READINGS);
    readingsSinceMove = hasMoved(recent) ? 1 : readingsSinceMove + 1;
    center = nextCenter(center, recent.slice(-readingsSinceMove));
    return { ...reading, centerHz: centsToRatio(center) };
  };
}
