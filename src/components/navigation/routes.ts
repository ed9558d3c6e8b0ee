import { router, type Href } from 'expo-router';
import type { Inputs, Values } from '@/src/data/inputs';
import type { LinkParams } from '@/src/data/link';
import { findModule, type Module, type ModuleId } from '@/src/data/modules';

export function moduleHref(id: ModuleId, params?: LinkParams): Href {
  return { pathname: `/${id}`, params };
}

/** The paywall, which opens the module with `params` once it is unlocked. */
export function paywallHref(id: ModuleId, params?: LinkParams): Href {
  return { pathname: '/paywall', params: { ...params, next: id } };
}

/** The module that a route shows or edits: its screen, its own sheets, and those that name it as `owner`. */
export function moduleOfRoute(route: { name: string; params?: object }): Module | undefined {
  const { name, params = {} } = route;
  const [group, folder] = name.split('/');
  if (group === '(modules)') return findModule(folder);
  return 'owner' in params ? findModule(params.owner) : undefined;
}

/** Opens the edit sheet on a field, or on one item of a list field. */
export function openEditor<V extends Values>(
  inputs: Inputs<V>,
  name: keyof V & string,
  index?: number,
): void {
  router.navigate({ pathname: '/edit/[owner]/[name]', params: { owner: inputs.key, name, index } });
}

export function openHelp(moduleId: ModuleId): void {
  router.navigate({ pathname: '/help/[moduleId]', params: { moduleId } });
}

export function openSaved(moduleId: ModuleId): void {
  router.navigate({ pathname: '/saved/[owner]', params: { owner: moduleId } });
}

/** To rename the saved item with this id or, without one, to save the current inputs. */
export function openNameSheet(moduleId: ModuleId, id?: string): void {
  router.navigate({ pathname: '/saved/[owner]/name', params: { owner: moduleId, id } });
}

/** Sheets are the routes in `(sheets)`, and all of a module's routes but its index. */
export function isSheet(routeName: string): boolean {
  const isInModule = routeName.startsWith('(modules)/');
  return isInModule ? !routeName.endsWith('/index') : routeName.startsWith('(sheets)/');
}
