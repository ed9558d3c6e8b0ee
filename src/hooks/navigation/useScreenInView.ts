import { useNavigationState } from 'expo-router/react-navigation';
import { isSheet, stackOf } from '@/src/services/navigation/routes';

/** For the root layout: the name of the topmost route that is not a sheet. */
export function useScreenInView(): string | undefined {
  return useNavigationState((root) => stackOf(root).findLast((name) => !isSheet(name)));
}
