import { writeMidi, type MidiEvent, type MidiHeader } from 'midi-file';
import { sum } from '../../sum';

/** Divides a 32nd note by each number up to 9, and is a multiple of the usual 960. */
export const TICKS_PER_QUARTER = 20_160;

const HEADER: MidiHeader = { format: 1, numTracks: 0, ticksPerBeat: TICKS_PER_QUARTER };
const FILE_HEADER_BYTES = 14;
/** A track's tag, then its length. */
const TRACK_HEADER_BYTES = 8;
const EVENTS_PER_PIECE = 16;

type WithoutDelta<Event> = Event extends unknown ? Omit<Event, 'deltaTime'> : never;

/** Its tick counts from the start of the passage that it is in. */
export type EventAtTick = WithoutDelta<MidiEvent> & { tick: number };

function joinBytes(pieces: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(sum(pieces.map((piece) => piece.length)));
  let offset = 0;
  for (const piece of pieces) {
    joined.set(piece, offset);
    offset += piece.length;
  }
  return joined;
}

/**
 * A passage of a track, which ends on its last event. `midi-file` copies the whole track for each
 * event that it adds, which takes seconds for a dense one, so it is given a few events at a time.
 */
export function encodePassage(events: EventAtTick[]): Uint8Array {
  const ordered = [...events].sort((a, b) => a.tick - b.tick);
  const relative = ordered.map((event, index): MidiEvent => ({
    ...event,
    deltaTime: event.tick - (ordered[index - 1]?.tick ?? 0),
  }));
  const pieces: Uint8Array[] = [];
  for (let first = 0; first < relative.length; first += EVENTS_PER_PIECE) {
    const tracks = [relative.slice(first, first + EVENTS_PER_PIECE)];
    const file = new Uint8Array(writeMidi({ header: HEADER, tracks }));
    pieces.push(file.subarray(FILE_HEADER_BYTES + TRACK_HEADER_BYTES));
  }
  return joinBytes(pieces);
}

/** A Standard MIDI File. Each track is its passages, one after another. */
export function writeMidiFile(tracks: Uint8Array[][]): Uint8Array<ArrayBuffer> {
  const empty = new Uint8Array(writeMidi({ header: HEADER, tracks: tracks.map(() => []) }));
  const chunks = tracks.flatMap((passages) => {
    const events = joinBytes(passages);
    const trackHeader = empty.slice(-TRACK_HEADER_BYTES);
    new DataView(trackHeader.buffer).setUint32(4, events.length);
    return [trackHeader, events];
  });
  return joinBytes([empty.subarray(0, FILE_HEADER_BYTES), ...chunks]);
}
