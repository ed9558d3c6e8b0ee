import { canOpen } from '@/src/data/entitlement';
import { findModule } from '@/src/data/modules';
import type { Access } from '@/src/services/access/access';

/**
 * The paywall's address, if the page's is that of a locked module. The router's browser stack
 * ignores `screenLayout`, where the app's gate stands, and would mount the module for a moment.
 */
export function paywallDetour(access: Access): string | null {
  access.refresh();
  const module = findModule(location.pathname.split('/')[1]);
  if (!module || canOpen(module, access.entitlement())) return null;
  const params = new URLSearchParams(location.search);
  params.set('next', module.id);
  return `/paywall?${params}`;
}
