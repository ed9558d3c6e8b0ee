/** @example chunks([1, 2, 3], 2) // [[1, 2], [3]] */
export function chunks<T>(items: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/**
 * How many to a row, for the fewest rows that are evenly filled.
 *
 * @example evenChunkSize(7, 5) // 4, for rows of 4 and 3
 */
export function evenChunkSize(count: number, largest: number): number {
  return Math.ceil(count / Math.ceil(count / largest));
}
