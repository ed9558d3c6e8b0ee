import type { Bytes } from '@/src/dsp/files/bytes';

/** Where audio waits until its analysis is saved. */
export const INCOMING_FOLDER = 'incoming';

export interface DecodedAudio {
  sampleRate: number;
  channels: Float32Array[];
}

/** The app's audio folder. Each path is relative to it, and folders are made as they are needed. */
export interface AudioFiles {
  /** Puts a copy of the file that the user picks at `path`. Gives its name, or null on Cancel. */
  pick(path: string): Promise<string | null>;
  /** Without decoding. This and `decode` choose their decoder by the path's extension. */
  durationSeconds(path: string): Promise<number>;
  /** The whole file at once, resampled if need be. */
  decode(path: string, sampleRate: number): Promise<DecodedAudio>;

  /** Null if there is no such file. */
  open(path: string): Bytes | null;
  /** Creates the file if need be. */
  append(path: string, bytes: Uint8Array): void;
  /** This and `remove` take a file or a folder. */
  move(fromPath: string, toPath: string): void;
  remove(path: string): void;
  freeBytes(): number;

  /** Deletes whatever an import or a recording left behind when the app was killed. */
  deleteUnfinished(): Promise<void>;
  deleteAll(): Promise<void>;
}
