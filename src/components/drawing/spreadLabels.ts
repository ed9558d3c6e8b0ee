import { clamp } from '@/src/theory/range';

/** Moves ascending centers apart until labels of `size` neither overlap nor leave 0 to `length`. */
export function spreadLabels(centers: number[], size: number, length: number): number[] {
  return centers.map((_, index) => {
    const pushed = centers.map((center, other) => center + (index - other) * size);
    const pushedOn = Math.max(...pushed.slice(0, index + 1));
    const pushedBack = Math.min(...pushed.slice(index));
    return clamp((pushedOn + pushedBack) / 2, {
      min: (index + 0.5) * size,
      max: length - (centers.length - index - 0.5) * size,
    });
  });
}
