import { MINUTE_MS } from './units';

const TAPS_AVERAGED = 4;
const LONGEST_GAP_MS = 2000;

/** The taps that still count after one more. A long gap starts afresh. */
export function addTap(tapsMs: number[], nowMs: number): number[] {
  const gapMs = nowMs - (tapsMs[tapsMs.length - 1] ?? -Infinity);
  if (gapMs > LONGEST_GAP_MS || gapMs <= 0) return [nowMs];
  return [...tapsMs, nowMs].slice(-TAPS_AVERAGED);
}

/** From the mean interval, or null before the second tap. */
export function tappedBpm(tapsMs: number[]): number | null {
  const intervals = tapsMs.length - 1;
  return intervals < 1 ? null : (MINUTE_MS * intervals) / (tapsMs[intervals] - tapsMs[0]);
}
