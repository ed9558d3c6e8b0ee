import { createPitchStream } from '@/src/dsp/pitch/pitchStream';
import { createEmitter } from '../emitter';
import type { AudioEngine, SampleListener } from './audioEngine';

export interface Heard {
  /** The last pitch heard, which outlasts its note. */
  hz: number | null;
  /** Whether that note is still sounding. */
  live: boolean;
  levelDb: number;
  /** How much has been listened to. */
  seconds: number;
}

/** What the microphone hears of the player. */
export interface PitchListener {
  hear: SampleListener;
  /** Ends the current note, as when the microphone goes off. */
  hush(): void;
  latest(): Heard;
  subscribe(listener: (heard: Heard) => void): () => void;
}

/** The app's own tone takes this long to clear a Bluetooth speaker and the room. */
const OWN_TONE_TAIL_SECONDS = 0.6;
/** A gap this short is a bow change or a missed frame, not the end of the note. */
const LONGEST_DROPOUT_SECONDS = 0.2;

export function createPitchListener(audio: Pick<AudioEngine, 'isToneSounding'>): PitchListener {
  const changes = createEmitter<Heard>();
  let stream = createPitchStream();
  let heard: Heard = { hz: null, live: false, levelDb: -Infinity, seconds: 0 };
  let seconds = 0;
  let lastPitchSeconds = 0;
  let lastOwnToneSeconds = -Infinity;

  function report(change: Partial<Heard>): void {
    heard = { ...heard, ...change, seconds };
    changes.emit(heard);
  }

  function hush(): void {
    stream = createPitchStream();
    report({ live: false, levelDb: -Infinity });
  }

  function hear(samples: Float32Array, sampleRate: number): void {
    const startSeconds = seconds;
    seconds += samples.length / sampleRate;
    if (audio.isToneSounding()) lastOwnToneSeconds = seconds;
    if (startSeconds - lastOwnToneSeconds < OWN_TONE_TAIL_SECONDS) return hush();

    for (const { reading, levelDb } of stream(samples, sampleRate)) {
      if (reading) lastPitchSeconds = seconds;
      const lingers = heard.live && seconds - lastPitchSeconds < LONGEST_DROPOUT_SECONDS;
      report(reading ? { hz: reading.hz, live: true, levelDb } : { live: lingers, levelDb });
    }
  }

  return { hear, hush, latest: () => heard, subscribe: changes.subscribe };
}
