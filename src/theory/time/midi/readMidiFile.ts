import { accept, refuse, type Parsed } from '../../parse/parsed';
import { fromMidiText } from './midiText';

/** Its tick counts from the start of the file. */
export type ConductorEvent = { tick: number } & (
  | { type: 'tempo'; quarterSeconds: number }
  | { type: 'meter'; pulses: number; denominator: number }
  | { type: 'marker'; text: string }
  | { type: 'end' }
);

export interface MidiContent {
  /** A file that is timed in SMPTE frames counts ticks a second. */
  ticks: { count: number; per: 'quarter' | 'second' };
  /** Of every track, in order. */
  events: ConductorEvent[];
}

const FILE_TAG = 0x4d546864; // MThd
const TRACK_TAG = 0x4d54726b; // MTrk
const CHUNK_HEADER_BYTES = 8;
const SEPARATE_SONGS_FORMAT = 2;

const STATUS = { firstOneByte: 0xc0, pitchBend: 0xe0, firstSystem: 0xf0, meta: 0xff };
const META = { marker: 0x06, endOfTrack: 0x2f, tempo: 0x51, meter: 0x58 };

interface Reader {
  hasMore(): boolean;
  peek(): number;
  /** This and the two below throw at the end of the bytes. */
  take(length: number): Uint8Array;
  integer(length: number): number;
  variableLength(): number;
}

function readerOf(bytes: Uint8Array): Reader {
  const { length: size } = bytes;
  let offset = 0;

  function advance(length: number): number {
    if (offset + length > size) throw new RangeError('The bytes end too soon.');
    offset += length;
    return offset - length;
  }

  return {
    hasMore: () => offset < size,
    peek: () => bytes[offset],
    take: (length) => bytes.subarray(advance(length), offset),
    integer(length) {
      let value = 0;
      for (let index = advance(length); index < offset; index += 1)
        value = 256 * value + bytes[index];
      return value;
    },
    variableLength() {
      let value = 0;
      for (let count = 0; count < 4; count += 1) {
        const byte = bytes[advance(1)];
        value = 128 * value + (byte & 0x7f);
        if (byte < 0x80) return value;
      }
      throw new RangeError('A number runs past four bytes.');
    },
  };
}

function metaEvent(type: number, bytes: Uint8Array, tick: number): ConductorEvent | null {
  const data = readerOf(bytes);
  if (type === META.tempo) return { type: 'tempo', tick, quarterSeconds: data.integer(3) / 1e6 };
  if (type === META.marker) return { type: 'marker', tick, text: fromMidiText(bytes) };
  if (type !== META.meter) return null;
  return { type: 'meter', tick, pulses: data.integer(1), denominator: 2 ** data.integer(1) };
}

function trackEvents(track: Reader): ConductorEvent[] {
  const events: ConductorEvent[] = [];
  let tick = 0;
  let runningStatus = 0;
  while (track.hasMore()) {
    tick += track.variableLength();
    const status = track.peek() >= 0x80 ? track.integer(1) : runningStatus;
    if (status === 0) throw new RangeError('An event has no status.');

    if (status < STATUS.firstSystem) {
      runningStatus = status;
      track.integer(status >= STATUS.firstOneByte && status < STATUS.pitchBend ? 1 : 2);
    } else if (status === STATUS.meta) {
      const type = track.integer(1);
      if (type === META.endOfTrack) break;
      const event = metaEvent(type, track.take(track.variableLength()), tick);
      if (event) events.push(event);
    } else {
      track.take(track.variableLength());
    }
  }
  return [...events, { type: 'end', tick }];
}

function ticksOf(division: number): MidiContent['ticks'] {
  if (division < 0x8000) return { count: division, per: 'quarter' };
  const frameRate = 256 - (division >> 8);
  const framesPerSecond = frameRate === 29 ? 30_000 / 1001 : frameRate;
  return { count: framesPerSecond * (division & 0xff), per: 'second' };
}

function contentOf(file: Reader): MidiContent {
  const header = readerOf(file.take(file.integer(4)));
  const [format, listedTracks, division] = [
    header.integer(2),
    header.integer(2),
    header.integer(2),
  ];
  const trackCount = format === SEPARATE_SONGS_FORMAT ? 1 : listedTracks;
  const ticks = ticksOf(division);
  if (ticks.count === 0) throw new RangeError('A tick has no length.');

  const tracks: ConductorEvent[][] = [];
  while (tracks.length < trackCount) {
    const tag = file.integer(4);
    const chunk = file.take(file.integer(4));
    if (tag === TRACK_TAG) tracks.push(trackEvents(readerOf(chunk)));
  }
  return { ticks, events: tracks.flat().sort((a, b) => a.tick - b.tick) };
}

/**
 * The tempos, meters and markers of a Standard MIDI File. `midi-file` is no use for this: it reads
 * a file that was cut off as if it were whole, and never returns from some damaged ones.
 */
export function readMidiFile(bytes: Uint8Array): Parsed<MidiContent> {
  const file = readerOf(bytes);
  if (bytes.length < CHUNK_HEADER_BYTES || file.integer(4) !== FILE_TAG) {
    return refuse('That isn’t a MIDI file. Export the score as MIDI (.mid), and pick that.');
  }
  try {
    return accept(contentOf(file));
  } catch {
    return refuse('This MIDI file is damaged or cut off. Export it again.');
  }
}
