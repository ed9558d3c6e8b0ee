import type { Fraction } from 'fraction.js';
import { formatFixed } from '@/src/theory/format';
import { centsOf } from '@/src/theory/pitch/ratio';
import type { RatioResult } from '@/src/theory/pitch/ratioResult';
import {
  formatPrimeFactors,
  formatRatio,
  formatRatioDecimal,
  ratioName,
} from '@/src/theory/pitch/ratioText';

function describe(ratio: Fraction): string {
  const name = ratioName(ratio);
  const size = `${formatRatioDecimal(ratio, 9)}, ${formatFixed(centsOf(ratio), 3)}¢`;
  return `${formatRatio(ratio)} (${size}${name ? `, ${name}` : ''})`;
}

export function ratioText({ expression, forms, calculation }: RatioResult): string {
  return [
    'Ratio Calculator',
    `${expression.trim()} = ${describe(forms.full)}`,
    `Prime factors: ${formatPrimeFactors(calculation.primeFactors)}`,
    `Octave-reduced: ${describe(forms.reduced)}`,
  ].join('\n');
}
