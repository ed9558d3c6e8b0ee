import { router, type Href } from 'expo-router';
import type { Inputs, Values } from '@/src/data/inputs';
import type { LinkParams } from '@/src/data/link';
import type { ModuleId } from '@/src/data/modules';

export function moduleHref(id: ModuleId, params?: LinkParams): Href {
  return { pathname: `/${id}`, params } as Href;
}

/** Opens the edit sheet on a field, or on one item of a list field. */
export function openEditor<V extends Values>(
  inputs: Inputs<V>,
  name: keyof V & string,
  index?: number,
): void {
  router.navigate({ pathname: '/edit/[owner]/[name]', params: { owner: inputs.key, name, index } });
}

/** Sheets are the routes in `(sheets)`, and all of a module's routes but its index. */
export function isSheet(routeName: string): boolean {
  const isInModule = routeName.startsWith('(modules)/');
  return isInModule ? !routeName.endsWith('/index') : routeName.startsWith('(sheets)/');
}
