import { router, useNavigationContainerRef, type Href } from 'expo-router';
import { isSheet, stackOf } from '@/src/services/navigation/routes';

/** Gives the function that returns to a route if it is open, and otherwise opens it. */
export function useShowRoute(): (routeName: string, href: Href) => void {
  const container = useNavigationContainerRef();
  return (routeName, href) => {
    const stack = stackOf(container.getRootState());
    if (stack.includes(routeName)) return router.dismissTo(href);
    // iOS keeps every sheet above every screen, so one left open would hide the new route.
    const sheetCount = stack.filter(isSheet).length;
    if (sheetCount > 0) router.dismiss(sheetCount);
    router.navigate(href);
  };
}
