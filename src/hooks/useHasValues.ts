import { useSyncExternalStore } from 'react';
import { useServices } from '@/src/context/services';
import { hasValues, type Inputs, type Values } from '@/src/data/inputs';

/** Whether the inputs now have these values. An edit that leaves the answer alone redraws nothing. */
export function useHasValues(inputs: Inputs, values: Values): boolean {
  const { store } = useServices();
  return useSyncExternalStore(
    (onChange) => store.watch(inputs, onChange),
    () => hasValues(store.get(inputs), values),
  );
}
