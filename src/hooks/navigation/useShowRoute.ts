import { router, useNavigationContainerRef, type Href } from 'expo-router';
import { stackOf } from '@/src/services/navigation/routes';
import { useCloseAllSheets } from './useCloseAllSheets';

/** Gives the function that returns to a route if it is open, and otherwise opens it. */
export function useShowRoute(): (routeName: string, href: Href) => void {
  const container = useNavigationContainerRef();
  const closeAllSheets = useCloseAllSheets();
  return (routeName, href) => {
    if (stackOf(container.getRootState()).includes(routeName)) return router.dismissTo(href);
    // iOS keeps every sheet above every screen, so one left open would hide the new route.
    closeAllSheets();
    router.navigate(href);
  };
}
