import type { Meter } from '@/src/theory/time/meter';
import {
  fitAccents,
  type Accent,
  type BarPattern,
  type MetronomeTiming,
  type Ramp,
} from '@/src/theory/time/metronome';
import type { BeatUnit } from '@/src/theory/time/noteValue';
import type { SoundSetId } from './soundSets';

/** All that decides what is heard: a preset's musical fields. */
export interface MetronomeSetup extends MetronomeTiming, BarPattern {
  soundSetId: SoundSetId | 'silent';
}

/** A setup as the screen's fields hold it. A ramp that is switched off keeps its values. */
export type MetronomeValues = {
  bpm: number;
  beatUnit: BeatUnit;
  /** A unit picked by hand outlasts changes of meter. */
  beatUnitPicked: boolean;
  meter: Meter;
  accents: Accent[];
  subdivision: number;
  sound: MetronomeSetup['soundSetId'];
  countInBars: number;
  ramp: boolean;
  rampStartBpm: number;
  rampEndBpm: number;
  rampBars: number;
  rampCurve: Ramp['curve'];
};

export function valuesToSetup(values: MetronomeValues): MetronomeSetup {
  const { bpm, beatUnit, meter, subdivision, countInBars } = values;
  const { rampStartBpm: startBpm, rampEndBpm: endBpm, rampBars: bars, rampCurve: curve } = values;
  return {
    bpm,
    beatUnit,
    meterGroups: meter.meterGroups,
    denominator: meter.denominator,
    accents: fitAccents(meter.meterGroups, values.accents),
    subdivision,
    soundSetId: values.sound,
    countInBars,
    ramp: values.ramp ? { startBpm, endBpm, bars, curve } : null,
  };
}

export function setupToValues(setup: MetronomeSetup): Partial<MetronomeValues> {
  const { bpm, beatUnit, meterGroups, denominator, subdivision, countInBars, ramp } = setup;
  return {
    bpm,
    beatUnit,
    meter: { meterGroups, denominator },
    accents: fitAccents(meterGroups, setup.accents),
    subdivision,
    sound: setup.soundSetId,
    countInBars,
    ramp: ramp !== null,
    ...(ramp && {
      rampStartBpm: ramp.startBpm,
      rampEndBpm: ramp.endBpm,
      rampBars: ramp.bars,
      rampCurve: ramp.curve,
    }),
  };
}

export function sameSetup(a: MetronomeSetup, b: MetronomeSetup): boolean {
  return JSON.stringify(setupToValues(a)) === JSON.stringify(setupToValues(b));
}
