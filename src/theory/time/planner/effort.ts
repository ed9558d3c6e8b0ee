/** What ranks paths that have the same deviation and length. Both parts add up along a path. */
export interface Effort {
  /** The sum of |log ratio|. */
  change: number;
  /** How hard the pivots are to read. */
  cost: number;
}

/** Far above the rounding in a few logarithms, and far below the gap between two unequal totals. */
export const SAME_CHANGE = 1e-12;

export const NO_EFFORT: Effort = { change: 0, cost: 0 };

export function addEffort(a: Effort, b: Effort): Effort {
  return { change: a.change + b.change, cost: a.cost + b.cost };
}

export function compareEffort(a: Effort, b: Effort): number {
  const extraChange = a.change - b.change;
  return Math.abs(extraChange) > SAME_CHANGE ? extraChange : a.cost - b.cost;
}
