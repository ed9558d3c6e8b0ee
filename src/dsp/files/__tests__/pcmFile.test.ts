import {
  aiffBytes,
  bigEndian,
  cafBytes,
  floatWavBytes,
  littleEndian,
  wavBytes,
  wavStart,
} from '@/test/audioBytes';
import { fromChannels } from '../audioReader';
import { bytesOf } from '@/dev/bytesOf';
import { fromPcmFile } from '../pcmFile';
import { wavFile } from '../writeWav';

function samplesIn(file, channel = 0) {
  const audio = fromPcmFile(bytesOf(file));
  return [...audio.read(0, audio.frameCount)[channel]];
}

function encoded(samples, bits, order) {
  return samples.flatMap((sample) => order(sample * 2 ** (bits - 1), bits / 8));
}

describe('an uncompressed file', () => {
  const SAMPLES = [0.5, -0.25, -1];

  it.each([16, 24, 32])('gives the samples of a %i-bit WAV', (bits) => {
    expect(samplesIn(wavBytes(encoded(SAMPLES, bits, littleEndian), { bits }))).toEqual(SAMPLES);
  });

  it.each([16, 24, 32])('gives the samples of a %i-bit AIFF', (bits) => {
    expect(samplesIn(aiffBytes(encoded(SAMPLES, bits, bigEndian), { bits }))).toEqual(SAMPLES);
  });

  it('gives the samples of a floating-point WAV', () => {
    const data = [...new Uint8Array(Float32Array.from(SAMPLES).buffer)];
    expect(samplesIn(wavBytes(data, { bits: 32, tag: 3 }))).toEqual(SAMPLES);
  });

  it('gives the samples of a 64-bit WAV', () => {
    const data = [...new Uint8Array(Float64Array.from(SAMPLES).buffer)];
    expect(samplesIn(wavBytes(data, { bits: 64, tag: 3 }))).toEqual(SAMPLES);
  });

  it.each([
    ['big-endian integers', encoded(SAMPLES, 16, bigEndian), { bits: 16, flags: 0 }],
    ['little-endian integers', encoded(SAMPLES, 24, littleEndian), { bits: 24, flags: 2 }],
    [
      'big-endian floats',
      [0x3f, 0, 0, 0, 0xbe, 0x80, 0, 0, 0xbf, 0x80, 0, 0],
      { bits: 32, flags: 1 },
    ],
  ])('gives the samples of a CAF of %s', (_, data, shape) => {
    expect(samplesIn(cafBytes(data, shape))).toEqual(SAMPLES);
  });

  it.each([16, 24])('keeps its %i-bit channels apart', (bits) => {
    const file = wavBytes(encoded([0.5, 0, -0.5, -0.25], bits, littleEndian), {
      channelCount: 2,
      bits,
    });
    expect(samplesIn(file, 0)).toEqual([0.5, -0.5]);
    expect(samplesIn(file, 1)).toEqual([0, -0.25]);
  });

  it('gives silence for a corrupt float', () => {
    const file = floatWavBytes([Float32Array.of(4, NaN, -Infinity, 1e30)], 8000);
    expect(samplesIn(file)).toEqual([4, 0, 0, 0]);
  });

  it('gives the whole frames that are left when it is cut off', () => {
    expect(samplesIn(Uint8Array.from([...wavStart(1000), 0, 0x40, 0]))).toEqual([0.5]);
  });
});

it('reads silence on either side of a sound', () => {
  const [samples] = fromChannels([Float32Array.of(1, 0.5)], 8000).read(-1, 4);
  expect([...samples]).toEqual([0, 1, 0.5, 0]);
});

describe('wavFile', () => {
  it('rounds to the nearest 16-bit step', () => {
    const file = wavFile(
      Float32Array.of(1.4, 1.6, -1.6).map((steps) => steps / 32_768),
      8000,
    );
    expect(samplesIn(file).map((sample) => sample * 32_768)).toEqual([1, 2, -2]);
  });

  it('clips an overshoot instead of wrapping it around', () => {
    expect(samplesIn(wavFile(Float32Array.of(1.2, -1.2), 8000))).toEqual([32_767 / 32_768, -1]);
  });
});
