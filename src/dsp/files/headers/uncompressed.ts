import { fieldsAt, textAt, type Bytes } from '../bytes';
import { findChunk, type Chunk } from './chunks';
import type { AudioFormat, PcmLayout, SampleEncoding } from './format';

/** WAV and AIFF both begin with a tag, a size and a second tag. */
const FORM_BYTES = 12;
const CAF_HEADER_BYTES = 8;

const WAV_EXTENSIBLE = 0xfffe;
const WAV_ENCODINGS: Partial<Record<number, SampleEncoding>> = {
  1: { isFloat: false, littleEndian: true },
  3: { isFloat: true, littleEndian: true },
};
const AIFF_ENCODINGS: Partial<Record<string, SampleEncoding>> = {
  none: { isFloat: false, littleEndian: false },
  twos: { isFloat: false, littleEndian: false },
  in24: { isFloat: false, littleEndian: false },
  sowt: { isFloat: false, littleEndian: true },
  fl32: { isFloat: true, littleEndian: false },
  fl64: { isFloat: true, littleEndian: false },
};

function pcmLayout(data: Chunk, bits: number, encoding?: SampleEncoding): PcmLayout | undefined {
  if (!encoding) return undefined;
  const usualBits = encoding.isFloat ? [32, 64] : [16, 24, 32];
  return usualBits.includes(bits) ? { ...encoding, data, bytesPerSample: bits / 8 } : undefined;
}

export function wavFormat(file: Bytes): AudioFormat | null {
  const chunks = { start: FORM_BYTES, end: file.size };
  const header = findChunk(file, 'wav', 'fmt ', chunks);
  const data = findChunk(file, 'wav', 'data', chunks);
  if (!header || !data) return null;

  const fields = fieldsAt(file, header.start, 26);
  const tag = fields.getUint16(fields.getUint16(0, true) === WAV_EXTENSIBLE ? 24 : 0, true);
  return {
    extension: 'wav',
    channelCount: fields.getUint16(2, true),
    sampleRate: fields.getUint32(4, true),
    pcm: pcmLayout(data, fields.getUint16(14, true), WAV_ENCODINGS[tag]),
  };
}

export function aiffFormat(file: Bytes): AudioFormat | null {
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
    pcm: pcmLayout(data, fields.getUint16(6), AIFF_ENCODINGS[compression.toLowerCase()]),
  };
}

/** Null for a compressed one, which the audio library has no decoder for. */
export function cafFormat(file: Bytes): AudioFormat | null {
  const chunks = { start: CAF_HEADER_BYTES, end: file.size };
  const header = findChunk(file, 'caf', 'desc', chunks);
  const sound = findChunk(file, 'caf', 'data', chunks);
  if (!header || !sound || textAt(file, header.start + 8, 4) !== 'lpcm') return null;

  const fields = fieldsAt(file, header.start, 32);
  const flags = fields.getUint32(12);
  const frameBytes = fields.getUint32(16);
  const channelCount = fields.getUint32(24);
  const encoding = { isFloat: (flags & 1) !== 0, littleEndian: (flags & 2) !== 0 };
  // A count of edits comes before the samples.
  const data = { ...sound, start: sound.start + 4 };
  return {
    extension: 'caf',
    channelCount,
    sampleRate: Math.round(fields.getFloat64(0)),
    pcm: pcmLayout(data, (8 * frameBytes) / channelCount, encoding),
  };
}
