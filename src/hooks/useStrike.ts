import { useServices } from '@/src/context/services';
import { melody } from '@/src/theory/pitch/tones';
import { useHapticTick } from './useHapticTick';

/** Sounds a tapped note briefly, as a sine. One outside the range of hearing is silent. */
export function useStrike(): (hz: number) => void {
  const { audio } = useServices();
  const tick = useHapticTick();
  return (hz) => {
    tick();
    audio.playTones(melody([hz]), 'struck-note', 'sine');
  };
}
