import { STAFF_STEPS, type WrittenNote } from '@/src/theory/pitch/staff';

/** All in staff spaces. */
const EXTRA_GAP_BETWEEN_STAVES = 2;
const ROOM_FOR_ACCIDENTAL = 1.8;
const ROOM_FOR_OTTAVA = 3.6;

export interface StaffGeometry {
  /** The distance between two lines, in points. */
  space: number;
  middleCY: number;
}

function spacesAboveMiddleC(step: number): number {
  return step / 2 - (step < 0 ? EXTRA_GAP_BETWEEN_STAVES : 0);
}

export function yOf({ space, middleCY }: StaffGeometry, step: number): number {
  return middleCY - spacesAboveMiddleC(step) * space;
}

/** The largest grand staff, up to `maxSpace`, that holds these notes within `height`, below `headroom`. */
export function fitStaff(
  notes: WrittenNote[],
  height: number,
  maxSpace: number,
  headroom = 0,
): StaffGeometry {
  const outerLines = [STAFF_STEPS.min, STAFF_STEPS.max].map((step) => ({ step, ottava: 0 }));
  const reaches = [...outerLines, ...notes].flatMap(({ step, ottava }) => {
    const room = ottava === 0 ? ROOM_FOR_ACCIDENTAL : ROOM_FOR_OTTAVA;
    return [spacesAboveMiddleC(step) + room, spacesAboveMiddleC(step) - room];
  });
  const top = Math.max(...reaches);
  const bottom = Math.min(...reaches);
  const space = Math.min(maxSpace, (height - headroom) / (top - bottom));
  return { space, middleCY: (height + headroom + (top + bottom) * space) / 2 };
}
