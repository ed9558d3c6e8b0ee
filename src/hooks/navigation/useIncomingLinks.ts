import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { splitLink } from '@/src/data/link';
import { findModule } from '@/src/data/modules';
import { followLinks } from '@/src/services/navigation/incomingLinks';
import { showError } from '@/src/services/toasts';
import { useOpenModule } from './useOpenModule';
import { useShowRoute } from './useShowRoute';

/** Opens what each link from outside names: a module, Settings or Home. */
export function useIncomingLinks(): void {
  const openModule = useOpenModule();
  const show = useShowRoute();

  const follow = useEffectEvent((path: string) => {
    const { screen, params } = splitLink(path);
    const module = findModule(screen);
    if (module) openModule(module.id, params);
    else if (screen === 'settings') show('settings/index', '/settings');
    else if (screen === '') router.dismissTo('/');
    else showError('That link doesn’t lead to anything in Sesqui.');
  });

  useEffect(() => followLinks((path) => follow(path)), []);
}
