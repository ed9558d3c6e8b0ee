import { router } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlayingBarHeightContext } from '@/src/context/playingBarHeight';
import { useIsSounding } from '@/src/hooks/useSound';
import { METRONOME_SOUND } from '@/src/services/audio/metronomePlayer';
import { isSheet, moduleOfRoute } from '../navigation/routes';
import { PlayingBar } from './PlayingBar';

type Whereabouts = 'in view' | 'covered' | 'closed';

function findMetronome(routes: { name: string }[] = []): Whereabouts {
  const screens = routes.filter(({ name }) => !isSheet(name));
  const moduleIds = screens.map((screen) => moduleOfRoute(screen)?.id);
  if (moduleIds.at(-1) === 'metronome') return 'in view';
  return moduleIds.includes('metronome') ? 'covered' : 'closed';
}

interface Props {
  /** The app's stack. */
  children: ReactNode;
}

/** Puts the playing bar under every other screen for as long as the Metronome plays. */
export function WithPlayingBar({ children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const metronome = useNavigationState(({ routes }) => findMetronome(routes[0].state?.routes));
  const hasBar = useIsSounding(METRONOME_SOUND) && metronome !== 'in view';
  const [barHeight, setBarHeight] = useState(0);

  function openMetronome(): void {
    if (metronome === 'covered') router.dismissTo('/metronome');
    else router.navigate('/metronome');
  }

  return (
    <PlayingBarHeightContext value={hasBar ? barHeight : 0}>
      <SafeAreaInsetsContext value={hasBar ? { ...insets, bottom: 0 } : insets}>
        <View style={styles.screens}>{children}</View>
      </SafeAreaInsetsContext>
      {hasBar && (
        <View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
          <PlayingBar onOpen={openMetronome} />
        </View>
      )}
    </PlayingBarHeightContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
