import type { ReactNode } from 'react';
import { useEntitlement } from '@/src/hooks/useEntitlement';
import { isLocked, type StackRoute } from './stackRules';

interface Props {
  route: StackRoute;
  children: ReactNode;
}

/** A locked route is never rendered, however it was reached. `useStackRules` then takes it away. */
export function AccessGate({ route, children }: Props): ReactNode {
  const entitlement = useEntitlement();
  return isLocked(route, entitlement) ? null : children;
}
