import type { ValuesOf } from '@/src/data/inputs';
import { metronomeInputs } from '@/src/data/modules/metronome';
import type { BeginPlaythrough, Playthrough } from '@/src/dsp/playthrough';
import { createEmitter } from '../emitter';
import type { Store } from '../storage/store';
import type { AudioEngine } from './audioEngine';

export const METRONOME_SOUND = 'metronome';

/** The Tuner would read any other sound from the speaker as a note. */
const UNPITCHED_SOUNDS = ['rim', 'hi-hat', 'clap', 'silent'];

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
  let isMicOn = false;

  function valuesToPlay(): ValuesOf<typeof metronomeInputs> {
    const values = store.get(metronomeInputs);
    return isMicOn && !UNPITCHED_SOUNDS.includes(values.sound)
      ? { ...values, sound: 'rim' }
      : values;
  }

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
    schedule({ begin, playthrough: begin(valuesToPlay()) });
  }

  function follow(): void {
    if (!current) return;
    const place = audio.clickPosition()?.place ?? 0;
    const playthrough = current.playthrough.afterEdit(valuesToPlay(), place);
    if (playthrough) schedule({ ...current, playthrough });
    else stop();
  }

  /** The engine also stops it for other clicks, a file, a recording or an interruption. */
  function forgetIfStopped(): void {
    if (!current || audio.soundingIds().includes(METRONOME_SOUND)) return;
    current = null;
    changes.emit();
  }

  function followMicrophone(): void {
    const wasOn = isMicOn;
    isMicOn = audio.micStatus() === 'on';
    if (isMicOn !== wasOn) follow();
  }

  store.watch(metronomeInputs, follow);
  audio.subscribe(forgetIfStopped);
  audio.subscribe(followMicrophone);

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
