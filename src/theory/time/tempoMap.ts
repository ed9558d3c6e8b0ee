import type { MidiEvent } from 'midi-file';
import { encodeEvents, midiFile, TICKS_PER_QUARTER } from './midiFile';

const MIDI_CLOCKS_PER_WHOLE_NOTE = 96;
const MAX_DRIFT_MICROSECONDS = 500;

const PERCUSSION_CHANNEL = 9;
/** General MIDI's high and low wood blocks, side stick and claves. */
const CLICK_NOTES = {
  strong: { noteNumber: 76, velocity: 127 },
  medium: { noteNumber: 76, velocity: 96 },
  off: { noteNumber: 77, velocity: 80 },
  subdivision: { noteNumber: 37, velocity: 56 },
  countInStrong: { noteNumber: 75, velocity: 127 },
  countInMedium: { noteNumber: 75, velocity: 100 },
  countIn: { noteNumber: 75, velocity: 80 },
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

/** Its `deltaTime` counts from the start of the file or bar, until `inSequence` makes it relative. */
type PlacedEvent = MidiEvent;

/** A Standard MIDI File with one track of tempos and meters, and one of clicks. */
export function tempoMapFile(asciiTitle: string, bars: TempoMapBar[]): Uint8Array<ArrayBuffer> {
  return midiFile(conductorTrack(asciiTitle, bars), [
    encodeEvents([{ type: 'trackName', deltaTime: 0, text: 'Click' }]),
    ...encodeClicks(bars),
    encodeEvents([{ type: 'endOfTrack', deltaTime: 0 }]),
  ]);
}

function quarters({ numerator, denominator }: TempoMapBar): number {
  return (4 * numerator) / denominator;
}

function ticks(bar: TempoMapBar): number {
  return quarters(bar) * TICKS_PER_QUARTER;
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

function conductorTrack(name: string, bars: TempoMapBar[]): MidiEvent[] {
  const tempos = quarterMicroseconds(bars);
  const events: PlacedEvent[] = [{ type: 'trackName', deltaTime: 0, text: name }];
  let deltaTime = 0;
  bars.forEach((bar, index) => {
    const { numerator, denominator, marker } = bar;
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
    deltaTime += ticks(bar);
  });
  return inSequence([...events, { type: 'endOfTrack', deltaTime }]);
}

/** A bar that repeats the one before takes its bytes, as nearly all of a metronome's bars do. */
function encodeClicks(bars: TempoMapBar[]): Uint8Array[] {
  const pieces: Uint8Array[] = [];
  bars.forEach((bar, index) => {
    const previous: TempoMapBar | undefined = bars[index - 1];
    const repeats = bar.clicks === previous?.clicks && ticks(bar) === ticks(previous);
    pieces.push(repeats ? pieces[index - 1] : encodeEvents(inSequence(noteEvents(bar))));
  });
  return pieces;
}

/**
 * Each note lasts until the next, so that a notation program writes the rhythm without rests. The
 * last event is always on the barline: in a bar with no clicks, that is an empty text.
 */
function noteEvents(bar: TempoMapBar): PlacedEvent[] {
  const endTick = ticks(bar);
  if (bar.clicks.length === 0) return [{ type: 'text', deltaTime: endTick, text: '' }];

  const notes = bar.clicks
    .map(({ position, role }) => ({ tick: Math.round(position * endTick), ...CLICK_NOTES[role] }))
    .sort((a, b) => a.tick - b.tick);
  const onsets = [...new Set(notes.map(({ tick }) => tick))];
  const nextOnsets = new Map(onsets.map((tick, index) => [tick, onsets[index + 1]]));
  const channel = PERCUSSION_CHANNEL;

  return notes.flatMap(({ tick, noteNumber, velocity }): PlacedEvent[] => [
    { type: 'noteOn', deltaTime: tick, channel, noteNumber, velocity },
    { type: 'noteOff', deltaTime: nextOnsets.get(tick) ?? endTick, channel, noteNumber, velocity },
  ]);
}

function inSequence(events: PlacedEvent[]): MidiEvent[] {
  const ordered = [...events].sort((a, b) => a.deltaTime - b.deltaTime);
  return ordered.map((event, index) => ({
    ...event,
    deltaTime: event.deltaTime - (ordered[index - 1]?.deltaTime ?? 0),
  }));
}
