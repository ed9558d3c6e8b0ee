import { fieldsAt, textAt, type Bytes } from '../bytes';
import { findChunk, type Chunk } from './chunks';
import type { AudioFormat, PcmLayout, SampleEncoding } from './format';

/** WAV and AIFF both begin with a tag, a size and a second tag. */
const FORM_BYTES = 12;
const CAF_HEADER_BYTES = 8;

// Where each field lies in the chunk that describes the samples.
const WAV_AT = { tag: 0, channelCount: 2, sampleRate: 4, bits: 14, extensibleTag: 24 };
const AIFF_AT = { channelCount: 0, bits: 6, sampleRate: 8, compression: 18 };
const CAF_AT = { sampleRate: 0, codec: 8, flags: 12, frameBytes: 16, channelCount: 24 };

/** This tag says that the true one comes later. */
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
const CAF_FLAGS = { float: 1, littleEndian: 2 };

/** Missing for samples of any other kind or size, which are left to the decoder. */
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

  const fields = fieldsAt(file, header.start);
  const isExtensible = fields.getUint16(WAV_AT.tag, true) === WAV_EXTENSIBLE;
  const tag = fields.getUint16(isExtensible ? WAV_AT.extensibleTag : WAV_AT.tag, true);
  return {
    extension: 'wav',
    channelCount: fields.getUint16(WAV_AT.channelCount, true),
    sampleRate: fields.getUint32(WAV_AT.sampleRate, true),
    pcm: pcmLayout(data, fields.getUint16(WAV_AT.bits, true), WAV_ENCODINGS[tag]),
  };
}

/** A biased exponent, then a mantissa whose first 32 bits are enough for a sample rate. */
function float80At(fields: DataView, offset: number): number {
  const exponent = fields.getUint16(offset) - 16_383;
  const mantissa = fields.getUint32(offset + 2) / 2 ** 31;
  return mantissa * 2 ** exponent;
}

export function aiffFormat(file: Bytes, form: 'AIFF' | 'AIFC'): AudioFormat | null {
  const chunks = { start: FORM_BYTES, end: file.size };
  const header = findChunk(file, 'aiff', 'COMM', chunks);
  const sound = findChunk(file, 'aiff', 'SSND', chunks);
  if (!header || !sound) return null;

  const fields = fieldsAt(file, header.start);
  const compression =
    form === 'AIFC' ? textAt(file, header.start + AIFF_AT.compression, 4) : 'none';
  // Two 4-byte fields come before the samples, and the first says how much padding follows them.
  const data = { ...sound, start: sound.start + 8 + fieldsAt(file, sound.start).getUint32(0) };
  return {
    extension: 'aiff',
    channelCount: fields.getUint16(AIFF_AT.channelCount),
    sampleRate: Math.round(float80At(fields, AIFF_AT.sampleRate)),
    pcm: pcmLayout(data, fields.getUint16(AIFF_AT.bits), AIFF_ENCODINGS[compression.toLowerCase()]),
  };
}

/** Null for a compressed one, which the audio library has no decoder for. */
export function cafFormat(file: Bytes): AudioFormat | null {
  const chunks = { start: CAF_HEADER_BYTES, end: file.size };
  const header = findChunk(file, 'caf', 'desc', chunks);
  const sound = findChunk(file, 'caf', 'data', chunks);
  if (!header || !sound || textAt(file, header.start + CAF_AT.codec, 4) !== 'lpcm') return null;

  const fields = fieldsAt(file, header.start);
  const flags = fields.getUint32(CAF_AT.flags);
  const frameBytes = fields.getUint32(CAF_AT.frameBytes);
  const channelCount = fields.getUint32(CAF_AT.channelCount);
  const encoding = {
    isFloat: (flags & CAF_FLAGS.float) !== 0,
    littleEndian: (flags & CAF_FLAGS.littleEndian) !== 0,
  };
  // A 4-byte count of edits comes before the samples.
  const data = { ...sound, start: sound.start + 4 };
  return {
    extension: 'caf',
    channelCount,
    sampleRate: Math.round(fields.getFloat64(CAF_AT.sampleRate)),
    pcm: pcmLayout(data, (8 * frameBytes) / channelCount, encoding),
  };
}
