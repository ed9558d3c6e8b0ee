import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/src/context/services';
import type { Analysis } from '@/src/data/analyses';
import { appSettings } from '@/src/data/settings';
import { showConfirmation, showError } from '@/src/services/toasts';
import { fontFiles } from '@/src/theme';

function showRecovered(analyses: Analysis[]): void {
  if (analyses.length === 0) return;
  const what = analyses.length === 1 ? `“${analyses[0].name}”` : `${analyses.length} sounds`;
  showConfirmation(`${what} recovered in Spectrogram`);
}

/** Connects the services, and loads what must be there before the splash screen goes. */
export function useStartup(): boolean {
  const { access, audio, intake, store } = useServices();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const unsubscribes = [
      store.onFailed(showError),
      audio.onFailed(showError),
      intake.onFailed(showError),
      store.watch(appSettings, ({ volume }) => audio.setVolume(volume)),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [audio, intake, store]);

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
      intake.recover().then(showRecovered, () => {});
      setReady(true);
    });
  }, [access, audio, intake, store]);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return ready;
}
