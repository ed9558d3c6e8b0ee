import { STAFF_STEPS, type StaffPlace } from '@/src/theory/pitch/staff';
import { signsOf } from './signs';

/** All in staff spaces. */
export const HEAD_WIDTHS = { black: 1.18, whole: 1.69 };
export const LEDGER_OVERHANG = 0.3;
export const GAP_BEFORE_HEAD = 0.35;
const EXTRA_GAP_BETWEEN_STAVES = 2;
const ROOM_FOR_CLEF = 1.8;
const OTTAVA_HEIGHT = 1.4;
const MARGIN = 0.3;

export type Notehead = keyof typeof HEAD_WIDTHS;

export interface StaffGeometry {
  /** The distance between two lines, in points. */
  space: number;
  middleCY: number;
}

export function spacesAboveMiddleC(step: number): number {
  return step / 2 - (step < 0 ? EXTRA_GAP_BETWEEN_STAVES : 0);
}

export function yOf({ space, middleCY }: StaffGeometry, step: number): number {
  return middleCY - spacesAboveMiddleC(step) * space;
}

/** How many spaces a note and its signs take up, above and below its step. */
function reachOf({ pitch }: StaffPlace): { above: number; below: number } {
  const { above, below } = signsOf(pitch);
  return { above: Math.max(1, above) + MARGIN, below: Math.max(1, below) + MARGIN };
}

/** The baseline of a note's ottava sign. */
export function ottavaY(staff: StaffGeometry, place: StaffPlace): number {
  const { above, below } = reachOf(place);
  return yOf(staff, place.step) + staff.space * (place.ottava > 0 ? -above : below + OTTAVA_HEIGHT);
}

/** The largest grand staff, up to `maxSpace`, that holds these notes within `height`, below `headroom`. */
export function fitStaff(
  places: StaffPlace[],
  height: number,
  maxSpace: number,
  headroom = 0,
): StaffGeometry {
  let top = spacesAboveMiddleC(STAFF_STEPS.max) + ROOM_FOR_CLEF;
  let bottom = spacesAboveMiddleC(STAFF_STEPS.min) - ROOM_FOR_CLEF;
  for (const place of places) {
    const { above, below } = reachOf(place);
    const level = spacesAboveMiddleC(place.step);
    top = Math.max(top, level + above + (place.ottava > 0 ? OTTAVA_HEIGHT + MARGIN : 0));
    bottom = Math.min(bottom, level - below - (place.ottava < 0 ? OTTAVA_HEIGHT + MARGIN : 0));
  }
  const space = Math.min(maxSpace, (height - headroom) / (top - bottom));
  return { space, middleCY: (height + headroom + (top + bottom) * space) / 2 };
}
