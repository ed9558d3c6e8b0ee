import { useServices } from '@/src/context/services';
import type { Inputs, Values } from '@/src/data/inputs';
import { changeInputs } from '@/src/services/storage/changeInputs';
import { useStored } from './useStored';

/** A module's saved inputs, or the settings, and the function that changes some of them. */
export function useInputs<V extends Values>(inputs: Inputs<V>): [V, (change: Partial<V>) => void] {
  const { store } = useServices();
  return [useStored(inputs), (change) => changeInputs(store, inputs, change)];
}
