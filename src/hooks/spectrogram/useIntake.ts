import { useNavigation } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '@/src/context/services';
import type { IntakeState } from '@/src/services/analyses/intake';

interface ScreenIntake {
  state: IntakeState;
  micDenied: boolean;
  /** Asks for the microphone first. */
  record(): void;
  importFile(): void;
}

/** The intake, as its screen uses it. Leaving the screen cancels a file's import. */
export function useIntake(): ScreenIntake {
  const { intake, tapeDeck } = useServices();
  const navigation = useNavigation();
  const state = useSyncExternalStore(intake.subscribe, intake.state);
  const [micDenied, setMicDenied] = useState(false);

  useEffect(() => () => intake.cancel(), [intake]);

  async function record(): Promise<void> {
    const isAllowed = await tapeDeck.requestPermission().catch(() => false);
    setMicDenied(!isAllowed);
    if (isAllowed && navigation.isFocused()) intake.record();
  }

  function importFile(): void {
    setMicDenied(false);
    intake.importFile();
  }

  return { state, micDenied, record, importFile };
}
