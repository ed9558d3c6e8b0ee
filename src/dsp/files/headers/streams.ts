// FLAC, MP3 and raw AAC: a stream of frames with no container, perhaps after some ID3 tags.
import { bitReader, textAt, type Bytes } from '../bytes';
import { frameChannels } from './aacChannels';
import type { AudioFormat } from './format';

const ID3 = { sizeAt: 6, headerBytes: 10 };
/** No real file has more, but a corrupt one could be tags from end to end. */
const MAX_TAGS = 16;
/** Some taggers leave padding between their tag and the first frame. */
const MAX_PADDING_BYTES = 16_384;

/** In the "stream info" block, which always comes first. */
const FLAC_RATE_AT = 18;

const MP3_SYNC_WORD = 0x7ff;
/** By the header's version: MPEG 2.5, one that is not used, MPEG 2 and MPEG 1. */
const MP3_RATES = [[11_025, 12_000, 8000], [], [22_050, 24_000, 16_000], [44_100, 48_000, 32_000]];
const MP3_MONO_MODE = 3;

const AAC_HEADER_BYTES = 7;
const AAC_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];
const SAMPLES_PER_AAC_FRAME = 1024;
/** Some minutes' worth. */
const AAC_COUNTED_BYTES = 4e6;

function firstFrameOffset(file: Bytes): number {
  let offset = 0;
  for (let count = 0; count < MAX_TAGS && textAt(file, offset, 3) === 'ID3'; count += 1) {
    // A tag's size is written in four bytes of seven bits each.
    const tagBytes = file.read(offset + ID3.sizeAt, 4).reduce((size, byte) => size * 128 + byte, 0);
    offset += ID3.headerBytes + tagBytes;
  }
  const padding = file.read(offset, MAX_PADDING_BYTES).findIndex((byte) => byte !== 0);
  return offset + Math.max(0, padding);
}

function flacFormat(file: Bytes, start: number): AudioFormat {
  const next = bitReader(file.read(start + FLAC_RATE_AT, 3));
  const sampleRate = next(20);
  const channelCount = next(3) + 1;
  return { extension: 'flac', sampleRate, channelCount };
}

function mp3Format(file: Bytes, start: number): AudioFormat | null {
  const next = bitReader(file.read(start, 4));
  const syncWord = next(11);
  const version = next(2);
  const layer = next(2);
  next(5); // The checksum flag and bit rate
  const sampleRate = MP3_RATES[version][next(2)];
  next(2); // Padding, and a private bit
  const channelCount = next(2) === MP3_MONO_MODE ? 1 : 2;
  const isFrame = syncWord === MP3_SYNC_WORD && layer !== 0 && sampleRate !== undefined;
  return isFrame ? { extension: 'mp3', sampleRate, channelCount } : null;
}

/** The frame's 13-bit length, or 0 if none begins there. It runs too often to use a `bitReader`. */
function aacFrameBytes(bytes: Uint8Array, at: number): number {
  // A sync word of twelve ones, either version, and layer 0.
  const isFrame = bytes[at] === 0xff && (bytes[at + 1] & 0b1111_0110) === 0b1111_0000;
  return isFrame ? ((bytes[at + 3] & 3) << 11) | (bytes[at + 4] << 3) | (bytes[at + 5] >> 5) : 0;
}

/**
 * The file states no length. The audio library guesses one from the first few frames, so a silent
 * opening makes minutes into hours. This counts the frames of the first minutes instead.
 */
function aacFormat(file: Bytes, start: number): AudioFormat {
  const bytes = file.read(start, AAC_COUNTED_BYTES);
  const next = bitReader(bytes);
  next(18); // The sync word, version, layer, checksum flag and profile
  const sampleRate = AAC_RATES[next(4)];

  let frames = 0;
  for (let at = 0; aacFrameBytes(bytes, at) > 0; at += aacFrameBytes(bytes, at)) frames += 1;
  const countedSeconds = (frames * SAMPLES_PER_AAC_FRAME) / sampleRate;
  return {
    extension: 'aac',
    sampleRate,
    channelCount: frameChannels(bytes),
    seconds: (countedSeconds * (file.size - start)) / bytes.length,
  };
}

export function streamFormat(file: Bytes): AudioFormat | null {
  const start = firstFrameOffset(file);
  if (textAt(file, start, 4) === 'fLaC') return flacFormat(file, start);
  const isAac = aacFrameBytes(file.read(start, AAC_HEADER_BYTES), 0) > 0;
  return isAac ? aacFormat(file, start) : mp3Format(file, start);
}
