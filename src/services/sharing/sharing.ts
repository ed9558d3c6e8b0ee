import type { View } from 'react-native';
import type { Parsed } from '@/src/theory/parse/parsed';

/** The view that the share sheet points at on an iPad. */
type Anchor = View | null;

export interface SharedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** A file that is too long to hold in memory. It is created by its first `append`. */
export interface OutgoingFile {
  /** Throws if the disk is full. */
  append(bytes: Uint8Array): void;
  /** Resolves once the share sheet has finished with the file. */
  share(anchor: Anchor): Promise<void>;
  remove(): void;
}

/** The ways that work leaves the app, and comes into it. */
export interface Sharing {
  copy(text: string): Promise<void>;
  shareText(text: string, anchor: Anchor): Promise<void>;
  shareFile(name: string, bytes: Uint8Array<ArrayBuffer>, anchor: Anchor): Promise<void>;
  createFile(name: string): OutgoingFile;
  /** Any file that the user picks, unless it is larger than that. Null on Cancel. */
  pickFile(maxMegabytes: number): Promise<Parsed<SharedFile> | null>;
}
