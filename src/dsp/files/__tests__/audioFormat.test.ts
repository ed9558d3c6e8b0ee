import * as fc from 'fast-check';
import {
  aacBox,
  aiffBytes,
  cafBytes,
  FLAC_HEADER,
  losslessBox,
  M4A_HEADER,
  m4aHeader,
  MP3_HEADER,
  OPUS_PAGES,
  RAW_AAC,
  VORBIS_PAGES,
  wavBytes,
} from '@/test/audioBytes';
import { audioFormat } from '../audioFormat';
import { bytesOf } from '@/dev/bytesOf';
import { fromPcmFile } from '../pcmFile';

/** A reader that went round in circles would hang the tests, so this file throws instead. */
function impatient(content) {
  const file = bytesOf(content);
  let reads = 0;
  function read(offset, length) {
    reads += 1;
    if (reads > 1000) throw new Error('The reader does not end.');
    return file.read(offset, length);
  }
  return { ...file, read };
}

function formatOf(content) {
  return audioFormat(impatient(content));
}

/** A copy with `bytes` written `offset` bytes after the start of `text`. */
function overwritten(file, text, offset, bytes) {
  const copy = file.slice();
  copy.set(bytes, String.fromCharCode(...file).indexOf(text) + offset);
  return copy;
}

it.each([
  ['wav', 22_050, 6, wavBytes([], { sampleRate: 22_050, channelCount: 6 })],
  ['aiff', 44_100, 2, aiffBytes([], { channelCount: 2 })],
  ['caf', 48_000, 1, cafBytes([])],
  ['flac', 96_000, 2, FLAC_HEADER],
  ['mp3', 44_100, 2, MP3_HEADER],
  ['m4a', 48_000, 1, M4A_HEADER],
  ['aac', 48_000, 1, RAW_AAC],
  ['ogg', 32_000, 2, VORBIS_PAGES],
  ['ogg', 48_000, 1, OPUS_PAGES],
])(
  'knows %s at %i Hz with %i channels by its header',
  (extension, sampleRate, channelCount, file) => {
    expect(formatOf(file)).toMatchObject({ extension, sampleRate, channelCount });
  },
);

it.each([
  ['Vorbis', 5, VORBIS_PAGES],
  ['raw AAC', 0.064, RAW_AAC],
])('finds the length of %s, %f s', (_, seconds, file) => {
  expect(formatOf(file).seconds).toBeCloseTo(seconds, 6);
});

it.each([
  ['mono AAC', 1, aacBox([0x11, 0x88])],
  ['5.1 AAC', 6, aacBox([0x11, 0xb0])],
  ['7.1 AAC', 8, aacBox([0x11, 0xb8])],
  ['AAC with parametric stereo', 2, aacBox([0xeb, 0x09, 0x88])],
  [
    'AAC that spells out a front and a back pair',
    4,
    aacBox([0x11, 0x80, 0x04, 0xc4, 0x04, 0x00, 0x21, 0x10]),
  ],
  ['5.1 Apple Lossless', 6, losslessBox(6)],
])('counts the channels of %s as %i, though the M4A file claims 2', (_, channelCount, codecBox) => {
  expect(formatOf(m4aHeader(codecBox)).channelCount).toBe(channelCount);
});

it('reads an M4A track of size 0 as running to the end', () => {
  expect(formatOf(overwritten(M4A_HEADER, 'trak', -4, [0, 0, 0, 0])).sampleRate).toBe(48_000);
});

it.each([
  ['an empty file', new Uint8Array()],
  ['text', new TextEncoder().encode('Notes on the second movement.')],
  ['a WAV file with no channels', wavBytes([0, 0], { channelCount: 0 })],
  ['a WAV file with no rate', wavBytes([0, 0], { sampleRate: 0 })],
  ['a compressed CAF file', overwritten(cafBytes([]), 'lpcm', 0, new TextEncoder().encode('ima4'))],
  ['an M4A file that stops before its description', M4A_HEADER.slice(0, 23)],
  ['an M4A track shorter than its own header', overwritten(M4A_HEADER, 'trak', -4, [0, 0, 0, 4])],
])('does not take %s for audio', (_, file) => {
  expect(formatOf(file)).toBeNull();
});

describe('a damaged file is read or refused, and never hangs or throws', () => {
  const DATA = Array(24).fill(7);
  const damage = fc.oneof(
    fc.array(fc.nat(255), { minLength: 1, maxLength: 4 }),
    // The sizes that mean something special.
    fc.constantFrom([0, 0, 0, 0], [0, 0, 0, 1], [255, 255, 255, 255]),
  );

  function expectToEnd(content) {
    expect(() => fromPcmFile(impatient(content))?.read(0, 100)).not.toThrow();
  }

  describe.each([
    ['WAV', wavBytes(DATA)],
    ['float WAV', wavBytes(DATA, { bits: 32, tag: 3 })],
    ['AIFF', aiffBytes(DATA)],
    ['CAF', cafBytes(DATA)],
    ['FLAC', FLAC_HEADER],
    ['MP3', MP3_HEADER],
    ['M4A', M4A_HEADER],
    ['raw AAC', RAW_AAC],
    ['Vorbis', VORBIS_PAGES],
    ['Opus', OPUS_PAGES],
  ])('%s', (_, file) => {
    it('cut off anywhere', () => {
      file.forEach((_, length) => expectToEnd(file.slice(0, length)));
    });

    it('with any bytes overwritten', () => {
      const edits = fc.array(fc.tuple(fc.nat(file.length - 4), damage), {
        minLength: 1,
        maxLength: 4,
      });
      fc.assert(
        fc.property(fc.noBias(edits), (chosen) => {
          const damaged = file.slice();
          for (const [offset, bytes] of chosen) damaged.set(bytes, offset);
          expectToEnd(damaged);
        }),
        { seed: 7, numRuns: 300 },
      );
    });
  });
});
