import { integersFrom } from '../range';
import { pulseCount } from './meter';
import {
  barBpm,
  barSlots,
  countInSlots,
  outerBpms,
  type BarPattern,
  type MetronomeTiming,
} from './metronome';
import { runToMidi } from './midi/runToMidi';
import { BEAT_UNITS } from './noteValue';
import { formatBpm } from './tempo';
import { slotClicks } from './track/clicks';
import type { ClickTrack } from './track/clickTrack';
import { trackRun } from './track/run';
import { timeClickTrack } from './track/timing';

const USUAL_BARS = 64;

/** A metronome never ends, but its file must. A longer ramp is followed by one bar at its end tempo. */
function metronomeTrack(timing: MetronomeTiming): ClickTrack {
  const barCount = Math.max(USUAL_BARS, timing.ramp ? timing.ramp.bars + 1 : 0);
  return integersFrom(0, barCount - 1).map((bar) => ({
    meter: timing,
    barCount: 1,
    mark: bar === 0 && timing.countInBars > 0 ? 'Start' : undefined,
    tempo: { kind: 'set', unit: BEAT_UNITS[timing.beatUnit], bpm: barBpm(timing, bar) },
  }));
}

/** Fit for a file name. @example 'Metronome 7-8 at 96 to 132' */
export function metronomeTitle(timing: MetronomeTiming): string {
  const tempos = outerBpms(timing).map(formatBpm).join(' to ');
  return `Metronome ${pulseCount(timing.meterGroups)}-${timing.denominator} at ${tempos}`;
}

/** The count-in and the bars after it. */
export function metronomeMidi(setup: MetronomeTiming & BarPattern): Uint8Array<ArrayBuffer> {
  const countIn = slotClicks(countInSlots(setup));
  const pattern = slotClicks(barSlots(setup));
  const run = trackRun(timeClickTrack(metronomeTrack(setup)), {
    countInBars: setup.countInBars,
    clicksOf: (_, isCountIn) => (isCountIn ? countIn : pattern),
  });
  return runToMidi(metronomeTitle(setup), run);
}
