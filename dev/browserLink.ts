import { findModule } from '@/src/data/modules';
import { receiveLink } from '@/src/services/navigation/incomingLinks';

/** The page's address stands in for the link that launches the app. A sheet's opens its screen. */
export function takeAddressAsLink(): void {
  const screen = location.pathname
    .split('/')
    .find((part) => part === 'settings' || findModule(part));
  if (screen) receiveLink(`/${screen}${location.search}${location.hash}`);
  history.replaceState(null, '', '/');
}
