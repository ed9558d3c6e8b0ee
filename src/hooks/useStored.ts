import { useNavigation } from 'expo-router/react-navigation';
import { startTransition, useLayoutEffect, useState } from 'react';
import { useServices } from '@/src/context/services';
import type { Slot } from '@/src/data/slot';

/**
 * What is saved in `slot`, which must be the same slot at every render. A screen that lies under a
 * sheet follows in a transition, so the sheet answers an edit at once however much there is to redraw.
 */
export function useStored<T>(slot: Slot<T>): T {
  const { store } = useServices();
  const navigation = useNavigation();
  // Not `useSyncExternalStore`, whose updates can never be transitions.
  const [value, setValue] = useState(() => store.get(slot));

  useLayoutEffect(() => {
    function follow(latest: T): void {
      if (navigation.isFocused()) setValue(latest);
      else startTransition(() => setValue(latest));
    }
    // A link's values arrive between the first render and this effect.
    follow(store.get(slot));
    return store.watch(slot, follow);
  }, [navigation, store, slot]);

  return value;
}
