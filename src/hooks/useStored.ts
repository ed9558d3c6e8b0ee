import { useSyncExternalStore } from 'react';
import { useServices } from '@/src/context/services';
import type { Slot } from '@/src/data/slot';

/** What is saved in `slot`. */
export function useStored<T>(slot: Slot<T>): T {
  const { store } = useServices();
  return useSyncExternalStore(
    (onChange) => store.watch(slot, onChange),
    () => store.get(slot),
  );
}
