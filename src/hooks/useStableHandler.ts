import { useLayoutEffect, useRef } from 'react';

/**
 * Gives one lasting function that calls the latest `handler`. It is for the top bar, whose native
 * items are rebuilt whenever they get a new function.
 */
export function useStableHandler<E>(handler: (event: E) => void): (event: E) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return (event) => latest.current(event);
}
