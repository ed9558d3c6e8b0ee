// react-native-audio-api 0.13.6: AudioSessionManager.mm, SystemNotificationManager.mm, AudioRecorder.ts
import type { SessionOptions } from 'react-native-audio-api';
import { createFakeContext } from '@/src/services/audio/__tests__/fakeContext';
import { ios } from './system';

type Result = { status: 'success' } | { status: 'error'; message: string };

/** What any readable compressed file holds: two seconds, with a steady level in each channel. */
export const COMPRESSED = { seconds: 2, levels: [0.25, 0.5] };

/** The library's own notes. It never asks iOS whether the session is active. */
let library = { wanted: {} as SessionOptions, believesActive: false, isObserving: false };

export function resetAudioApi(): void {
  library = { wanted: {}, believesActive: false, isObserving: false };
  ios.notifications.subscribe((note) => {
    if (note.name === 'interruption' && note.type === 'began') library.believesActive = false;
  });
}

function configureSession(): void {
  const { iosCategory = 'playback', iosMode = 'default', iosOptions = [] } = library.wanted;
  Object.assign(ios.session, { category: iosCategory, mode: iosMode, options: iosOptions });
}

const AudioManager = {
  setAudioSessionOptions(options: SessionOptions): void {
    const hasChanged = JSON.stringify(options) !== JSON.stringify(library.wanted);
    library.wanted = options;
    if (hasChanged && library.believesActive) configureSession();
  },
  async setAudioSessionActivity(isActive: boolean): Promise<void> {
    if (isActive === library.believesActive) return;
    if (isActive) configureSession();
    library.believesActive = isActive;
    ios.session.isActive = isActive;
  },
  getDevicePreferredSampleRate: (): number => ios.routeSampleRate,
  observeAudioInterruptions(isObserving: boolean): void {
    library.isObserving = isObserving;
  },
  addSystemEventListener(name: string, listener: (event: object) => void): void {
    ios.notifications.subscribe((note) => {
      if (note.name === name && (name !== 'interruption' || library.isObserving)) listener(note);
    });
  },
};

class AudioRecorder {
  private deliver?: (samples: Float32Array, count: number) => void;
  private report?: () => void;
  private unsubscribe?: () => void;

  onAudioReady({ sampleRate }: { sampleRate: number }, listener: (event: object) => void): Result {
    this.deliver = (samples, numFrames) =>
      listener({ buffer: { sampleRate, getChannelData: () => samples }, numFrames });
    return { status: 'success' };
  }

  onError(listener: () => void): void {
    this.report = listener;
  }

  /** A failure is a result, and never a rejection. */
  async start(): Promise<Result> {
    if (!ios.isMicAllowed || ios.isMicTaken || ios.session.category !== 'playAndRecord') {
      return { status: 'error', message: 'Failed to start the recorder' };
    }
    ios.micUsers.add(this);
    this.unsubscribe = ios.notifications.subscribe((note) => {
      if (note.name === 'samples') this.deliver?.(note.samples, note.count);
      if (note.name === 'microphoneLost') this.report?.();
      const isCallOver = note.name === 'interruption' && note.type === 'ended';
      if (isCallOver && !library.isObserving) ios.micUsers.add(this);
    });
    return { status: 'success' };
  }

  async stop(): Promise<Result> {
    if (!this.unsubscribe) return { status: 'error', message: 'Not recording' };
    this.unsubscribe();
    ios.micUsers.delete(this);
    return { status: 'success' };
  }

  clearOnAudioReady(): void {
    this.deliver = undefined;
  }

  clearOnError(): void {
    this.report = undefined;
  }
}

/** The library picks its decoder by the extension. */
function checkDecodable(uri: string): void {
  if (!ios.disk.has(uri) || !/\.\w+$/.test(uri)) throw new Error('Failed to open file');
}

export const audioApi = {
  AudioManager,
  AudioRecorder,
  AudioContext: jest.fn(() => createFakeContext(ios.routeSampleRate)),
  async getAudioDuration(uri: string): Promise<number> {
    checkDecodable(uri);
    return COMPRESSED.seconds;
  },
  async decodeAudioData(uri: string, sampleRate: number): Promise<object> {
    checkDecodable(uri);
    const { seconds, levels } = COMPRESSED;
    return {
      sampleRate,
      numberOfChannels: levels.length,
      getChannelData: (channel: number) =>
        new Float32Array(seconds * sampleRate).fill(levels[channel]),
    };
  },
};
