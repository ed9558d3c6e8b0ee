import { showError } from '@/src/services/toasts';
import { isAudible } from '@/src/theory/pitch/frequency';
import type { Tone } from '@/src/theory/pitch/tones';
import { useSound, type Sound } from './useSound';

/**
 * Plays with a tone whose partials can beat. Half an interval would mislead, so where a note is
 * beyond hearing it says so instead.
 */
export function useIntervalSound(
  soundId: string,
  tonesHz: number[],
  arrange: (tonesHz: number[]) => Tone[],
  whySilent = 'From this root, the other note is beyond hearing.',
): Sound {
  return useSound(soundId, (audio) => {
    if (tonesHz.every(isAudible)) audio.playTones(arrange(tonesHz), soundId, 'rich');
    else showError(whySilent);
  });
}
