/** With y downward. */
export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

/** As on a clock face: `turns` is 0 at the top and runs clockwise. */
export function pointOnCircle(center: Point, radius: number, turns: number): Point {
  'worklet';
  const angle = 2 * Math.PI * turns;
  return { x: center.x + radius * Math.sin(angle), y: center.y - radius * Math.cos(angle) };
}
