import type { AudioShape } from './audioReader';

const WAV_HEADER_BYTES = 44;
/** The files that `wavHeader` describes are mono and 16-bit. */
export const WAV_BYTES_PER_FRAME = 2;

const INTEGERS = { tag: 1, bytesPerSample: WAV_BYTES_PER_FRAME };
const FLOATS = { tag: 3, bytesPerSample: Float32Array.BYTES_PER_ELEMENT };

function headerFor(
  { frameCount, sampleRate, channelCount }: Omit<AudioShape, 'silenceDb'>,
  { tag, bytesPerSample }: typeof FLOATS,
): Uint8Array {
  // The dots are the numbers that are filled in below.
  const template = 'RIFF....WAVEfmt ....................data....';
  const header = Uint8Array.from(template, (letter) => letter.charCodeAt(0));
  const fields = new DataView(header.buffer);
  const frameBytes = channelCount * bytesPerSample;
  fields.setUint32(4, WAV_HEADER_BYTES - 8 + frameCount * frameBytes, true);
  fields.setUint32(16, 16, true); // The length of the format chunk
  fields.setUint16(20, tag, true);
  fields.setUint16(22, channelCount, true);
  fields.setUint32(24, sampleRate, true);
  fields.setUint32(28, sampleRate * frameBytes, true);
  fields.setUint16(32, frameBytes, true);
  fields.setUint16(34, 8 * bytesPerSample, true);
  fields.setUint32(40, frameCount * frameBytes, true);
  return header;
}

/** For mono 16-bit samples. */
export function wavHeader(frameCount: number, sampleRate: number): Uint8Array {
  return headerFor({ frameCount, sampleRate, channelCount: 1 }, INTEGERS);
}

/** What follows the header. Anything beyond full scale is clipped. */
export function wavData(samples: Float32Array): Uint8Array {
  const { length } = samples;
  const integers = new Int16Array(length);
  for (let index = 0; index < length; index += 1) {
    const scaled = samples[index] * 0x8000;
    // Storing truncates toward zero, so half a step outward rounds, without a call for each sample.
    if (scaled < 0) integers[index] = scaled < -0x8000 ? -0x8000 : scaled - 0.5;
    else integers[index] = scaled > 0x7fff ? 0x7fff : scaled + 0.5;
  }
  return new Uint8Array(integers.buffer);
}

export function wavFile(samples: Float32Array, sampleRate: number): Uint8Array {
  const file = new Uint8Array(WAV_HEADER_BYTES + samples.length * WAV_BYTES_PER_FRAME);
  file.set(wavHeader(samples.length, sampleRate));
  file.set(wavData(samples), WAV_HEADER_BYTES);
  return file;
}

/** For 32-bit floats, which neither clip a loud sound nor round a quiet one. */
export function floatWavHeader(shape: AudioShape): Uint8Array {
  return headerFor(shape, FLOATS);
}

/** What follows that header. */
export function floatWavData(channels: Float32Array[]): Uint8Array {
  const step = channels.length;
  const { length } = channels[0];
  const interleaved = new Float32Array(length * step);
  for (let channel = 0; channel < step; channel += 1) {
    const samples = channels[channel];
    for (let frame = 0, at = channel; frame < length; frame += 1, at += step) {
      interleaved[at] = samples[frame];
    }
  }
  return new Uint8Array(interleaved.buffer);
}
