import {
  CommonActions,
  type NavigationContainerRef,
  type ParamListBase,
} from 'expo-router/react-navigation';
import { canOpen, type Entitlement } from '@/src/data/entitlement';
import { isSheet, moduleOfRoute } from './routes';

export const PAYWALL_ROUTE = '(sheets)/paywall';

export interface StackRoute {
  /** A route without one is new to the stack. */
  key?: string;
  name: string;
  params?: object;
}

/** Changes the whole stack in one step, so that iOS is given no state in between. Returns it. */
export function rearrange(
  container: Pick<NavigationContainerRef<ParamListBase>, 'getRootState' | 'dispatch'>,
  rule: (routes: StackRoute[]) => StackRoute[],
): StackRoute[] {
  // The router keeps the app's stack inside a root route of its own.
  const stack = container.getRootState().routes[0].state;
  if (stack?.stale !== false) return [];
  const routes = rule(stack.routes);
  const isSame =
    routes.length === stack.routes.length &&
    routes.every((route, index) => route === stack.routes[index]);
  if (!isSame) {
    const reset = CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
    container.dispatch({ ...reset, target: stack.key });
  }
  return routes;
}

export function isScreen(route: StackRoute): boolean {
  return !isSheet(route.name);
}

export function isLocked(route: StackRoute, entitlement: Entitlement): boolean {
  const module = moduleOfRoute(route);
  return module !== undefined && !canOpen(module, entitlement);
}

/** A link to a screen that is already open returns to that screen. */
function withEachScreenOnce(routes: StackRoute[]): StackRoute[] {
  const [top, ...sheets] = routes.slice(routes.findLastIndex(isScreen));
  const index = routes.findIndex(({ name }) => name === top.name);
  if (routes[index] === top) return routes;
  return [...routes.slice(0, index), { ...top, key: routes[index].key }, ...sheets];
}

/**
 * A link that arrives while a sheet is open puts its screen after that sheet. iOS keeps every
 * sheet above every screen, so the sheet would hide it.
 */
function withoutBuriedSheets(routes: StackRoute[]): StackRoute[] {
  const topIndex = routes.findLastIndex(isScreen);
  return routes.filter((route, index) => isScreen(route) || index > topIndex);
}

/** Takes out every locked route. One that is in view gives way, with its sheets, to the paywall. */
function withoutLocked(routes: StackRoute[], entitlement: Entitlement): StackRoute[] {
  const allowed = routes.filter((route) => !isLocked(route, entitlement));
  const inView = routes.slice(routes.findLastIndex(isScreen));
  const blocked = inView.find((route) => isLocked(route, entitlement));
  if (!blocked) return allowed;

  const linkedValues = isScreen(blocked) ? blocked.params : undefined;
  const lowestSheet = routes.find((route) => !isScreen(route));
  const paywall = {
    // A paywall that is already up stays, unless it stands on a sheet that has to go.
    key: lowestSheet?.name === PAYWALL_ROUTE ? lowestSheet.key : undefined,
    name: PAYWALL_ROUTE,
    params: { ...linkedValues, next: moduleOfRoute(blocked)?.id },
  };
  return [...allowed.filter(isScreen), paywall];
}

export function allowedStack(routes: StackRoute[], entitlement: Entitlement): StackRoute[] {
  return withoutBuriedSheets(withoutLocked(withEachScreenOnce(routes), entitlement));
}

export function withoutModulesOrSheets(routes: StackRoute[]): StackRoute[] {
  return routes.filter((route) => isScreen(route) && !moduleOfRoute(route));
}
