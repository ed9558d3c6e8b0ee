import {
  clicksBetween,
  placesPerSecondAt,
  type Click,
  type ClickSequence,
} from '@/src/dsp/clickSequence';
import type {
  AudioEngine,
  ClickPosition,
  MicStatus,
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
  droneHz(): number | null;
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
  droneHz?: number;
  reclaim?: () => Promise<void>;
  endTimer?: ReturnType<typeof setTimeout>;
}

type Channel = 'clicks' | 'tones' | 'drone' | 'loan';

/** Its clock is `Date.now()` and its sounds end by timer, so fake timers drive it. */
export function createFakeAudio(): FakeAudio {
  const changes = createEmitter();
  const interruptions = createEmitter();
  const failures = createEmitter<string>();
  const sounding = new Map<Channel, Sounding>();
  let volume = 1;
  let micStatus: MicStatus = 'off';
  let micAnswer: MicStatus = 'on';
  let micListener: SampleListener | null = null;

  function end(...channels: Channel[]): void {
    for (const channel of channels) {
      const sound = sounding.get(channel);
      if (!sound) continue;
      sounding.delete(channel);
      clearTimeout(sound.endTimer);
      void sound.reclaim?.();
      changes.emit();
    }
  }

  function start(channel: Channel, sound: Sounding, seconds = Infinity): void {
    end('loan');
    clearTimeout(sounding.get(channel)?.endTimer);
    if (seconds < Infinity) sound.endTimer = setTimeout(() => end(channel), seconds * 1000);
    sounding.set(channel, sound);
    changes.emit();
  }

  function stopEverything(): void {
    end(...sounding.keys());
    stopMic();
  }

  function clickPosition(): ClickPosition | null {
    const clicks = sounding.get('clicks')?.clicks;
    if (!clicks) return null;
    const { sequence, originMs } = clicks;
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
      const from = sounding.get('clicks')?.soundId === soundId ? clickPosition() : null;
      const seconds = from ? sequence.secondsAt(from.place) : 0;
      const clicks = { sequence, originMs: Date.now() - seconds * 1000 };
      start('clicks', { soundId, clicks }, sequence.durationSeconds - seconds);
    },
    playTone(hz, soundId, timbre) {
      const tones = isAudible(hz) ? [{ hz, startSeconds: 0, durationSeconds: Infinity }] : [];
      end('drone');
      start('tones', { soundId, tones, timbre });
    },
    playTones(allTones, soundId, timbre) {
      const tones = allTones.filter(({ hz }) => isAudible(hz));
      if (tones.length > 0) start('tones', { soundId, tones, timbre }, tonesSeconds(tones));
      else end('tones');
    },
    playDrone(droneHz, soundId) {
      if (!sounding.has('drone')) end('tones');
      start('drone', { soundId, droneHz });
    },
    async lendSession(soundId, _mode, reclaim) {
      const loan = { soundId, reclaim };
      stopEverything();
      start('loan', loan);
      await Promise.resolve();
      return sounding.get('loan') === loan;
    },
    stop(soundId) {
      for (const [channel, sound] of sounding) if (sound.soundId === soundId) end(channel);
    },
    setVolume(nextVolume) {
      volume = nextVolume;
    },
    startMic(onSamples) {
      end('loan');
      micListener = onSamples;
      if (micStatus !== 'on') setMicStatus(micAnswer);
    },
    stopMic,
    soundingIds: () => [...sounding.values()].map(({ soundId }) => soundId),
    isToneSounding: () => sounding.has('tones'),
    micStatus: () => micStatus,
    clickPosition,
    subscribe: changes.subscribe,
    onInterrupted: interruptions.subscribe,
    onFailed: failures.subscribe,

    clicksIn(seconds) {
      const sequence = sounding.get('clicks')?.clicks?.sequence;
      return sequence ? clicksBetween(sequence, SAMPLE_RATE, 0, seconds * SAMPLE_RATE) : [];
    },
    tones: () => sounding.get('tones')?.tones ?? [],
    tonesHz: () => sounding.get('tones')?.tones?.map(({ hz }) => hz) ?? [],
    timbre: () => sounding.get('tones')?.timbre ?? null,
    droneHz: () => sounding.get('drone')?.droneHz ?? null,
    volume: () => volume,
    interrupt() {
      stopEverything();
      interruptions.emit();
    },
    fail(message) {
      stopEverything();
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
