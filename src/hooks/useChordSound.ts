import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/src/context/services';
import { isAudible } from '@/src/theory/pitch/frequency';
import { playedHz, type Playback, type SpelledNote } from '@/src/theory/pitch/spelledNote';
import { chord } from '@/src/theory/pitch/tones';
import { useSound, type Sound } from './useSound';

/** Sines together. A change while they sound strikes them again, so two tunings can be compared. */
export function useChordSound(soundId: string, notes: SpelledNote[], playback: Playback): Sound {
  const { audio } = useServices();
  const tonesHz = notes.filter(({ hz }) => isAudible(hz)).map((note) => playedHz(note, playback));
  const play = (): void => audio.playTones(chord(tonesHz), soundId, 'sine');
  const sound = useSound(soundId, play);

  const follow = useEffectEvent(() => {
    if (!sound.playing) return;
    if (tonesHz.length > 0) play();
    else audio.stop(soundId);
  });
  const tuning = tonesHz.join();
  useEffect(() => follow(), [tuning]);

  return sound;
}
