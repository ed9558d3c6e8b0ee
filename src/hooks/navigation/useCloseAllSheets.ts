import { router, useNavigationContainerRef } from 'expo-router';
import { isSheet, stackOf } from '@/src/services/navigation/routes';

export function useCloseAllSheets(): () => void {
  const container = useNavigationContainerRef();
  return () => {
    const sheetCount = stackOf(container.getRootState()).filter(isSheet).length;
    if (sheetCount > 0) router.dismiss(sheetCount);
  };
}
