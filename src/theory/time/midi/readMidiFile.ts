import { parseMidi, type MidiEvent, type MidiHeader } from 'midi-file';
import { accept, refuse, type Parsed } from '../../parse/parsed';
import { inRange } from '../../range';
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
  /** The events of all tracks together, in order of time. */
  events: ConductorEvent[];
}

const FILE_TAG = 'MThd';
const SEPARATE_SONGS_FORMAT = 2;

/**
 * `midi-file` believes every length in a file: it reads one that was cut off as if it were whole,
 * and a negative length sends it round forever. It reads by `slice`, and this one throws on either.
 */
function withCheckedSlices(bytes: Uint8Array): ArrayLike<number> {
  return Object.assign(bytes.subarray(), {
    slice(from: number, to: number) {
      if (!inRange(to, { min: from, max: bytes.length })) throw new RangeError('A bad length.');
      return withCheckedSlices(bytes.subarray(from, to));
    },
  });
}

function conductorEvents(track: MidiEvent[]): ConductorEvent[] {
  const events: ConductorEvent[] = [];
  let tick = 0;
  for (const event of track) {
    if (event.deltaTime < 0) break;
    tick += event.deltaTime;
    if (event.type === 'setTempo') {
      events.push({ type: 'tempo', tick, quarterSeconds: event.microsecondsPerBeat / 1e6 });
    } else if (event.type === 'timeSignature') {
      events.push({ type: 'meter', tick, pulses: event.numerator, denominator: event.denominator });
    } else if (event.type === 'marker') {
      events.push({ type: 'marker', tick, text: fromMidiText(event.text) });
    } else if (event.type === 'endOfTrack') {
      return [...events, { type: 'end', tick }];
    }
  }
  throw new RangeError('A track breaks off.');
}

function ticksOf(header: MidiHeader): MidiContent['ticks'] {
  const { ticksPerBeat, framesPerSecond, ticksPerFrame } = header;
  if (ticksPerBeat) return { count: ticksPerBeat, per: 'quarter' };
  if (!framesPerSecond || !ticksPerFrame) throw new RangeError('A tick has no length.');
  const frameRate = framesPerSecond === 29 ? 30_000 / 1001 : framesPerSecond;
  return { count: frameRate * ticksPerFrame, per: 'second' };
}

function contentOf(bytes: Uint8Array): MidiContent {
  const { header, tracks } = parseMidi(withCheckedSlices(bytes));
  if (tracks.length < header.numTracks) throw new RangeError('A track is missing.');
  const song = header.format === SEPARATE_SONGS_FORMAT ? tracks.slice(0, 1) : tracks;
  const events = song.flatMap(conductorEvents).sort((a, b) => a.tick - b.tick);
  return { ticks: ticksOf(header), events };
}

/** The tempos, meters and markers of a Standard MIDI File. */
export function readMidiFile(bytes: Uint8Array): Parsed<MidiContent> {
  if (String.fromCharCode(...bytes.subarray(0, FILE_TAG.length)) !== FILE_TAG) {
    return refuse('That isn’t a MIDI file. Export the score as MIDI (.mid), and pick that.');
  }
  try {
    return accept(contentOf(bytes));
  } catch {
    return refuse('This MIDI file is damaged or cut off. Export it again.');
  }
}
