import { sizes } from '@/src/theme';

const DOUBLE_TAP_MS = 400;

interface Tap {
  /** Names what must be done only once. */
  action: string | undefined;
  /** A key press has no place. */
  place: { pageX: number; pageY: number } | undefined;
}

let first: Tap & { atMs: number } = { action: undefined, place: undefined, atMs: 0 };

function isNear(a: Tap['place'], b: Tap['place']): boolean {
  return !!a && !!b && Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) < sizes.touchTarget / 2;
}

/**
 * Notes a tap, and tells whether it is the second half of a double tap on an action. That can land
 * on another button, which the first half has moved under the finger.
 */
export function isSecondTap(tap: Tap): boolean {
  const atMs = Date.now();
  const isQuick = Math.abs(atMs - first.atMs) < DOUBLE_TAP_MS;
  if (isQuick && (tap.action === first.action || isNear(tap.place, first.place))) return true;
  if (tap.action !== undefined) first = { ...tap, atMs };
  return false;
}
