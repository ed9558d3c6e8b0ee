import { router } from 'expo-router';
import type { NavigationState } from 'expo-router/react-navigation';
import type { Inputs, Values } from '@/src/data/inputs';
import { MODULES, type Module, type ModuleId } from '@/src/data/modules';

export const PAYWALL_ROUTE = '(sheets)/paywall';

export function moduleRoute(id: ModuleId): string {
  return `(modules)/${id}/index`;
}

export function moduleOfScreen(routeName: string | undefined): Module | undefined {
  return MODULES.find(({ id }) => moduleRoute(id) === routeName);
}

/** The names of the open routes, from Home up. The router keeps them inside a root route of its own. */
export function stackOf(root: NavigationState): string[] {
  return root.routes[0].state?.routes.map(({ name }) => name) ?? [];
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
