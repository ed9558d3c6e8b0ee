import { createPitchStream, type PitchFrame } from '@/src/dsp/pitch/pitchStream';
import { centsBetween } from '@/src/theory/pitch/frequency';
import { readTuner, type TunerReading, type TunerSetup } from '@/src/theory/pitch/tunerReading';
import { createEmitter } from '../emitter';
import type { AudioEngine, SampleListener } from './audioEngine';

export interface Heard {
  /** The center of the last pitch heard, which outlasts its note. */
  reading: TunerReading | null;
  /** Whether that note is still sounding. */
  live: boolean;
  /** How far this frame's own pitch is from the target, vibrato and all. Null if it has none. */
  rawCents: number | null;
  levelDb: number;
  /** How much has been listened to. */
  seconds: number;
}

/** What the microphone hears of the player. */
export interface PitchListener {
  hear: SampleListener;
  /** Ends the current note, as when the microphone goes off. */
  hush(): void;
  /** Changes the targets, and reads the last pitch against them. */
  aimAt(setup: TunerSetup): void;
  latest(): Heard;
  subscribe(listener: (heard: Heard) => void): () => void;
}

/** The app's own tone takes this long to clear a Bluetooth speaker and the room. */
const OWN_TONE_TAIL_SECONDS = 0.6;
/** A gap this short is a bow change or a missed frame, not the end of the note. */
const LONGEST_DROPOUT_SECONDS = 0.2;

const SILENCE = { live: false, rawCents: null, levelDb: -Infinity };

export function createPitchListener(
  audio: Pick<AudioEngine, 'isToneSounding'>,
  firstSetup: TunerSetup,
): PitchListener {
  const changes = createEmitter<Heard>();
  let setup = firstSetup;
  let stream = createPitchStream();
  let heard: Heard = { ...SILENCE, reading: null, seconds: 0 };
  let lastPitchSeconds = 0;
  let lastOwnToneSeconds = -Infinity;

  function report(change: Partial<Heard>): void {
    heard = { ...heard, ...change };
    changes.emit(heard);
  }

  function reportFrame({ reading: pitch, levelDb, elapsedSeconds }: PitchFrame): void {
    const seconds = heard.seconds + elapsedSeconds;
    if (!pitch) {
      const live = heard.live && seconds - lastPitchSeconds < LONGEST_DROPOUT_SECONDS;
      return report({ live, rawCents: null, levelDb, seconds });
    }
    lastPitchSeconds = seconds;
    const reading = readTuner(pitch.centerHz, setup, heard.live ? heard.reading : null);
    const rawCents = centsBetween(reading.target.hz, pitch.hz);
    report({ reading, live: true, rawCents, levelDb, seconds });
  }

  function hush(): void {
    stream = createPitchStream();
    report(SILENCE);
  }

  function hear(samples: Float32Array, sampleRate: number): void {
    const bufferSeconds = samples.length / sampleRate;
    if (audio.isToneSounding()) lastOwnToneSeconds = heard.seconds + bufferSeconds;
    if (heard.seconds - lastOwnToneSeconds < OWN_TONE_TAIL_SECONDS) {
      heard = { ...heard, seconds: heard.seconds + bufferSeconds };
      return hush();
    }
    stream(samples, sampleRate).forEach(reportFrame);
  }

  function aimAt(nextSetup: TunerSetup): void {
    setup = nextSetup;
    const { reading } = heard;
    if (reading) report({ reading: readTuner(reading.hz, setup, reading), rawCents: null });
  }

  return { hear, hush, aimAt, latest: () => heard, subscribe: changes.subscribe };
}
