import { useServices } from '@/src/context/services';

/** Stops whatever is sounding or listening. */
export function useSilence(): () => void {
  const { audio } = useServices();
  return () => {
    audio.stop();
    audio.stopMic();
  };
}
