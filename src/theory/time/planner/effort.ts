/** What ranks paths that have the same deviation and length. Both parts add up along a path. */
export interface Effort {
  /** The sum of |rise|. */
  change: number;
  /** How hard the pivots are to read. */
  cost: number;
}

export function compareEffort(a: Effort, b: Effort): number {
  return a.change - b.change || a.cost - b.cost;
}
