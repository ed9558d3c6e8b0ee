// FLAC, MP3 and raw AAC: a stream of frames with no container, perhaps after some ID3 tags.
import { fieldsAt, textAt, type Bytes } from '../bytes';
import { frameChannels } from './aacChannels';
import type { AudioFormat } from './format';

const MAX_TAGS = 16;
/** Some taggers leave padding between their tag and the first frame. */
const MAX_PADDING_BYTES = 16_384;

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
    offset += 10 + file.read(offset + 6, 4).reduce((size, byte) => size * 128 + byte, 0);
  }
  const padding = file.read(offset, MAX_PADDING_BYTES).findIndex((byte) => byte !== 0);
  return offset + Math.max(0, padding);
}

function flacFormat(file: Bytes, start: number): AudioFormat {
  const packed = fieldsAt(file, start + 18, 4).getUint32(0);
  return { extension: 'flac', sampleRate: packed >>> 12, channelCount: ((packed >>> 9) & 7) + 1 };
}

function mp3Format(file: Bytes, start: number): AudioFormat | null {
  const header = fieldsAt(file, start, 4).getUint32(0);
  const isFrame = header >>> 21 === 0x7ff && ((header >>> 17) & 3) !== 0;
  if (!isFrame) return null;

  const versionDivisor = [4, NaN, 2, 1][(header >>> 19) & 3];
  return {
    extension: 'mp3',
    sampleRate: [44_100, 48_000, 32_000, NaN][(header >>> 10) & 3] / versionDivisor,
    channelCount: ((header >>> 6) & 3) === 3 ? 1 : 2,
  };
}

/** 0 if no frame begins there. */
function aacFrameBytes(bytes: Uint8Array, at: number): number {
  const isFrame = bytes[at] === 0xff && (bytes[at + 1] & 0xf6) === 0xf0;
  return isFrame ? ((bytes[at + 3] & 3) << 11) | (bytes[at + 4] << 3) | (bytes[at + 5] >> 5) : 0;
}

/**
 * The file states no length. The audio library guesses one from the first few frames, so a silent
 * opening makes minutes into hours. This counts the frames of the first minutes instead.
 */
function aacFormat(file: Bytes, start: number): AudioFormat {
  const bytes = file.read(start, AAC_COUNTED_BYTES);
  let frames = 0;
  for (let at = 0; aacFrameBytes(bytes, at) > 0; at += aacFrameBytes(bytes, at)) frames += 1;
  const sampleRate = AAC_RATES[(bytes[2] >> 2) & 15];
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
