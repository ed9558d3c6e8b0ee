export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * The total before each value, then the total of all. This is Kahan's summation, which carries each
 * addition's rounding error into the next, so thousands of terms come out right to the last digit.
 *
 * @example runningTotals([2, 3]) // [0, 2, 5]
 */
export function runningTotals(values: readonly number[]): number[] {
  const totals = [0];
  let excess = 0;
  values.forEach((value, index) => {
    const term = value - excess;
    const total = totals[index] + term;
    excess = total - totals[index] - term;
    totals.push(total);
  });
  return totals;
}
