import { useNavigation } from 'expo-router';
import { commitDrafts } from './openDrafts';

/** Closes the sheet. A second tap while it slides away does not close the screen under it. */
export function useCloseSheet(): () => void {
  const navigation = useNavigation();
  return () => {
    commitDrafts();
    if (navigation.isFocused()) navigation.goBack();
  };
}
