import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { ModuleId } from '@/src/data/modules';
import { useSharing } from '@/src/hooks/useSharing';
import { useStableHandler } from '@/src/hooks/useStableHandler';
import { openHelp } from '../navigation/routes';
import { IconButton } from '../ui/IconButton';

interface Props {
  moduleId: ModuleId;
  shareText: (() => string) | null;
  children: ReactNode;
}

/** The buttons in a module's navigation bar: its own, then help and share. */
export function ModuleHeader({ moduleId, shareText, children }: Props): ReactNode {
  const sharing = useSharing();
  // An edit changes the text, and must not rebuild the native bar.
  const share = useStableHandler((tap: GestureResponderEvent) => {
    if (shareText) sharing.shareText(shareText(), tap);
  });
  const canShare = shareText !== null;

  function renderButtons(): ReactNode {
    return (
      <View style={styles.buttons}>
        {children}
        <IconButton icon="help-circle-outline" label="Help" onPress={() => openHelp(moduleId)} />
        <IconButton
          icon="share-outline"
          label="Share as text"
          disabled={!canShare}
          onPress={share}
        />
      </View>
    );
  }

  return <Stack.Screen options={{ headerRight: renderButtons }} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
