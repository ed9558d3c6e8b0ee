import { STAFF_STEPS } from '@/src/theory/pitch/staff';
import type { Range } from '@/src/theory/range';
import type { Marks } from './chordLayout';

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

/** How far a note or a chord reaches, without its ottava signs, in spaces above middle C. */
function reachOf({ heads, signs }: Marks): Range {
  const reach = { min: Infinity, max: -Infinity };
  function include(step: number, below: number, above: number): void {
    reach.min = Math.min(reach.min, spacesAboveMiddleC(step) - below - MARGIN);
    reach.max = Math.max(reach.max, spacesAboveMiddleC(step) + above + MARGIN);
  }
  for (const { step } of heads) include(step, 1, 1);
  for (const { step, signs: size } of signs) include(step, size.below, size.above);
  return reach;
}

/** The baseline of an ottava sign, over or under all of its note or chord. */
export function ottavaY({ space, middleCY }: StaffGeometry, marks: Marks, ottava: number): number {
  const { min, max } = reachOf(marks);
  return middleCY - space * (ottava > 0 ? max : min - OTTAVA_HEIGHT);
}

/** The largest staff, up to `maxSpace`, that holds these notes within `height`, below `headroom`. */
export function fitStaff(
  notes: Marks[],
  height: number,
  maxSpace: number,
  headroom = 0,
  lines = STAFF_STEPS,
): StaffGeometry {
  let top = spacesAboveMiddleC(lines.max) + ROOM_FOR_CLEF;
  let bottom = spacesAboveMiddleC(lines.min) - ROOM_FOR_CLEF;
  for (const marks of notes) {
    const { min, max } = reachOf(marks);
    const over = marks.places.some(({ ottava }) => ottava > 0) ? OTTAVA_HEIGHT + MARGIN : 0;
    const under = marks.places.some(({ ottava }) => ottava < 0) ? OTTAVA_HEIGHT + MARGIN : 0;
    top = Math.max(top, max + over);
    bottom = Math.min(bottom, min - under);
  }
  const space = Math.min(maxSpace, (height - headroom) / (top - bottom));
  return { space, middleCY: (height + headroom + (top + bottom) * space) / 2 };
}
