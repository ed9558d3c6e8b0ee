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

export function floatWavBytes(channels: Float32Array[], sampleRate: number): Uint8Array {
  const channelCount = channels.length;
  const interleaved = new Float32Array(channelCount * channels[0].length).map(
    (_, index) => channels[index % channelCount][(index - (index % channelCount)) / channelCount],
  );
  const start = wavStart(interleaved.byteLength, { sampleRate, channelCount, bits: 32, tag: 3 });
  const file = new Uint8Array(start.length + interleaved.byteLength);
  file.set(start);
  file.set(new Uint8Array(interleaved.buffer), start.length);
  return file;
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

/** Mono at 48 kHz, of unstated length. Flag 1 means floats, and 2 little-endian. */
export function cafBytes(data: number[], { bits = 16, flags = 0 } = {}): Uint8Array {
  return Uint8Array.from(
    [
      [ascii('caff'), [0, 1, 0, 0]],
      [ascii('desc'), [0, 0, 0, 0, 0, 0, 0, 32], [0x40, 0xe7, 0x70, 0, 0, 0, 0, 0], ascii('lpcm')],
      [flags, bits / 8, 1, 1, bits].map((field) => bigEndian(field, 4)),
      [ascii('data'), Array(8).fill(0xff), Array(4).fill(0), data],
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

/** At 48 kHz, with its description after its samples. As encoders do, that claims two channels. */
export function m4aHeader(codecBox: number[]): Uint8Array {
  const description = box('mp4a', Array(16).fill(0), [0, 2], Array(10).fill(0), codecBox);
  const table = box('stbl', box('stsd', Array(8).fill(0), description));
  const timing = box('mdhd', Array(12).fill(0), bigEndian(48_000, 4));
  const track = box('trak', box('mdia', timing, box('minf', box('smhd'), table)));
  return Uint8Array.from(
    [box('ftyp', ascii('M4A ')), box('mdat', [1, 2, 3]), box('moov', track)].flat(),
  );
}

export function aacBox(config: number[]): number[] {
  const stream = [3, 0x80, 0x80, 0x80, 37, 0, 1, 0];
  const decoder = [4, 23, 0x40, 0x15, ...Array(11).fill(0)];
  return box('esds', Array(4).fill(0), stream, decoder, [5, config.length], config);
}

export function losslessBox(channelCount: number): number[] {
  return box('alac', Array(13).fill(0), [channelCount]);
}

/** Mono AAC. */
export const M4A_HEADER = m4aHeader(aacBox([0x11, 0x88]));

/** Three frames of mono at 48 kHz, each of nine bytes. */
export const RAW_AAC = Uint8Array.from(
  Array(3).fill([0xff, 0xf1, 0x4c, 0x40, 0x01, 0x3f, 0xfc, 0, 0]).flat(),
);

function oggPage(framesSoFar: number, packet: number[]): number[] {
  const position = [...littleEndian(framesSoFar, 4), 0, 0, 0, 0];
  return [ascii('OggS'), [0, 0], position, Array(12).fill(0), [1, packet.length], packet].flat();
}

/** Five seconds of stereo at 32 kHz. */
export const VORBIS_PAGES = Uint8Array.from([
  ...oggPage(0, [1, ...ascii('vorbis'), 0, 0, 0, 0, 2, ...littleEndian(32_000, 4)]),
  ...oggPage(160_000, [0]),
]);

/** Two seconds of mono, made from a file at 16 kHz. */
export const OPUS_PAGES = Uint8Array.from([
  ...oggPage(0, [...ascii('OpusHead'), 1, 1, 0, 0, ...littleEndian(16_000, 4)]),
  ...oggPage(96_000, [0]),
]);
