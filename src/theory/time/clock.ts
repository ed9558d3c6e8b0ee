import { roundHalfUp } from '../exact';
import { MINUTE_MS } from './units';

function padded(count: number, digits: number): string {
  return String(Math.floor(count)).padStart(digits, '0');
}

/** Rounded once, and with minutes that go past 59. @example formatTime(59999.6) // '01:00.000' */
export function formatTime(timeMs: number): string {
  const ms = roundHalfUp(timeMs);
  return `${padded(ms / MINUTE_MS, 2)}:${padded((ms % MINUTE_MS) / 1000, 2)}.${padded(ms % 1000, 3)}`;
}

/** As a clock shows it: cut off, not rounded. @example formatClock(61_590, 1) // '1:01.5' */
export function formatClock(timeMs: number, decimals = 0): string {
  const [clock, thousandths] = formatTime(timeMs).replace(/^0/, '').split('.');
  return decimals > 0 ? `${clock}.${thousandths.slice(0, decimals)}` : clock;
}
