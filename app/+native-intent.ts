import { findModule } from '@/src/data/modules';

const LINK = /^sesqui:\/+([\w-]+)\/?\?(.*)$/i;
const PLUS_BETWEEN_DIGITS = /(\d)\+(?=\d)/g;

/**
 * Hands the router a link that carries a module's values as a path, with its sharps and pluses
 * escaped. Given the URL, it cuts F#4 off at the sharp and reads D4+31 as "D4 31", escaped or not.
 */
export function redirectSystemPath({ path: url }: { path: string }): string {
  const [, route, query] = LINK.exec(url) ?? [];
  if (!findModule(route)) return url;
  return `/${route}?${query.replaceAll('#', '%23').replace(PLUS_BETWEEN_DIGITS, '$1%2B')}`;
}
