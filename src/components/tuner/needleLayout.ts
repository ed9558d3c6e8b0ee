import type { Size } from '../drawing/Drawing';

export const FULL_SCALE_CENTS = 50;
/** How far the needle leans at either end. */
export const FULL_SCALE_RADIANS = 0.7;
/** The needle's ends, as shares of the radius. Its pivot lies out of sight, below the drawing. */
export const NEEDLE = { base: 0.65, tip: 0.98 };
/** Around the arc, for its numbers. */
const LABEL_ROOM = 34;
/** Under the needle, for the corner of its base. */
const BASE_ROOM = 4;

/** The largest arc that keeps the whole needle in the drawing at either end. */
export function needleLayout({ width, height }: Size): { radius: number; pivotY: number } {
  const radius = Math.min(
    (width / 2 - LABEL_ROOM) / Math.sin(FULL_SCALE_RADIANS),
    (height - LABEL_ROOM - BASE_ROOM) / (1 - NEEDLE.base * Math.cos(FULL_SCALE_RADIANS)),
  );
  return { radius, pivotY: LABEL_ROOM + radius };
}
