import {
  clicksBetween,
  placesPerSecondAt,
  type Click,
  type ClickSequence,
} from '@/src/dsp/clickSequence';
import type {
  AudioEngine,
  MicStatus,
  Playhead,
  SampleListener,
  Timbre,
} from '@/src/services/audio/audioEngine';
import { createEmitter } from '@/src/services/emitter';
import { isAudible } from '@/src/theory/pitch/frequency';
import { tonesSeconds, type Tone } from '@/src/theory/pitch/tones';

const SAMPLE_RATE = 48_000;

interface FakeAudio extends AudioEngine {
  /** The clicks in the first `seconds` of the sequence now playing, with frames at 48 kHz. */
  clicksIn(seconds: number): Click[];
  /** The tones now playing. A held tone lasts for Infinity. */
  tones(): Tone[];
  tonesHz(): number[];
  timbre(): Timbre | null;
  volume(): number;

  interrupt(): void;
  /** Stops sound and microphone, and reports the message. */
  fail(message: string): void;
  /** Refuses the microphone from now on, and answers a start that is being held. */
  denyMic(): void;
  /** Grants it, as at first, and answers a start that is being held. */
  allowMic(): void;
  /** Leaves the microphone 'starting' until `allowMic` or `denyMic`. */
  holdMic(): void;
  /** Sends samples to the microphone's listener, if it is on. */
  hear(samples: Float32Array, sampleRate: number): void;
}

interface Sounding {
  soundId: string;
  clicks?: { sequence: ClickSequence; originMs: number };
  tones?: Tone[];
  timbre?: Timbre;
  reclaim?: () => Promise<void>;
}

/** Its clock is `Date.now()` and its sounds end by timer, so fake timers drive it. */
export function createFakeAudio(): FakeAudio {
  const changes = createEmitter();
  const interruptions = createEmitter();
  const failures = createEmitter<string>();
  let current: Sounding | null = null;
  let endTimer: ReturnType<typeof setTimeout> | undefined;
  let volume = 1;
  let micStatus: MicStatus = 'off';
  let micAnswer: MicStatus = 'on';
  let micListener: SampleListener | null = null;

  function replaceWith(next: Sounding | null, seconds = Infinity): void {
    const previous = current;
    current = null;
    clearTimeout(endTimer);
    void previous?.reclaim?.();
    current = next;
    if (seconds < Infinity) endTimer = setTimeout(stop, seconds * 1000);
    if (previous || next) changes.emit();
  }

  function stop(): void {
    replaceWith(null);
  }

  function playhead(): Playhead | null {
    if (!current?.clicks) return null;
    const { sequence, originMs } = current.clicks;
    const place = sequence.placeAt((Date.now() - originMs) / 1000);
    return { place, placesPerSecond: placesPerSecondAt(sequence, place) };
  }

  function setMicStatus(status: MicStatus): void {
    micStatus = status;
    changes.emit();
  }

  function stopMic(): void {
    if (micStatus === 'on' || micStatus === 'starting') setMicStatus('off');
  }

  function answerMic(answer: MicStatus): void {
    micAnswer = answer;
    if (micStatus === 'starting') setMicStatus(answer);
  }

  return {
    schedule(sequence, soundId) {
      const from = current?.soundId === soundId ? playhead() : null;
      const seconds = from ? sequence.secondsAt(from.place) : 0;
      const clicks = { sequence, originMs: Date.now() - seconds * 1000 };
      replaceWith({ soundId, clicks }, sequence.durationSeconds - seconds);
    },
    playTone(hz, soundId, timbre) {
      const tones = isAudible(hz) ? [{ hz, startSeconds: 0, durationSeconds: Infinity }] : [];
      replaceWith({ soundId, tones, timbre });
    },
    playTones(allTones, soundId, timbre) {
      const tones = allTones.filter(({ hz }) => isAudible(hz));
      if (tones.length > 0) replaceWith({ soundId, tones, timbre }, tonesSeconds(tones));
      else stop();
    },
    async lendSession(soundId, _mode, reclaim) {
      const loan = { soundId, reclaim };
      stopMic();
      replaceWith(loan);
      await Promise.resolve();
      return current === loan;
    },
    stop,
    setVolume(nextVolume) {
      volume = nextVolume;
    },
    startMic(onSamples) {
      if (current?.reclaim) stop();
      micListener = onSamples;
      if (micStatus !== 'on') setMicStatus(micAnswer);
    },
    stopMic,
    soundingId: () => current?.soundId ?? null,
    micStatus: () => micStatus,
    playhead,
    subscribe: changes.subscribe,
    onInterrupted: interruptions.subscribe,
    onFailed: failures.subscribe,

    clicksIn: (seconds) =>
      current?.clicks
        ? clicksBetween(current.clicks.sequence, SAMPLE_RATE, 0, seconds * SAMPLE_RATE)
        : [],
    tones: () => current?.tones ?? [],
    tonesHz: () => current?.tones?.map(({ hz }) => hz) ?? [],
    timbre: () => current?.timbre ?? null,
    volume: () => volume,
    interrupt() {
      stop();
      stopMic();
      interruptions.emit();
    },
    fail(message) {
      stop();
      stopMic();
      failures.emit(message);
    },
    denyMic: () => answerMic('denied'),
    allowMic: () => answerMic('on'),
    holdMic: () => answerMic('starting'),
    hear(samples, sampleRate) {
      if (micStatus === 'on') micListener?.(samples, sampleRate);
    },
  };
}
