import { metronomeInputs } from '@/src/data/modules/metronome';
import type { BeginPlaythrough, Playthrough } from '@/src/dsp/playthrough';
import { createEmitter } from '../emitter';
import type { Store } from '../storage/store';
import type { AudioEngine } from './audioEngine';

export const METRONOME_SOUND = 'metronome';

/** Plays either of the Metronome's views and follows its saved inputs, whatever screen is open. */
export interface MetronomePlayer {
  play(begin: BeginPlaythrough): void;
  /** Takes what is playing back to the top. In silence it does nothing. */
  restart(): void;
  stop(): void;
  playing(): Playthrough | null;
  /** For changes of `playing`. Returns its unsubscribe. */
  subscribe(listener: () => void): () => void;
}

interface Playing {
  begin: BeginPlaythrough;
  playthrough: Playthrough;
}

export function createMetronomePlayer(audio: AudioEngine, store: Store): MetronomePlayer {
  const changes = createEmitter();
  let current: Playing | null = null;

  function schedule(next: Playing): void {
    audio.schedule(next.playthrough.sequence, METRONOME_SOUND);
    current = next;
    changes.emit();
  }

  function stop(): void {
    audio.stop(METRONOME_SOUND);
  }

  function play(begin: BeginPlaythrough): void {
    stop();
    schedule({ begin, playthrough: begin(store.get(metronomeInputs)) });
  }

  store.watch(metronomeInputs, (values) => {
    if (!current) return;
    const playthrough = current.playthrough.afterEdit(values, audio.clickPosition()?.place ?? 0);
    if (playthrough) schedule({ ...current, playthrough });
    else stop();
  });

  // The engine also stops it for other clicks, a file, a recording or an interruption.
  audio.subscribe(() => {
    if (!current || audio.soundingIds().includes(METRONOME_SOUND)) return;
    current = null;
    changes.emit();
  });

  return {
    play,
    restart() {
      if (current) play(current.begin);
    },
    stop,
    playing: () => current?.playthrough ?? null,
    subscribe: changes.subscribe,
  };
}
