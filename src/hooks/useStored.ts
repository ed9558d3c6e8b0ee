import { useSyncExternalStore } from 'react';
import { useServices } from '@/src/context/services';
import type { Slot } from '@/src/data/slot';

export function useStored<T>(slot: Slot<T>): T {
  const { store } = useServices();
  return useSyncExternalStore(store.subscribe, () => store.get(slot));
}
