const WAV_HEADER_BYTES = 44;
export const WAV_BYTES_PER_FRAME = 2;

/** For mono 16-bit samples. */
export function wavHeader(frameCount: number, sampleRate: number): Uint8Array {
  const template = 'RIFF....WAVEfmt ....................data....';
  const header = Uint8Array.from(template, (letter) => letter.charCodeAt(0));
  const fields = new DataView(header.buffer);
  const dataBytes = frameCount * WAV_BYTES_PER_FRAME;
  fields.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  fields.setUint32(16, 16, true); // The length of the format chunk
  fields.setUint16(20, 1, true); // Integer samples
  fields.setUint16(22, 1, true); // One channel
  fields.setUint32(24, sampleRate, true);
  fields.setUint32(28, sampleRate * WAV_BYTES_PER_FRAME, true);
  fields.setUint16(32, WAV_BYTES_PER_FRAME, true);
  fields.setUint16(34, 8 * WAV_BYTES_PER_FRAME, true);
  fields.setUint32(40, dataBytes, true);
  return header;
}

/** What follows the header. A lossy decoder can overshoot full scale, which is clipped. */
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
