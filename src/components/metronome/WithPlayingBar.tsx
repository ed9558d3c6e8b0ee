import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlayingBarHeightContext } from '@/src/context/playingBarHeight';
import { useOpenModule } from '@/src/hooks/navigation/useOpenModule';
import { useScreenInView } from '@/src/hooks/navigation/useScreenInView';
import { useIsSounding } from '@/src/hooks/useSound';
import { METRONOME_SOUND } from '@/src/services/audio/metronomePlayer';
import { moduleRoute } from '@/src/services/navigation/routes';
import { PlayingBar } from './PlayingBar';

interface Props {
  /** The app's stack. */
  children: ReactNode;
}

/** Puts the playing bar under every other screen for as long as the Metronome plays. */
export function WithPlayingBar({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const openModule = useOpenModule();
  const isElsewhere = useScreenInView() !== moduleRoute('metronome');
  const hasBar = useIsSounding(METRONOME_SOUND) && isElsewhere;
  const [barHeight, setBarHeight] = useState(0);

  return (
    <PlayingBarHeightContext value={hasBar ? barHeight : 0}>
      <SafeAreaInsetsContext value={hasBar ? { ...insets, bottom: 0 } : insets}>
        <View style={styles.screens}>{children}</View>
      </SafeAreaInsetsContext>
      {hasBar && (
        <View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
          <PlayingBar onOpen={() => openModule('metronome')} />
        </View>
      )}
    </PlayingBarHeightContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
