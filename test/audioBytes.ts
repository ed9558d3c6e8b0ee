// Audio files laid out byte by byte, apart from the code that reads and writes them.

interface PcmShape {
  sampleRate?: number;
  channelCount?: number;
  bits?: number;
}

function ascii(text: string): number[] {
  return Array.from(text, (letter) => letter.charCodeAt(0));
}

export function littleEndian(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >> (8 * index)) & 0xff);
}

export function bigEndian(value: number, byteCount: number): number[] {
  return littleEndian(value, byteCount).reverse();
}

/** Everything before the samples, with an odd-sized chunk that a reader must step over. */
export function wavStart(dataBytes: number, shape: PcmShape & { tag?: number } = {}): number[] {
  const { sampleRate = 44_100, channelCount = 1, bits = 16, tag = 1 } = shape;
  const frameBytes = (channelCount * bits) / 8;
  return [
    [ascii('RIFF'), littleEndian(48 + dataBytes, 4), ascii('WAVE')],
    [ascii('JUNK'), littleEndian(3, 4), [0, 0, 0, 0]],
    [ascii('fmt '), littleEndian(16, 4), littleEndian(tag, 2), littleEndian(channelCount, 2)],
    [littleEndian(sampleRate, 4), littleEndian(sampleRate * frameBytes, 4)],
    [littleEndian(frameBytes, 2), littleEndian(bits, 2)],
    [ascii('data'), littleEndian(dataBytes, 4)],
  ].flat(2);
}

export function wavBytes(data: number[], shape?: Parameters<typeof wavStart>[1]): Uint8Array {
  return Uint8Array.from([...wavStart(data.length, shape), ...data]);
}

/** At 44.1 kHz. */
export function aiffBytes(
  data: number[],
  { channelCount = 1, bits = 16 }: PcmShape = {},
): Uint8Array {
  const frameCount = (8 * data.length) / bits / channelCount;
  return Uint8Array.from(
    [
      [ascii('FORM'), bigEndian(46 + data.length, 4), ascii('AIFF')],
      [ascii('COMM'), bigEndian(18, 4), bigEndian(channelCount, 2), bigEndian(frameCount, 4)],
      [bigEndian(bits, 2), [0x40, 0x0e, 0xac, 0x44, 0, 0, 0, 0, 0, 0]],
      [ascii('SSND'), bigEndian(8 + data.length, 4), Array(8).fill(0), data],
    ].flat(2),
  );
}

function box(name: string, ...content: number[][]): number[] {
  return [...bigEndian(8 + content.flat().length, 4), ...ascii(name), ...content.flat()];
}

/** Stereo at 44.1 kHz, after a tag of 130 bytes. */
export const MP3_HEADER = Uint8Array.from(
  [ascii('ID3'), [4, 0, 0, 0, 0, 1, 2], Array(130).fill(1), [0xff, 0xfb, 0x90, 0x00]].flat(),
);

/** Stereo at 96 kHz. */
export const FLAC_HEADER = Uint8Array.from(
  [ascii('fLaC'), [0x80, 0, 0, 34], Array(10).fill(0), [0x17, 0x70, 0x03, 0x70]].flat(),
);

/** Mono at 48 kHz, with its description after its samples. */
export const M4A_HEADER = Uint8Array.from([
  ...box('ftyp', ascii('M4A ')),
  ...box('mdat', [1, 2, 3]),
  ...box(
    'moov',
    box(
      'trak',
      box(
        'mdia',
        box('mdhd', Array(12).fill(0), bigEndian(48_000, 4)),
        box('minf', box('smhd'), box('stbl', box('stsd', Array(32).fill(0), bigEndian(1, 2)))),
      ),
    ),
  ),
]);
