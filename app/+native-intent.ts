import { receiveLink } from '@/src/services/navigation/incomingLinks';

const SCHEME = /^(sesqui:)?\/+/i;

/**
 * Takes every link out of the router's hands. It would open a second copy of a module, or open one
 * behind a sheet, and it cuts F#4 off at the sharp. Expo makes a scheme of the bundle id too, and
 * links with that one only open the app.
 */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (SCHEME.test(link.path)) receiveLink(link.path.replace(SCHEME, '/'));
  return link.initial ? '/' : null;
}
