import { centsToRatio, ratioToCents } from '@/src/theory/pitch/frequency';
import type { PitchReading } from './pitchTracker';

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

/** Whether the latest pitches have left the range of those before them. */
function hasMoved(cents: number[]): boolean {
  const before = cents.slice(0, -MOVE_READINGS);
  const latest = cents.slice(-MOVE_READINGS);
  if (before.length < CYCLE_READINGS) return false;
  return (
    Math.min(...latest) > Math.max(...before) + MOVE_CENTS ||
    Math.max(...latest) < Math.min(...before) - MOVE_CENTS
  );
}

function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** The mean over one cycle cancels most of a vibrato, and the mean of such means cancels the rest. */
function centerOf(cents: number[]): number {
  const span = Math.max(CYCLE_READINGS, Math.ceil(cents.length / 2));
  if (cents.length <= span) return mean(cents);
  return mean(cents.slice(span - 1).map((_, start) => mean(cents.slice(start, start + span))));
}

/**
 * Finds the center of a vibrato, or of a beat with mains hum, by averaging successive frames. It
 * starts afresh after silence and when the pitch moves, and so follows a peg quickly.
 */
export function createCenterFinder(): (reading: PitchReading | null) => CenteredReading | null {
  /** In cents above 1 Hz. */
  let recent: number[] = [];
  let readingsSinceMove = 0;

  return (reading) => {
    if (!reading) {
      recent = [];
      return null;
    }
    const cents = ratioToCents(reading.hz);
    if (Math.abs(cents - (recent.at(-1) ?? cents)) > LEAP_CENTS) {
      // This frame holds some of both notes, so the new average starts with the next.
      recent = [];
      return { ...reading, centerHz: reading.hz };
    }
    recent = [...recent, cents].slice(-AVERAGED_READINGS);
    readingsSinceMove = hasMoved(recent) ? 1 : readingsSinceMove + 1;
    return { ...reading, centerHz: centsToRatio(centerOf(recent.slice(-readingsSinceMove))) };
  };
}
