import { writeMidi, type MidiEvent, type MidiHeader } from 'midi-file';
import { sum } from '../sum';

/** Divides a 32nd note by each number up to 9, and is a multiple of the usual 960. */
export const TICKS_PER_QUARTER = 20_160;

const HEADER: MidiHeader = { format: 1, numTracks: 2, ticksPerBeat: TICKS_PER_QUARTER };
/** The file's header, then a track's tag and length. */
const BYTES_BEFORE_EVENTS = 22;

/** A piece of a track. */
export function encodeEvents(events: MidiEvent[]): Uint8Array {
  const file = new Uint8Array(writeMidi({ header: HEADER, tracks: [events] }));
  return file.subarray(BYTES_BEFORE_EVENTS);
}

/**
 * `midi-file` copies the whole track for each event that it adds, which takes seconds for a dense
 * one. So the second track comes in pieces, which are joined behind the header of an empty one.
 */
export function midiFile(
  firstTrack: MidiEvent[],
  secondTrack: Uint8Array[],
): Uint8Array<ArrayBuffer> {
  const head = writeMidi({ header: HEADER, tracks: [firstTrack, []] });
  const trackLength = sum(secondTrack.map((piece) => piece.length));
  const file = new Uint8Array(head.length + trackLength);
  let offset = 0;
  for (const piece of [head, ...secondTrack]) {
    file.set(piece, offset);
    offset += piece.length;
  }
  new DataView(file.buffer).setUint32(head.length - 4, trackLength);
  return file;
}
