import type { Bytes } from '@/src/dsp/files/bytes';

/** Where an import works. Nothing in it outlasts a restart. */
export const INCOMING_FOLDER = 'incoming';
/** Where a recording waits, named by its id, until its analysis is saved. */
export const TAKES_FOLDER = 'takes';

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
  /** The whole file at once, resampled without aliasing if need be. */
  decode(path: string, sampleRate: number): Promise<DecodedAudio>;

  /** Null if there is no such file. */
  open(path: string): Bytes | null;
  /** The names of the files and folders in a folder. '' is the audio folder itself. */
  list(folder: string): string[];
  /** Creates the file if need be. */
  append(path: string, bytes: Uint8Array): void;
  /** This and `remove` take a file or a folder. */
  move(fromPath: string, toPath: string): void;
  remove(path: string): void;
  freeBytes(): number;
  deleteAll(): Promise<void>;
}
