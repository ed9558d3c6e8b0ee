import { gcd } from '../../exact';
import { integersFrom } from '../../range';

interface Pair {
  text: string;
  error: number;
  product: number;
}

function isSmooth(value: number, primeLimit: number): boolean {
  let rest = value;
  for (let divisor = 2; divisor <= primeLimit; divisor += 1) {
    while (rest % divisor === 0) rest /= divisor;
  }
  return rest === 1;
}

export function termsByTrialDivision(primeLimit: number): number[] {
  return integersFrom(1, 2 ** 16).filter((value) => isSmooth(value, primeLimit));
}

/** Both lists the slow and obvious way, to check the search and to time it against. */
export function tryEveryPair(
  cents: number,
  terms: number[],
): { closest: string[]; simplest: string[] } {
  let closest: Pair[] = [];
  let simplest: Pair[] = [];
  for (const d of terms) {
    for (const n of terms) {
      const distance = Math.abs(1200 * Math.log2(n / d) - cents);
      const isClose = closest.length < 5 || distance < closest[4].error + 1e-6;
      const isSimple = distance <= 20 && (simplest.length < 5 || n * d <= simplest[4].product);
      if ((!isClose && !isSimple) || gcd(n, d) > 1) continue;

      const pair = { text: `${n}/${d}`, error: Number(distance.toFixed(8)), product: n * d };
      if (isClose) closest = bestFive([...closest, pair], 'error', 'product');
      if (isSimple) simplest = bestFive([...simplest, pair], 'product', 'error');
    }
  }
  return { closest: closest.map(({ text }) => text), simplest: simplest.map(({ text }) => text) };
}

function bestFive(pairs: Pair[], first: 'error' | 'product', then: 'error' | 'product'): Pair[] {
  return pairs.sort((a, b) => a[first] - b[first] || a[then] - b[then]).slice(0, 5);
}
