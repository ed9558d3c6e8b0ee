import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { showError } from '@/src/components/ui/Toasts';
import { useServices } from '@/src/context/services';
import { appSettings } from '@/src/data/settings';
import { fontFiles } from '@/src/theme';

/** Connects the services, and loads what must be there before the splash screen goes. */
export function useStartup(): boolean {
  const { access, audio, audioFiles, store } = useServices();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const unsubscribes = [
      store.onFailed(showError),
      audio.onFailed(showError),
      store.watch(appSettings, ({ volume }) => audio.setVolume(volume)),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [audio, store]);

  // Timers stand still while the app is suspended, and its clock can be changed meanwhile.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', access.refresh);
    return () => subscription.remove();
  }, [access]);

  useEffect(() => {
    const fonts = loadAsync({ ...fontFiles, ...Ionicons.font });
    Promise.allSettled([access.load(), store.load(), fonts]).then(() => {
      audio.setVolume(store.get(appSettings).volume);
      setReady(true);
    });
  }, [access, audio, store]);

  useEffect(() => {
    // What cannot be deleted now is tried again at the next start.
    audioFiles.deleteUnfinished().catch(() => {});
  }, [audioFiles]);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return ready;
}
