import { firstIndexWhere } from '../../bisect';
import { runningTotals } from '../../sum';
import type { BarClick, ClickPattern } from './clicks';
import {
  atOpeningTempo,
  layEndToEnd,
  type BarSpan,
  type TimedBar,
  type TimedTrack,
} from './timing';

/** Bar numbers, from 1. Both ends are included. */
export interface BarRange {
  firstBar: number;
  lastBar: number;
}

export interface RunPlan {
  clicksOf: ClickPattern;
  /** Within the track, and not past the end of the loop. */
  startBar?: number;
  loop?: BarRange | null;
  /** 1 is the written tempo. */
  speed?: number;
  countInBars?: number;
  /** Whether to open with the start bar's hold. By default, only the track's first bar does. */
  opensWithHold?: boolean;
}

/** Its times count from the start of the run, at the run's speed. */
export interface RunBar extends BarSpan {
  /** In the count-in, the start bar at its opening tempo. */
  written: TimedBar;
  isCountIn: boolean;
  clicks: BarClick[];
}

/** A track as it is heard or exported: its bars in playing order, each with its clicks. */
export interface TrackRun {
  /** The count-in, the bars from the start on and, if there is a loop, one whole round of it. */
  bars: RunBar[];
  durationSeconds: number;
  speed: number;
  /** How many of the last bars repeat without end, and how long they take. */
  round: { barCount: number; seconds: number } | null;
}

export function trackRun(track: TimedTrack, plan: RunPlan): TrackRun {
  const { clicksOf, startBar = 1, loop, speed = 1, countInBars = 0 } = plan;
  const { opensWithHold = startBar === 1 } = plan;

  /** From barline to barline: the first bar's hold is left out. */
  function passage(writtenBars: TimedBar[], isCountIn = false): RunBar[] {
    return writtenBars.map((written, index) => ({
      written,
      isCountIn,
      clicks: clicksOf(written, isCountIn),
      holdSeconds: index === 0 || isCountIn ? 0 : written.holdSeconds / speed,
      startSeconds: 0,
      lengthSeconds: written.lengthSeconds / speed,
    }));
  }

  const start = track.bars[startBar - 1];
  const countInBar = { ...atOpeningTempo(start), mark: undefined };
  const countIn = passage(Array<TimedBar>(countInBars).fill(countInBar), true);
  const fromStart = passage(track.bars.slice(startBar - 1, loop?.lastBar));
  const round = loop ? passage(track.bars.slice(loop.firstBar - 1, loop.lastBar)) : [];
  const bars = countIn.concat(fromStart, round);
  if (opensWithHold) bars[0].holdSeconds = start.holdSeconds / speed;

  // Summed afresh: any error in a round's length would grow with every round.
  const roundTotals = runningTotals(round.map((bar) => bar.holdSeconds + bar.lengthSeconds));
  return {
    bars,
    durationSeconds: layEndToEnd(bars),
    speed,
    round: loop ? { barCount: round.length, seconds: roundTotals[round.length] } : null,
  };
}

/** A bar of the run, in the round of the loop that comes `delaySeconds` after the listed one. */
interface PlayedBar {
  bar: RunBar;
  delaySeconds: number;
}

/** The bar that is played after `count` others. Null once the run has ended. */
export function playedBar({ bars, round }: TrackRun, count: number): PlayedBar | null {
  if (count < bars.length) return { bar: bars[Math.max(0, count)], delaySeconds: 0 };
  if (!round) return null;
  const rounds = Math.floor((count - bars.length) / round.barCount) + 1;
  return { bar: bars[count - rounds * round.barCount], delaySeconds: rounds * round.seconds };
}

/** A place counts the bars played. Its fraction is a share of the time of a bar and its hold. */
export function placeInRun({ bars, durationSeconds, round }: TrackRun, seconds: number): number {
  const overtime = seconds - durationSeconds;
  const rounds = round && overtime >= 0 ? Math.floor(overtime / round.seconds) + 1 : 0;
  const listedSeconds = seconds - rounds * (round?.seconds ?? 0);
  const following = firstIndexWhere(
    bars,
    (bar) => bar.startSeconds - bar.holdSeconds > listedSeconds,
  );
  const index = Math.max(0, following - 1);
  const { holdSeconds, startSeconds, lengthSeconds } = bars[index];
  const share = (listedSeconds - startSeconds + holdSeconds) / (holdSeconds + lengthSeconds);
  return rounds * (round?.barCount ?? 0) + index + share;
}

export function secondsInRun(run: TrackRun, place: number): number {
  const count = Math.max(0, Math.floor(place));
  const played = playedBar(run, count);
  if (!played) return run.durationSeconds;
  const { holdSeconds, startSeconds, lengthSeconds } = played.bar;
  const elapsed = (place - count) * (holdSeconds + lengthSeconds);
  return played.delaySeconds + startSeconds - holdSeconds + elapsed;
}
