import { useSyncExternalStore } from 'react';
import { useServices } from '@/src/context/services';
import type { Entitlement } from '@/src/data/entitlement';

export function useEntitlement(): Entitlement {
  const { access } = useServices();
  return useSyncExternalStore(access.subscribe, access.entitlement);
}
