import { fieldsAt, textAt, uint64At, type Bytes } from '../bytes';

/** Where a chunk's content lies in its file. */
export interface Chunk {
  start: number;
  end: number;
}

interface ChunkHeader {
  nameAt: number;
  headerBytes: number;
  /** Infinity where the chunk says that it runs to the end. */
  contentBytes: number;
  /** A chunk of odd length is followed by a spare byte. */
  isPadded?: boolean;
}

const MIN_HEADER_BYTES = 8;
/** Written where the size is not known, or does not fit. */
const UNKNOWN_WAV_SIZE = 0xffff_ffff;
/** No real file has more side by side, and a corrupt one could seem to have millions. */
const MAX_CHUNKS = 1000;

/** All four are chunks with a name and a size, but each writes the header its own way. */
const HEADER_READERS = {
  wav(fields: DataView): ChunkHeader {
    const size = fields.getUint32(4, true);
    const contentBytes = size === UNKNOWN_WAV_SIZE ? Infinity : size;
    return { nameAt: 0, headerBytes: 8, contentBytes, isPadded: true };
  },
  aiff(fields: DataView): ChunkHeader {
    return { nameAt: 0, headerBytes: 8, contentBytes: fields.getUint32(4), isPadded: true };
  },
  caf(fields: DataView): ChunkHeader {
    return { nameAt: 0, headerBytes: 12, contentBytes: uint64At(fields, 4) };
  },
  /** The size counts the header. 1 means that a 64-bit size follows, and 0 "to the end". */
  m4a(fields: DataView): ChunkHeader {
    const size = fields.getUint32(0);
    if (size === 1) return { nameAt: 4, headerBytes: 16, contentBytes: uint64At(fields, 8) - 16 };
    return { nameAt: 4, headerBytes: 8, contentBytes: size === 0 ? Infinity : size - 8 };
  },
};

/** The chunks of that name that lie directly in `within`. None reaches past its end. */
export function* findChunks(
  file: Bytes,
  container: keyof typeof HEADER_READERS,
  name: string,
  within: Chunk,
): Generator<Chunk> {
  let offset = within.start;
  for (let count = 0; count < MAX_CHUNKS && offset + MIN_HEADER_BYTES <= within.end; count += 1) {
    const fields = fieldsAt(file, offset);
    const { nameAt, headerBytes, contentBytes, isPadded } = HEADER_READERS[container](fields);
    const start = offset + headerBytes;
    const end = Math.min(start + contentBytes, within.end);
    if (end < start) return;
    if (textAt(file, offset + nameAt, 4) === name) yield { start, end };
    offset = isPadded ? end + ((end - start) % 2) : end;
  }
}

/** The first of them. */
export function findChunk(...search: Parameters<typeof findChunks>): Chunk | null {
  const [first] = findChunks(...search);
  return first ?? null;
}
