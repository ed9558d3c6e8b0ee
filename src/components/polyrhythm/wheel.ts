import type { PolyrhythmSetup } from '@/src/data/modules/polyrhythm';
import { clamp, integersFrom } from '@/src/theory/range';
import { sum } from '@/src/theory/sum';
import type { AttackPoint, Composite } from '@/src/theory/time/polyrhythm';
import { pointOnCircle, type Point } from '../drawing/circle';

/** How far in from the rim the innermost of many streams lies, as a share of the radius. */
const NESTING_DEPTH = 0.8;

/** The measures of the cycle, drawn as a clock face. */
export interface WheelLayout {
  center: Point;
  radius: number;
  /** The radius that each stream's pulses lie on. */
  radii: number[];
  dotRadius: number;
}

export function pulsePoints(center: Point, radius: number, pulses: number): Point[] {
  return integersFrom(0, pulses - 1).map((pulse) => pointOnCircle(center, radius, pulse / pulses));
}

export function layOutWheel(
  center: Point,
  radius: number,
  pulses: number[],
  view: PolyrhythmSetup['view'],
): WheelLayout {
  const step = view === 'circle' ? 0 : (radius * NESTING_DEPTH) / pulses.length;
  const radii = pulses.map((_, index) => radius - index * step);
  const allPulses = sum(pulses);
  const arcs = pulses.map(
    (count, index) => (2 * Math.PI * radii[index]) / (view === 'circle' ? allPulses : count),
  );
  const dotRadius = clamp(Math.min(...arcs) / 3, { min: 2, max: Math.min(7, 2 + radius / 45) });
  return { center, radius, radii, dotRadius };
}

/** The attacks that get a number when each needs `room` of the cycle. Coincidences come first. */
export function numberedAttacks({ attacks, coincidences }: Composite, room: number): AttackPoint[] {
  const numbered: AttackPoint[] = [];
  for (const attack of [...coincidences, ...attacks]) {
    const isClear = numbered.every(({ phase }) => Math.abs(phase - attack.phase) >= room);
    if (isClear && attack.phase <= 1 - room) numbered.push(attack);
  }
  return numbered;
}
