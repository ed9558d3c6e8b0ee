import { checkClickTrack } from '../../parse/clickTrack';
import { refuse, type Parsed } from '../../parse/parsed';
import { fittedMark } from '../../parse/trackWords';
import { BPM_RANGE, inRange } from '../../range';
import { sum } from '../../sum';
import { pulseCount, quartersIn, usualBeatUnit } from '../meter';
import { BEAT_UNITS, inQuarters, sameNote, type NoteValue } from '../noteValue';
import { mergeRows, type ClickTrack } from '../track/clickTrack';
import { midiTimeline, type MidiTimeline } from './midiTimeline';
import { readMidiFile } from './readMidiFile';
import { scoreBars, type ScoreBar } from './scoreBars';

const MAX_BARLINE_ERROR_SECONDS = 0.0009;
const SHORTEST_HOLD_SECONDS = 0.05;
const MAX_TEMPO_DECIMALS = 7;
/** How far from the score's tempo a program may write a quarter's length. */
const TEMPO_ROUNDING_MICROSECONDS = 3;
/** The quarter first, and then the values that bring a very fast or slow tempo into range. */
const PLAIN_UNITS: NoteValue[] = [4, 8, 2, 16, 1, 32].map((division) => ({ division }));

/** Bars at one tempo. Any time between its end and the next one's start is a hold. */
interface Passage {
  bars: ScoreBar[];
  startSeconds: number;
  endSeconds: number;
  quarterMicroseconds: number;
}

interface Tempo {
  unit: NoteValue;
  bpm: number;
}

/**
 * A row has one tempo, so a bar whose tempo changes takes its average. But a bar that keeps its
 * tempo up to a longer last pulse, as under a fermata, ends on time, and a hold takes the rest.
 */
function barPassage(bar: ScoreBar, { secondsAt }: MidiTimeline, mayHold: boolean): Passage {
  const pulses = pulseCount(bar.meter.meterGroups);
  const pulseQuarters = (bar.toQuarters - bar.fromQuarters) / pulses;
  const startSeconds = secondsAt(bar.fromQuarters);
  const firstPulseSeconds = secondsAt(bar.fromQuarters + pulseQuarters) - startSeconds;
  const lateness = (pulse: number): number =>
    secondsAt(bar.fromQuarters + pulse * pulseQuarters) - startSeconds - pulse * firstPulseSeconds;

  const endsInHold =
    mayHold &&
    Math.abs(lateness(pulses - 1)) < MAX_BARLINE_ERROR_SECONDS &&
    lateness(pulses) >= SHORTEST_HOLD_SECONDS;
  const endSeconds = secondsAt(bar.toQuarters) - (endsInHold ? lateness(pulses) : 0);
  const quarterMicroseconds = Math.round(
    (1e6 * (endSeconds - startSeconds)) / quartersIn(bar.meter),
  );
  return { bars: [bar], startSeconds, endSeconds, quarterMicroseconds };
}

function passagesOf(bars: ScoreBar[], timeline: MidiTimeline): Passage[] {
  const passages: Passage[] = [];
  bars.forEach((bar, index) => {
    const next = barPassage(bar, timeline, index < bars.length - 1);
    const last: Passage | undefined = passages[passages.length - 1];
    if (
      last?.endSeconds === next.startSeconds &&
      last.quarterMicroseconds === next.quarterMicroseconds
    ) {
      last.bars.push(bar);
      last.endSeconds = next.endSeconds;
    } else {
      passages.push(next);
    }
  });
  return passages;
}

function secondsOf(quarters: number, { unit, bpm }: Tempo): number {
  return (60 * quarters) / inQuarters(bpm, unit);
}

/** The tempos that take about that long, from the roundest to the most exact. */
function* candidateTempos(
  quarters: number,
  seconds: number,
  usualUnit: NoteValue,
): Generator<Tempo> {
  const bpmIn = (unit: NoteValue): number => (60 * quarters) / (seconds * inQuarters(1, unit));
  const plainUnit = PLAIN_UNITS.find((unit) => inRange(bpmIn(unit), BPM_RANGE)) ?? usualUnit;
  for (let decimals = 0; decimals <= MAX_TEMPO_DECIMALS; decimals += 1) {
    for (const unit of [usualUnit, plainUnit]) {
      const bpm = Math.round(bpmIn(unit) * 10 ** decimals) / 10 ** decimals;
      if (inRange(bpm, BPM_RANGE)) yield { unit, bpm };
    }
  }
}

/**
 * The roundest tempo that fills `seconds`. MIDI stores 90 as 89.99996, so a tempo that matches the
 * file's may end nearly a millisecond out. Any other must end ten times closer.
 */
function fitTempo(passage: Passage, quarters: number, seconds: number): Tempo | null {
  const usualUnit = BEAT_UNITS[usualBeatUnit(passage.bars[0].meter)];
  for (const tempo of candidateTempos(quarters, seconds, usualUnit)) {
    const offMicroseconds = Math.abs(1e6 * secondsOf(1, tempo) - passage.quarterMicroseconds);
    const isAsWritten = offMicroseconds < TEMPO_ROUNDING_MICROSECONDS;
    const allowedSeconds = isAsWritten ? MAX_BARLINE_ERROR_SECONDS : MAX_BARLINE_ERROR_SECONDS / 10;
    if (Math.abs(secondsOf(quarters, tempo) - seconds) <= allowedSeconds) return tempo;
  }
  return null;
}

/** Each track of a score may repeat a marker. */
function markOf({ markers }: ScoreBar): string | undefined {
  return fittedMark([...new Set(markers)].join(' '));
}

/** A MIDI file's tempos, meters and markers. Each barline is within a millisecond of the file's. */
export function midiToTrack(bytes: Uint8Array): Parsed<ClickTrack> {
  const content = readMidiFile(bytes);
  if (!content.ok) return content;
  const timeline = midiTimeline(content.value);
  const bars = scoreBars(timeline.events);
  if (!bars.ok) return bars;

  const rows: ClickTrack = [];
  let before: Tempo | undefined;
  // Each passage is fitted from where the track has got to, so that roundings never add up.
  let reachedSeconds = 0;
  const passages = passagesOf(bars.value, timeline);
  for (const [index, passage] of passages.entries()) {
    const gapSeconds = passage.startSeconds - (passages[index - 1]?.endSeconds ?? 0);
    const holdSeconds = Number(gapSeconds.toFixed(4));
    const quarters = sum(passage.bars.map(({ meter }) => quartersIn(meter)));
    const seconds = passage.endSeconds - reachedSeconds - holdSeconds;
    const tempo = fitTempo(passage, quarters, seconds);
    if (!tempo)
      return refuse(`The tempo of bar ${rows.length + 1} is beyond what a track can hold.`);

    const isSame = before?.bpm === tempo.bpm && sameNote(before.unit, tempo.unit);
    const [first, ...others] = passage.bars.map((bar) => ({
      meter: bar.meter,
      barCount: 1,
      mark: markOf(bar),
    }));
    rows.push(
      { ...first, holdSeconds, tempo: isSame ? undefined : { kind: 'set', ...tempo } },
      ...others,
    );
    before = tempo;
    reachedSeconds += holdSeconds + secondsOf(quarters, tempo);
  }
  return checkClickTrack(mergeRows(rows));
}
