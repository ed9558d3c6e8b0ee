import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { showConfirmation, showError } from '@/src/components/ui/Toasts';
import { useServices } from '@/src/context/services';
import { appSettings } from '@/src/data/settings';
import { recoverTakes } from '@/src/services/analyses/takes';
import { fontFiles } from '@/src/theme';

function showRecovered(name: string): void {
  showConfirmation(`“${name}” recovered in Spectrogram`);
}

/** Connects the services, and loads what must be there before the splash screen goes. */
export function useStartup(): boolean {
  const services = useServices();
  const { access, audio, store } = services;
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
      // What cannot be done now is tried again at the next start.
      recoverTakes(services, showRecovered).catch(() => {});
      setReady(true);
    });
  }, [access, audio, services, store]);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return ready;
}
