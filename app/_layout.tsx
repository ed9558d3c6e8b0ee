import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { WithPlayingBar } from '@/src/components/metronome/WithPlayingBar';
import { AppStack } from '@/src/components/navigation/AppStack';
import { Failure, ScreenFailure } from '@/src/components/navigation/Failure';
import { Toasts } from '@/src/components/ui/Toasts';
import { DoubleTapsContext, watchDoubleTaps } from '@/src/context/doubleTaps';
import { TypefacesProvider } from '@/src/context/typefaces';
import { useStartup } from '@/src/hooks/useStartup';

preventAutoHideAsync();

export const unstable_settings = {
  // Home lies under whatever a link opens.
  anchor: 'index',
  screenErrorBoundary: ScreenFailure,
};

export const ErrorBoundary = Failure;

export default function RootLayout(): ReactNode {
  const ready = useStartup();
  const [isSecondTap] = useState(watchDoubleTaps);
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <DoubleTapsContext value={isSecondTap}>
        <TypefacesProvider>
          {ready && (
            <WithPlayingBar>
              <AppStack />
            </WithPlayingBar>
          )}
        </TypefacesProvider>
        <Toasts />
      </DoubleTapsContext>
    </GestureHandlerRootView>
  );
}
