import { integersFrom } from '../range';
import { pulseCount } from './meter';
import {
  barBpm,
  barSlots,
  countInSlots,
  outerBpms,
  quarterBpm,
  type BarPattern,
  type BarSlot,
  type MetronomeTiming,
} from './metronome';
import { formatBpm } from './tempo';
import type { TempoMapBar } from './tempoMap';

const USUAL_BARS = 64;

/** A metronome never ends, but its file must. A longer ramp is followed by one bar at its end tempo. */
function mappedBarCount({ ramp }: MetronomeTiming): number {
  return Math.max(USUAL_BARS, ramp ? ramp.bars + 1 : 0);
}

function slotClicks(slots: BarSlot[]): TempoMapBar['clicks'] {
  return slots.flatMap((role, index) =>
    role === 'mute' ? [] : [{ position: index / slots.length, role }],
  );
}

/** The count-in and the bars after it, for a MIDI tempo map. */
export function metronomeBars(setup: MetronomeTiming & BarPattern): TempoMapBar[] {
  const { beatUnit, meterGroups, denominator, countInBars } = setup;
  const countIn = slotClicks(countInSlots(setup));
  const pattern = slotClicks(barSlots(setup));

  return integersFrom(-countInBars, mappedBarCount(setup) - 1).map((bar) => ({
    quarterBpm: quarterBpm(barBpm(setup, bar), beatUnit),
    numerator: pulseCount(meterGroups),
    denominator,
    clicks: bar < 0 ? countIn : pattern,
    marker: bar === 0 && countInBars > 0 ? 'Start' : undefined,
  }));
}

/** Fit for a file name. @example 'Metronome 7-8 at 96 to 132' */
export function metronomeTitle(timing: MetronomeTiming): string {
  const tempos = outerBpms(timing).map(formatBpm).join(' to ');
  return `Metronome ${pulseCount(timing.meterGroups)}-${timing.denominator} at ${tempos}`;
}
