import { fieldsAt, textAt, uint64At, type Bytes } from '../bytes';
import type { AudioFormat } from './format';

const PAGE_HEADER_BYTES = 27;
/** "OggS" */
const PAGE_MARK = 0x4f676753;
/** Two of the longest pages, since the last may be cut off. */
const TAIL_BYTES = 131_072;
/** Opus always decodes at this rate, whatever its header says was recorded. */
const OPUS_RATE = 48_000;

const PAGE_AT = { frameCount: 6, segmentCount: 26 };
// Where each field lies in the first packet.
const VORBIS_AT = { name: 1, channelCount: 11, sampleRate: 12 };
const OPUS_AT = { name: 0, channelCount: 9 };

/** Each page says how many frames have been played by its end, or −1 if it completes none. */
function frameCountOf(file: Bytes): number {
  const length = Math.min(TAIL_BYTES, file.size);
  const tail = fieldsAt(file, file.size - length, length);
  for (let page = length - PAGE_HEADER_BYTES; page >= 0; page -= 1) {
    if (tail.getUint32(page) !== PAGE_MARK) continue;
    const frameCount = uint64At(tail, page + PAGE_AT.frameCount, true);
    const isNegative = frameCount >= 2 ** 63;
    if (!isNegative) return frameCount;
  }
  return 0;
}

/** Vorbis or Opus. */
export function oggFormat(file: Bytes): AudioFormat | null {
  const packet = PAGE_HEADER_BYTES + fieldsAt(file, 0).getUint8(PAGE_AT.segmentCount);
  const fields = fieldsAt(file, packet);

  if (textAt(file, packet + OPUS_AT.name, 8) === 'OpusHead') {
    const channelCount = fields.getUint8(OPUS_AT.channelCount);
    return { extension: 'ogg', sampleRate: OPUS_RATE, channelCount };
  }
  if (textAt(file, packet + VORBIS_AT.name, 6) === 'vorbis') {
    const channelCount = fields.getUint8(VORBIS_AT.channelCount);
    const sampleRate = fields.getUint32(VORBIS_AT.sampleRate, true);
    // The audio library gives every Vorbis file a length of 0.
    return { extension: 'ogg', sampleRate, channelCount, seconds: frameCountOf(file) / sampleRate };
  }
  return null;
}
