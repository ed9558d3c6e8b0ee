import type { ClickSequence } from '@/src/dsp/clickSequence';
import type { Tone } from '@/src/theory/pitch/tones';
import type { SessionMode } from './audioDevice';

/** A rich tone has harmonics: intervals beat, and a phone's speaker can play a low one. */
export type Timbre = 'sine' | 'rich';

export type MicStatus = 'off' | 'starting' | 'on' | 'denied';

export type SampleListener = (samples: Float32Array, sampleRate: number) => void;

/** Where a click sequence is on the audio clock, and how fast it is moving. */
export interface ClickPosition {
  place: number;
  placesPerSecond: number;
}

/**
 * All live sound, each under a `soundId` of the caller's choosing. Clicks stop other clicks and
 * tones stop other tones, but tones sound over clicks. The state changes at once, though the device
 * takes a moment to follow.
 */
export interface AudioEngine {
  /** Plays the clicks. If `soundId` is already sounding, they carry on from the same place. */
  schedule(clicks: ClickSequence, soundId: string): void;
  /** Holds a tone until it is stopped. If `soundId` is already sounding, it moves to `hz`. */
  playTone(hz: number, soundId: string, timbre: Timbre): void;
  /** Plays a chord or a melody, which ends by itself. Tones beyond hearing are left out. */
  playTones(tones: Tone[], soundId: string, timbre: Timbre): void;
  /** As `playTone` with a rich tone, but chords and melodies sound over it. */
  playDrone(hz: number, soundId: string): void;
  /**
   * Stops all sound and the microphone, and sets the audio session to `mode` for another library,
   * which then counts as sounding. `reclaim` is called when that must end: on `stop`, `startMic`, an
   * interruption or the next sound. Resolves to false if that came first.
   */
  lendSession(soundId: string, mode: SessionMode, reclaim: () => Promise<void>): Promise<boolean>;
  /** Does nothing unless `soundId` is sounding. */
  stop(soundId: string): void;
  setVolume(volume: number): void;

  /** Asks for permission if need be. */
  startMic(onSamples: SampleListener): void;
  stopMic(): void;

  soundingIds(): string[];
  isToneSounding(): boolean;
  micStatus(): MicStatus;
  /** Null unless clicks are sounding. It stands still for a moment, until the first one is due. */
  clickPosition(): ClickPosition | null;
  /** For changes of `soundingIds` and `micStatus`. Each of these three returns its unsubscribe. */
  subscribe(listener: () => void): () => void;
  /** A call, another app or pulled headphones. Sound and microphone have already stopped. */
  onInterrupted(listener: () => void): () => void;
  /** The device would not start the sound or the microphone. The message is for the user. */
  onFailed(listener: (message: string) => void): () => void;
}
