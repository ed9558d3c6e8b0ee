import { writeMidi, type MidiEvent, type MidiHeader } from 'midi-file';

/** Divides a 32nd note by each number up to 9, and is a multiple of the usual 960. */
const TICKS_PER_QUARTER = 20_160;
const HEADER: MidiHeader = { format: 1, numTracks: 2, ticksPerBeat: TICKS_PER_QUARTER };
const MIDI_CLOCKS_PER_WHOLE_NOTE = 96;
const MAX_DRIFT_MICROSECONDS = 500;

const PERCUSSION_CHANNEL = 9;
/** General MIDI's high and low wood blocks, side stick and claves. */
const CLICK_NOTES = {
  strong: { noteNumber: 76, velocity: 127 },
  medium: { noteNumber: 76, velocity: 96 },
  off: { noteNumber: 77, velocity: 80 },
  subdivision: { noteNumber: 37, velocity: 56 },
  countIn: { noteNumber: 75, velocity: 100 },
};

export interface TempoMapBar {
  /** MIDI counts quarter notes, whatever the meter. */
  quarterBpm: number;
  numerator: number;
  /** A power of two, up to 32. */
  denominator: number;
  /** In any order. A position is the fraction of the bar that comes before the click. */
  clicks: { position: number; role: keyof typeof CLICK_NOTES }[];
  /** Shown on a DAW's timeline. MIDI text is ASCII. */
  marker?: string;
}

/** Its `deltaTime` counts from the start of the file, until `toTrack` makes it relative. */
type PlacedEvent = MidiEvent;

/** A Standard MIDI File with one track of tempos and meters, and one of clicks. */
export function tempoMapFile(asciiTitle: string, bars: TempoMapBar[]): Uint8Array<ArrayBuffer> {
  const barlines = [0];
  bars.forEach((bar, index) => barlines.push(barlines[index] + quarters(bar) * TICKS_PER_QUARTER));
  const endTick = barlines[bars.length];

  const conductor = conductorEvents(bars, barlines);
  const clicks = bars.flatMap((bar, index) =>
    noteEvents(bar, barlines[index], barlines[index + 1]),
  );
  return encode(toTrack(asciiTitle, conductor, endTick), toTrack('Click', clicks, endTick));
}

function quarters({ numerator, denominator }: TempoMapBar): number {
  return (4 * numerator) / denominator;
}

/**
 * MIDI keeps a tempo as whole microseconds a quarter. Once the rounding has added up to half a
 * millisecond, which takes a thousand quarters or more, one bar makes up for it.
 */
function quarterMicroseconds(bars: TempoMapBar[]): number[] {
  let drift = 0;
  return bars.map((bar) => {
    const exact = 60_000_000 / bar.quarterBpm;
    const owed = Math.abs(drift) > MAX_DRIFT_MICROSECONDS ? drift / quarters(bar) : 0;
    const rounded = Math.round(exact - owed);
    drift += (rounded - exact) * quarters(bar);
    return rounded;
  });
}

function conductorEvents(bars: TempoMapBar[], barlines: number[]): PlacedEvent[] {
  const tempos = quarterMicroseconds(bars);
  const events: PlacedEvent[] = [];
  bars.forEach(({ numerator, denominator, marker }, index) => {
    const deltaTime = barlines[index];
    const previous: TempoMapBar | undefined = bars[index - 1];
    if (marker) events.push({ type: 'marker', deltaTime, text: marker });
    if (numerator !== previous?.numerator || denominator !== previous.denominator) {
      const metronome = MIDI_CLOCKS_PER_WHOLE_NOTE / denominator;
      const meter = { numerator, denominator, metronome, thirtyseconds: 8 };
      events.push({ type: 'timeSignature', deltaTime, ...meter });
    }
    if (tempos[index] !== tempos[index - 1]) {
      events.push({ type: 'setTempo', deltaTime, microsecondsPerBeat: tempos[index] });
    }
  });
  return events;
}

/** Each note lasts until the next, so that a notation program writes the rhythm without rests. */
function noteEvents({ clicks }: TempoMapBar, startTick: number, endTick: number): PlacedEvent[] {
  const notes = clicks
    .map(({ position, role }) => ({
      tick: startTick + Math.round(position * (endTick - startTick)),
      ...CLICK_NOTES[role],
    }))
    .sort((a, b) => a.tick - b.tick);
  const onsets = [...new Set(notes.map(({ tick }) => tick))];
  const nextOnsets = new Map(onsets.map((tick, index) => [tick, onsets[index + 1]]));
  const channel = PERCUSSION_CHANNEL;

  return notes.flatMap(({ tick, noteNumber, velocity }): PlacedEvent[] => [
    { type: 'noteOn', deltaTime: tick, channel, noteNumber, velocity },
    { type: 'noteOff', deltaTime: nextOnsets.get(tick) ?? endTick, channel, noteNumber, velocity },
  ]);
}

function toTrack(name: string, events: PlacedEvent[], endTick: number): MidiEvent[] {
  const ordered: PlacedEvent[] = [
    { type: 'trackName', deltaTime: 0, text: name },
    ...events.sort((a, b) => a.deltaTime - b.deltaTime),
    { type: 'endOfTrack', deltaTime: endTick },
  ];
  return ordered.map((event, index) => ({
    ...event,
    deltaTime: event.deltaTime - (ordered[index - 1]?.deltaTime ?? 0),
  }));
}

const EVENTS_PER_PIECE = 128;
/** The file's header, then a track's name and length. */
const BYTES_BEFORE_EVENTS = 22;

/**
 * `midi-file` copies the whole track for each event that it adds, which takes seconds for a dense
 * one. So the clicks are encoded in pieces, and joined behind the header of an empty last track.
 */
function encode(conductor: MidiEvent[], clicks: MidiEvent[]): Uint8Array<ArrayBuffer> {
  const bytes = writeMidi({ header: HEADER, tracks: [conductor, []] });
  const clicksOffset = bytes.length;
  for (let first = 0; first < clicks.length; first += EVENTS_PER_PIECE) {
    const piece = clicks.slice(first, first + EVENTS_PER_PIECE);
    bytes.push(...writeMidi({ header: HEADER, tracks: [piece] }).slice(BYTES_BEFORE_EVENTS));
  }
  const file = new Uint8Array(bytes);
  new DataView(file.buffer).setUint32(clicksOffset - 4, file.length - clicksOffset);
  return file;
}
