import { inRange } from '@/src/theory/range';
import { fieldsAt, textAt, type Bytes } from './bytes';
import { findChunk, type Chunk } from './chunks';

/** How uncompressed samples lie in a file. */
export interface PcmLayout {
  data: Chunk;
  bytesPerSample: number;
  encoding: 'little-endian' | 'big-endian' | 'float';
}

export interface AudioFormat {
  extension: 'wav' | 'aiff' | 'flac' | 'mp3' | 'm4a';
  sampleRate: number;
  channelCount: number;
  /** Missing where the samples need a decoder. */
  pcm?: PcmLayout;
}

const SAMPLE_RATES = { min: 1000, max: 768_000 };
const CHANNEL_COUNTS = { min: 1, max: 32 };

/** WAV and AIFF both begin with a tag, a size and a second tag. */
const FORM_BYTES = 12;
const WAV_TAGS = { integer: 1, float: 3, extensible: 0xfffe };
const AIFF_ENCODINGS: Record<string, PcmLayout['encoding'] | undefined> = {
  NONE: 'big-endian',
  twos: 'big-endian',
  in24: 'big-endian',
  sowt: 'little-endian',
};
/** Some taggers leave padding between their tag and the first frame. */
const MP3_SEARCH_BYTES = 16_384;

function integerLayout(
  data: Chunk,
  bits: number,
  encoding: PcmLayout['encoding'] | undefined,
): PcmLayout | undefined {
  const isUsual = bits === 16 || bits === 24 || bits === 32;
  return encoding && isUsual ? { data, bytesPerSample: bits / 8, encoding } : undefined;
}

function wavFormat(file: Bytes): AudioFormat | null {
  const chunks = { start: FORM_BYTES, end: file.size };
  const header = findChunk(file, 'wav', 'fmt ', chunks);
  const data = findChunk(file, 'wav', 'data', chunks);
  if (!header || !data) return null;

  const fields = fieldsAt(file, header.start, 26);
  const isExtensible = fields.getUint16(0, true) === WAV_TAGS.extensible;
  const tag = fields.getUint16(isExtensible ? 24 : 0, true);
  const bits = fields.getUint16(14, true);
  return {
    extension: 'wav',
    channelCount: fields.getUint16(2, true),
    sampleRate: fields.getUint32(4, true),
    pcm:
      tag === WAV_TAGS.float && bits === 32
        ? { data, bytesPerSample: 4, encoding: 'float' }
        : integerLayout(data, bits, tag === WAV_TAGS.integer ? 'little-endian' : undefined),
  };
}

function aiffFormat(file: Bytes): AudioFormat | null {
  const chunks = { start: FORM_BYTES, end: file.size };
  const header = findChunk(file, 'aiff', 'COMM', chunks);
  const sound = findChunk(file, 'aiff', 'SSND', chunks);
  if (!header || !sound) return null;

  const fields = fieldsAt(file, header.start, 18);
  const compression = textAt(file, 8, 4) === 'AIFC' ? textAt(file, header.start + 18, 4) : 'NONE';
  const data = { ...sound, start: sound.start + 8 + fieldsAt(file, sound.start, 4).getUint32(0) };
  return {
    extension: 'aiff',
    channelCount: fields.getUint16(0),
    // An 80-bit float: a biased exponent, then a mantissa whose upper half is enough.
    sampleRate: Math.round(fields.getUint32(10) * 2 ** (fields.getUint16(8) - 16_383 - 31)),
    pcm: integerLayout(data, fields.getUint16(6), AIFF_ENCODINGS[compression]),
  };
}

function flacFormat(file: Bytes, start: number): AudioFormat {
  const packed = fieldsAt(file, start + 18, 4).getUint32(0);
  return { extension: 'flac', sampleRate: packed >>> 12, channelCount: ((packed >>> 9) & 7) + 1 };
}

function mp3Format(file: Bytes, start: number): AudioFormat | null {
  const padding = file.read(start, MP3_SEARCH_BYTES).findIndex((byte) => byte !== 0);
  const header = fieldsAt(file, start + Math.max(0, padding), 4).getUint32(0);
  const isFrame = header >>> 21 === 0x7ff && ((header >>> 17) & 3) !== 0;
  if (!isFrame) return null;

  const versionDivisor = [4, NaN, 2, 1][(header >>> 19) & 3];
  return {
    extension: 'mp3',
    sampleRate: [44_100, 48_000, 32_000, NaN][(header >>> 10) & 3] / versionDivisor,
    channelCount: ((header >>> 6) & 3) === 3 ? 1 : 2,
  };
}

function m4aFormat(file: Bytes): AudioFormat | null {
  const descend = (from: Chunk | null, names: string[]): Chunk | null =>
    names.reduce((within, name) => within && findChunk(file, 'm4a', name, within), from);

  const movie = descend({ start: 0, end: file.size }, ['moov']);
  let track = descend(movie, ['trak']);
  while (movie && track) {
    const isSound = descend(track, ['mdia', 'minf', 'smhd']) !== null;
    const timing = descend(track, ['mdia', 'mdhd']);
    const description = descend(track, ['mdia', 'minf', 'stbl', 'stsd']);
    if (isSound && timing && description) {
      const times = fieldsAt(file, timing.start, 24);
      return {
        extension: 'm4a',
        // The track's time scale. It comes after two dates, which version 1 writes twice as long.
        sampleRate: times.getUint32(times.getUint8(0) === 1 ? 20 : 12),
        channelCount: fieldsAt(file, description.start + 32, 2).getUint16(0),
      };
    }
    track = descend({ start: track.end, end: movie.end }, ['trak']);
  }
  return null;
}

function afterId3Tags(file: Bytes): number {
  let offset = 0;
  while (textAt(file, offset, 3) === 'ID3') {
    offset += 10 + file.read(offset + 6, 4).reduce((size, byte) => size * 128 + byte, 0);
  }
  return offset;
}

function claimedFormat(file: Bytes): AudioFormat | null {
  const form = textAt(file, 8, 4);
  if (form === 'WAVE') return wavFormat(file);
  if (form === 'AIFF' || form === 'AIFC') return aiffFormat(file);
  if (textAt(file, 4, 4) === 'ftyp') return m4aFormat(file);
  const start = afterId3Tags(file);
  return textAt(file, start, 4) === 'fLaC' ? flacFormat(file, start) : mp3Format(file, start);
}

/** What a file holds, by its header and whatever its name. Null unless it is a supported kind. */
export function audioFormat(file: Bytes): AudioFormat | null {
  const format = claimedFormat(file);
  if (!format) return null;
  const { sampleRate, channelCount } = format;
  return inRange(sampleRate, SAMPLE_RATES) && inRange(channelCount, CHANNEL_COUNTS) ? format : null;
}
