export interface TakeStatus {
  /** False once the system has ended or paused the take. */
  isRecording: boolean;
  elapsedMs: number;
  levelDb: number;
}

/** A recording in progress. */
export interface Take {
  status(): TakeStatus;
  /** Ends it for good, and leaves its file, a mono 16-bit WAV, at `path`. */
  finish(path: string): Promise<void>;
}

export interface PlayRequest {
  path: string;
  fromMs: number;
  volume: number;
  onEnded(): void;
  onFailed(): void;
}

export interface PlayingFile {
  positionMs(): number;
  /** Ends it for good, even if it has not yet begun to sound. */
  stop(): void;
}

/** Records to and plays from the audio folder. Borrow the engine's audio session for it first. */
export interface TapeDeck {
  requestPermission(): Promise<boolean>;
  record(maxMs: number): Promise<Take>;
  /** Moves each take that was never finished, because the app was killed, to a path of its own. */
  salvage(newPath: () => string): void;
  play(request: PlayRequest): Promise<PlayingFile>;
}
