import { useServices } from '@/src/context/services';

/** Stops the microphone, and every sound but `sparedId`. */
export function useSilence(sparedId?: string): () => void {
  const { audio } = useServices();
  return () => {
    for (const soundId of audio.soundingIds()) {
      if (soundId !== sparedId) audio.stop(soundId);
    }
    audio.stopMic();
  };
}
