import { router, Stack } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ModuleId } from '@/src/data/modules';
import { useSharing } from '@/src/hooks/useSharing';
import { IconButton } from '../ui/IconButton';

interface Props {
  moduleId: ModuleId;
  shareText: (() => string) | null;
  children: ReactNode;
}

/** The buttons in a module's navigation bar: its own, then help and share. */
export function ModuleHeader({ moduleId, shareText, children }: Props): ReactNode {
  const sharing = useSharing();
  // Read at the tap, so that an edit does not rebuild the native bar.
  const latestShareText = useRef(shareText);
  useEffect(() => {
    latestShareText.current = shareText;
  });
  const canShare = shareText !== null;

  function renderButtons(): ReactNode {
    return (
      <View style={styles.buttons}>
        {children}
        <IconButton
          icon="help-circle-outline"
          label="Help"
          onPress={() => router.navigate({ pathname: '/help/[moduleId]', params: { moduleId } })}
        />
        <IconButton
          icon="share-outline"
          label="Share as text"
          disabled={!canShare}
          onPress={(tap) =>
            latestShareText.current && sharing.shareText(latestShareText.current(), tap)
          }
        />
      </View>
    );
  }

  return <Stack.Screen options={{ headerRight: renderButtons }} />;
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
