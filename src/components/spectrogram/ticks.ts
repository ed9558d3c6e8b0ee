import { hzToRow, ROWS_PER_OCTAVE } from '@/src/dsp/spectrum/column';
import { spanOf, valueAt } from '@/src/dsp/spectrum/viewport';
import { midiToHz } from '@/src/theory/pitch/frequency';
import { NATURALS } from '@/src/theory/pitch/namedIntervals';
import { pitchName } from '@/src/theory/pitch/names';
import { pitchClass } from '@/src/theory/pitch/spelledPitch';
import { inRange, integersFrom, type Range } from '@/src/theory/range';
import { formatClock } from '@/src/theory/time/clock';

interface TimeTick {
  timeMs: number;
  label: string;
}

interface PitchTick {
  row: number;
  name: string;
  hz: number;
  isC: boolean;
}

const TIME_STEPS_MS = [
  1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 15_000, 30_000, 60_000, 120_000,
  300_000,
];
const LONGEST_STEP_MS = 600_000;
/** In points. */
const LETTER_WIDTH = 7;
const LABEL_GAP = 24;
const LABEL_HEIGHT = 18;

/** The fullest first, each with the semitones between its closest two. */
const PITCH_SETS = [
  { pitchClasses: NATURALS, semitones: 1 },
  { pitchClasses: [0, 7], semitones: 5 },
];
/** E0 to D10. */
const AUDIBLE_NOTES: Range = { min: 16, max: 134 };

/** Ticks reach half a view past each edge, so that a drag brings in labels that are already there. */
function withMargins(range: Range): Range {
  return { min: valueAt(-0.5, range), max: valueAt(1.5, range) };
}

function timeLabel(timeMs: number, stepMs: number): string {
  return formatClock(timeMs, 3 - Math.floor(Math.log10(stepMs)));
}

export function timeTicks(timeMs: Range, width: number): TimeTick[] {
  const hasRoom = (ms: number): boolean =>
    (ms * width) / spanOf(timeMs) >= timeLabel(timeMs.max, ms).length * LETTER_WIDTH + LABEL_GAP;
  const stepMs = TIME_STEPS_MS.find(hasRoom) ?? LONGEST_STEP_MS;
  const { min, max } = withMargins(timeMs);
  return integersFrom(Math.max(0, Math.ceil(min / stepMs)), Math.floor(max / stepMs)).map(
    (index) => ({ timeMs: index * stepMs, label: timeLabel(index * stepMs, stepMs) }),
  );
}

export function pitchTicks(rows: Range, height: number, a4Hz: number): PitchTick[] {
  const semitoneHeight = (height * ROWS_PER_OCTAVE) / 12 / spanOf(rows);
  const fitting = PITCH_SETS.find(({ semitones }) => semitones * semitoneHeight >= LABEL_HEIGHT);
  const pitchClasses = fitting?.pitchClasses ?? [0];
  return integersFrom(AUDIBLE_NOTES.min, AUDIBLE_NOTES.max)
    .filter((midi) => pitchClasses.includes(pitchClass(midi)))
    .map((midi) => {
      const hz = midiToHz(midi, a4Hz);
      return { row: hzToRow(hz), name: pitchName(midi, 'sharps'), hz, isC: pitchClass(midi) === 0 };
    })
    .filter(({ row }) => inRange(row, withMargins(rows)));
}
