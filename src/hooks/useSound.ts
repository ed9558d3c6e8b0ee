import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useServices } from '@/src/context/services';
import type { Slot } from '@/src/data/slot';
import type { AudioEngine, Timbre } from '@/src/services/audio/audioEngine';
import type { Tone } from '@/src/theory/pitch/tones';

/** What a play button needs. */
export interface Sound {
  playing: boolean;
  toggle(): void;
}

export function useIsSounding(soundId: string): boolean {
  const { audio } = useServices();
  return useSyncExternalStore(audio.subscribe, () => audio.soundingIds().includes(soundId));
}

/** `play` must start its sound under `soundId`. */
export function useSound(soundId: string, play: (audio: AudioEngine) => void): Sound {
  const { audio } = useServices();
  return {
    playing: useIsSounding(soundId),
    toggle: () => (audio.soundingIds().includes(soundId) ? audio.stop(soundId) : play(audio)),
  };
}

/** A chord or a melody. */
export function useTones(soundId: string, tones: Tone[], timbre: Timbre): Sound {
  return useSound(soundId, (audio) => audio.playTones(tones, soundId, timbre));
}

/** A sound that follows edits: while it sounds, `play` runs again on each change to `inputs`. */
export function useLiveSound<V>(
  soundId: string,
  inputs: Slot<V>,
  play: (audio: AudioEngine, values: V) => void,
): Sound {
  const { audio, store } = useServices();
  const follow = useEffectEvent((values: V) => {
    if (audio.soundingIds().includes(soundId)) play(audio, values);
  });

  useEffect(() => store.watch(inputs, (values) => follow(values)), [store, inputs]);

  return useSound(soundId, () => play(audio, store.get(inputs)));
}
