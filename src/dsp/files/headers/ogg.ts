import { fieldsAt, textAt, uint64At, type Bytes } from '../bytes';
import type { AudioFormat } from './format';

const PAGE_HEADER_BYTES = 27;
/** "OggS" */
const PAGE_MARK = 0x4f676753;
/** Two of the longest pages, since the last may be cut off. */
const TAIL_BYTES = 131_072;
const OPUS_RATE = 48_000;

/** Each page says how many frames have been played by its end, or −1 if it completes none. */
function frameCountOf(file: Bytes): number {
  const length = Math.min(TAIL_BYTES, file.size);
  const tail = fieldsAt(file, file.size - length, length);
  for (let page = length - PAGE_HEADER_BYTES; page >= 0; page -= 1) {
    const hasCount = tail.getUint32(page) === PAGE_MARK && tail.getInt32(page + 10, true) >= 0;
    if (hasCount) return uint64At(tail, page + 6, true);
  }
  return 0;
}

/** Vorbis or Opus. The audio library gives every Vorbis file a length of 0. */
export function oggFormat(file: Bytes): AudioFormat | null {
  const segmentCount = fieldsAt(file, 0, PAGE_HEADER_BYTES).getUint8(26);
  const packet = PAGE_HEADER_BYTES + segmentCount;
  const isOpus = textAt(file, packet, 8) === 'OpusHead';
  if (!isOpus && textAt(file, packet + 1, 6) !== 'vorbis') return null;

  const fields = fieldsAt(file, packet, 16);
  const sampleRate = isOpus ? OPUS_RATE : fields.getUint32(12, true);
  return {
    extension: 'ogg',
    sampleRate,
    channelCount: fields.getUint8(isOpus ? 9 : 11),
    seconds: isOpus ? undefined : frameCountOf(file) / sampleRate,
  };
}
