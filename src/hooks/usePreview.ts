import { withChange, type Inputs, type Values } from '@/src/data/inputs';
import { usePitchReference } from './usePitchReference';
import { useStored } from './useStored';

/** Gives a sheet's result line as it would be after a change, without making the change. */
export function usePreview<V extends Values>(
  inputs: Inputs<V>,
): (change: Partial<V>) => string | undefined {
  const values = useStored(inputs);
  const reference = usePitchReference();
  return (change) => inputs.result?.(withChange(inputs, values, change), reference);
}
