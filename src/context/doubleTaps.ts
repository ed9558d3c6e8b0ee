import { createContext } from 'react';
import { sizes } from '@/src/theme';

const DOUBLE_TAP_MS = 400;

interface Tap {
  /** Names what must be done only once. */
  action?: string;
  place: { pageX: number; pageY: number };
  /** When it happened. Its handler runs later if the first tap has kept the app busy. */
  atMs: number;
}

function isNear(a: Tap['place'], b: Tap['place']): boolean {
  return Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) < sizes.touchTarget / 2;
}

function repeats(tap: Tap, first: Tap): boolean {
  const isQuick = Math.abs(tap.atMs - first.atMs) < DOUBLE_TAP_MS;
  return isQuick && (tap.action === first.action || isNear(tap.place, first.place));
}

/**
 * Gives a function that notes each tap, and tells whether it is the second half of a double tap on
 * an action. That can land on another button, which the first half has moved under the finger.
 */
export function watchDoubleTaps(): (tap: Tap) => boolean {
  let first: Tap | null = null;
  return (tap) => {
    if (first && repeats(tap, first)) return true;
    if (tap.action !== undefined) first = tap;
    return false;
  };
}

export const DoubleTapsContext = createContext(watchDoubleTaps());
