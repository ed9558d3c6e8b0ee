/** The first index that passes, or the length. Every item after one that passes must pass too. */
export function firstIndexWhere<T>(items: readonly T[], passes: (item: T) => boolean): number {
  'worklet';
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}
