import { fieldsAt, textAt, type Bytes } from './bytes';

/** Where a chunk's content lies in its file. */
export interface Chunk {
  start: number;
  end: number;
}

const HEADER_BYTES = 8;
/** No real file has more side by side, and a corrupt one could seem to have millions. */
const MAX_CHUNKS = 1000;

/** All three are chunks with a name and a size, but each writes the header its own way. */
const CONTAINERS = {
  wav: { nameAt: 0, sizeAt: 4, littleEndian: true, sizeCountsHeader: false, padded: true },
  aiff: { nameAt: 0, sizeAt: 4, littleEndian: false, sizeCountsHeader: false, padded: true },
  m4a: { nameAt: 4, sizeAt: 0, littleEndian: false, sizeCountsHeader: true, padded: false },
};

/** The first chunk of that name among those `within`. One that is cut off ends where they do. */
export function findChunk(
  file: Bytes,
  container: keyof typeof CONTAINERS,
  name: string,
  within: Chunk,
): Chunk | null {
  const { nameAt, sizeAt, littleEndian, sizeCountsHeader, padded } = CONTAINERS[container];
  let offset = within.start;
  for (let count = 0; count < MAX_CHUNKS && offset + HEADER_BYTES <= within.end; count += 1) {
    const header = fieldsAt(file, offset, 2 * HEADER_BYTES);
    const shortSize = header.getUint32(sizeAt, littleEndian);
    // MPEG-4 writes 1 to say that a 64-bit size follows. Its lower half is enough for audio.
    const size = sizeCountsHeader && shortSize === 1 ? header.getUint32(12) : shortSize;
    const start = offset + HEADER_BYTES;
    const end = (sizeCountsHeader ? offset : start) + size;
    if (textAt(file, offset + nameAt, 4) === name) return { start, end: Math.min(end, within.end) };
    offset = padded ? end + (size % 2) : end;
  }
  return null;
}
