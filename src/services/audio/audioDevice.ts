import type { AudioContext } from 'react-native-audio-api';
import type { SampleListener } from './audioEngine';

export type SessionMode = 'playback' | 'playAndRecord';

/** What the engine needs of the system's audio. It makes one call at a time. */
export interface AudioDevice {
  /** Takes the audio session, or changes its mode. */
  activate(mode: SessionMode): Promise<void>;
  deactivate(): Promise<void>;
  /** At the sample rate of the present route. */
  createContext(): AudioContext;
  /** A call, another app or pulled headphones. */
  onInterrupted(listener: () => void): void;
}

export interface Microphone {
  /** Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** `onLost` is for a microphone that fails after it has started. */
  start(onSamples: SampleListener, onLost: () => void): Promise<OpenMicrophone>;
}

export interface OpenMicrophone {
  stop(): Promise<void>;
}
