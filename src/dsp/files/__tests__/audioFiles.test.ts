import * as fc from 'fast-check';
import {
  aiffBytes,
  bigEndian,
  FLAC_HEADER,
  littleEndian,
  M4A_HEADER,
  MP3_HEADER,
  wavBytes,
  wavStart,
} from '@/test/audioBytes';
import { audioFormat } from '../audioFormat';
import { bytesOf } from '../bytes';
import { fromChannels, fromPcmFile } from '../monoAudio';
import { wavFile } from '../writeWav';

function samplesIn(file) {
  const audio = fromPcmFile(bytesOf(file));
  return [...audio.read(0, audio.frameCount)];
}

function encoded(samples, bits, order) {
  return samples.flatMap((sample) => order(sample * 2 ** (bits - 1), bits / 8));
}

describe('audioFormat', () => {
  it.each([
    ['wav', 22_050, 6, wavBytes([], { sampleRate: 22_050, channelCount: 6 })],
    ['aiff', 44_100, 2, aiffBytes([], { channelCount: 2 })],
    ['flac', 96_000, 2, FLAC_HEADER],
    ['mp3', 44_100, 2, MP3_HEADER],
    ['m4a', 48_000, 1, M4A_HEADER],
  ])(
    'knows %s at %i Hz with %i channels by its header',
    (extension, sampleRate, channelCount, file) => {
      expect(audioFormat(bytesOf(file))).toMatchObject({ extension, sampleRate, channelCount });
    },
  );

  it.each([
    ['an empty file', new Uint8Array()],
    ['text', new TextEncoder().encode('Dear Anna, here are my notes on the second movement.')],
    ['raw AAC', Uint8Array.of(0xff, 0xf1, 0x50, 0x80)],
    ['a WAV file with no channels', wavBytes([0, 0], { channelCount: 0 })],
    ['a WAV file with no rate', wavBytes([0, 0], { sampleRate: 0 })],
    ['an M4A file that stops before its description', M4A_HEADER.slice(0, 23)],
  ])('does not take %s for audio', (_, file) => {
    expect(audioFormat(bytesOf(file))).toBeNull();
  });
});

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

  it('is mixed to mono', () => {
    const stereo = encoded([0.5, 0, -0.5, -0.25], 16, littleEndian);
    expect(samplesIn(wavBytes(stereo, { channelCount: 2 }))).toEqual([0.25, -0.375]);
  });

  it('gives the whole frames that are left when it is cut off', () => {
    expect(samplesIn(Uint8Array.from([...wavStart(1000), 0, 0x40, 0]))).toEqual([0.5]);
  });

  it('is read or refused, but never throws, whichever byte is corrupt', () => {
    const data = Array(24).fill(7);
    const files = [
      wavBytes(data),
      wavBytes(data, { bits: 32, tag: 3 }),
      aiffBytes(data),
      MP3_HEADER,
      M4A_HEADER,
    ];
    fc.assert(
      fc.property(fc.constantFrom(...files), fc.nat(), fc.nat(255), (file, place, byte) => {
        const corrupt = file.map((each, index) => (index === place % file.length ? byte : each));
        expect(() => fromPcmFile(bytesOf(corrupt))?.read(0, 100)).not.toThrow();
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('decoded audio', () => {
  it('is mixed to mono, with silence on either side', () => {
    const audio = fromChannels([Float32Array.of(1, 0.5), Float32Array.of(0, -1)], 8000);
    expect([...audio.read(-1, 4)]).toEqual([0, 0.5, -0.25, 0]);
  });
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
