import { useEffect } from 'react';
import { useServices } from '@/src/context/services';
import { canOpen } from '@/src/data/entitlement';
import { moduleOfScreen } from '@/src/services/navigation/routes';
import { useOpenModule } from './useOpenModule';
import { useScreenInView } from './useScreenInView';

/** Shows the paywall when the module in view locks, as it does at the end of the trial. */
export function usePaywallOnLock(): void {
  const { access } = useServices();
  const module = moduleOfScreen(useScreenInView());
  const openModule = useOpenModule();

  useEffect(
    () =>
      access.subscribe(() => {
        if (module && !canOpen(module, access.entitlement())) openModule(module.id);
      }),
    [access, module, openModule],
  );
}
