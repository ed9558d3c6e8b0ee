import isEqual from 'fast-deep-equal';
import { useSyncExternalStore } from 'react';
import { useServices } from '@/src/context/services';
import type { Inputs, Values } from '@/src/data/inputs';

/** Whether the inputs now have these values. An edit that leaves the answer alone redraws nothing. */
export function useHasValues(inputs: Inputs, values: Values): boolean {
  const { store } = useServices();
  return useSyncExternalStore(
    (onChange) => store.watch(inputs, onChange),
    () => Object.keys(values).every((name) => isEqual(values[name], store.get(inputs)[name])),
  );
}
