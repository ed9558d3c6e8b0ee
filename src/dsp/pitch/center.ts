import { centsToRatio, ratioToCents } from '@/src/theory/pitch/frequency';
import { clamp, integersFrom } from '@/src/theory/range';
import { sum } from '@/src/theory/sum';
import type { PitchReading } from './pitchTracker';
import { LEAP_CENTS, swingOf } from './vibrato';

export interface CenteredReading extends PitchReading {
  /** The pitch that `hz` wavers around, which is the one that a listener hears. */
  centerHz: number;
}

/** A cycle of vibrato lasts about this many frames, which come some 22 times a second. */
const CYCLE_FRAMES = 4;
/** Two cycles of a slow vibrato. */
const AVERAGED_FRAMES = 9;
/** A vibrato turns back before this many frames. A turned peg or a new note does not. */
const MOVE_FRAMES = 3;
/** A smaller move is left to the average. */
const MOVE_CENTS = 3;
/** The average of an uneven vibrato still ripples by up to this share of its swing. */
const RIPPLE_SHARE = 1 / 10;
/** How far the center goes toward the average in each frame, while only a ripple parts them. */
const EASING = 1 / AVERAGED_FRAMES;

/** Whether the latest pitches have left the range of those before them. */
function hasMoved(cents: number[]): boolean {
  const before = cents.slice(0, -MOVE_FRAMES);
  const latest = cents.slice(-MOVE_FRAMES);
  const [lowest, highest] = [Math.min(...latest), Math.max(...latest)];
  const isHoldingStill = highest - lowest < MOVE_CENTS;
  // One frame shows where a still pitch was, but a vibrato's range takes a whole cycle to learn.
  if (before.length < (isHoldingStill ? 1 : CYCLE_FRAMES)) return false;
  return lowest > Math.max(...before) + MOVE_CENTS || highest < Math.min(...before) - MOVE_CENTS;
}

function mean(values: number[]): number {
  return sum(values) / values.length;
}

/** The mean over one cycle cancels most of a vibrato, and the mean of such means cancels the rest. */
function averageOf(cents: number[]): number {
  const span = Math.max(CYCLE_FRAMES, Math.ceil(cents.length / 2));
  if (cents.length <= span) return mean(cents);
  const starts = integersFrom(0, cents.length - span);
  return mean(starts.map((start) => mean(cents.slice(start, start + span))));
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
  let framesSinceMove = 0;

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
    recent = [...recent, cents].slice(-AVERAGED_FRAMES);
    framesSinceMove = hasMoved(recent) ? 1 : framesSinceMove + 1;
    center = nextCenter(center, recent.slice(-framesSinceMove));
    return { ...reading, centerHz: centsToRatio(center) };
  };
}
