import { centsBetween } from './frequency';

/** How far past halfway to the next target a pitch may stray, and keep its name… */
const HOLD_CENTS = 8;
/** …unless that is more than this share of the distance between the two. */
const HOLD_SHARE = 1 / 4;

function centsApart(hz: number, otherHz: number): number {
  return Math.abs(centsBetween(hz, otherHz));
}

/**
 * The target nearest to `hz`. The last one chosen, at `heldHz`, is kept a little past halfway, so
 * that a steady note between two targets does not flip from one to the other.
 */
export function nearestTarget<Target extends { hz: number }>(
  targets: Target[],
  hz: number,
  heldHz?: number,
): Target {
  const nearest = targets.reduce((best, next) =>
    centsApart(next.hz, hz) < centsApart(best.hz, hz) ? next : best,
  );
  const held = targets.find((target) => target.hz === heldHz);
  if (!held) return nearest;
  const gapCents = centsApart(held.hz, nearest.hz);
  const reachCents = gapCents / 2 + Math.min(HOLD_CENTS, gapCents * HOLD_SHARE);
  return centsApart(held.hz, hz) <= reachCents ? held : nearest;
}
