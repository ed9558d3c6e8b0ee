/** A file that is read a range at a time. */
export interface Bytes {
  size: number;
  /** A fresh array, which is shorter than `length` at the end of the file. */
  read(offset: number, length: number): Uint8Array<ArrayBuffer>;
}

/** Enough for the fixed fields of any header. */
const FIELDS_BYTES = 32;

export function textAt(file: Bytes, offset: number, length: number): string {
  return String.fromCharCode(...file.read(offset, length));
}

/** Past the end of the file every field reads as zero, so a cut-off header is merely a wrong one. */
export function fieldsAt(file: Bytes, offset: number, length = FIELDS_BYTES): DataView {
  const padded = new Uint8Array(length);
  padded.set(file.read(offset, length));
  return new DataView(padded.buffer);
}

/** Exact up to 2⁵³, which no size in a real file reaches. */
export function uint64At(fields: DataView, offset: number, littleEndian = false): number {
  const [high, low] = littleEndian ? [offset + 4, offset] : [offset, offset + 4];
  return fields.getUint32(high, littleEndian) * 2 ** 32 + fields.getUint32(low, littleEndian);
}

/** Each call of the result gives the number in the next `count` bits, most significant first. */
export function bitReader(bytes: Uint8Array): (count: number) => number {
  let position = 0;
  return (count) => {
    let value = 0;
    for (const end = position + count; position < end; position += 1) {
      value = 2 * value + ((bytes[position >> 3] >> (7 - (position % 8))) & 1);
    }
    return value;
  };
}
