/** Both ends are included. */
export interface Range {
  min: number;
  max: number;
}

export const BPM_RANGE: Range = { min: 20, max: 400 };
export const HZ_RANGE: Range = { min: 20, max: 20_000 };
export const MIDI_RANGE: Range = { min: 0, max: 127 };

export function inRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** @example integersFrom(3, 6) // [3, 4, 5, 6] */
export function integersFrom(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}
