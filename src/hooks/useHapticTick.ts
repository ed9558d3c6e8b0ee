import { selectionAsync } from 'expo-haptics';
import { useServices } from '@/src/context/services';
import { appSettings } from '@/src/data/settings';

/** For dials, steppers and keys. */
export function useHapticTick(): () => void {
  const { store } = useServices();
  return () => {
    if (store.get(appSettings).haptics) selectionAsync();
  };
}
