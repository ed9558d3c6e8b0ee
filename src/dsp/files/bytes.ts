/** A file that is read a range at a time. */
export interface Bytes {
  size: number;
  /** A fresh array, which is shorter than `length` at the end of the file. */
  read(offset: number, length: number): Uint8Array<ArrayBuffer>;
}

export function bytesOf(content: Uint8Array): Bytes {
  return {
    size: content.length,
    read: (offset, length) => new Uint8Array(content.subarray(offset, offset + length)),
  };
}
