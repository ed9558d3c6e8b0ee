import { ratioInputs } from '@/src/data/modules/ratio';
import { ratioResult, type RatioResult } from '@/src/theory/pitch/ratioResult';
import { useNotation } from '../useNotation';
import { useStored } from '../useStored';

/** What an expression comes to, in the chosen form and from the chosen root. */
export function useRatioResult(expression: string): RatioResult {
  const { form, root } = useStored(ratioInputs);
  const notation = useNotation();
  return ratioResult(expression, form, root, notation);
}
