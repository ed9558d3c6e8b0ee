import { seriesColors } from '@/src/theme';
import type { Tuplet } from '@/src/theory/time/rhythm/tree';

/** A note has the color of the innermost tuplet around it. */
export function levelColor(inside: Tuplet[]): string {
  return seriesColors[inside.length - 1];
}
