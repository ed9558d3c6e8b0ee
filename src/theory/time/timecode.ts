import { roundHalfUp } from '../exact';

function padded(count: number, digits: number): string {
  return String(Math.floor(count)).padStart(digits, '0');
}

/** Rounded once, and with minutes that go past 59. @example formatTimecode(59999.6) // '01:00.000' */
export function formatTimecode(timeMs: number): string {
  const ms = roundHalfUp(timeMs);
  return `${padded(ms / 60_000, 2)}:${padded((ms % 60_000) / 1000, 2)}.${padded(ms % 1000, 3)}`;
}
