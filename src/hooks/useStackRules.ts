import { useNavigationContainerRef } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { allowedStack, isScreen, rearrange } from '@/src/components/navigation/stackRules';
import { useEntitlement } from './useEntitlement';

/**
 * Holds the stack to its rules as it and the entitlement change, and tells when another screen
 * comes into view. A sheet is no such change, though it blurs its screen.
 */
export function useStackRules(onScreenChange: () => void): void {
  const container = useNavigationContainerRef();
  const entitlement = useEntitlement();
  const screenKey = useRef<string>(undefined);

  const enforce = useEffectEvent(() => {
    const stack = rearrange(container, (routes) => allowedStack(routes, entitlement));
    const key = stack.findLast(isScreen)?.key;
    if (key === screenKey.current) return;
    screenKey.current = key;
    onScreenChange();
  });

  useEffect(() => {
    enforce();
    return container.addListener('state', () => enforce());
  }, [container, entitlement.status]);
}
