import { useLayoutEffect, useRef } from 'react';

/**
 * One lasting function that calls the latest `handler`. A handler changes with every value that it
 * reads, which is no reason to redraw the control that holds it.
 */
export function useStableHandler<E>(handler?: ((event: E) => void) | null): (event: E) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return (event) => latest.current?.(event);
}
