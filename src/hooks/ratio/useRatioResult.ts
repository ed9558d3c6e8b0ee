import { ratioInputs } from '@/src/data/modules/ratio';
import { frequencyToHz } from '@/src/theory/pitch/frequency';
import { ratioResult, type RatioResult } from '@/src/theory/pitch/ratioResult';
import { usePitchReference } from '../usePitchReference';
import { useStored } from '../useStored';

/** What the last good expression comes to. */
export function useRatioResult(): RatioResult {
  const { expression, form, root } = useStored(ratioInputs);
  const { a4Hz } = usePitchReference();
  return ratioResult(expression, form, frequencyToHz(root, a4Hz));
}
