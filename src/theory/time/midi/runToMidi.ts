import { clamp, integersFrom, type Range } from '../../range';
import { pulseCount } from '../meter';
import type { BarClick, BarClickRole } from '../track/clicks';
import type { RunBar, TrackRun } from '../track/run';
import { timeShareAt } from '../track/timing';
import { toMidiText } from './midiText';
import { encodePassage, TICKS_PER_QUARTER, writeMidiFile, type EventAtTick } from './writeMidiFile';

const TICKS_PER_WHOLE_NOTE = 4 * TICKS_PER_QUARTER;
const MIDI_CLOCKS_PER_WHOLE_NOTE = 96;
/** A tempo is whole microseconds a quarter, in three bytes. */
const QUARTER_MICROSECONDS: Range = { min: 1, max: 0xffffff };
/** A little short of what that allows, which leaves room to make up for drift. */
const LONGEST_WHOLE_NOTE_SECONDS = 64;
const MAX_DRIFT_MICROSECONDS = 500;
/** The gap between two events must fit in 28 bits. */
const MAX_GAP_TICKS = 2 ** 27;

const PERCUSSION_CHANNEL = 9;
/** General MIDI's high and low wood blocks, side stick and claves. */
const CLICK_NOTES: Record<BarClickRole, { noteNumber: number; velocity: number }> = {
  strong: { noteNumber: 76, velocity: 127 },
  medium: { noteNumber: 76, velocity: 96 },
  off: { noteNumber: 77, velocity: 80 },
  subdivision: { noteNumber: 37, velocity: 56 },
  pivot: { noteNumber: 37, velocity: 56 },
  countInStrong: { noteNumber: 75, velocity: 127 },
  countInMedium: { noteNumber: 75, velocity: 100 },
  countIn: { noteNumber: 75, velocity: 80 },
};

interface MidiBar {
  /** How long each pulse lasts. */
  pulsesSeconds: number[];
  /** A power of two. */
  denominator: number;
  clicks: BarClick[];
  mark?: string;
}

/** A Standard MIDI File with one track of tempos, meters, marks and any `extras`, and one of clicks. */
export function runToMidi(
  title: string,
  run: TrackRun,
  extras: EventAtTick[] = [],
): Uint8Array<ArrayBuffer> {
  const bars = midiBars(run);
  return writeMidiFile([
    [encodePassage(conductorEvents(title, bars, extras))],
    [
      encodePassage([{ type: 'trackName', tick: 0, text: 'Click' }]),
      ...encodeClicks(bars),
      encodePassage([{ type: 'endOfTrack', tick: 0 }]),
    ],
  ]);
}

function pulsesSecondsOf({ written, lengthSeconds }: RunBar): number[] {
  const pulses = pulseCount(written.meter.meterGroups);
  if (written.bpm === written.endBpm) return Array<number>(pulses).fill(lengthSeconds / pulses);
  return integersFrom(1, pulses).map(
    (pulse) =>
      lengthSeconds *
      (timeShareAt(written, pulse / pulses) - timeShareAt(written, (pulse - 1) / pulses)),
  );
}

/**
 * MIDI has no 2/10, so that is written as 2/8, and the tempo makes up the difference. A pulse too
 * slow for MIDI's tempos is likewise written as a longer value.
 */
function midiDenominator(denominator: number, longestPulseSeconds: number): number {
  const largest = Math.min(denominator, LONGEST_WHOLE_NOTE_SECONDS / longestPulseSeconds);
  return 2 ** Math.floor(Math.log2(largest));
}

/**
 * A hold lengthens the pulse before it, like a fermata, so that the bars keep their numbers. Where
 * there is no such pulse, or it would outlast MIDI's longest whole note, it becomes an empty bar.
 */
function midiBars(run: TrackRun): MidiBar[] {
  const bars: MidiBar[] = [];
  for (const bar of run.bars) {
    const { written, holdSeconds, clicks } = bar;
    if (holdSeconds > 0) {
      const held = bars.length > 0 ? withFermata(bars[bars.length - 1], holdSeconds) : null;
      if (held) bars[bars.length - 1] = held;
      else bars.push(emptyBar(holdSeconds));
    }
    const pulsesSeconds = pulsesSecondsOf(bar);
    const denominator = midiDenominator(written.meter.denominator, Math.max(...pulsesSeconds));
    bars.push({ pulsesSeconds, denominator, clicks, mark: written.mark });
  }
  return bars;
}

function withFermata(bar: MidiBar, holdSeconds: number): MidiBar | null {
  const lastSeconds = bar.pulsesSeconds[bar.pulsesSeconds.length - 1] + holdSeconds;
  if (lastSeconds > LONGEST_WHOLE_NOTE_SECONDS) return null;
  return {
    ...bar,
    pulsesSeconds: [...bar.pulsesSeconds.slice(0, -1), lastSeconds],
    denominator: midiDenominator(bar.denominator, lastSeconds),
  };
}

function emptyBar(seconds: number): MidiBar {
  return { pulsesSeconds: [seconds], denominator: midiDenominator(4, seconds), clicks: [] };
}

function ticksIn({ pulsesSeconds, denominator }: MidiBar): number {
  return (pulsesSeconds.length * TICKS_PER_WHOLE_NOTE) / denominator;
}

function conductorEvents(title: string, bars: MidiBar[], extras: EventAtTick[]): EventAtTick[] {
  const events: EventAtTick[] = [
    { type: 'trackName', tick: 0, text: toMidiText(title) },
    ...extras,
  ];
  let tick = 0;
  bars.forEach((bar, index) => {
    const previous: MidiBar | undefined = bars[index - 1];
    const numerator = bar.pulsesSeconds.length;
    if (bar.mark) events.push({ type: 'marker', tick, text: toMidiText(bar.mark) });
    if (numerator !== previous?.pulsesSeconds.length || bar.denominator !== previous.denominator) {
      // A pulse longer than a whole note fills several bars.
      const denominator = Math.max(1, bar.denominator);
      const metronome = Math.ceil(MIDI_CLOCKS_PER_WHOLE_NOTE / denominator);
      events.push({
        type: 'timeSignature',
        tick,
        numerator,
        denominator,
        metronome,
        thirtyseconds: 8,
      });
    }
    tick += ticksIn(bar);
  });
  return events.concat(tempoEvents(bars), { type: 'endOfTrack', tick });
}

/**
 * Once the tempos' rounding has added up to half a millisecond, which takes a thousand quarters or
 * more, one pulse makes up for it.
 */
function tempoEvents(bars: MidiBar[]): EventAtTick[] {
  const events: EventAtTick[] = [];
  let last = { tick: 0, microsecondsPerBeat: 0 };
  let tick = 0;
  let drift = 0;
  for (const { pulsesSeconds, denominator } of bars) {
    const quarters = 4 / denominator;
    for (const seconds of pulsesSeconds) {
      const owed = Math.abs(drift) > MAX_DRIFT_MICROSECONDS ? drift : 0;
      const wanted = Math.round((1e6 * seconds - owed) / quarters);
      const microsecondsPerBeat = clamp(wanted, QUARTER_MICROSECONDS);
      if (microsecondsPerBeat !== last.microsecondsPerBeat || tick - last.tick > MAX_GAP_TICKS) {
        last = { tick, microsecondsPerBeat };
        events.push({ type: 'setTempo', ...last });
      }
      drift += microsecondsPerBeat * quarters - 1e6 * seconds;
      tick += quarters * TICKS_PER_QUARTER;
    }
  }
  return events;
}

/** Bars of one length that share their clicks share their bytes, as nearly all bars do. */
function encodeClicks(bars: MidiBar[]): Uint8Array[] {
  const encoded = new Map<BarClick[], Record<number, Uint8Array | undefined>>();
  return bars.map((bar) => {
    const byLength = encoded.get(bar.clicks) ?? {};
    encoded.set(bar.clicks, byLength);
    return (byLength[ticksIn(bar)] ??= encodePassage(noteEvents(bar)));
  });
}

/**
 * Each note lasts until the next, so that a notation program writes the rhythm without rests. The
 * last event is always on the barline: in a bar with no clicks, that is an empty text.
 */
function noteEvents(bar: MidiBar): EventAtTick[] {
  const endTick = ticksIn(bar);
  if (bar.clicks.length === 0) return [{ type: 'text', tick: endTick, text: '' }];

  const onsets = bar.clicks.map(({ position }) => Math.round(position * endTick));
  const channel = PERCUSSION_CHANNEL;
  return bar.clicks.flatMap(({ role }, index): EventAtTick[] => {
    const tick = onsets[index];
    const nextTick = onsets[onsets.lastIndexOf(tick) + 1] ?? endTick;
    return [
      { type: 'noteOn', tick, channel, ...CLICK_NOTES[role] },
      { type: 'noteOff', tick: nextTick, channel, ...CLICK_NOTES[role] },
    ];
  });
}
