import type { Fraction } from 'fraction.js';
import { formatDecimal } from '@/src/theory/format';
import { isAudible } from '@/src/theory/pitch/frequency';
import { describeWritten, nameAndCents } from '@/src/theory/pitch/names';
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
  const size = `${formatRatioDecimal(ratio, 9)}, ${formatDecimal(centsOf(ratio), 3)}¢`;
  return `${formatRatio(ratio)} (${size}${name ? `, ${name}` : ''})`;
}

/** The prime factors follow the form that is chosen, as they do on the screen. */
export function ratioText(result: RatioResult): string {
  const { expression, forms, form, primeFactors, root, note } = result;
  const full = `${expression.trim()} = ${describe(forms.full)}`;
  const reduced = `Octave-reduced: ${describe(forms.reduced)}`;
  const factors = `Prime factors: ${formatPrimeFactors(primeFactors)}`;
  const lines = form === 'full' ? [full, factors, reduced] : [full, reduced, factors];
  if (isAudible(note.hz)) lines.push(`From ${nameAndCents(root, 1)}: ${describeWritten(note)}`);
  return ['Ratio Calculator', ...lines].join('\n');
}
