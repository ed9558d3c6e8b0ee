import { useNavigation } from 'expo-router';

/** Closes the sheet. A second tap while it slides away does not close the screen under it. */
export function useCloseSheet(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
