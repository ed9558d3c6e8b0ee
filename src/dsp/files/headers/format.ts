import type { Chunk } from './chunks';

export interface SampleEncoding {
  isFloat: boolean;
  littleEndian: boolean;
}

/** How uncompressed samples lie in a file. */
export interface PcmLayout extends SampleEncoding {
  data: Chunk;
  bytesPerSample: number;
}

export interface AudioFormat {
  extension: 'wav' | 'aiff' | 'caf' | 'flac' | 'mp3' | 'aac' | 'm4a' | 'ogg';
  sampleRate: number;
  channelCount: number;
  /** Missing where the samples need a decoder. */
  pcm?: PcmLayout;
  /** The length, for the formats whose decoder cannot tell it. */
  seconds?: number;
}
