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

export function textAt(file: Bytes, offset: number, length: number): string {
  return String.fromCharCode(...file.read(offset, length));
}

/** Past the end of the file every field reads as zero, so a cut-off header is merely a wrong one. */
export function fieldsAt(file: Bytes, offset: number, length: number): DataView {
  const padded = new Uint8Array(length);
  padded.set(file.read(offset, length));
  return new DataView(padded.buffer);
}
