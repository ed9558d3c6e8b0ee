import { fieldsAt, type Bytes } from '../bytes';
import { configChannels } from './aacChannels';
import { findChunk, findChunks, type Chunk } from './chunks';
import type { AudioFormat } from './format';

/** In `stsd`, the first description's fields follow a version, a count, and its own size and name. */
const FIRST_DESCRIPTION_AT = 16;
const DESCRIPTION_AT = { version: 8, channelCount: 16 };
/** The length of those fields, by the description's version. The codec's own chunks follow them. */
const DESCRIPTION_BYTES = [28, 44, 64];
/** In `mdhd`, the time scale follows two dates, which version 1 writes twice as long. */
const TIME_SCALE_AT = { version0: 12, version1: 20 };
const ALAC_CHANNEL_COUNT_AT = 13;
/** After its version, `esds` nests three descriptors, which have this many bytes of their own. */
const ESDS = { versionBytes: 4, descriptorBytes: [3, 13, 0], maxBytes: 256 };

function descend(file: Bytes, from: Chunk | null, ...names: string[]): Chunk | null {
  return names.reduce((within, name) => within && findChunk(file, 'm4a', name, within), from);
}

/** The content of the innermost descriptor. */
function aacConfig(esds: Uint8Array): Uint8Array {
  let offset = ESDS.versionBytes;
  for (const ownBytes of ESDS.descriptorBytes) {
    offset += 1; // Its tag
    while (esds[offset] >= 0x80) offset += 1; // Its length, whose last byte has no top bit
    offset += 1 + ownBytes;
  }
  return esds.subarray(offset);
}

/** Encoders write 2 into the description whatever they hold, so the codec's own settings decide. */
function channelCountIn(file: Bytes, descriptions: Chunk): number {
  const start = descriptions.start + FIRST_DESCRIPTION_AT;
  const fields = fieldsAt(file, start);
  const version = fields.getUint16(DESCRIPTION_AT.version);
  const settings = { ...descriptions, start: start + DESCRIPTION_BYTES[version] };
  // QuickTime wraps them once more.
  const unwrapped = descend(file, settings, 'wave') ?? settings;

  const aac = descend(file, unwrapped, 'esds');
  if (aac) return configChannels(aacConfig(file.read(aac.start, ESDS.maxBytes)));
  const lossless = descend(file, unwrapped, 'alac');
  if (lossless) return fieldsAt(file, lossless.start).getUint8(ALAC_CHANNEL_COUNT_AT);
  return fields.getUint16(DESCRIPTION_AT.channelCount);
}

/** A sound track counts its time in samples. */
function sampleRateIn(file: Bytes, timing: Chunk): number {
  const fields = fieldsAt(file, timing.start);
  const version = fields.getUint8(0);
  return fields.getUint32(version === 1 ? TIME_SCALE_AT.version1 : TIME_SCALE_AT.version0);
}

/** Reads the format of the file's first sound track. */
export function m4aFormat(file: Bytes): AudioFormat | null {
  const movie = descend(file, { start: 0, end: file.size }, 'moov');
  if (!movie) return null;

  for (const track of findChunks(file, 'm4a', 'trak', movie)) {
    const media = descend(file, track, 'mdia');
    const isSound = descend(file, media, 'minf', 'smhd') !== null;
    const timing = descend(file, media, 'mdhd');
    const descriptions = descend(file, media, 'minf', 'stbl', 'stsd');
    if (isSound && timing && descriptions) {
      return {
        extension: 'm4a',
        sampleRate: sampleRateIn(file, timing),
        channelCount: channelCountIn(file, descriptions),
      };
    }
  }
  return null;
}
