import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { showError } from '@/src/components/ui/Toasts';
import { useServices } from '@/src/context/services';
import { appSettings } from '@/src/data/settings';
import { fontFiles } from '@/src/theme';

/** Connects the services, and loads what must be there before the splash screen goes. */
export function useStartup(): boolean {
  const { audio, store } = useServices();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const unsubscribes = [
      store.onFailed(showError),
      audio.onFailed(showError),
      store.watch(appSettings, ({ volume }) => audio.setVolume(volume)),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [audio, store]);

  useEffect(() => {
    Promise.allSettled([store.load(), loadAsync({ ...fontFiles, ...Ionicons.font })]).then(() => {
      audio.setVolume(store.get(appSettings).volume);
      setReady(true);
    });
  }, [audio, store]);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return ready;
}
