import { fieldsAt, type Bytes } from '../bytes';
import { configChannels } from './aacChannels';
import { findChunk, findChunks, type Chunk } from './chunks';
import type { AudioFormat } from './format';

/** The fields that come before the codec's own chunks in a sound description, by its version. */
const DESCRIPTION_BYTES = [28, 44, 64];
const ESDS_BYTES = 256;

function descend(file: Bytes, from: Chunk | null, ...names: string[]): Chunk | null {
  return names.reduce((within, name) => within && findChunk(file, 'm4a', name, within), from);
}

/** It lies three descriptors deep. Each has a tag, a length of varying width, and its own fields. */
function aacConfig(esds: Uint8Array): Uint8Array {
  let offset = 4;
  for (const fieldBytes of [3, 13, 0]) {
    offset += 1;
    while (esds[offset] >= 0x80) offset += 1;
    offset += 1 + fieldBytes;
  }
  return esds.subarray(offset);
}

/** Encoders write 2 into the description whatever they hold, so the codec's own settings decide. */
function channelCountIn(file: Bytes, descriptions: Chunk): number {
  const start = descriptions.start + 16;
  const fields = fieldsAt(file, start, 18);
  const settings = { ...descriptions, start: start + DESCRIPTION_BYTES[fields.getUint16(8)] };
  // QuickTime wraps them once more.
  const unwrapped = descend(file, settings, 'wave') ?? settings;

  const aac = descend(file, unwrapped, 'esds');
  if (aac) return configChannels(aacConfig(file.read(aac.start, ESDS_BYTES)));
  const lossless = descend(file, unwrapped, 'alac');
  return lossless ? fieldsAt(file, lossless.start, 14).getUint8(13) : fields.getUint16(16);
}

export function m4aFormat(file: Bytes): AudioFormat | null {
  const movie = descend(file, { start: 0, end: file.size }, 'moov');
  if (!movie) return null;

  for (const track of findChunks(file, 'm4a', 'trak', movie)) {
    const media = descend(file, track, 'mdia');
    const isSound = descend(file, media, 'minf', 'smhd') !== null;
    const timing = descend(file, media, 'mdhd');
    const descriptions = descend(file, media, 'minf', 'stbl', 'stsd');
    if (isSound && timing && descriptions) {
      const times = fieldsAt(file, timing.start, 24);
      return {
        extension: 'm4a',
        // The track's time scale. It comes after two dates, which version 1 writes twice as long.
        sampleRate: times.getUint32(times.getUint8(0) === 1 ? 20 : 12),
        channelCount: channelCountIn(file, descriptions),
      };
    }
  }
  return null;
}
