import type { Bytes } from '@/src/dsp/files/bytes';

/** A file that is held in memory. */
export function bytesOf(content: Uint8Array): Bytes {
  return {
    size: content.length,
    read: (offset, length) => new Uint8Array(content.subarray(offset, offset + length)),
  };
}
