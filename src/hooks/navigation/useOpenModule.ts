import { useServices } from '@/src/context/services';
import { canOpen } from '@/src/data/entitlement';
import { readLink, type ReceivedParams } from '@/src/data/link';
import { moduleById, type ModuleId } from '@/src/data/modules';
import { appSettings } from '@/src/data/settings';
import { moduleRoute, PAYWALL_ROUTE } from '@/src/services/navigation/routes';
import { commitDrafts } from '../openDrafts';
import { useReplaceInputs } from '../useReplaceInputs';
import { useShowRoute } from './useShowRoute';

/**
 * The one way into a module, from a tile, a link, an example or a hand-over. A locked one shows the
 * paywall, which comes back here with the same `params`.
 */
export function useOpenModule(): (id: ModuleId, params?: ReceivedParams) => void {
  const { access, store } = useServices();
  const show = useShowRoute();
  const replaceInputs = useReplaceInputs();

  return (id, params = {}) => {
    const module = moduleById(id);
    if (!canOpen(module, access.entitlement())) {
      return show(PAYWALL_ROUTE, { pathname: '/paywall', params: { ...params, next: id } });
    }
    if (Object.keys(params).length > 0) {
      commitDrafts();
      const { inputs } = module;
      replaceInputs(inputs, readLink(inputs, params, store.get(appSettings), store.get(inputs)));
    }
    show(moduleRoute(id), `/${id}`);
  };
}
