import { ratioInputs } from '@/src/data/modules/ratio';
import { frequencyToHz } from '@/src/theory/pitch/frequency';
import { ratioResult, type RatioResult } from '@/src/theory/pitch/ratioResult';
import { usePitchReference } from '../usePitchReference';
import { useStored } from '../useStored';

/** What an expression comes to, in the chosen form and from the chosen root. */
export function useRatioResult(expression: string): RatioResult {
  const { form, root } = useStored(ratioInputs);
  const { a4Hz } = usePitchReference();
  return ratioResult(expression, form, frequencyToHz(root, a4Hz));
}
