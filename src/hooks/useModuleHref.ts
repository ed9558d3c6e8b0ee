import { moduleHref, paywallHref } from '@/src/components/navigation/routes';
import { canOpen } from '@/src/data/entitlement';
import { moduleById } from '@/src/data/modules';
import { useEntitlement } from './useEntitlement';

/** Leads straight to the paywall if need be. The gate would too, but after an empty screen. */
export function useModuleHref(): typeof moduleHref {
  const entitlement = useEntitlement();
  return (id, params) =>
    canOpen(moduleById(id), entitlement) ? moduleHref(id, params) : paywallHref(id, params);
}
