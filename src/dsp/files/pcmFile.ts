import { audioFormat } from './audioFormat';
import { audioReader, SILENCE_DB, type AudioReader } from './audioReader';
import { fieldsAt, type Bytes } from './bytes';
import type { PcmLayout } from './headers/format';

/** 60 dB over full scale. A float beyond this, or one that is no number, is corrupt and reads as 0. */
const MAX_SAMPLE = 1000;

/**
 * Fills each channel with the frames that begin at `offset` in the file. Each encoding has a loop
 * of its own, since on Hermes one more call for each sample would slow every picture.
 */
type FrameReader = (channels: Float32Array[], file: Bytes, offset: number, pcm: PcmLayout) => void;

/** Little-endian 16-bit integers and 32-bit floats, which a typed array reads twice as fast. */
const readNative: FrameReader = (channels, file, offset, { bytesPerSample, isFloat }) => {
  const step = channels.length;
  const { length } = channels[0];
  const { buffer } = file.read(offset, length * step * bytesPerSample);
  const interleaved = isFloat ? new Float32Array(buffer) : new Int16Array(buffer);
  const gain = isFloat ? 1 : 2 ** -15;
  for (let channel = 0; channel < step; channel += 1) {
    const samples = channels[channel];
    for (let frame = 0, at = channel; frame < length; frame += 1, at += step) {
      const sample = interleaved[at] * gain;
      if (sample < MAX_SAMPLE && sample > -MAX_SAMPLE) samples[frame] = sample;
    }
  }
};

const readFloats: FrameReader = (channels, file, offset, { bytesPerSample, littleEndian }) => {
  const step = channels.length * bytesPerSample;
  const { length } = channels[0];
  const view = fieldsAt(file, offset, length * step);
  for (let channel = 0; channel < channels.length; channel += 1) {
    const samples = channels[channel];
    for (let frame = 0, at = channel * bytesPerSample; frame < length; frame += 1, at += step) {
      const sample =
        bytesPerSample === 4
          ? view.getFloat32(at, littleEndian)
          : view.getFloat64(at, littleEndian);
      if (sample < MAX_SAMPLE && sample > -MAX_SAMPLE) samples[frame] = sample;
    }
  }
};

/** Each sample is read as 32 bits, and the bits that belong to the next one are shifted out. */
const readIntegers: FrameReader = (channels, file, offset, { bytesPerSample, littleEndian }) => {
  const step = channels.length * bytesPerSample;
  const { length } = channels[0];
  const spareBits = 32 - 8 * bytesPerSample;
  const view = fieldsAt(file, offset, length * step + spareBits / 8);
  const spareHighBits = littleEndian ? spareBits : 0;
  const gain = 2 ** (spareBits - 31);
  for (let channel = 0; channel < channels.length; channel += 1) {
    const samples = channels[channel];
    for (let frame = 0, at = channel * bytesPerSample; frame < length; frame += 1, at += step) {
      samples[frame] = ((view.getInt32(at, littleEndian) << spareHighBits) >> spareBits) * gain;
    }
  }
};

function frameReaderFor({ bytesPerSample, isFloat, littleEndian }: PcmLayout): FrameReader {
  if (littleEndian && bytesPerSample === (isFloat ? 4 : 2)) return readNative;
  return isFloat ? readFloats : readIntegers;
}

/** An uncompressed WAV, AIFF or CAF file, read in place. Null for any other. */
export function fromPcmFile(file: Bytes): AudioReader | null {
  const format = audioFormat(file);
  if (!format?.pcm) return null;
  const { sampleRate, channelCount, pcm } = format;
  const frameBytes = pcm.bytesPerSample * channelCount;
  const frameCount = Math.max(0, Math.floor((pcm.data.end - pcm.data.start) / frameBytes));
  const silenceDb = pcm.bytesPerSample === 2 ? SILENCE_DB.sixteenBit : SILENCE_DB.deeper;
  const readFrames = frameReaderFor(pcm);

  return audioReader({ sampleRate, channelCount, frameCount, silenceDb }, (channels, startFrame) =>
    readFrames(channels, file, pcm.data.start + startFrame * frameBytes, pcm),
  );
}
