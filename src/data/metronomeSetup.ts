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
import type { TrackValues } from './trackSetup';

/** All that decides what is heard. */
export interface MetronomeSetup extends MetronomeTiming, BarPattern {
  soundSetId: SoundSetId | 'silent';
}

/** A setup as the screen's fields hold it. A ramp that is switched off keeps its values. */
export type SteadyValues = {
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

export type MetronomeValues = SteadyValues & TrackValues & { view: 'steady' | 'track' };

export function valuesToSetup(values: SteadyValues): MetronomeSetup {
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
