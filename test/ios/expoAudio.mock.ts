// expo-audio 57.0.5: AudioModule.swift, AudioRecorder.swift, AudioPlayer.swift
import { wavFile } from '@/src/dsp/files/writeWav';
import { createEmitter } from '@/src/services/emitter';
import { FOLDERS, ios } from './system';

const LOADING_MS = 50;
const DEACTIVATION_MS = 100;

/** The library resumes whatever a call has paused. Returns the unsubscribe. */
function onCallEnded(resume: () => void): () => void {
  return ios.notifications.subscribe((note) => {
    if (note.name === 'interruption' && note.type === 'ended') resume();
  });
}

interface RecorderOptions {
  directory?: 'document' | 'cache';
  extension: string;
  sampleRate: number;
  isMeteringEnabled?: boolean;
}

class AudioRecorder {
  uri: string;
  private options: RecorderOptions;
  private startMs: number | null = null;
  private limit?: ReturnType<typeof setTimeout>;
  private unsubscribe = onCallEnded(() => this.startMs !== null && ios.micUsers.add(this));

  constructor(options: RecorderOptions) {
    const folder = `${FOLDERS[options.directory ?? 'cache']}/ExpoAudio`;
    ios.disk.set(folder, 'folder');
    this.uri = `${folder}/recording-${Date.now()}${options.extension}`;
    this.options = options;
  }

  get isRecording(): boolean {
    return ios.micUsers.has(this);
  }

  async prepareToRecordAsync(): Promise<void> {
    Object.assign(ios.session, { category: 'playAndRecord', mode: 'default', isActive: true });
  }

  record({ forDuration }: { forDuration: number }): void {
    if (!ios.isMicAllowed) throw new Error('Recording permission has not been granted');
    this.startMs = Date.now();
    this.write();
    if (ios.isMicTaken || ios.session.category !== 'playAndRecord') return;
    ios.micUsers.add(this);
    this.limit = setTimeout(() => this.stop(), 1000 * forDuration);
  }

  /** It says that it records even when iOS has refused. */
  getStatus(): { isRecording: boolean; durationMillis: number; metering?: number } {
    return {
      isRecording: this.startMs !== null,
      durationMillis: this.startMs === null ? 0 : Date.now() - this.startMs,
      metering: this.options.isMeteringEnabled ? -20 : undefined,
    };
  }

  async stop(): Promise<void> {
    if (this.startMs === null) return;
    this.write();
    this.startMs = null;
    clearTimeout(this.limit);
    ios.micUsers.delete(this);
  }

  release(): void {
    this.unsubscribe();
    void this.stop();
  }

  private write(): void {
    const { sampleRate } = this.options;
    const silence = new Float32Array((sampleRate * this.getStatus().durationMillis) / 1000);
    ios.disk.set(this.uri, wavFile(silence, sampleRate));
  }
}

class AudioPlayer {
  volume = 1;
  currentTime = 0;
  private isPaused = true;
  private keepsSession: boolean;
  private statuses = createEmitter<object>();
  private unsubscribe = onCallEnded(() => !this.isPaused && this.play());

  constructor(uri: string, { keepAudioSessionActive = false } = {}) {
    this.keepsSession = keepAudioSessionActive;
    const status = ios.disk.has(uri) ? { isLoaded: true } : { error: 'No such file' };
    setTimeout(() => this.statuses.emit(status), LOADING_MS);
  }

  addListener(_name: string, listener: (status: object) => void): { remove(): void } {
    return { remove: this.statuses.subscribe(listener) };
  }

  /** Unless it is given no tolerance, iOS lands wherever is quickest. */
  async seekTo(seconds: number, beforeMs?: number, afterMs?: number): Promise<void> {
    this.currentTime = beforeMs === 0 && afterMs === 0 ? seconds : Math.floor(seconds);
    this.statuses.emit({ isLoaded: true });
  }

  play(): void {
    this.isPaused = false;
    ios.session.isActive = true;
    ios.players.add(this);
  }

  pause(): void {
    this.isPaused = true;
    ios.players.delete(this);
    if (!this.keepsSession) setTimeout(() => (ios.session.isActive = false), DEACTIVATION_MS);
  }

  release(): void {
    this.unsubscribe();
  }
}

export const expoAudio = {
  AudioModule: { AudioRecorder },
  AudioQuality: { MAX: 0x7f },
  IOSOutputFormat: { LINEARPCM: 'lpcm' },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', sampleRate: 44_100 } },
  createAudioPlayer: (uri: string, options?: object) => new AudioPlayer(uri, options),
  requestRecordingPermissionsAsync: async () => ({ granted: ios.isMicAllowed }),
  async setAudioModeAsync({ allowsRecording = false }): Promise<void> {
    ios.session.category = allowsRecording ? 'playAndRecord' : 'playback';
    ios.session.options = allowsRecording ? ['defaultToSpeaker', 'allowBluetoothHFP'] : [];
  },
};
